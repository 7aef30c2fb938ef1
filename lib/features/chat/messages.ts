import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Conversation, Message, MessagePage } from '@/domain/types/chat';
import { DELETED_USER } from '@/domain/vocabulary';
import { api } from '@/lib/api/client';
import { queryClient, refresh } from '@/lib/core/query-client';

// A chat's cached history is one run of messages without a gap in `seq`, oldest first.

const historyKey = (conversationId: string): string[] => ['messages', 'of', conversationId];

function cachedHistory(conversationId: string): MessagePage | undefined {
  return queryClient.getQueryData(historyKey(conversationId));
}

const lastSeq = (history: MessagePage): number => history.items.at(-1)?.seq ?? 0;

/** Where a gap remains, the newer run is the one to keep. */
function joined(history: MessagePage | undefined, loaded: Message[]): MessagePage {
  const bySeq = new Map([...loaded, ...(history?.items ?? [])].map((message) => [message.seq, message]));
  const all = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
  const runStart = all.findLastIndex(({ seq }) => !bySeq.has(seq - 1));
  const items = all.slice(runStart);
  return { items, hasMore: (items[0]?.seq ?? 1) > 1 };
}

async function catchUp(id: string): Promise<MessagePage> {
  const known = cachedHistory(id);
  const missed =
    known && (await api('GET /conversations/:id/messages', { id, query: { after: lastSeq(known) } }));
  // After a very long absence, start from the end and page backwards as in a chat that was never opened.
  const { items } =
    missed && !missed.hasMore ? missed : await api('GET /conversations/:id/messages', { id, query: {} });
  return joined(cachedHistory(id), items);
}

const historyOptions = (id: string) => queryOptions({ queryKey: historyKey(id), queryFn: () => catchUp(id) });

/** `hasMore` says that there are older messages. */
export function useHistory(conversationId: string): UseQueryResult<MessagePage> {
  return useQuery({ ...historyOptions(conversationId), refetchOnMount: 'always' });
}

export function useKeepHistoriesLoaded(conversationIds: string[]): void {
  useQueries({ queries: conversationIds.map((id) => ({ ...historyOptions(id), notifyOnChangeProps: [] })) });
}

export function useLoadOlderMessages(id: string): UseMutationResult<MessagePage, Error, void> {
  return useMutation({
    mutationFn: () =>
      api('GET /conversations/:id/messages', { id, query: { before: cachedHistory(id)?.items[0]?.seq } }),
    onSuccess: ({ items }) => queryClient.setQueryData(historyKey(id), joined(cachedHistory(id), items)),
  });
}

export function receiveMessage(message: Message): void {
  const key = historyKey(message.conversationId);
  const history = cachedHistory(message.conversationId);
  if (!history || message.seq > lastSeq(history) + 1) refresh(key);
  else queryClient.setQueryData(key, joined(history, [message]));
}

/** Catching up only fetches newer messages, so the device overwrites a deleted user's older ones itself. */
export function eraseDeletedCounterpart({ id, counterpart }: Conversation): void {
  if (!counterpart.deleted) return;
  const erase = (message: Message): Message => ({
    ...message,
    interview: null,
    ...(message.senderId === counterpart.userId && { body: DELETED_USER, erased: true }),
  });
  queryClient.setQueryData<MessagePage>(
    historyKey(id),
    (history) => history && { ...history, items: history.items.map(erase) },
  );
}
