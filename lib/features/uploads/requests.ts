import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { FoundPlaces } from '@/domain/geo';
import { UPLOAD_BATCH, type UploadedJob } from '@/domain/schemas/upload';
import type { ReferencedJob, RefusedJob } from '@/domain/types/upload';
import { api } from '@/lib/api/client';
import { POSTINGS_KEY } from '@/lib/features/jobs/postings';
import { inBatches } from './batches';

const REFERENCED_JOBS_KEY = ['upload', 'jobs'];

export function useReferencedJobs(): UseQueryResult<ReferencedJob[]> {
  return useQuery({
    queryKey: REFERENCED_JOBS_KEY,
    queryFn: async () => (await api('GET /uploads/jobs')).items,
    gcTime: 0,
  });
}

export function useLocatedAddresses(all: string[]): UseQueryResult<Map<string, FoundPlaces>> {
  return useQuery({
    queryKey: ['upload', 'places', all],
    queryFn: async () => {
      const replies = await Promise.all(
        inBatches(all, UPLOAD_BATCH.addresses).map((addresses) =>
          api('POST /uploads/places', { body: { addresses } }),
        ),
      );
      return new Map(replies.flatMap(({ items }) => items.map((found) => [found.address, found] as const)));
    },
    placeholderData: (previous) => previous,
    gcTime: 0,
  });
}

/** A mutation stays pending until the preview knows what was saved, also after a failure halfway. */
function useReload(): () => Promise<void> {
  const client = useQueryClient();
  return async () => {
    void client.invalidateQueries({ queryKey: POSTINGS_KEY });
    await client.invalidateQueries({ queryKey: REFERENCED_JOBS_KEY });
  };
}

/** Gives how many jobs were saved. */
export function useSendJobs(
  onBatch: (sent: UploadedJob[], refused: RefusedJob[]) => void,
): UseMutationResult<number, Error, UploadedJob[]> {
  return useMutation({
    mutationFn: async (all) => {
      let saved = 0;
      for (const jobs of inBatches(all, UPLOAD_BATCH.jobs)) {
        const { refused } = await api('POST /uploads/jobs', { body: { jobs } });
        saved += jobs.length - refused.length;
        onBatch(jobs, refused);
      }
      return saved;
    },
    onSettled: useReload(),
  });
}

export function useCloseJobs(): UseMutationResult<void, Error, string[]> {
  return useMutation({
    mutationFn: async (all) => {
      for (const references of inBatches(all, UPLOAD_BATCH.jobs))
        await api('POST /uploads/close', { body: { references } });
    },
    onSettled: useReload(),
  });
}
