import type { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Credentials } from '@/stores/auth';
import type { Outbox, OutboxState } from './outbox/outbox';
import type { AppSocket } from './socket';

/** All that lives from a sign-in to its end. */
export interface Session extends Credentials {
  queryClient: QueryClient;
  socket: AppSocket;
  outbox: Outbox;
  /** Stops all of it, and erases nothing. */
  close: () => void;
}

export const SessionContext = createContext<Session | null>(null);

export function useOptionalSession(): Session | null {
  return useContext(SessionContext);
}

/** For what renders below a guard. */
export function useSession(): Session {
  const session = useOptionalSession();
  if (!session) throw new Error('Nobody is signed in.');
  return session;
}

export function useOutbox<T>(select: (state: OutboxState) => T): T {
  return useStore(useSession().outbox.state, select);
}
