import type { PushPayload } from '@/domain/events';
import type { pushTokens } from '@/server/db/schema/notifications';

export type PushToken = typeof pushTokens.$inferSelect;

export interface PushGateway {
  register: (token: PushToken) => Promise<void>;
  unregister: (sessionId: string) => Promise<void>;
  send: (userId: string, payload: PushPayload) => Promise<void>;
}
