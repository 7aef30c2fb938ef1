import { type QueryClient, queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { JobCard, JobDetail, Opportunities } from '@/domain/types/job';
import { api } from '@/lib/api/client';
import type { Deck } from './deck';
import { DECK_KEY, JOB_DETAILS_KEY, jobDetailKey, OPPORTUNITIES_KEY } from './keys';

const jobDetailOptions = (id: string) =>
  queryOptions({ queryKey: jobDetailKey(id), queryFn: () => api('GET /jobs/:id/detail', { id }) });

export function useJobDetail(jobId: string): UseQueryResult<JobDetail> {
  return useQuery(jobDetailOptions(jobId));
}

/** What the device knows of a job whose details have not come: its card in the deck, or among a company's other jobs. */
export function cachedCard(client: QueryClient, jobId: string): JobCard | undefined {
  const inDeck = client.getQueryData<Deck>(DECK_KEY)?.cards ?? [];
  const details = client.getQueriesData<JobDetail>({ queryKey: JOB_DETAILS_KEY });
  return [...inDeck, ...details.flatMap(([, job]) => job?.otherJobs ?? [])].find(({ id }) => id === jobId);
}

/** So that a card opens at once, and in a tunnel too. */
export function preloadJobDetail(client: QueryClient, jobId: string): void {
  void client.prefetchQuery(jobDetailOptions(jobId));
}

export function useOpportunities(): UseQueryResult<Opportunities> {
  return useQuery({ queryKey: OPPORTUNITIES_KEY, queryFn: () => api('GET /me/opportunities') });
}
