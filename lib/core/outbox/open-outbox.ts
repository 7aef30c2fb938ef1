import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Client } from '@/lib/api/create-client';
import type { AppSocket } from '@/lib/core/socket';
import { locks } from '@/lib/device/locks';
import { onChangeByOtherTab } from '@/lib/device/other-tabs';
import { accountKey } from '@/stores/account-storage';
import { deliver } from './deliver';
import type { OutboxEntry } from './items';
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

const keyPrefixOf = (userId: string): string => accountKey(userId, 'outbox:1:');

export function storedEntries(userId: string): Promise<OutboxEntry[]> {
  return createOutboxStorage(AsyncStorage, keyPrefixOf(userId)).list();
}

/** An account's outbox on this device's storage, which it shares with other browser tabs. */
export function openOutbox({ userId, client, socket, onOutcome }: OutboxOptions): Outbox {
  const keyPrefix = keyPrefixOf(userId);
  const outbox = createOutbox({
    storage: createOutboxStorage(AsyncStorage, keyPrefix),
    deliver: (item) => deliver(item, client, socket),
    exclusively: (task) => locks.exclusively(keyPrefix, task),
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
