import { eq } from 'drizzle-orm';
import { STAGES } from '@/domain/application-stage';
import type { OutcomeInput } from '@/domain/schemas/chat';
import type { JobPosting } from '@/domain/types/job';
import { orForbidden } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import { applications } from '@/server/db/schema/applications';
import { conversations } from '@/server/db/schema/chat';
import { Refusal } from '@/server/errors';
import { resolvePending } from '@/server/features/applications/decide';
import { updateLockedJob } from '@/server/features/jobs/edit-job';
import { requireOwnJob } from '@/server/features/jobs/postings';
import { notify } from '@/server/features/notifications/notify';
import type { Transaction } from '@/server/transaction';
import { noteEvent, noticeInChat } from './append-message';
import { hasInterviewAhead, setInterviewTime } from './interview';
import { lockConversation } from './lock-conversation';

/** Either answer closes the question about an interview that is over. Hiring needs none. */
export async function recordOutcome(
  tx: Transaction,
  employer: Actor,
  conversationId: string,
  { outcome }: OutcomeInput,
): Promise<void> {
  const { db, now } = tx;
  const chat = orForbidden(await lockConversation(db, employer, conversationId));
  if (!chat.active) throw new Refusal('conversation_ended');
  if (outcome === 'hired' && !chat.hired) {
    await db.update(conversations).set({ hired: true }).where(eq(conversations.id, chat.id));
    await noteEvent(tx, chat, 'hired');
    await notify(tx, [noticeInChat(chat, 'seeker', STAGES.hired.notice)]);
  }
  await setInterviewTime(tx, chat, hasInterviewAhead(chat, now) ? chat.interviewAt : null);
}

/** Closes a job, and tells those who still wait why. */
export async function closeAsFilled(tx: Transaction, employerId: string, jobId: string): Promise<JobPosting> {
  await requireOwnJob(tx.db, employerId, jobId, 'no key update');
  await resolvePending(tx, eq(applications.jobId, jobId), {
    status: 'closed',
    declineReason: 'position_filled',
  });
  return updateLockedJob(tx, employerId, jobId, { status: 'closed' });
}
