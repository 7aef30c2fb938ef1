import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import type { JobPosting } from '@/domain/types/job';
import { useSession } from '@/lib/core/session';
import { type JobDraft, loadJobDrafts, removeJobDraft, storeJobDraft } from '@/stores/job-drafts';
import { isStoredAs } from './job-changes';

const DRAFTS_KEY = ['job-drafts'];

/** The drafts as they were when the screen opened. A damaged storage must not block the editor. */
export function useDraftsAtOpening(): JobDraft[] | undefined {
  const { userId } = useSession();
  const [drafts, setDrafts] = useState<JobDraft[]>();
  useEffect(() => {
    loadJobDrafts(userId).then(setDrafts, () => setDrafts([]));
  }, [userId]);
  return drafts;
}

interface DraftActions {
  keep: (draft: JobDraft) => Promise<void>;
  discard: (draftId: string) => Promise<void>;
  discardEditsOf: (jobId: string) => Promise<void>;
}

export function useDraftActions(): DraftActions {
  const { userId } = useSession();
  const queryClient = useQueryClient();
  return useMemo(() => {
    const replace = (draftId: string, drafts: JobDraft[]): void => {
      queryClient.setQueryData<JobDraft[]>(DRAFTS_KEY, (all = []) => [
        ...drafts,
        ...all.filter(({ id }) => id !== draftId),
      ]);
    };
    const discard = (draftId: string): Promise<void> =>
      removeJobDraft(userId, draftId).then(() => replace(draftId, []));
    return {
      keep: (draft) => storeJobDraft(userId, draft).then(() => replace(draft.id, [draft])),
      discard,
      discardEditsOf: async (jobId) => {
        for (const draft of await loadJobDrafts(userId))
          if (draft.kind === 'edit' && draft.jobId === jobId) await discard(draft.id);
      },
    };
  }, [userId, queryClient]);
}

function wasSavedAs(job: JobPosting, { kind, jobId, clientId, values }: JobDraft): boolean {
  return (kind === 'edit' ? job.id === jobId : job.clientId === clientId) && isStoredAs(values, job);
}

/** Drops the drafts that one of these jobs shows to be saved: only the server's answer was lost. */
export function useUnfinishedJobs(jobs: JobPosting[] | undefined): JobDraft[] {
  const { userId } = useSession();
  // Read whenever the screen comes into view, as another browser tab may have changed them.
  const { data: drafts } = useQuery({
    queryKey: DRAFTS_KEY,
    queryFn: () => loadJobDrafts(userId),
    staleTime: 0,
    subscribed: useIsFocused(),
  });
  const { discard } = useDraftActions();
  useEffect(() => {
    for (const draft of drafts ?? []) if (jobs?.some((job) => wasSavedAs(job, draft))) void discard(draft.id);
  }, [drafts, jobs, discard]);
  return drafts ?? [];
}
