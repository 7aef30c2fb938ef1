import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Client } from '@/lib/api/create-client';
import type { AppSocket } from '@/lib/core/socket';
import { inOneTabAtATime, onChangeByOtherTab } from '@/lib/device/other-tabs';
import { accountKey } from '@/stores/account-storage';
import { deliver } from './deliver';
import { createOutbox, type Outbox, type Outcome } from './outbox';
import { createOutboxStorage } from './storage';

interface OutboxOptions {
  userId: string;
  client: Client;
  socket: AppSocket;
  onOutcome: (outcome: Outcome) => void;
}

// The tab that queued an item should be the one to send it. Others step in only if it has been closed.
const TAKE_OVER_MS = 3000;

/** An account's outbox on this device's storage, which it shares with other browser tabs. */
export function openOutbox({ userId, client, socket, onOutcome }: OutboxOptions): Outbox {
  const keyPrefix = accountKey(userId, 'outbox:1:');
  const outbox = createOutbox({
    storage: createOutboxStorage(AsyncStorage, keyPrefix),
    deliver: (item) => deliver(item, client, socket),
    exclusively: (task) => inOneTabAtATime(keyPrefix, task),
    onOutcome,
  });

  let takeOverTimer: ReturnType<typeof setTimeout> | undefined;
  const stopWatchingTabs = onChangeByOtherTab(keyPrefix, () => {
    void outbox.load();
    clearTimeout(takeOverTimer);
    takeOverTimer = setTimeout(outbox.flush, TAKE_OVER_MS);
  });

  return {
    ...outbox,
    stop: () => {
      clearTimeout(takeOverTimer);
      stopWatchingTabs();
      outbox.stop();
    },
  };
}
