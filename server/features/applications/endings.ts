import { and, eq, type SQL, sql } from 'drizzle-orm';
import { type Ending, ENDINGS, stageOfChat, STAGES } from '@/domain/application-stage';
import { OTHER_ROLE, type Role } from '@/domain/vocabulary';
import { isOnSideOfConversation, isPartyToApplication } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import { applications } from '@/server/db/schema/applications';
import { conversations, messages } from '@/server/db/schema/chat';
import { notices } from '@/server/db/schema/notifications';
import { isAnyOf } from '@/server/db/sql';
import { noticeInChat } from '@/server/features/chat/append-message';
import { isWrittenBy } from '@/server/features/chat/conversations';
import { type ConversationRow, conversationRowFields } from '@/server/features/chat/lock-conversation';
import { type Notice, notify } from '@/server/features/notifications/notify';
import type { Transaction } from '@/server/transaction';
import { resolvePending } from './decide';
import { onEntering } from './stage';

function noticeOfEnd(chat: ConversationRow, side: Role): Notice[] {
  const kind = STAGES[stageOfChat(chat)].notice;
  return kind ? [noticeInChat(chat, side, kind)] : [];
}

async function endActive(tx: Transaction, chatIds: string[], toldSide: Role): Promise<void> {
  const { db, now } = tx;
  const cancels = sql`coalesce(${conversations.interviewAt} > ${now}, false)`;
  const unread = `${toldSide}Unread` as const;
  const ended = await db
    .update(conversations)
    .set({
      active: false,
      interviewAt: null,
      interviewPromptAt: null,
      interviewCancelled: cancels,
      lastMessageAt: sql`greatest(${conversations.lastMessageAt}, case when ${cancels} then ${now}::timestamptz end)`,
      [unread]: sql`${conversations[unread]} + ${cancels}::int`,
    })
    .where(and(isAnyOf(conversations.id, chatIds), eq(conversations.active, true)))
    .returning(conversationRowFields);

  for (const stage of new Set(ended.map(stageOfChat))) {
    const ids = ended
      .filter((chat) => stageOfChat(chat) === stage)
      .flatMap(({ applicationId }) => applicationId ?? []);
    await db.update(applications).set(onEntering(stage)).where(isAnyOf(applications.id, ids));
  }
  await notify(
    tx,
    ended.flatMap((chat) => noticeOfEnd(chat, toldSide)),
  );
}

/**
 * The only way out of a match. What no longer counts as unread is not marked as read, which the sender would see.
 * It takes in chats that had ended before: a block or a deletion changes those too.
 */
export async function endMatches(tx: Transaction, leaver: Actor, ending: Ending, which?: SQL): Promise<void> {
  const { unreadCountsFor } = ENDINGS[ending];
  const otherSide = OTHER_ROLE[leaver.role];
  const unread = `${otherSide}Unread` as const;
  const cancellationOnly = sql`greatest(0, ${conversations[unread]} - (select count(*) from ${messages}
    where ${messages.conversationId} = ${conversations.id} and ${isWrittenBy(leaver.role)}
      and ${messages.seq} > ${conversations[`${otherSide}ReadUpTo`]}))`;
  // This also locks the chats, so the next step sees an interview that was agreed in this very moment.
  const chats = await tx.db
    .update(conversations)
    .set({
      [unread]: unreadCountsFor === 'nobody' ? cancellationOnly : conversations[unread],
      ...(unreadCountsFor !== 'both' && { [`${leaver.role}Unread`]: 0 }),
    })
    .where(and(isOnSideOfConversation(leaver), which))
    .returning();
  const chatIds = chats.map(({ id }) => id);
  if (unreadCountsFor === 'nobody') {
    await tx.db.delete(notices).where(and(eq(notices.kind, 'message'), isAnyOf(notices.subjectId, chatIds)));
  }
  await endActive(tx, chatIds, otherSide);

  for (const { id, active, seekerId, employerUserId } of chats) {
    const changedFor = active || unreadCountsFor === 'nobody' ? [seekerId, employerUserId] : [leaver.id];
    tx.emit(changedFor, 'conversation:ended', { conversationId: id });
  }
}

/** Ends all of a user's pending applications and matches, or those with one other user. An employer stands for their company. */
export async function breakOff(
  tx: Transaction,
  leaver: Actor,
  ending: 'block' | 'suspension',
  otherId?: string,
): Promise<void> {
  const other = otherId === undefined ? undefined : { id: otherId, role: OTHER_ROLE[leaver.role] };
  const which = other
    ? sql`${isPartyToApplication(leaver)} and ${isPartyToApplication(other)}`
    : isPartyToApplication(leaver);
  await resolvePending(tx, which, { status: ENDINGS[ending].pendingBecomes[leaver.role] });
  await endMatches(tx, leaver, ending, other && isOnSideOfConversation(other));
}
