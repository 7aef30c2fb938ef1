import type { Account } from '@/domain/types/account';
import { api } from '@/lib/api/client';
import { serverUrl } from '@/lib/core/config';
import { reportCrash } from '@/lib/core/crash-reports';
import { openOfflineCache } from '@/lib/core/offline-cache';
import { openOutbox } from '@/lib/core/outbox/open-outbox';
import { createQueryClient } from '@/lib/core/query-client';
import type { Session } from '@/lib/core/session';
import { openSocket } from '@/lib/core/socket';
import { watchConnection } from '@/lib/core/watch-connection';
import { ACCOUNT_KEY, accountOptions, cachedAccount } from '@/lib/features/account/account';
import { followAccountLanguage } from '@/lib/features/account/language';
import { followOutbox } from '@/lib/features/sync/follow-outbox';
import { catchUpWithServer, followServer } from '@/lib/features/sync/follow-server';
import { pruneJobDetails } from '@/lib/features/sync/prune-job-details';
import { STORED_QUERIES } from '@/lib/features/sync/stored-queries';
import { type Credentials, reportDeadSession } from '@/stores/auth';

/** Waits for the device's storage, and never for the server. */
export async function openSession(credentials: Credentials, account?: Account): Promise<Session> {
  const { id, userId, token } = credentials;
  const queryClient = createQueryClient();
  const cache = await openOfflineCache(queryClient, userId, STORED_QUERIES);
  if (account) queryClient.setQueryData(ACCOUNT_KEY, account);

  const { socket, close: closeSocket } = openSocket(serverUrl(), token, () => reportDeadSession(id));
  const outbox = openOutbox({
    userId,
    client: api,
    socket,
    onOutcome: (outcome) => followOutbox(queryClient, outcome),
  });
  const stopWatchingConnection = watchConnection(socket, () => {
    outbox.flush();
    catchUpWithServer(queryClient);
  });
  const session: Session = {
    ...credentials,
    queryClient,
    socket,
    outbox,
    close: () => {
      stopWatchingConnection();
      outbox.stop();
      closeSocket();
      cache.close();
    },
  };
  followServer(session);
  followAccountLanguage(queryClient);
  pruneJobDetails(queryClient);

  // If the queue cannot be read just now, flushing tries again.
  await outbox.load().catch(reportCrash);
  outbox.flush();
  // Every screen waits for it, and would ask only once the navigators have rendered.
  if (!cachedAccount(queryClient)) void queryClient.prefetchQuery(accountOptions);
  return session;
}
