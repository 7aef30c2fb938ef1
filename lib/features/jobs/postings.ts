import {
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { JobChange, JobInput } from '@/domain/schemas/job';
import type { JobPosting } from '@/domain/types/job';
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
import { wouldChange } from './job-input';

export const POSTINGS_KEY = ['postings'];
const LIST_KEY = [...POSTINGS_KEY, 'list'];
const postingKey = (id: string): string[] => [...POSTINGS_KEY, 'one', id];

const listOptions = pagedOptions(LIST_KEY, (cursor) => api('GET /jobs', { query: { cursor } }));

export function usePostings(): PagedQuery<JobPosting> {
  return useInfiniteQuery(listOptions);
}

export function usePosting(id: string): UseQueryResult<JobPosting> {
  const client = useQueryClient();
  return useQuery({
    queryKey: postingKey(id),
    queryFn: () => api('GET /jobs/:id', { id }),
    ...fromList<JobPosting>(client, LIST_KEY, id),
  });
}

/** A repeated `clientId` is answered with the job of the first try, so what was edited since is sent after it. */
async function createJob({ clientId, ...body }: JobInput): Promise<JobPosting> {
  const job = await api('POST /jobs', { body: { ...body, clientId } });
  return wouldChange(job, body) ? api('PATCH /jobs/:id', { id: job.id, body }) : job;
}

/** Keep the input's `clientId` across retries. */
export function useCreateJob(): UseMutationResult<JobPosting, Error, JobInput> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: createJob,
    onSuccess: (job) => prependItem(client, LIST_KEY, job),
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

export function useDeleteJob(onDeleted: () => void): UseMutationResult<JobPosting, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (id) => api('DELETE /jobs/:id', { id }),
    onSuccess: (job) => {
      removeItem(client, LIST_KEY, job.id);
      client.removeQueries({ queryKey: postingKey(job.id) });
      onDeleted();
    },
    onSettled: () => refresh(client, POSTINGS_KEY),
  });
}
