import {
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Conversation } from '@/domain/types/chat';
import { api } from '@/lib/api/client';
import { fromList, pagedOptions, type PagedQuery, patchItem } from '@/lib/core/pages';
import { queryClient } from '@/lib/core/query-client';
import { concealApplicant } from '@/lib/features/applications/applicants';
import { eraseDeletedCounterpart } from './messages';

export const CONVERSATIONS_KEY = ['conversations'];
const LIST_KEY = [...CONVERSATIONS_KEY, 'list'];
const conversationKey = (id: string): string[] => [...CONVERSATIONS_KEY, 'one', id];

function patchOne(id: string, patch: Partial<Conversation>): void {
  queryClient.setQueryData<Conversation>(conversationKey(id), (cached) => cached && { ...cached, ...patch });
}

export function patchConversation(id: string, patch: Partial<Conversation>): void {
  patchOne(id, patch);
  patchItem(LIST_KEY, { ...patch, id });
}

/** Takes out of the device's other caches what the end of this chat no longer allows. */
function forgetIfEnded(conversation: Conversation): Conversation {
  if (!conversation.active) {
    patchOne(conversation.id, conversation);
    eraseDeletedCounterpart(conversation);
    if (conversation.applicationId) concealApplicant(conversation.applicationId);
  }
  return conversation;
}

const listOptions = pagedOptions(LIST_KEY, async (cursor) => {
  const page = await api('GET /conversations', { query: { cursor } });
  return { ...page, items: page.items.map(forgetIfEnded) };
});

export function useConversations(): PagedQuery<Conversation> {
  return useInfiniteQuery(listOptions);
}

export function useConversation(id: string): UseQueryResult<Conversation> {
  return useQuery({
    queryKey: conversationKey(id),
    queryFn: () => api('GET /conversations/:id', { id }).then(forgetIfEnded),
    ...fromList<Conversation>(LIST_KEY, id),
    refetchOnMount: 'always',
  });
}

export function useEndMatch(id: string): UseMutationResult<Conversation, Error, void> {
  return useMutation({
    mutationFn: () => api('POST /conversations/:id/end', { id }),
    onSuccess: (conversation) => patchConversation(id, conversation),
  });
}
