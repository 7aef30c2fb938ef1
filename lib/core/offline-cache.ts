import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hydrate } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { PAGE_SIZE } from '@/domain/limits';
import type { MessagePage } from '@/domain/types/chat';
import { hasCode } from '@/lib/api/api-error';
import { accountKey } from '@/stores/account-storage';
import type { Pages } from './pages';
import { queryClient } from './query-client';

// Android cannot read a stored value above 2 MB, and a character takes up to three bytes.
const MAX_CHARACTERS = 600_000;
const SAVE_DELAY_MS = 1000;

// The server has it all, so a cache that cannot be read or written costs only a later start without it.
const carryOn = (): void => {};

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
function snapshot(): string {
  // The default would drop a list whose last refresh failed, which offline is all of them.
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state }) => typeof state.data === 'object' && !hasCode(state.error, 'forbidden'),
  });
  let room = MAX_CHARACTERS;
  return JSON.stringify({
    queries: queries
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
      .filter((query) => room > 0 && (room -= JSON.stringify(query).length) > 0),
  });
}

/** Restores what this account last saw and keeps saving it. The returned function stops and erases it. */
export async function openOfflineCache(userId: string): Promise<() => Promise<void>> {
  const key = accountKey(userId, 'cache:1');
  await AsyncStorage.getItem(key)
    .then((stored) => stored && hydrate(queryClient, JSON.parse(stored)))
    .catch(carryOn);

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  const save = (): void => {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    AsyncStorage.setItem(key, snapshot()).catch(carryOn);
  };
  const stopSaving = queryClient.getQueryCache().subscribe((event) => {
    const changesData =
      event.type === 'removed' ||
      (event.type === 'updated' && ['success', 'error'].includes(event.action.type));
    if (changesData) saveTimer ??= setTimeout(save, SAVE_DELAY_MS);
  });
  // An app that is closed, or a page that is reloaded, would come back with what it showed a second before.
  const leaving = AppState.addEventListener('change', () => saveTimer && save());

  return async () => {
    stopSaving();
    leaving.remove();
    clearTimeout(saveTimer);
    queryClient.clear();
    await AsyncStorage.removeItem(key).catch(carryOn);
  };
}
