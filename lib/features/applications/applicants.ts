import {
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { rulesOf } from '@/domain/application-stage';
import { LIMITS } from '@/domain/limits';
import type { DeclineManyInput } from '@/domain/schemas/application';
import type { Applicant, Application } from '@/domain/types/application';
import type { List } from '@/domain/types/list';
import { api } from '@/lib/api/client';
import { pagedOptions, type PagedQuery, patchItem, removeItem } from '@/lib/core/pages';
import { refresh } from '@/lib/core/query-client';
import { type ApplicantFilter, markSelected } from '@/stores/applicant-lists';

export const APPLICANTS_KEY = ['applicants'];

/** An applicant whose status changes leaves the list at once, ahead of the next load. */
export function useApplicants(jobId: string, filter: ApplicantFilter): PagedQuery<Applicant> {
  return useInfiniteQuery({
    ...pagedOptions([...APPLICANTS_KEY, jobId, filter], (cursor) =>
      api('GET /jobs/:id/applicants', { id: jobId, query: { ...filter, cursor } }),
    ),
    placeholderData: keepPreviousData,
    select: (data) => ({
      ...data,
      pages: data.pages.map((page) => ({
        ...page,
        items: page.items.filter(({ status }) => status === filter.status),
      })),
    }),
  });
}

interface Search {
  filter: ApplicantFilter;
  wanted: (applicant: Applicant) => boolean;
}

/** Reads page after page, and stops once it has more than can be answered at once. */
export function useFindApplicants(jobId: string): UseMutationResult<string[], Error, Search> {
  return useMutation({
    mutationFn: async ({ filter, wanted }) => {
      const ids: string[] = [];
      let cursor: string | undefined;
      do {
        const page = await api('GET /jobs/:id/applicants', { id: jobId, query: { ...filter, cursor } });
        ids.push(...page.items.filter(wanted).map(({ id }) => id));
        cursor = page.nextCursor ?? undefined;
      } while (cursor && ids.length <= LIMITS.applicationsAtOnce.max);
      return ids;
    },
  });
}

/** Lists that are not on screen are not loaded again, and must not keep a profile that is no longer shared. */
export function concealApplicant(client: QueryClient, id: string): void {
  patchItem(client, APPLICANTS_KEY, {
    id,
    skills: undefined,
    jobType: undefined,
    distanceKm: undefined,
    distanceMarginKm: undefined,
  });
}

/** For when someone may have left without an event that names them, as by deleting their account. */
export function forgetUnwatchedApplicants(client: QueryClient): void {
  client.removeQueries({ queryKey: APPLICANTS_KEY, type: 'inactive' });
}

export function updateApplicant(client: QueryClient, application: Application): void {
  const { id, jobId, status } = application;
  if (status !== 'pending') markSelected(jobId, [id], false);
  if (status === 'withdrawn') return removeItem(client, APPLICANTS_KEY, id);
  patchItem(client, APPLICANTS_KEY, application);
  if (!rulesOf(application).ongoing) concealApplicant(client, id);
}

export function useAccept(): UseMutationResult<Application, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (id) => api('POST /applications/:id/accept', { id }),
    onSuccess: (application) => updateApplicant(client, application),
    onSettled: () => refresh(client, APPLICANTS_KEY),
  });
}

/** Gives those that are declined now. One that was withdrawn or accepted meanwhile is not among them. */
export function useDecline(jobId: string): UseMutationResult<List<Application>, Error, DeclineManyInput> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => api('POST /jobs/:id/applicants/decline', { id: jobId, body }),
    onSuccess: ({ items }) => items.forEach((application) => updateApplicant(client, application)),
    onSettled: () => refresh(client, APPLICANTS_KEY),
  });
}

export function useMarkApplicantsSeen(jobId: string): UseMutationResult<void, Error, string[]> {
  return useMutation({
    mutationFn: (applicationIds) =>
      api('POST /jobs/:id/applicants/seen', { id: jobId, body: { applicationIds } }),
  });
}
