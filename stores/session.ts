import { create } from 'zustand';
import type { Role } from '@/domain/vocabulary';

export interface Session {
  id: string;
  userId: string;
  role: Role;
  token: string;
}

interface SessionState {
  /** False until the stored token has been looked at. */
  restored: boolean;
  session: Session | null;
  /** The last session that the server answered with a 401. */
  deadSessionId: string | null;
  /** The screen that a link asked for while nobody was signed in. */
  wantedPath: string | null;
  offersPasskey: boolean;
}

export const useSession = create<SessionState>(() => ({
  restored: false,
  session: null,
  deadSessionId: null,
  wantedPath: null,
  offersPasskey: false,
}));

export function reportDeadSession(deadSessionId: string): void {
  useSession.setState({ deadSessionId });
}

/** For what renders below a guard. */
export function useSignedIn(): Session {
  const session = useSession((state) => state.session);
  if (!session) throw new Error('Nobody is signed in.');
  return session;
}
