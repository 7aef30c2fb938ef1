import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/client';
import { refersToMissingRow } from '@/server/db/failures';
import { pushTokens } from '@/server/db/schema/notifications';
import { given } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import type { Realtime } from '@/server/realtime/realtime';
import type { PushGateway } from './push-gateway';

/** Push without a vendor: it reaches the running apps that registered, and they show a local notification. */
export function createSocketPush(db: Db, realtime: Realtime): PushGateway {
  const registeredSessions = db
    .select({ id: pushTokens.sessionId })
    .from(pushTokens)
    .where(eq(pushTokens.userId, given('userId')))
    .prepare('registered_sessions');

  return {
    register: async (token) => {
      await db
        .insert(pushTokens)
        .values(token)
        .onConflictDoUpdate({ target: pushTokens.sessionId, set: token })
        .catch((error: unknown) => {
          // The session has ended since the request was let in.
          throw refersToMissingRow(error) ? new Refusal('unauthorized') : error;
        });
    },
    unregister: async (sessionId) => {
      await db.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
    },
    send: async (userId, payload) => {
      const sessions = await registeredSessions.execute({ userId });
      realtime.emit(
        sessions.map(({ id }) => id),
        'push:show',
        payload,
      );
    },
  };
}
