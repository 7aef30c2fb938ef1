import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApplicantTotals, WaitingJobs } from '@/domain/types/application';
import { api } from '@/lib/api/client';
import { POSTINGS_KEY } from '@/lib/features/jobs/postings';

// Under the postings' key, since whatever changes their counts changes these.

export function useWaitingJobs(): UseQueryResult<WaitingJobs> {
  return useQuery({ queryKey: [...POSTINGS_KEY, 'waiting'], queryFn: () => api('GET /me/waiting-jobs') });
}

export function useApplicantTotals(id: string): UseQueryResult<ApplicantTotals> {
  return useQuery({
    queryKey: [...POSTINGS_KEY, 'totals', id],
    queryFn: () => api('GET /jobs/:id/applicants/totals', { id }),
  });
}
