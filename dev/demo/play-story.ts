import { randomUUID } from 'node:crypto';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { type InterviewProposal, messageSchema } from '@/domain/schemas/chat';
import { OTHER_ROLE, type Role } from '@/domain/vocabulary';
import type { Actor } from '@/server/access/sessions';
import { markApplicantsSeen } from '@/server/features/applications/applicants';
import { decide } from '@/server/features/applications/decide';
import { markRead } from '@/server/features/chat/mark-read';
import { sendMessage } from '@/server/features/chat/send-message';
import { swipe } from '@/server/features/swipes/swipe';
import { validate } from '@/server/validate';
import type { Transaction } from '@/server/transaction';
import type { PostedJob } from './market';
import { earlier } from './past';
import type { ChatLine, Story } from './stories';

function proposal({ now }: Transaction, place: string): InterviewProposal {
  const slot = (workdays: number, hour: number): string =>
    setHours(addBusinessDays(startOfDay(now), workdays), hour).toISOString();
  return { step: 'proposal', place, times: [slot(3, 10), slot(4, 14), slot(6, 9)] };
}

async function playChat(
  tx: Transaction,
  parties: Record<Role, Actor>,
  conversationId: string,
  lines: ChatLine[],
): Promise<void> {
  for (const { from, at, body, unread, interviewAt } of lines) {
    const interview = interviewAt && proposal(tx, interviewAt);
    const input = validate(messageSchema, { conversationId, body, interview, clientId: randomUUID() });
    const then = earlier(tx, at);
    const { seq } = await sendMessage(then, parties[from], input);
    if (!unread) await markRead(then, parties[OTHER_ROLE[from]], { conversationId, upTo: seq });
  }
}

export async function playStory(
  tx: Transaction,
  seeker: Actor,
  { id: jobId, employer }: PostedJob,
  story: Story,
): Promise<void> {
  const onApplying = earlier(tx, story.applied);
  const { applicationId } = await swipe(onApplying, seeker.id, {
    jobId,
    direction: 'right',
    clientId: randomUUID(),
  });
  if (!applicationId) throw new Error(`${story.seeker} could not apply to "${story.job}".`);
  if (story.seen)
    await markApplicantsSeen(earlier(tx, story.applied - 1), employer.id, jobId, [applicationId]);
  if (!story.outcome) return;

  const { at, ...outcome } = story.outcome;
  const decider = outcome.status === 'withdrawn' ? seeker : employer;
  const { conversationId } = await decide(earlier(tx, at), decider, applicationId, outcome);
  if (conversationId && story.chat) await playChat(tx, { seeker, employer }, conversationId, story.chat);
}
