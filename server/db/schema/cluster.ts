import { bigint, bigserial, integer, pgTable, timestamp, varchar } from 'drizzle-orm/pg-core';
import { bytes } from './columns';

/** The shape that rate-limiter-flexible expects. A migration makes it unlogged. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

/** Holds events too large for NOTIFY. The Socket.IO adapter empties it within a minute. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytes(),
});
