import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { rulesOf } from '@/domain/application-stage';
import type { UnseenEvent } from '@/domain/events';
import { isPartyToApplication, isPartyToConversation } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { users } from '@/server/db/schema/accounts';
import { applications } from '@/server/db/schema/applications';
import { conversations } from '@/server/db/schema/chat';
import { jobs } from '@/server/db/schema/jobs';
import { only } from '@/server/db/sql';
import { applicationFields, isUnseenApplicant } from '@/server/features/applications/application';
import { shownJobTitle } from '@/server/features/applications/stage';
import { responsibleFor } from '@/server/features/members/team';

const MAX_EVENTS = 20;

async function newApplicants(db: Db, employer: Actor): Promise<UnseenEvent[]> {
  const at = sql`max(${applications.createdAt})`.mapWith(applications.createdAt);
  const rows = await db
    .select({ jobId: jobs.id, jobTitle: jobs.title, at })
    .from(applications)
    .innerJoin(jobs, eq(jobs.id, applications.jobId))
    .where(
      and(
        isPartyToApplication(employer),
        isUnseenApplicant,
        eq(responsibleFor(jobs.id, jobs.companyId), employer.id),
      ),
    )
    .groupBy(jobs.id)
    .orderBy(desc(at))
    .limit(MAX_EVENTS);
  return rows.map((row) => ({ ...row, kind: 'application', conversationId: null }));
}

async function newAnswers(db: Db, seeker: Actor): Promise<UnseenEvent[]> {
  const rows = await db
    .select({ ...applicationFields, jobTitle: shownJobTitle })
    .from(applications)
    .innerJoin(jobs, eq(jobs.id, applications.jobId))
    .where(and(isPartyToApplication(seeker), sql`${applications.hasNews}`))
    .orderBy(desc(applications.updatedAt))
    .limit(MAX_EVENTS);
  return rows.flatMap(({ jobId, jobTitle, conversationId, updatedAt, ...application }) => {
    const kind = rulesOf(application).notice;
    return kind ? { kind, jobId, jobTitle, conversationId, at: updatedAt } : [];
  });
}

async function unreadChats(db: Db, user: Actor): Promise<UnseenEvent[]> {
  const rows = await db
    .select({
      jobId: jobs.id,
      jobTitle: shownJobTitle,
      conversationId: conversations.id,
      at: conversations.lastMessageAt,
      cancelled: conversations.interviewCancelled,
    })
    .from(conversations)
    .innerJoin(jobs, eq(jobs.id, conversations.jobId))
    .leftJoin(applications, eq(applications.id, conversations.applicationId))
    .where(and(isPartyToConversation(user), gt(conversations[`${user.role}Unread`], 0)))
    .orderBy(desc(conversations.lastMessageAt))
    .limit(MAX_EVENTS);
  return rows.map(({ cancelled, ...row }) => ({
    ...row,
    kind: cancelled ? 'interview_cancelled' : 'message',
  }));
}

/** For a phone that the system has woken, newest first. Unlike a mail's notices, these last until they are seen. */
export async function listUnseenEvents(db: Db, user: Actor): Promise<UnseenEvent[]> {
  const { notifyMessages, notifyApplications } = only(
    await db.select().from(users).where(eq(users.id, user.id)),
  );
  const events = [
    ...(await unreadChats(db, user)),
    ...(await (user.role === 'seeker' ? newAnswers : newApplicants)(db, user)),
  ];
  return events
    .filter(({ kind }) => (kind === 'message' ? notifyMessages : notifyApplications))
    .sort((a, b) => Date.parse(b.at) - Date.parse(a.at))
    .slice(0, MAX_EVENTS);
}
