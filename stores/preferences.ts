import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Locale } from '@/domain/vocabulary';

interface Preferences {
  /** Null follows the device. */
  locale: Locale | null;
}

/** What belongs to this installation and not to an account. */
export const usePreferences = create(
  persist<Preferences>(() => ({ locale: null }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
