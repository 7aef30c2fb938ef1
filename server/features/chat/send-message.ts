import { max } from 'date-fns/max';
import { and, eq } from 'drizzle-orm';
import type { MessageInput } from '@/domain/schemas/chat';
import type { Message } from '@/domain/types/chat';
import { OTHER_ROLE } from '@/domain/vocabulary';
import { orForbidden } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import { conversations, messages } from '@/server/db/schema/chat';
import { only } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import { notify } from '@/server/features/notifications/notify';
import type { Work } from '@/server/work';
import { checkInterviewStep } from './interview';
import { lockConversation } from './lock-conversation';

export async function sendMessage(work: Work, sender: Actor, input: MessageInput): Promise<Message> {
  const { db, now } = work;
  const { conversationId, clientId, body } = input;
  const locked = await lockConversation(db, sender, conversationId);

  const [first] = await db
    .select()
    .from(messages)
    .where(and(eq(messages.senderId, sender.id), eq(messages.clientId, clientId)));
  if (first) return first;

  const conversation = orForbidden(locked);
  if (!conversation.active) throw new Refusal('conversation_ended');
  const interview =
    input.interview && (await checkInterviewStep(work, sender, conversationId, input.interview));

  const seq = conversation.lastSeq + 1;
  // The clock was read before the lock was won, and times must not run backwards in a chat.
  const sentAt = max([now, conversation.lastMessageAt]).toISOString();
  const unread = `${OTHER_ROLE[sender.role]}Unread` as const;
  await db
    .update(conversations)
    .set({ lastSeq: seq, lastMessageAt: sentAt, [unread]: conversation[unread] + 1 })
    .where(eq(conversations.id, conversationId));
  const message = only(
    await db
      .insert(messages)
      .values({ conversationId, seq, senderId: sender.id, clientId, body, interview, sentAt })
      .returning(),
  );

  const { seekerId, employerUserId, jobId, jobTitle } = conversation;
  work.emit([seekerId, employerUserId], 'message:new', message);
  const userId = sender.role === 'seeker' ? employerUserId : seekerId;
  await notify(work, [
    { userId, subjectId: conversationId, payload: { kind: 'message', jobId, jobTitle, conversationId } },
  ]);
  return message;
}
