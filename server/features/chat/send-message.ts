import { and, eq } from 'drizzle-orm';
import type { MessageInput } from '@/domain/schemas/chat';
import type { Message } from '@/domain/types/chat';
import { OTHER_ROLE } from '@/domain/vocabulary';
import { orForbidden } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import { prepared } from '@/server/db/client';
import { messages } from '@/server/db/schema/chat';
import { given } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import { notify } from '@/server/features/notifications/notify';
import type { Transaction } from '@/server/transaction';
import { appendMessage, noticeInChat } from './append-message';
import { checkInterviewStep, takeInterviewStep } from './interview';
import { lockConversation } from './lock-conversation';

const firstTry = prepared((db) =>
  db
    .select()
    .from(messages)
    .where(and(eq(messages.senderId, given('senderId')), eq(messages.clientId, given('clientId'))))
    .prepare('first_try_of_message'),
);

export async function sendMessage(tx: Transaction, sender: Actor, input: MessageInput): Promise<Message> {
  const { db } = tx;
  const { conversationId, clientId, sentence = null } = input;
  const locked = await lockConversation(db, sender, conversationId);

  const [first] = await firstTry(db).execute({ senderId: sender.id, clientId });
  if (first) return first;

  const conversation = orForbidden(locked);
  if (!conversation.active) throw new Refusal('conversation_ended');
  const interview = input.interview
    ? await checkInterviewStep(tx, sender, conversation, input.interview)
    : null;
  const message = await appendMessage(tx, conversation, sender.role, {
    ...input,
    interview,
    sentence,
    event: null,
  });
  const kind = interview ? await takeInterviewStep(tx, conversation, interview) : 'message';
  await notify(tx, [noticeInChat(conversation, OTHER_ROLE[sender.role], kind)]);
  return message;
}
