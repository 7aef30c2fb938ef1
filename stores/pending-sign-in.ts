import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Role } from '@/domain/vocabulary';
import { deviceStorage } from './device-storage';

/** Times are in milliseconds. */
export interface SentCode {
  email: string;
  resendAt: number;
  expiresAt: number;
  /** The mail server had not taken the mail when the server answered. */
  delayed: boolean;
}

interface PendingSignIn extends SentCode {
  role: Role | undefined;
}

/** The code step outlives a restart, since the system may close the app while its user reads the mail. */
export const usePendingSignIn = create(
  persist<{ pending: PendingSignIn | null }>(() => ({ pending: null }), {
    name: 'pending-sign-in',
    version: 1,
    storage: deviceStorage(),
    skipHydration: true,
  }),
);

export function forgetPendingSignIn(): void {
  usePendingSignIn.setState({ pending: null });
}

export async function restorePendingSignIn(): Promise<void> {
  await usePendingSignIn.persist.rehydrate();
  const { pending } = usePendingSignIn.getState();
  if (pending && pending.expiresAt <= Date.now()) forgetPendingSignIn();
}
