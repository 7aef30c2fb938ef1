import { type ReactElement, useState } from 'react';
import type { JobInput } from '@/domain/schemas/job';
import type { JobPosting } from '@/domain/types/job';
import { randomId } from '@/lib/core/random-id';
import { isStoredAs } from '@/lib/features/jobs/job-changes';
import { useChangeJob, useCreateJob } from '@/lib/features/jobs/postings';
import type { DraftOrigin, JobDraft } from '@/stores/job-drafts';
import { AlreadySavedDialog, type SecondSave, type SecondSaveQuestion } from './AlreadySavedDialog';
import { useJobForm } from './job-form';
import { JobEditor } from './JobEditor';
import { useEditing } from './use-editing';

interface UnsavedJobProps {
  origin: DraftOrigin;
  start: Partial<JobInput>;
  resumed?: JobDraft;
}

export function UnsavedJob({ origin, start, resumed }: UnsavedJobProps): ReactElement {
  const creating = useCreateJob();
  const changing = useChangeJob();
  const form = useJobForm({ defaultValues: { ...start, ...resumed?.values } });
  const editing = useEditing({ form, origin, base: start, resumed });
  const [question, setQuestion] = useState<SecondSaveQuestion>();

  const ask = (first: JobPosting, title: string): Promise<SecondSave | undefined> =>
    new Promise<SecondSave | undefined>((onAnswer) => setQuestion({ first, title, onAnswer })).finally(() =>
      setQuestion(undefined),
    );

  // After a lost answer, or a Save in another tab, the server answers with the job that this draft became then.
  const save = async (input: JobInput): Promise<JobPosting | undefined> => {
    const job = await creating.mutateAsync({ ...input, clientId: editing.draft.getState().clientId });
    if (job && isStoredAs(input, job)) return job;
    const answer = job ? await ask(job, input.title) : 'asAnother';
    if (answer === 'asAnother') {
      editing.draft.setState({ clientId: randomId() });
      return save(input);
    }
    const { status, ...body } = input;
    return job && answer ? changing.mutateAsync({ id: job.id, body }) : undefined;
  };

  return (
    <>
      <JobEditor editing={editing} onSave={save} />
      {question && <AlreadySavedDialog {...question} />}
    </>
  );
}
