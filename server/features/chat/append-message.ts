import { randomUUID } from 'node:crypto';
import { max } from 'date-fns/max';
import { eq } from 'drizzle-orm';
import type { ChatEvent, Message } from '@/domain/types/chat';
import { type NoticeKind, OTHER_ROLE, type Role } from '@/domain/vocabulary';
import { prepared } from '@/server/db/client';
import { conversations, messages } from '@/server/db/schema/chat';
import { given, only } from '@/server/db/sql';
import type { Notice } from '@/server/features/notifications/notify';
import type { Transaction } from '@/server/transaction';
import { type ConversationRow, userOnSide } from './lock-conversation';

/** For exports and for apps that do not know the event. */
const EVENT_BODIES: Record<ChatEvent, string> = {
  hired: 'Zusage / Hired',
  handed_over: 'Chat übergeben / Chat handed over',
};

const append = prepared((db) => {
  const advance = db
    .update(conversations)
    .set({
      lastSeq: given('seq'),
      lastMessageAt: given('sentAt'),
      seekerUnread: given('seekerUnread'),
      employerUnread: given('employerUnread'),
    })
    .where(eq(conversations.id, given('conversationId')));
  return db
    .with(db.$with('advanced').as(advance))
    .insert(messages)
    .values({
      conversationId: given('conversationId'),
      seq: given('seq'),
      senderId: given('senderId'),
      clientId: given('clientId'),
      body: given('body'),
      interview: given('interview'),
      event: given('event'),
      sentence: given('sentence'),
      sentAt: given('sentAt'),
    })
    .returning()
    .prepare('append_message');
});

/** The caller holds the chat's lock. */
export async function appendMessage(
  tx: Transaction,
  chat: ConversationRow,
  side: Role,
  content: Pick<Message, 'clientId' | 'body' | 'interview' | 'event' | 'sentence'>,
): Promise<Message> {
  const unread = `${OTHER_ROLE[side]}Unread` as const;
  const message = only(
    await append(tx.db).execute({
      ...chat,
      ...content,
      [unread]: chat[unread] + 1,
      conversationId: chat.id,
      senderId: userOnSide(chat, side),
      seq: chat.lastSeq + 1,
      // The clock was read before the lock was won, and times must not run backwards in a chat.
      sentAt: max([tx.now, chat.lastMessageAt]).toISOString(),
    }),
  );
  tx.emit([chat.seekerId, chat.employerUserId], 'message:new', message);
  return message;
}

export function noteEvent(tx: Transaction, chat: ConversationRow, event: ChatEvent): Promise<Message> {
  return appendMessage(tx, chat, 'employer', {
    event,
    body: EVENT_BODIES[event],
    clientId: randomUUID(),
    interview: null,
    sentence: null,
  });
}

export function noticeInChat(chat: ConversationRow, side: Role, kind: NoticeKind): Notice {
  const { id, jobId, jobTitle } = chat;
  return {
    userId: userOnSide(chat, side),
    subjectId: id,
    payload: { kind, jobId, jobTitle, conversationId: id },
  };
}
