import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type PersistedClient, persistQueryClient } from '@tanstack/query-persist-client-core';
import { PAGE_SIZE } from '@/domain/limits';
import type { MessagePage } from '@/domain/types/chat';
import { accountKey } from '@/stores/account-storage';
import type { Pages } from './pages';
import { queryClient } from './query-client';

// Android cannot read a stored value above 2 MB, and a character takes up to three bytes.
const MAX_CHARACTERS = 600_000;

/** One page of a list or a chat is enough to start with. */
function firstPage(data: object): object {
  if ('pages' in data) {
    const { pages, pageParams } = data as Pages<unknown>;
    return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
  }
  if ('hasMore' in data) {
    const { items, hasMore } = data as MessagePage;
    return { items: items.slice(-PAGE_SIZE), hasMore: hasMore || items.length > PAGE_SIZE };
  }
  return data;
}

/** Lists, whose keys are the shortest, go first; then single jobs and chats, the latest first, while there is room. */
function serialize({ clientState, ...envelope }: PersistedClient): string {
  let room = MAX_CHARACTERS;
  const queries = clientState.queries
    .sort((a, b) => a.queryKey.length - b.queryKey.length || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(({ state, ...query }) => ({
      ...query,
      state: {
        ...state,
        data: firstPage(Object(state.data)),
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .filter((query) => room > 0 && (room -= JSON.stringify(query).length) > 0);
  return JSON.stringify({ ...envelope, clientState: { queries, mutations: [] } });
}

/** Restores what this account last saw and keeps saving it. The returned function stops and erases it. */
export async function openOfflineCache(userId: string): Promise<() => Promise<void>> {
  let open = true;
  const persister = createAsyncStoragePersister({
    key: accountKey(userId, 'cache:1'),
    serialize,
    // Saves are throttled, so one can still come after the sign-out.
    storage: {
      getItem: AsyncStorage.getItem,
      setItem: async (key, value) => open && AsyncStorage.setItem(key, value),
      removeItem: AsyncStorage.removeItem,
    },
  });
  const [stopSaving, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    // The default would drop a list whose last refresh failed, which offline is all of them.
    dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
  });
  // A cache that cannot be read has been discarded, and the server has it all.
  await restored.catch(() => {});

  return async () => {
    open = false;
    stopSaving();
    queryClient.clear();
    await persister.removeClient();
  };
}
