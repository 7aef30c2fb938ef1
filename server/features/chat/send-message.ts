import { max } from 'date-fns/max';
import { and, eq } from 'drizzle-orm';
import type { MessageInput } from '@/domain/schemas/chat';
import type { Message } from '@/domain/types/chat';
import { OTHER_ROLE } from '@/domain/vocabulary';
import { orForbidden } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import { prepared } from '@/server/db/client';
import { conversations, messages } from '@/server/db/schema/chat';
import { given, only } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import { notify } from '@/server/features/notifications/notify';
import type { Transaction } from '@/server/transaction';
import { checkInterviewStep } from './interview';
import { lockConversation, userOnSide } from './lock-conversation';

const firstTry = prepared((db) =>
  db
    .select()
    .from(messages)
    .where(and(eq(messages.senderId, given('senderId')), eq(messages.clientId, given('clientId'))))
    .prepare('first_try_of_message'),
);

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
      sentAt: given('sentAt'),
    })
    .returning()
    .prepare('append_message');
});

export async function sendMessage(tx: Transaction, sender: Actor, input: MessageInput): Promise<Message> {
  const { db, now } = tx;
  const { conversationId, clientId } = input;
  const locked = await lockConversation(db, sender, conversationId);

  const [first] = await firstTry(db).execute({ senderId: sender.id, clientId });
  if (first) return first;

  const conversation = orForbidden(locked);
  if (!conversation.active) throw new Refusal('conversation_ended');
  const interview =
    input.interview && (await checkInterviewStep(tx, sender, conversationId, input.interview));

  const seq = conversation.lastSeq + 1;
  // The clock was read before the lock was won, and times must not run backwards in a chat.
  const sentAt = max([now, conversation.lastMessageAt]).toISOString();
  const unread = `${OTHER_ROLE[sender.role]}Unread` as const;
  const counts = { ...conversation, [unread]: conversation[unread] + 1 };
  const message = only(
    await append(db).execute({ ...counts, ...input, senderId: sender.id, seq, interview, sentAt }),
  );

  const { seekerId, employerUserId, jobId, jobTitle } = conversation;
  tx.emit([seekerId, employerUserId], 'message:new', message);
  const userId = userOnSide(conversation, OTHER_ROLE[sender.role]);
  await notify(tx, [
    { userId, subjectId: conversationId, payload: { kind: 'message', jobId, jobTitle, conversationId } },
  ]);
  return message;
}
