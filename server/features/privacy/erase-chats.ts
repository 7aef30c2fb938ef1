import { and, eq, inArray, isNotNull, isNull, notExists, sql } from 'drizzle-orm';
import { DELETED_USER } from '@/domain/vocabulary';
import { isPartyToConversation } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import { users } from '@/server/db/schema/accounts';
import { conversations, messages } from '@/server/db/schema/chat';
import { endMatches } from '@/server/features/applications/endings';
import { noteErasedSender } from '@/server/features/members/hand-over';
import type { Transaction } from '@/server/transaction';

/** Leaves the other side an ended chat with their own words only. The user is already marked as deleted. */
export async function eraseChats(tx: Transaction, user: Actor): Promise<void> {
  const { db } = tx;
  const isOwn = isPartyToConversation(user);
  await endMatches(tx, user, 'deletion');

  const ownChats = db.select({ id: conversations.id }).from(conversations).where(isOwn);

  const remainingParty = db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        sql`${users.id} in (${conversations.seekerId}, ${conversations.employerUserId})`,
        isNull(users.deletedAt),
      ),
    );
  await db.delete(conversations).where(and(isOwn, notExists(remainingParty)));

  // A member's chat goes on with a colleague, so an interview's steps keep their times.
  const withoutPlace = sql`jsonb_set(${messages.interview}, '{place}', '""', false)`;
  await db
    .update(messages)
    .set({
      body: DELETED_USER,
      sentence: null,
      erased: true,
      interview: withoutPlace,
      clientId: sql`${messages.id}`,
    })
    .where(eq(messages.senderId, user.id));
  if (user.role === 'employer') await noteErasedSender(tx, user.id);
  await db
    .update(messages)
    .set({ interview: null })
    .where(and(inArray(messages.conversationId, ownChats), isNotNull(messages.interview)));
}
