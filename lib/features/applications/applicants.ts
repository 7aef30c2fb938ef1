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
import type { ApplicantsQuery, DeclineManyInput } from '@/domain/schemas/application';
import type { Applicant, Application } from '@/domain/types/application';
import type { List, Page } from '@/domain/types/list';
import { api } from '@/lib/api/client';
import { pagedOptions, type PagedQuery, patchItem, removeItem } from '@/lib/core/pages';
import { refresh } from '@/lib/core/query-client';
import { type ApplicantFilter, deselectEverywhere } from '@/stores/applicant-lists';

export const APPLICANTS_KEY = ['applicants'];

function loadApplicants(jobId: string | undefined, query: ApplicantsQuery): Promise<Page<Applicant>> {
  return jobId ? api('GET /jobs/:id/applicants', { id: jobId, query }) : api('GET /applicants', { query });
}

/** Of one job, or of all. An applicant whose status changes leaves the list at once, ahead of the next load. */
export function useApplicants(jobId: string | undefined, filter: ApplicantFilter): PagedQuery<Applicant> {
  return useInfiniteQuery({
    ...pagedOptions([...APPLICANTS_KEY, jobId ?? 'all', filter], (cursor) =>
      loadApplicants(jobId, { ...filter, cursor }),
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
export function useFindApplicants(jobId?: string): UseMutationResult<string[], Error, Search> {
  return useMutation({
    mutationFn: async ({ filter, wanted }) => {
      const ids: string[] = [];
      let cursor: string | undefined;
      do {
        const page = await loadApplicants(jobId, { ...filter, cursor });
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
    workloads: undefined,
    times: undefined,
    start: undefined,
    experience: undefined,
  });
}

/** For when someone may have left without an event that names them, as by deleting their account. */
export function forgetUnwatchedApplicants(client: QueryClient): void {
  client.removeQueries({ queryKey: APPLICANTS_KEY, type: 'inactive' });
}

export function updateApplicant(client: QueryClient, application: Application): void {
  const { id, status } = application;
  if (status !== 'pending') deselectEverywhere(id);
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
export function useDecline(): UseMutationResult<List<Application>, Error, DeclineManyInput> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => api('POST /applicants/decline', { body }),
    onSuccess: ({ items }) => items.forEach((application) => updateApplicant(client, application)),
    onSettled: () => refresh(client, APPLICANTS_KEY),
  });
}

export function useMarkApplicantsSeen(): UseMutationResult<void, Error, string[]> {
  return useMutation({
    mutationFn: (applicationIds) => api('POST /applicants/seen', { body: { applicationIds } }),
  });
}
