import { and, eq, inArray, sql } from 'drizzle-orm';
import { orForbidden } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import { conversations, messages } from '@/server/db/schema/chat';
import { jobs } from '@/server/db/schema/jobs';
import { jobAssignments } from '@/server/db/schema/members';
import { notices } from '@/server/db/schema/notifications';
import { Refusal } from '@/server/errors';
import { noteEvent, noticeInChat } from '@/server/features/chat/append-message';
import {
  type ConversationRow,
  conversationRowFields,
  lockConversation,
} from '@/server/features/chat/lock-conversation';
import { notify } from '@/server/features/notifications/notify';
import type { Transaction } from '@/server/transaction';
import { assignJobs } from './responsibility';
import { holdColleague, tellTeam } from './team';

/** An active chat counts as unread for whoever has it now. */
export function moveChats(
  { db }: Transaction,
  fromId: string,
  toId: string,
  conversationId?: string,
): Promise<ConversationRow[]> {
  return db
    .update(conversations)
    .set({
      employerUserId: toId,
      employerUnread: sql`${conversations.employerUnread} + ${conversations.active}::int`,
    })
    .where(
      and(
        eq(conversations.employerUserId, fromId),
        conversationId ? eq(conversations.id, conversationId) : undefined,
      ),
    )
    .returning(conversationRowFields);
}

/** An active chat gets a line that tells the seeker. */
async function passChatsOn(
  tx: Transaction,
  fromId: string,
  toId: string,
  conversationId?: string,
): Promise<void> {
  const moved = await moveChats(tx, fromId, toId, conversationId);
  const active = moved.filter((chat) => chat.active);
  for (const chat of active) await noteEvent(tx, chat, 'handed_over');
  for (const { id } of moved) tx.emit([fromId], 'conversation:ended', { conversationId: id });
  await notify(
    tx,
    active.map((chat) => noticeInChat(chat, 'employer', 'handover')),
  );
  await tellTeam(tx, toId, 'applications');
}

export async function handChatOver(
  tx: Transaction,
  employer: Actor,
  conversationId: string,
  toId: string,
): Promise<void> {
  await holdColleague(tx, employer.id, toId);
  const { active } = orForbidden(await lockConversation(tx.db, employer, conversationId));
  if (!active) throw new Refusal('conversation_ended');
  if (toId !== employer.id) await passChatsOn(tx, employer.id, toId, conversationId);
}

/** Gives all chats and jobs of someone who leaves to a colleague. The caller holds the lock of the one who leaves. */
export async function handWorkOver(tx: Transaction, fromId: string, toId: string): Promise<void> {
  const { db } = tx;
  const assigned = db
    .select({ id: jobAssignments.jobId })
    .from(jobAssignments)
    .where(eq(jobAssignments.userId, fromId));
  await assignJobs(tx, inArray(jobs.id, assigned), toId);
  await passChatsOn(tx, fromId, toId);
  await db.delete(notices).where(eq(notices.userId, fromId));
}

/** For chats that go on with a colleague after the messages of this user are erased. */
export async function noteErasedSender({ db, emit }: Transaction, userId: string): Promise<void> {
  const writtenIn = db
    .select({ id: messages.conversationId })
    .from(messages)
    .where(eq(messages.senderId, userId));
  const changed = await db
    .update(conversations)
    .set({ erasedSenderIds: sql`${conversations.erasedSenderIds} || ${userId}::uuid` })
    .where(inArray(conversations.id, writtenIn))
    .returning();
  const readers = new Set(changed.flatMap(({ seekerId, employerUserId }) => [seekerId, employerUserId]));
  readers.delete(userId);
  for (const id of readers) emit([id], 'data:stale', { topic: 'applications' });
}
