import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Locale } from '@/domain/vocabulary';
import { deviceStorage } from './device-storage';

interface Preferences {
  /** Null follows the device. */
  locale: Locale | null;
  /** An account has been told of this choice, or is where it came from. */
  localeShared: boolean;
  /** Random. It is the push token, since no vendor issues one. */
  installationId: string | null;
  askedForNotifications: boolean;
}

/** What belongs to this installation and not to an account. */
export const usePreferences = create(
  persist<Preferences>(
    () => ({ locale: null, localeShared: false, installationId: null, askedForNotifications: false }),
    {
      name: 'preferences',
      version: 1,
      storage: deviceStorage(),
      skipHydration: true,
    },
  ),
);
