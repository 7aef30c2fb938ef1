import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { JobDetail, Opportunities } from '@/domain/types/job';
import { api } from '@/lib/api/client';
import { queryClient } from '@/lib/core/query-client';
import { jobDetailKey, OPPORTUNITIES_KEY } from './keys';

const jobDetailOptions = (id: string) =>
  queryOptions({ queryKey: jobDetailKey(id), queryFn: () => api('GET /jobs/:id/detail', { id }) });

export function useJobDetail(jobId: string): UseQueryResult<JobDetail> {
  return useQuery(jobDetailOptions(jobId));
}

/** So that a card opens at once, and in a tunnel too. */
export function preloadJobDetail(jobId: string): void {
  void queryClient.prefetchQuery(jobDetailOptions(jobId));
}

export function useOpportunities(): UseQueryResult<Opportunities> {
  return useQuery({ queryKey: OPPORTUNITIES_KEY, queryFn: () => api('GET /me/opportunities') });
}
