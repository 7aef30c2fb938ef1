import { create } from 'zustand';
import type { Role } from '@/domain/vocabulary';

/** A token, and what it says. */
export interface Credentials {
  /** The session's id on the server. */
  id: string;
  userId: string;
  role: Role;
  token: string;
}

interface AuthState {
  credentials: Credentials | null;
  /** The last session that the server answered with a 401. */
  deadSessionId: string | null;
  /** The screen that a link asked for while nobody was signed in. */
  wantedPath: string | null;
  offersPasskey: boolean;
}

export const useAuth = create<AuthState>(() => ({
  credentials: null,
  deadSessionId: null,
  wantedPath: null,
  offersPasskey: false,
}));

export function reportDeadSession(deadSessionId: string): void {
  useAuth.setState({ deadSessionId });
}
