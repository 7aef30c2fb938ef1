import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';
import { api } from '@/lib/api/client';
import { inOneTabAtATime, onChangeByOtherTab } from '@/lib/device/other-tabs';
import { accountKey } from '@/stores/account-storage';
import { reportDeadSession, type Session } from '@/stores/session';
import { serverUrl } from './config';
import { deliver } from './outbox/deliver';
import { createOutbox, type Outbox, type OutboxState, type Outcome } from './outbox/outbox';
import { createShelf } from './outbox/shelf';
import { type AppSocket, openSocket } from './socket';
import { watchConnection } from './watch-connection';

/** A session's line to the server. */
interface Link {
  socket: AppSocket;
  outbox: Outbox;
  close: () => void;
}

interface LinkListeners {
  onOutcome: (outcome: Outcome) => void;
  onReachable: () => void;
}

// The tab that queued an item should be the one to send it. Others step in only if it has been closed.
const TAKE_OVER_MS = 3000;

let current: Link | undefined;

export function openLink(session: Session, { onOutcome, onReachable }: LinkListeners): Link {
  const { socket, close: closeSocket } = openSocket(serverUrl(), session.token, () =>
    reportDeadSession(session.id),
  );
  const keyPrefix = accountKey(session.userId, 'outbox:1:');
  const outbox = createOutbox({
    shelf: createShelf(AsyncStorage, keyPrefix),
    deliver: (item) => deliver(item, api, socket),
    exclusively: (task) => inOneTabAtATime(keyPrefix, task),
    onOutcome,
  });

  let takeOverTimer: ReturnType<typeof setTimeout> | undefined;
  const stopWatchingTabs = onChangeByOtherTab(keyPrefix, () => {
    void outbox.load();
    clearTimeout(takeOverTimer);
    takeOverTimer = setTimeout(outbox.flush, TAKE_OVER_MS);
  });
  const stopWatchingConnection = watchConnection(socket, () => {
    outbox.flush();
    onReachable();
  });

  current = {
    socket,
    outbox,
    close: () => {
      clearTimeout(takeOverTimer);
      stopWatchingTabs();
      stopWatchingConnection();
      outbox.stop();
      closeSocket();
    },
  };
  return current;
}

export function currentLink(): Link {
  if (!current) throw new Error('Nobody has signed in.');
  return current;
}

export function useOutbox<T>(select: (state: OutboxState) => T): T {
  return useStore(currentLink().outbox.state, select);
}
