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

/** Elsewhere is on the server, on another device or in another tab. */
export type SessionEnd = 'here' | 'elsewhere';

interface AuthState {
  credentials: Credentials | null;
  /** The last session that the server answered with a 401. */
  deadSessionId: string | null;
  lastSessionEnded: SessionEnd | null;
  signedInWithCode: boolean;
}

export const useAuth = create<AuthState>(() => ({
  credentials: null,
  deadSessionId: null,
  lastSessionEnded: null,
  signedInWithCode: false,
}));

export function reportDeadSession(deadSessionId: string): void {
  useAuth.setState({ deadSessionId });
}
