import { type QueryClient, queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import type { JobCard, JobDetail, Opportunities } from '@/domain/types/job';
import { hasCode } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { bringsCardBack, type OutboxItem } from '@/lib/core/outbox/items';
import { refresh } from '@/lib/core/query-client';
import { useOutbox } from '@/lib/core/session';
import { type Deck, removeFromDeck } from './deck';
import { DECK_KEY, JOB_DETAILS_KEY, jobDetailKey, OPPORTUNITIES_KEY } from './keys';
import { withOvertakingSwipes } from './overtaking';
import { cachedSavedJobs } from './saved-jobs';

function withoutSwiped(cards: JobCard[], items: OutboxItem[]): JobCard[] {
  return cards.filter(({ id }) => {
    const last = items.findLast((item) => 'card' in item && item.card.id === id);
    return !last || bringsCardBack(last);
  });
}

async function loadJobDetail(client: QueryClient, id: string): Promise<JobDetail> {
  try {
    const [job, swipes] = await withOvertakingSwipes(api('GET /jobs/:id/detail', { id }));
    return { ...job, otherJobs: withoutSwiped(job.otherJobs, swipes) };
  } catch (error) {
    if (hasCode(error, 'forbidden')) removeFromDeck(client, id);
    throw error;
  }
}

const jobDetailOptions = (id: string) =>
  queryOptions({ queryKey: jobDetailKey(id), queryFn: ({ client }) => loadJobDetail(client, id) });

export function useJobDetail(jobId: string): UseQueryResult<JobDetail> {
  return useQuery(jobDetailOptions(jobId));
}

/** The company's other jobs as they stand once everything in the outbox has arrived. */
export function useOtherJobs({ otherJobs }: JobDetail): JobCard[] {
  return useOutbox(useShallow(({ entries }) => withoutSwiped(otherJobs, entries)));
}

export function applyToOtherJobs(client: QueryClient, item: OutboxItem): void {
  if (bringsCardBack(item)) return refresh(client, JOB_DETAILS_KEY);
  client.setQueriesData<JobDetail>({ queryKey: JOB_DETAILS_KEY }, (job) => {
    const otherJobs = withoutSwiped(job?.otherJobs ?? [], [item]);
    return job && otherJobs.length < job.otherJobs.length ? { ...job, otherJobs } : undefined;
  });
}

/** What the device knows of a job whose details have not come: its card in any list. */
export function cachedCard(client: QueryClient, jobId: string): JobCard | undefined {
  const inDeck = client.getQueryData<Deck>(DECK_KEY)?.cards ?? [];
  const details = client.getQueriesData<JobDetail>({ queryKey: JOB_DETAILS_KEY });
  return [...inDeck, ...cachedSavedJobs(client), ...details.flatMap(([, job]) => job?.otherJobs ?? [])].find(
    ({ id }) => id === jobId,
  );
}

/** So that a card opens at once, and in a tunnel too. */
export function preloadJobDetail(client: QueryClient, jobId: string): void {
  void client.prefetchQuery(jobDetailOptions(jobId));
}

export function useOpportunities(): UseQueryResult<Opportunities> {
  return useQuery({ queryKey: OPPORTUNITIES_KEY, queryFn: () => api('GET /me/opportunities') });
}
