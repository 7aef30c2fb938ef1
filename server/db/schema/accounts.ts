import { isNotNull, type NotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytes, instant, locale, role } from './columns';

/** A deleted user keeps a row without an address, because the other side's chats refer to it. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    authId: uuid().notNull().defaultRandom(),
    role: role().notNull(),
    email: text(),
    locale: locale().notNull(),
    /** False while the language is only that of the device on which the user signed up. */
    localeChosen: boolean().notNull().default(false),
    notifyApplications: boolean().notNull().default(true),
    notifyMessages: boolean().notNull().default(true),
    notifyByEmail: boolean().notNull().default(true),
    lastDigestAt: instant(),
    /** When a seeker asked to be told about new jobs. Null while that is off. */
    jobAlertsSince: instant(),
    lastJobAlertAt: instant(),
    createdAt: instant().notNull(),
    suspendedAt: instant(),
    deletedAt: instant(),
  },
  // Partial, so that erasing an address takes no lock that blocks other users' foreign keys.
  (user) => [uniqueIndex('users_email').on(user.email).where(isNotNull(user.email))],
);

export function userReference(): NotNull<ReturnType<typeof uuid<''>>> {
  return uuid()
    .notNull()
    .references(() => users.id);
}

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    createdAt: instant().notNull(),
    /** When its user last entered a code again. */
    confirmedAt: instant(),
    expiresAt: instant().notNull(),
  },
  (session) => [index('sessions_user').on(session.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  addressHash: text().primaryKey(),
  /** The last code that the mail server took. */
  codeHash: text(),
  locale: locale().notNull(),
  sentAt: instant().notNull(),
  /** Codes that the mail server has not confirmed, newest first. Their mails may arrive all the same. */
  unconfirmedCodes: jsonb().$type<{ codeHash: string; sentAt: string }[]>().notNull().default([]),
  /** When the last request stopped waiting for the mail server, or will at the latest. */
  sendingUntil: instant(),
  wrongTries: integer().notNull().default(0),
  lastWrongAt: instant(),
  lockedUntil: instant(),
});

export const deletedAddresses = pgTable('deleted_addresses', {
  addressHash: text().primaryKey(),
  expiresAt: instant().notNull(),
});

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    credentialId: text().notNull().unique('passkeys_credential'),
    publicKey: bytes().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    name: text().notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (passkey) => [index('passkeys_user').on(passkey.userId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  id: uuid().primaryKey().defaultRandom(),
  challenge: text().notNull(),
  /** Set when the challenge is for adding a passkey, null when it is for signing in. */
  userId: uuid().references(() => users.id),
  expiresAt: instant().notNull(),
});
