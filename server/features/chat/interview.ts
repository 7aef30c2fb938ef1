import { addHours } from 'date-fns/addHours';
import { isAfter } from 'date-fns/isAfter';
import { subHours } from 'date-fns/subHours';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { InterviewProposal, MessageInput } from '@/domain/schemas/chat';
import type { InterviewStep } from '@/domain/types/chat';
import type { NoticeKind } from '@/domain/vocabulary';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { conversations, messages } from '@/server/db/schema/chat';
import { Refusal } from '@/server/errors';
import { followChat } from '@/server/features/applications/announce';
import type { Transaction } from '@/server/transaction';
import { invalidInput } from '@/server/validate';
import type { ConversationRow } from './lock-conversation';

const HOURS = { ofReminderBefore: 24, ofQuestionAfter: 2 };

const inUtc = (time: string): string => new Date(time).toISOString();
const wrongSide = (): Error => invalidInput({ 'interview.step': 'invalid' });

export function hasInterviewAhead({ interviewAt }: ConversationRow, now: string): boolean {
  return interviewAt !== null && isAfter(interviewAt, now);
}

/** The reminder if its time is still to come, then the question how it went. */
export function nextPromptAt(interviewAt: string | null, now: string): string | null {
  if (!interviewAt) return null;
  const prompts = [
    subHours(interviewAt, HOURS.ofReminderBefore),
    addHours(interviewAt, HOURS.ofQuestionAfter),
  ];
  return prompts.find((time) => isAfter(time, now))?.toISOString() ?? null;
}

async function proposalToAnswer(
  db: Db,
  sender: Actor,
  chat: ConversationRow,
  seq: number,
): Promise<InterviewProposal> {
  const [latest] = await db
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, chat.id), isNotNull(messages.interview)))
    .orderBy(desc(messages.seq))
    .limit(1);
  if (latest?.seq !== seq || latest.interview?.step !== 'proposal') throw new Refusal('interview_outdated');
  if ((latest.senderId === chat.seekerId) === (sender.role === 'seeker')) throw wrongSide();
  return latest.interview;
}

/**
 * The employer proposes times; once one is agreed, either side can propose others or cancel. The other side answers
 * the latest proposal once. Gives the step as it is stored.
 */
export async function checkInterviewStep(
  { db, now }: Transaction,
  sender: Actor,
  chat: ConversationRow,
  input: NonNullable<MessageInput['interview']>,
): Promise<InterviewStep> {
  if (input.step === 'proposal') {
    if (sender.role === 'seeker' && !hasInterviewAhead(chat, now)) throw wrongSide();
    if (!input.times.every((time) => isAfter(time, now)))
      throw invalidInput({ 'interview.times': 'time_passed' });
    return { ...input, times: [...new Set(input.times.map(inUtc))].sort() };
  }
  if (input.step === 'cancellation') {
    const time = inUtc(input.time);
    if (time !== chat.interviewAt || !isAfter(time, now)) throw new Refusal('interview_outdated');
    return { ...input, time };
  }

  const { times, place } = await proposalToAnswer(db, sender, chat, input.proposalSeq);
  if (input.step === 'other_times') return input;
  const time = inUtc(input.time);
  if (!times.includes(time)) throw invalidInput({ 'interview.time': 'invalid' });
  if (!isAfter(time, now)) throw new Refusal('interview_outdated');
  return { ...input, time, place };
}

export async function setInterviewTime(
  tx: Transaction,
  chat: ConversationRow,
  interviewAt: string | null,
): Promise<void> {
  await tx.db
    .update(conversations)
    .set({ interviewAt, interviewPromptAt: nextPromptAt(interviewAt, tx.now) })
    .where(eq(conversations.id, chat.id));
  await followChat(tx, chat.applicationId);
}

const NOTICES_OF_CHANGE: Record<InterviewStep['step'], NoticeKind> = {
  proposal: 'interview_move',
  choice: 'interview_moved',
  cancellation: 'interview_cancelled',
  other_times: 'message',
};

/** An agreed time holds until another is agreed or it is cancelled. Gives what the other side is told of the step. */
export async function takeInterviewStep(
  tx: Transaction,
  chat: ConversationRow,
  taken: InterviewStep,
): Promise<NoticeKind> {
  if (taken.step === 'choice') await setInterviewTime(tx, chat, taken.time);
  if (taken.step === 'cancellation') await setInterviewTime(tx, chat, null);
  return hasInterviewAhead(chat, tx.now) ? NOTICES_OF_CHANGE[taken.step] : 'message';
}
