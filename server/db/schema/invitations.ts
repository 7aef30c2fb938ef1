import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { companies } from './profiles';

/** It names an address and no user, so it is the same whether or not that address has an account. */
export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (invitation) => [
    uniqueIndex('invitations_once').on(invitation.companyId, invitation.email),
    index('invitations_email').on(invitation.email),
  ],
);
