import { and, between, eq } from 'drizzle-orm';
import type { ReadMark } from '@/domain/schemas/chat';
import { OTHER_ROLE } from '@/domain/vocabulary';
import { orForbidden } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import { conversations, messages } from '@/server/db/schema/chat';
import type { Transaction } from '@/server/transaction';
import { isWrittenBy } from './conversations';
import { lockConversation } from './lock-conversation';

/** Gives the reader's mark, which only rises and never passes the last message. */
export async function markRead(
  { db, now, emit }: Transaction,
  reader: Actor,
  mark: ReadMark,
): Promise<number> {
  const { conversationId } = mark;
  const conversation = orForbidden(await lockConversation(db, reader, conversationId));
  const readUpTo = `${reader.role}ReadUpTo` as const;
  const unread = `${reader.role}Unread` as const;
  const upTo = Math.max(Math.min(mark.upTo, conversation.lastSeq), conversation[readUpTo]);
  // A cancelled interview is unread without being a message.
  const readsToTheEnd = upTo === conversation.lastSeq && conversation[unread] > 0;
  if (upTo === conversation[readUpTo] && !readsToTheEnd) return upTo;

  const { rowCount } = await db
    .update(messages)
    .set({ readAt: now })
    .where(
      and(
        eq(messages.conversationId, conversationId),
        between(messages.seq, conversation[readUpTo] + 1, upTo),
        isWrittenBy(OTHER_ROLE[reader.role], conversation.seekerId),
      ),
    );
  const left = readsToTheEnd ? 0 : Math.max(0, conversation[unread] - (rowCount ?? 0));
  await db
    .update(conversations)
    .set({ [readUpTo]: upTo, [unread]: left })
    .where(eq(conversations.id, conversationId));
  emit([conversation.seekerId, conversation.employerUserId], 'message:read', {
    conversationId,
    upTo,
    readerId: reader.id,
    readAt: now,
  });
  return upTo;
}
