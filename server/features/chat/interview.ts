import { isAfter } from 'date-fns/isAfter';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { InterviewProposal, MessageInput } from '@/domain/schemas/chat';
import type { InterviewStep } from '@/domain/types/chat';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { conversations, messages } from '@/server/db/schema/chat';
import { subquery } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import { invalidInput } from '@/server/validate';
import type { Transaction } from '@/server/transaction';

/** For a row of conversations: the time that was agreed last, if any. */
export const agreedTime = subquery(sql`select (${messages.interview} ->> 'time')::timestamptz from ${messages}
  where ${messages.conversationId} = ${conversations.id} and ${messages.interview} ->> 'step' = 'choice'
  order by ${messages.seq} desc limit 1`);

const inUtc = (time: string): string => new Date(time).toISOString();

async function openProposal(db: Db, conversationId: string, seq: number): Promise<InterviewProposal> {
  const [latest] = await db
    .select({ seq: messages.seq, interview: messages.interview })
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), isNotNull(messages.interview)))
    .orderBy(desc(messages.seq))
    .limit(1);
  if (latest?.seq !== seq || latest.interview?.step !== 'proposal') throw new Refusal('interview_outdated');
  return latest.interview;
}

/** The employer proposes, and the seeker answers the latest proposal once. Gives the step as it is stored. */
export async function checkInterviewStep(
  { db, now }: Transaction,
  sender: Actor,
  conversationId: string,
  input: NonNullable<MessageInput['interview']>,
): Promise<InterviewStep> {
  if (sender.role !== (input.step === 'proposal' ? 'employer' : 'seeker')) {
    throw invalidInput({ 'interview.step': 'invalid' });
  }
  if (input.step === 'proposal') {
    if (!input.times.every((time) => isAfter(time, now)))
      throw invalidInput({ 'interview.times': 'time_passed' });
    return { ...input, times: [...new Set(input.times.map(inUtc))].sort() };
  }

  const { times, place } = await openProposal(db, conversationId, input.proposalSeq);
  if (input.step === 'other_times') return input;
  const time = inUtc(input.time);
  if (!times.includes(time)) throw invalidInput({ 'interview.time': 'invalid' });
  if (!isAfter(time, now)) throw new Refusal('interview_outdated');
  return { ...input, time, place };
}
