import {
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Conversation } from '@/domain/types/chat';
import { api } from '@/lib/api/client';
import { fromList, pagedOptions, type PagedQuery, patchItem, removeItem } from '@/lib/core/pages';
import { concealApplicant } from '@/lib/features/applications/applicants';
import { eraseDeletedCounterpart } from './messages';

export const CONVERSATIONS_KEY = ['conversations'];
const LIST_KEY = [...CONVERSATIONS_KEY, 'list'];
const conversationKey = (id: string): string[] => [...CONVERSATIONS_KEY, 'one', id];

function patchOne(client: QueryClient, id: string, patch: Partial<Conversation>): void {
  client.setQueryData<Conversation>(conversationKey(id), (cached) => cached && { ...cached, ...patch });
}

export function patchConversation(client: QueryClient, id: string, patch: Partial<Conversation>): void {
  patchOne(client, id, patch);
  patchItem(client, LIST_KEY, { ...patch, id });
}

/** Takes out of the device's other caches what the end of this chat no longer allows. */
function forgetIfEnded(client: QueryClient, conversation: Conversation): Conversation {
  if (!conversation.active) {
    patchOne(client, conversation.id, conversation);
    eraseDeletedCounterpart(client, conversation);
    if (conversation.applicationId) concealApplicant(client, conversation.applicationId);
  }
  return conversation;
}

const listOptions = pagedOptions(LIST_KEY, async (cursor, client) => {
  const page = await api('GET /conversations', { query: { cursor } });
  return { ...page, items: page.items.map((conversation) => forgetIfEnded(client, conversation)) };
});

export function useConversations(): PagedQuery<Conversation> {
  return useInfiniteQuery(listOptions);
}

export function useConversation(id: string): UseQueryResult<Conversation> {
  const client = useQueryClient();
  return useQuery({
    queryKey: conversationKey(id),
    queryFn: async () => forgetIfEnded(client, await api('GET /conversations/:id', { id })),
    ...fromList<Conversation>(client, LIST_KEY, id),
    refetchOnMount: 'always',
  });
}

export function useEndMatch(id: string): UseMutationResult<Conversation, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api('POST /conversations/:id/end', { id }),
    onSuccess: (conversation) => patchConversation(client, id, conversation),
  });
}

export function useRemoveChat(id: string): UseMutationResult<void, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api('DELETE /conversations/:id', { id }),
    onSuccess: () => removeItem(client, LIST_KEY, id),
  });
}
