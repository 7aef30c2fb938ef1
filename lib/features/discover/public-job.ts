import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReplyOf } from '@/domain/endpoints';
import { ApiError } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';

/** Null once the job is gone, or no longer public. */
export function usePublicJob(id: string): UseQueryResult<ReplyOf<'GET /jobs/:id/public'> | null> {
  return useQuery({
    queryKey: ['public-job', id],
    queryFn: () =>
      api('GET /jobs/:id/public', { id }).catch((error: unknown) => {
        if (error instanceof ApiError && error.isFinal) return null;
        throw error;
      }),
    gcTime: 0,
  });
}
