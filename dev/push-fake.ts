import type { PushPayload } from '@/domain/events';
import type { Parts } from '@/server/context';
import { createSocketPush } from '@/server/features/notifications/socket-push';

export interface PushFake {
  sent: { userId: string; payload: PushPayload }[];
  /** While true, every send is recorded and then fails. */
  failing: boolean;
  createPush: Parts['createPush'];
}

/** Records each send, then hands it on to the socket, so that notifications still show in development. */
export function createPushFake(): PushFake {
  const fake: PushFake = {
    sent: [],
    failing: false,
    createPush: (db, realtime) => {
      const real = createSocketPush(db, realtime);
      return {
        ...real,
        send: async (userId, payload) => {
          fake.sent.push({ userId, payload });
          if (fake.failing) throw new Error('The push fake is set to fail.');
          await real.send(userId, payload);
        },
      };
    },
  };
  return fake;
}
