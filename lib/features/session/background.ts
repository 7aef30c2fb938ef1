import { AppState } from 'react-native';
import { createClient } from '@/lib/api/create-client';
import { serverUrl } from '@/lib/core/config';
import { openOfflineCache } from '@/lib/core/offline-cache';
import { isWaiting } from '@/lib/core/outbox/items';
import { openOutbox, storedEntries } from '@/lib/core/outbox/open-outbox';
import type { Outbox } from '@/lib/core/outbox/outbox';
import { createQueryClient } from '@/lib/core/query-client';
import { openSocket } from '@/lib/core/socket';
import { followOutbox } from '@/lib/features/sync/follow-outbox';
import { STORED_QUERIES } from '@/lib/features/sync/stored-queries';
import { type Credentials, reportDeadSession, useAuth } from '@/stores/auth';

// iOS gives a background task about 30 s.
const TIME_LIMIT_MS = 20_000;

function sendForAWhile(outbox: Outbox): Promise<void> {
  return new Promise((resolve) => {
    const finish = (): void => {
      clearTimeout(timer);
      foreground.remove();
      unsubscribe();
      resolve();
    };
    const timer = setTimeout(finish, TIME_LIMIT_MS);
    const foreground = AppState.addEventListener('change', (appState) => appState === 'active' && finish());
    const unsubscribe = outbox.state.subscribe(({ entries, stuck }) => {
      if (stuck || !entries.some(isWaiting)) finish();
    });
    outbox.flush();
  });
}

/**
 * Sends what is queued, without a React tree, until the queue is empty or stuck, time is up or the app is opened.
 * To an app that is still running it is like another browser tab.
 */
export async function sendOutboxInBackground({ id, userId, token }: Credentials): Promise<void> {
  if (!(await storedEntries(userId)).some(isWaiting)) return;

  const queryClient = createQueryClient();
  const cache = await openOfflineCache(queryClient, userId, STORED_QUERIES);
  const { socket, close: closeSocket } = openSocket(serverUrl(), token, () => reportDeadSession(id));
  const outbox = openOutbox({
    userId,
    client: createClient(serverUrl(), token),
    socket,
    onOutcome: (outcome) => followOutbox(queryClient, outcome),
  });
  socket.on('connect', outbox.flush);

  await sendForAWhile(outbox);
  outbox.stop();
  closeSocket();
  // A running app has erased the cache of a dead session.
  if (useAuth.getState().deadSessionId !== id) await cache.save();
  cache.close();
}
