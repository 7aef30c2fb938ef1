import { type ReactElement, useEffect, useState } from 'react';
import type { JobInput } from '@/domain/schemas/job';
import type { JobPosting } from '@/domain/types/job';
import { hasCode } from '@/lib/api/api-error';
import { randomId } from '@/lib/core/random-id';
import { useCreateJob } from '@/lib/features/jobs/postings';
import { useJobDraft } from '@/stores/job-draft';
import { useJobForm } from './job-form';
import { JobEditor } from './JobEditor';

function keepOnDevice(job: JobInput): void {
  const entered = [
    job.title,
    job.description,
    job.payText,
    job.hoursText,
    job.address,
    ...job.requiredSkills,
    ...job.niceSkills,
  ];
  useJobDraft.setState({ job: entered.some((text) => text?.trim()) ? { ...job } : null });
}

interface UnsavedJobProps {
  mode: 'new' | 'copy';
  start: Partial<JobInput>;
}

export function UnsavedJob({ mode, start }: UnsavedJobProps): ReactElement {
  const creating = useCreateJob();
  const [defaultValues] = useState(() => ({ clientId: randomId(), ...start }));
  const form = useJobForm({ defaultValues });
  const { subscribe } = form;

  useEffect(() => {
    if (mode === 'new')
      return subscribe({ formState: { values: true }, callback: ({ values }) => keepOnDevice(values) });
  }, [mode, subscribe]);

  const create = async (input: JobInput): Promise<JobPosting> => {
    const job = await creating.mutateAsync(input, {
      // The job of an earlier try has been deleted since, so the next try makes another.
      onError: (error) => hasCode(error, 'forbidden') && form.setValue('clientId', randomId()),
    });
    if (mode === 'new') useJobDraft.setState({ job: null });
    return job;
  };

  return <JobEditor mode={mode} form={form} onSave={create} />;
}
