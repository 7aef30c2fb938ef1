import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { withAddedFields } from '@/lib/core/added-fields';
import type { OutboxEntry } from './items';

export type KeyValueStorage = Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'setItem' | 'removeItem'>;

export interface OutboxStorage {
  list: () => Promise<OutboxEntry[]>;
  put: (entry: OutboxEntry) => Promise<void>;
  remove: (clientId: string) => Promise<void>;
}

/** A damaged entry must not hold up all the others. */
function readable(json: string | null): OutboxEntry[] {
  try {
    return json ? [JSON.parse(json, withAddedFields)] : [];
  } catch {
    return [];
  }
}

/** One key for each entry, so that two browser tabs never write over each other. */
export function createOutboxStorage(storage: KeyValueStorage, keyPrefix: string): OutboxStorage {
  return {
    list: async () => {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix)).sort();
      const stored = await storage.multiGet(keys);
      return stored.flatMap(([, json]) => readable(json)).sort((a, b) => a.queuedAt - b.queuedAt);
    },
    put: (entry) => storage.setItem(keyPrefix + entry.clientId, JSON.stringify(entry)),
    remove: (clientId) => storage.removeItem(keyPrefix + clientId),
  };
}
