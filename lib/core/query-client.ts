import { focusManager, hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';
import { AppState } from 'react-native';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // "always": the device's word on being online is only a hint, so each call tries. A retry would stretch
      // the 15 s after which the user is offered one.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 30_000,
        gcTime: Infinity,
        refetchOnWindowFocus: 'always',
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});

const PAUSE_BETWEEN_REFRESHES_MS = 500;

/** For each key that a client is loading again: whether it has been asked for once more meanwhile. */
const refreshes = new WeakMap<QueryClient, Map<string, boolean>>();

async function refreshWhileAsked(client: QueryClient, queryKey: QueryKey): Promise<void> {
  const askedAgain = refreshes.get(client) ?? new Map<string, boolean>();
  refreshes.set(client, askedAgain);
  const hash = hashKey(queryKey);
  if (askedAgain.has(hash)) return void askedAgain.set(hash, true);
  do {
    askedAgain.set(hash, false);
    // A load under way may have read the old state, and invalidating alone would not restart a first one.
    await client.cancelQueries({ queryKey });
    await client.invalidateQueries({ queryKey });
    await new Promise((resolve) => setTimeout(resolve, PAUSE_BETWEEN_REFRESHES_MS));
  } while (askedAgain.get(hash));
  askedAgain.delete(hash);
}

/** Loads everything under these keys again. A burst of events shares one load. */
export function refresh(client: QueryClient, ...queryKeys: QueryKey[]): void {
  for (const queryKey of queryKeys) void refreshWhileAsked(client, queryKey);
}
