import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { Subject } from '@/domain/schemas/safety';
import { DELETED_USER } from '@/domain/vocabulary';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { conversations, messages } from '@/server/db/schema/chat';
import { jobs } from '@/server/db/schema/jobs';
import { companies, seekerProfiles } from '@/server/db/schema/profiles';
import { isBetween, pairOf } from './pair';

const RECENT_MESSAGES = 100;

/** Further lines are indented, so that no text can pose as an entry of its own. */
function entry(label: string, text: string): string {
  return `${label}: ${text.replaceAll('\n', '\n    ')}`;
}

function entries(rows: Record<string, string | null>[]): string[] {
  return rows
    .flatMap(Object.entries<string | null>)
    .flatMap(([label, text]) => (text ? entry(label, text) : []));
}

async function selfDescription(db: Db, reporter: Actor, targetId: string): Promise<string[]> {
  const rows = await (reporter.role === 'seeker'
    ? db
        .select({ Company: companies.name, About: companies.description, Address: companies.address })
        .from(companies)
        .where(eq(companies.ownerUserId, targetId))
    : db
        .select({ Name: seekerProfiles.firstName })
        .from(seekerProfiles)
        .where(eq(seekerProfiles.userId, targetId)));
  return entries(rows.length > 0 ? rows : [{ Name: DELETED_USER }]);
}

async function jobText(db: Db, jobId: string): Promise<string[]> {
  return entries(
    await db
      .select({
        Job: jobs.title,
        Pay: jobs.payText,
        Hours: jobs.hoursText,
        Workplace: jobs.address,
        Description: jobs.description,
      })
      .from(jobs)
      .where(eq(jobs.id, jobId)),
  );
}

async function recentMessages(
  db: Db,
  reporter: Actor,
  targetId: string,
  conversationId?: string,
): Promise<string[]> {
  const recent = await db
    .select({
      senderId: messages.senderId,
      sentAt: messages.sentAt,
      body: messages.body,
      interview: messages.interview,
    })
    .from(conversations)
    .innerJoin(
      messages,
      and(
        eq(messages.conversationId, conversations.id),
        gt(messages.seq, sql`${conversations.lastSeq} - ${RECENT_MESSAGES}`),
      ),
    )
    .where(
      and(
        isBetween(conversations, pairOf(reporter, targetId)),
        conversationId ? eq(conversations.id, conversationId) : undefined,
      ),
    )
    .orderBy(desc(messages.sentAt), desc(messages.seq))
    .limit(RECENT_MESSAGES);
  return recent
    .reverse()
    .map(({ senderId, sentAt, body, interview }) =>
      entry(
        `${sentAt} ${senderId === targetId ? 'reported' : 'reporter'}`,
        interview?.step === 'proposal' ? `${body}\nInterview at ${interview.place}` : body,
      ),
    );
}

/** A copy of the reported text, which a later edit or deletion leaves as it is. */
export async function gatherEvidence(
  db: Db,
  reporter: Actor,
  targetId: string,
  { jobId, conversationId }: Subject,
): Promise<string> {
  const aboutJobAlone = jobId && !conversationId;
  return [
    ...(await selfDescription(db, reporter, targetId)),
    ...(jobId ? await jobText(db, jobId) : []),
    ...(aboutJobAlone ? [] : await recentMessages(db, reporter, targetId, conversationId)),
  ].join('\n');
}
