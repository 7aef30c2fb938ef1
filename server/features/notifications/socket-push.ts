import { eq, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/client';
import { pushTokens } from '@/server/db/schema/notifications';
import type { Realtime } from '@/server/realtime/realtime';
import type { PushGateway } from './push-gateway';

/** Push without a vendor: it reaches the running apps that registered, and they show a local notification. */
export function createSocketPush(db: Db, realtime: Realtime): PushGateway {
  const registeredSessions = db
    .select({ id: pushTokens.sessionId })
    .from(pushTokens)
    .where(eq(pushTokens.userId, sql.placeholder('userId')))
    .prepare('registered_sessions');

  return {
    register: async (token) => {
      await db
        .insert(pushTokens)
        .values(token)
        .onConflictDoUpdate({ target: pushTokens.sessionId, set: token });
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
