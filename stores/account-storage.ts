import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { useSession } from './session';

/** All that the device keeps for an account lies under such a key, so that no other account ever reads it. */
export function accountKey(userId: string, name: string): string {
  return `account:${userId}:${name}`;
}

export async function wipeAccount(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(accountKey(userId, ''))));
}

async function forSignedIn<T>(name: string, access: (key: string) => Promise<T>): Promise<T | null> {
  const { session } = useSession.getState();
  return session && access(accountKey(session.userId, name));
}

const signedInStorage: StateStorage = {
  getItem: (name) => forSignedIn(name, (key) => AsyncStorage.getItem(key)),
  setItem: (name, value) => forSignedIn(name, (key) => AsyncStorage.setItem(key, value)),
  removeItem: (name) => forSignedIn(name, (key) => AsyncStorage.removeItem(key)),
};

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
      storage: createJSONStorage(() => signedInStorage),
      merge: (stored) => ({ ...empty, ...(stored as State | undefined), loaded: true }),
      skipHydration: !useSession.getState().session,
    }),
  );
  useSession.subscribe(({ session }, previous) => {
    if (session?.userId === previous.session?.userId) return;
    if (session) void store.persist.rehydrate();
    else store.setState(store.getInitialState(), true);
  });
  return store;
}
