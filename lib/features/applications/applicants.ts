import { useInfiniteQuery, useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApplicantsQuery, DeclineManyInput } from '@/domain/schemas/application';
import type { Applicant, Application } from '@/domain/types/application';
import type { List } from '@/domain/types/list';
import { api } from '@/lib/api/client';
import { pagedOptions, type PagedQuery, patchItem } from '@/lib/core/pages';
import { refresh } from '@/lib/core/query-client';

export const APPLICANTS_KEY = ['applicants'];

export type ApplicantFilter = Omit<ApplicantsQuery, 'cursor'>;

export function useApplicants(jobId: string, filter: ApplicantFilter): PagedQuery<Applicant> {
  return useInfiniteQuery(
    pagedOptions([...APPLICANTS_KEY, jobId, filter], (cursor) =>
      api('GET /jobs/:id/applicants', { id: jobId, query: { ...filter, cursor } }),
    ),
  );
}

/** Lists that are not on screen are not loaded again, and must not keep a profile that is no longer shared. */
export function concealApplicant(id: string): void {
  patchItem(APPLICANTS_KEY, { id, skills: undefined, jobType: undefined, distanceKm: undefined });
}

export function updateApplicant(application: Application): void {
  patchItem(APPLICANTS_KEY, application);
  if (application.status !== 'pending' && application.status !== 'matched') concealApplicant(application.id);
}

export function useAccept(): UseMutationResult<Application, Error, string> {
  return useMutation({
    mutationFn: (id) => api('POST /applications/:id/accept', { id }),
    onSuccess: updateApplicant,
    onSettled: () => refresh(APPLICANTS_KEY),
  });
}

/** Gives those that are declined now. One that was withdrawn or accepted meanwhile is not among them. */
export function useDecline(jobId: string): UseMutationResult<List<Application>, Error, DeclineManyInput> {
  return useMutation({
    mutationFn: (body) => api('POST /jobs/:id/applicants/decline', { id: jobId, body }),
    onSuccess: ({ items }) => items.forEach(updateApplicant),
    onSettled: () => refresh(APPLICANTS_KEY),
  });
}

export function useMarkApplicantsSeen(jobId: string): UseMutationResult<void, Error, string[]> {
  return useMutation({
    mutationFn: (applicationIds) =>
      api('POST /jobs/:id/applicants/seen', { id: jobId, body: { applicationIds } }),
  });
}
