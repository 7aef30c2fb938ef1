import {
  type QueryClient,
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Conversation, Message, MessagePage } from '@/domain/types/chat';
import { DELETED_USER } from '@/domain/vocabulary';
import { api } from '@/lib/api/client';
import { refresh } from '@/lib/core/query-client';

// A chat's cached history is one run of messages without a gap in `seq`, oldest first.

export const MESSAGES_KEY = ['messages'];
const historyKey = (conversationId: string): string[] => [...MESSAGES_KEY, 'of', conversationId];

function cachedHistory(client: QueryClient, conversationId: string): MessagePage | undefined {
  return client.getQueryData(historyKey(conversationId));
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

async function catchUp(client: QueryClient, id: string): Promise<MessagePage> {
  const known = cachedHistory(client, id);
  const missed =
    known && (await api('GET /conversations/:id/messages', { id, query: { after: lastSeq(known) } }));
  // After a very long absence, start from the end and page backwards as in a chat that was never opened.
  const { items } =
    missed && !missed.hasMore ? missed : await api('GET /conversations/:id/messages', { id, query: {} });
  return joined(cachedHistory(client, id), items);
}

const historyOptions = (id: string) =>
  queryOptions({ queryKey: historyKey(id), queryFn: ({ client }) => catchUp(client, id) });

/** `hasMore` says that there are older messages. */
export function useHistory(conversationId: string): UseQueryResult<MessagePage> {
  return useQuery({ ...historyOptions(conversationId), refetchOnMount: 'always' });
}

export function useKeepHistoriesLoaded(conversationIds: string[]): void {
  useQueries({ queries: conversationIds.map((id) => ({ ...historyOptions(id), notifyOnChangeProps: [] })) });
}

export function useLoadOlderMessages(id: string): UseMutationResult<MessagePage, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api('GET /conversations/:id/messages', {
        id,
        query: { before: cachedHistory(client, id)?.items[0]?.seq },
      }),
    onSuccess: ({ items }) => client.setQueryData(historyKey(id), joined(cachedHistory(client, id), items)),
  });
}

export function receiveMessage(client: QueryClient, message: Message): void {
  const key = historyKey(message.conversationId);
  const history = cachedHistory(client, message.conversationId);
  if (!history || message.seq > lastSeq(history) + 1) refresh(client, key);
  else client.setQueryData(key, joined(history, [message]));
}

/** Catching up only fetches newer messages, so the device overwrites a deleted user's older ones itself. */
export function eraseDeletedSenders(
  client: QueryClient,
  { id, counterpart, erasedSenderIds = [] }: Conversation,
): void {
  const deletedIds = counterpart.deleted ? [...erasedSenderIds, counterpart.userId] : erasedSenderIds;
  if (deletedIds.length === 0) return;
  const erase = (message: Message): Message => ({
    ...message,
    ...(counterpart.deleted && { interview: null }),
    ...(deletedIds.includes(message.senderId) && { body: DELETED_USER, erased: true, interview: null }),
  });
  client.setQueryData<MessagePage>(
    historyKey(id),
    (history) => history && { ...history, items: history.items.map(erase) },
  );
}

export function forgetHistory(client: QueryClient, conversationId: string): void {
  client.removeQueries({ queryKey: historyKey(conversationId) });
}
