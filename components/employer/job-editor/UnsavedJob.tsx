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
import { atBranch, useBranches } from './use-branches';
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
  const branches = useBranches(editing).chosen;
  const [question, setQuestion] = useState<SecondSaveQuestion>();

  const ask = (first: JobPosting, title: string): Promise<SecondSave | undefined> =>
    new Promise<SecondSave | undefined>((onAnswer) => setQuestion({ first, title, onAnswer })).finally(() =>
      setQuestion(undefined),
    );

  const save = async (input: JobInput): Promise<JobPosting | undefined> => {
    let answer: SecondSave | undefined;

    // After a lost answer, or a Save in another tab, the server answers with the job that this draft became then.
    const post = async (body: JobInput, branchId = ''): Promise<JobPosting | undefined> => {
      const job = await creating.mutateAsync({
        ...body,
        clientId: editing.draft.getState().clientId + branchId,
      });
      if (job && isStoredAs(body, job)) return job;
      if (job) answer ??= await ask(job, body.title);
      if (!job || answer === 'asAnother') {
        answer = undefined;
        editing.draft.setState({ clientId: randomId() });
        return post(body, branchId);
      }
      const { status, ...change } = body;
      return answer && changing.mutateAsync({ id: job.id, body: change });
    };

    if (branches.length === 0) return post(input);
    let last: JobPosting | undefined;
    for (const branch of branches) {
      last = await post({ ...input, ...atBranch(branch) }, branch.id);
      if (!last) break;
    }
    return last;
  };

  return (
    <>
      <JobEditor editing={editing} jobCount={branches.length} onSave={save} />
      {question && <AlreadySavedDialog {...question} />}
    </>
  );
}
