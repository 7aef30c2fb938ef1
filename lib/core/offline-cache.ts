import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type DehydratedState,
  type DehydrateOptions,
  matchQuery,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { PAGE_SIZE } from '@/domain/limits';
import type { MessagePage } from '@/domain/types/chat';
import { hasCode } from '@/lib/api/api-error';
import { accountKey } from '@/stores/account-storage';
import { withAddedFields } from './added-fields';
import type { Pages } from './pages';

// Android cannot read a stored value above 2 MB, and a character takes up to three bytes.
const MAX_CHARACTERS = 600_000;

// The server has it all, so a cache that cannot be read or erased costs only a start without it.
const carryOn = (): void => {};

const cacheKey = (userId: string): string => accountKey(userId, 'cache:1');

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
    .sort((a, b) => a.queryKey.length - b.queryKey.length || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => room > 0 && (room -= JSON.stringify(query).length) > 0);
  return JSON.stringify({ ...envelope, clientState: { queries, mutations: [] } });
}

/** Version 1.0 stored the queries without the persister's envelope. */
function deserialize(json: string): PersistedClient {
  const stored: PersistedClient | DehydratedState = JSON.parse(json);
  return 'queries' in stored
    ? { timestamp: Date.now(), buster: '', clientState: JSON.parse(json, withAddedFields) }
    : stored;
}

interface OfflineCache {
  /** Saves now, where the next throttled save would come too late. */
  save: () => Promise<void>;
  close: () => void;
}

/** Restores what this account last saw, and keeps saving the queries under `storedKeys`. */
export async function openOfflineCache(
  queryClient: QueryClient,
  userId: string,
  storedKeys: QueryKey[],
): Promise<OfflineCache> {
  let open = true;
  const createPersister = (): Persister =>
    createAsyncStoragePersister({
      key: cacheKey(userId),
      // A throttled save cannot be cancelled, and would bring back what a sign-out has erased.
      storage: { ...AsyncStorage, setItem: (key, json) => open && AsyncStorage.setItem(key, json) },
      serialize,
      deserialize,
    });
  const dehydrateOptions: DehydrateOptions = {
    // The default would drop a list whose last refresh failed, which offline is all of them.
    shouldDehydrateQuery: (query) =>
      query.state.data !== undefined &&
      !hasCode(query.state.error, 'forbidden') &&
      storedKeys.some((queryKey) => matchQuery({ queryKey }, query)),
  };

  const persister = createPersister();
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(carryOn);
  const stopSaving = persistQueryClientSubscribe({ queryClient, persister, dehydrateOptions });
  const save = (): Promise<void> =>
    persistQueryClientSave({ queryClient, persister: createPersister(), dehydrateOptions });
  // An app that is closed, or a page that is reloaded, would come back with what it showed a second before.
  const leaving = AppState.addEventListener('change', () => void save());

  return {
    save,
    close: () => {
      open = false;
      stopSaving();
      leaving.remove();
    },
  };
}

export function eraseOfflineCache(userId: string): Promise<void> {
  return AsyncStorage.removeItem(cacheKey(userId)).catch(carryOn);
}
