import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Colleague } from '@/domain/schemas/application';
import type { ApplicantTotals, VisibleSeeker, WaitingJobs } from '@/domain/types/application';
import type { JobPosting } from '@/domain/types/job';
import { api } from '@/lib/api/client';
import { refresh } from '@/lib/core/query-client';
import { POSTINGS_KEY } from '@/lib/features/jobs/postings';

// Under the postings' key, since whatever changes their counts changes these.

export function useWaitingJobs(): UseQueryResult<WaitingJobs> {
  return useQuery({ queryKey: [...POSTINGS_KEY, 'waiting'], queryFn: () => api('GET /me/waiting-jobs') });
}

/** Of one job, or of all. */
export function useApplicantTotals(id?: string): UseQueryResult<ApplicantTotals> {
  return useQuery({
    queryKey: [...POSTINGS_KEY, 'totals', id ?? 'all'],
    queryFn: () => (id ? api('GET /jobs/:id/applicants/totals', { id }) : api('GET /applicants/totals')),
  });
}

export function useResponsible(id: string): UseQueryResult<Colleague> {
  return useQuery({
    queryKey: [...POSTINGS_KEY, 'responsible', id],
    queryFn: () => api('GET /jobs/:id/responsible', { id }),
  });
}

export function useMakeResponsible(id: string): UseMutationResult<void, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (userId) => api('PUT /jobs/:id/responsible', { id, body: { userId } }),
    onSettled: () => refresh(client, POSTINGS_KEY),
  });
}

export function useCloseAsFilled(id: string): UseMutationResult<JobPosting, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api('POST /jobs/:id/filled', { id }),
    onSettled: () => refresh(client, POSTINGS_KEY),
  });
}

/** Not kept once it is out of sight, since the right to read it can end. */
export function useSeeker(id: string): UseQueryResult<VisibleSeeker> {
  return useQuery({ queryKey: ['seeker', id], queryFn: () => api('GET /seekers/:id', { id }), gcTime: 0 });
}
