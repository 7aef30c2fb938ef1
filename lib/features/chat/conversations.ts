import {
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { OutcomeInput } from '@/domain/schemas/chat';
import type { Conversation } from '@/domain/types/chat';
import { hasCode } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { fromList, pagedOptions, type PagedQuery, patchItem, removeItem } from '@/lib/core/pages';
import { concealApplicant } from '@/lib/features/applications/applicants';
import { eraseDeletedSenders, forgetHistory } from './messages';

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

/** Takes out of the device's other caches what a deletion or the end of this chat no longer allows. */
function forgetWhatIsGone(client: QueryClient, conversation: Conversation): Conversation {
  eraseDeletedSenders(client, conversation);
  if (!conversation.active) {
    patchOne(client, conversation.id, conversation);
    if (conversation.applicationId) concealApplicant(client, conversation.applicationId);
  }
  return conversation;
}

const listOptions = pagedOptions(LIST_KEY, async (cursor, client) => {
  const page = await api('GET /conversations', { query: { cursor } });
  return { ...page, items: page.items.map((conversation) => forgetWhatIsGone(client, conversation)) };
});

export function useConversations(): PagedQuery<Conversation> {
  return useInfiniteQuery(listOptions);
}

/** A chat that has gone to a colleague has no data, whatever the device still holds. */
export function useConversation(
  id: string,
): Pick<UseQueryResult<Conversation>, 'data' | 'error' | 'fetchStatus' | 'refetch'> {
  const client = useQueryClient();
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: conversationKey(id),
    queryFn: async () => forgetWhatIsGone(client, await api('GET /conversations/:id', { id })),
    ...fromList<Conversation>(client, LIST_KEY, id),
    refetchOnMount: 'always',
  });
  return { data: hasCode(error, 'forbidden') ? undefined : data, error, fetchStatus, refetch };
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

export function useRecordOutcome(
  id: string,
): UseMutationResult<Conversation, Error, OutcomeInput['outcome']> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (outcome) => api('POST /conversations/:id/outcome', { id, body: { outcome } }),
    onSuccess: (conversation) => patchConversation(client, id, conversation),
  });
}

export function useHandOver(id: string): UseMutationResult<void, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (userId) => api('POST /conversations/:id/hand-over', { id, body: { userId } }),
    onSuccess: () => {
      removeItem(client, LIST_KEY, id);
      forgetHistory(client, id);
    },
  });
}
