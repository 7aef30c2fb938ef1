import { ApiError } from '@/lib/api/api-error';
import { createClient } from '@/lib/api/create-client';
import { deliver } from '@/lib/core/outbox/deliver';
import { createOutbox, type Outbox, type Outcome } from '@/lib/core/outbox/outbox';
import { createOutboxStorage, type KeyValueStorage } from '@/lib/core/outbox/storage';
import { openSocket } from '@/lib/core/socket';

export function createMemoryStorage(): KeyValueStorage {
  const stored = new Map<string, string>();
  return {
    getAllKeys: async () => [...stored.keys()],
    multiGet: async (keys) => keys.map((key) => [key, stored.get(key) ?? null]),
    setItem: async (key, value) => void stored.set(key, value),
    removeItem: async (key) => void stored.delete(key),
  };
}

interface DeviceOptions {
  url: string;
  token: string;
  storage: KeyValueStorage;
  onOutcome: (outcome: Outcome) => void;
  /** Hears of each try that fails, and of a socket that is refused for its session. */
  onFailure: (failure: ApiError) => void;
  firstRetryMs?: number;
}

export interface Device {
  outbox: Outbox;
  switchOff: () => void;
}

/** The app's own outbox, client and socket, without its screens. */
export function switchOnDevice({ url, token, storage, onFailure, ...options }: DeviceOptions): Device {
  const client = createClient(url, token);
  const { socket, close } = openSocket(url, token, () => onFailure(new ApiError('unauthorized')));
  const outbox = createOutbox({
    ...options,
    storage: createOutboxStorage(storage, 'outbox:'),
    exclusively: (task) => task(),
    deliver: (item) =>
      deliver(item, client, socket).catch((failure: ApiError) => {
        onFailure(failure);
        throw failure;
      }),
  });
  socket.on('connect', outbox.flush);
  if (options.firstRetryMs) socket.io.reconnectionDelay(options.firstRetryMs);
  return {
    outbox,
    switchOff: () => {
      outbox.stop();
      close();
    },
  };
}
