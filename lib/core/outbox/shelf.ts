import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { OutboxEntry } from './items';

export type OutboxStorage = Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'setItem' | 'removeItem'>;

export interface Shelf {
  list: () => Promise<OutboxEntry[]>;
  put: (entry: OutboxEntry) => Promise<void>;
  remove: (clientId: string) => Promise<void>;
}

/** One key for each entry, so that two browser tabs never write over each other. */
export function createShelf(storage: OutboxStorage, keyPrefix: string): Shelf {
  return {
    list: async () => {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix)).sort();
      const stored = await storage.multiGet(keys);
      return stored
        .flatMap(([, json]): OutboxEntry[] => (json ? [JSON.parse(json)] : []))
        .sort((a, b) => a.queuedAt - b.queuedAt);
    },
    put: (entry) => storage.setItem(keyPrefix + entry.clientId, JSON.stringify(entry)),
    remove: (clientId) => storage.removeItem(keyPrefix + clientId),
  };
}
