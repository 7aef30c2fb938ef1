import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { NoticeKind } from '@/domain/vocabulary';
import { sessions, userReference } from './accounts';
import { instant, platform } from './columns';

export const pushTokens = pgTable(
  'push_tokens',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: userReference(),
    token: text().notNull(),
    platform: platform().notNull(),
    updatedAt: instant().notNull(),
  },
  (token) => [index('push_tokens_user').on(token.userId)],
);

/** Events that wait for a user's next mail, which leaves out those that were seen meanwhile. */
export const notices = pgTable(
  'notices',
  {
    userId: userReference(),
    kind: text().$type<NoticeKind>().notNull(),
    /** The conversation for a message or an interview, the job for a reminder, else the application. */
    subjectId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (notice) => [primaryKey({ name: 'notices_once', columns: [notice.userId, notice.kind, notice.subjectId] })],
);
