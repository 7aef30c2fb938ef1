import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistStorage } from 'zustand/middleware';

/**
 * A store's place on the device, which it has only while `keyOf` gives one. What cannot be read counts as empty, and
 * what cannot be written lasts until the app is closed: a full or damaged storage must not block a screen.
 */
export function deviceStorage<State>(keyOf = (name: string): string | null => name): PersistStorage<State> {
  async function attempt<T>(name: string, access: (key: string) => Promise<T>): Promise<T | null> {
    const key = keyOf(name);
    return key === null ? null : access(key).catch(() => null);
  }

  return {
    getItem: (name) => attempt(name, async (key) => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null')),
    setItem: (name, value) => attempt(name, (key) => AsyncStorage.setItem(key, JSON.stringify(value))),
    removeItem: (name) => attempt(name, (key) => AsyncStorage.removeItem(key)),
  };
}
