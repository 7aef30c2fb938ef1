import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { JOBS_AT_ONCE } from '@/domain/job-state';
import { LIMITS } from '@/domain/limits';
import type { JobChange, JobInput } from '@/domain/schemas/job';
import type { JobsChange, JobsQuery } from '@/domain/schemas/job-list';
import type { JobPosting } from '@/domain/types/job';
import { hasCode } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import {
  fromList,
  pagedOptions,
  type PagedQuery,
  patchItem,
  prependItem,
  removeItem,
} from '@/lib/core/pages';
import { refresh } from '@/lib/core/query-client';
import { useDraftActions } from './drafts';
import { isStoredAs } from './job-changes';

export const POSTINGS_KEY = ['postings'];
const LIST_KEY = [...POSTINGS_KEY, 'list'];
const postingKey = (id: string): string[] => [...POSTINGS_KEY, 'one', id];

export type JobFilter = Omit<JobsQuery, 'cursor'>;

/** The rows of the last filter stay in view while those of the next one load. */
export function usePostings({ search, state, sort }: JobFilter = {}): PagedQuery<JobPosting> {
  const filter = { search: search?.trim().slice(0, LIMITS.jobTitle.max) || undefined, state, sort };
  const filtered = Object.values(filter).some(Boolean);
  return useInfiniteQuery({
    ...pagedOptions(filtered ? [...LIST_KEY, filter] : LIST_KEY, (cursor) =>
      api('GET /jobs', { query: { ...filter, cursor } }),
    ),
    placeholderData: keepPreviousData,
    ...(filtered && { gcTime: 0 }),
  });
}

export function usePosting(id: string): UseQueryResult<JobPosting> {
  const client = useQueryClient();
  return useQuery({
    queryKey: postingKey(id),
    queryFn: () => api('GET /jobs/:id', { id }),
    ...fromList<JobPosting>(client, LIST_KEY, id),
  });
}

async function createJob(body: JobInput): Promise<JobPosting | null> {
  const job = await api('POST /jobs', { body });
  if (isStoredAs(body, job)) return job;
  return api('GET /jobs/:id', { id: job.id }).catch((error: unknown) => {
    if (hasCode(error, 'forbidden')) return null;
    throw error;
  });
}

/** A repeated `clientId` gives the job of the first try, whatever the input says now, or null if that was deleted. */
export function useCreateJob(): UseMutationResult<JobPosting | null, Error, JobInput> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: createJob,
    onSuccess: (job) => job && prependItem(client, LIST_KEY, job),
    onSettled: () => refresh(client, POSTINGS_KEY),
  });
}

export function useChangeJob(): UseMutationResult<JobPosting, Error, { id: string; body: JobChange }> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (input) => api('PATCH /jobs/:id', input),
    onSuccess: (job) => {
      patchItem(client, LIST_KEY, job);
      client.setQueryData(postingKey(job.id), job);
    },
    onSettled: () => refresh(client, POSTINGS_KEY),
  });
}

export function useChangeJobs(): UseMutationResult<void, Error, JobsChange> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: async ({ jobIds, status }) => {
      for (let start = 0; start < jobIds.length; start += JOBS_AT_ONCE) {
        const body = { jobIds: jobIds.slice(start, start + JOBS_AT_ONCE), status };
        for (const job of (await api('PATCH /jobs', { body })).items) patchItem(client, LIST_KEY, job);
      }
    },
    onSettled: () => refresh(client, POSTINGS_KEY),
  });
}

export function useDeleteJob(onDeleted: () => void): UseMutationResult<JobPosting, Error, string> {
  const client = useQueryClient();
  const { discardEditsOf } = useDraftActions();
  return useMutation({
    mutationFn: (id) => api('DELETE /jobs/:id', { id }),
    onSuccess: (job) => {
      removeItem(client, LIST_KEY, job.id);
      client.removeQueries({ queryKey: postingKey(job.id) });
      void discardEditsOf(job.id);
      onDeleted();
    },
    onSettled: () => refresh(client, POSTINGS_KEY),
  });
}
