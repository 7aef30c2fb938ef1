import { useInfiniteQuery, useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import type { Subject } from '@/domain/schemas/safety';
import type { Block } from '@/domain/types/account';
import { api } from '@/lib/api/client';
import { pagedOptions, type PagedQuery, removeItem } from '@/lib/core/pages';
import { refresh } from '@/lib/core/query-client';

const BLOCKS_KEY = ['blocks'];

const listOptions = pagedOptions(BLOCKS_KEY, (cursor) => api('GET /blocks', { query: { cursor } }));

export function useBlocks(): PagedQuery<Block> {
  return useInfiniteQuery({ ...listOptions, refetchOnMount: 'always' });
}

/** The chats, jobs and applications that a block takes away follow by the server's events. */
export function useBlock(onBlocked: () => void): UseMutationResult<Block, Error, Subject> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => api('POST /blocks', { body }),
    onSuccess: onBlocked,
    onSettled: () => refresh(client, BLOCKS_KEY),
  });
}

export function useUnblock(id: string, onUnblocked: () => void): UseMutationResult<void, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api('DELETE /blocks/:id', { id }),
    onSuccess: () => {
      removeItem(client, BLOCKS_KEY, id);
      onUnblocked();
    },
    onSettled: () => refresh(client, BLOCKS_KEY),
  });
}
