import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { useAuth } from './auth';
import { deviceStorage } from './device-storage';
import { forgetWantedPath, useWantedScreen } from './wanted-screen';

/** All that the device keeps for an account lies under such a key, so that no other account ever reads it. */
export function accountKey(userId: string, name: string): string {
  return `account:${userId}:${name}`;
}

export async function storedAccountIds(): Promise<Set<string>> {
  const keys = await AsyncStorage.getAllKeys();
  return new Set(keys.flatMap((key) => key.match(/^account:([^:]+):/)?.[1] ?? []));
}

export async function removeAccountKeys(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(accountKey(userId, ''))));
}

export async function wipeAccount(userId: string): Promise<void> {
  await removeAccountKeys(userId);
  if (useWantedScreen.getState().wanted?.userId === userId) forgetWantedPath();
}

function signedInKey(name: string): string | null {
  const { credentials } = useAuth.getState();
  return credentials && accountKey(credentials.userId, name);
}

type Draft<State> = State & { loaded: boolean };

/** A store that outlives a restart and belongs to the signed-in account. Change it only once it is `loaded`. */
export function createDraftStore<State extends object>(
  name: string,
  empty: State,
): UseBoundStore<StoreApi<Draft<State>>> {
  const store = create(
    persist<Draft<State>>(() => ({ ...empty, loaded: false }), {
      name,
      version: 1,
      storage: deviceStorage(signedInKey),
      merge: (stored) => ({ ...empty, ...(stored as State | undefined), loaded: true }),
      skipHydration: !useAuth.getState().credentials,
    }),
  );
  useAuth.subscribe(({ credentials }, previous) => {
    if (credentials?.userId === previous.credentials?.userId) return;
    if (credentials) void store.persist.rehydrate();
    else store.setState(store.getInitialState(), true);
  });
  return store;
}
