import { and, count, eq, gt, isNotNull, ne, not, sql } from 'drizzle-orm';
import type { PushPayload } from '@/domain/events';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { applications } from '@/server/db/schema/applications';
import { conversations, messages } from '@/server/db/schema/chat';
import { jobs } from '@/server/db/schema/jobs';
import { notices } from '@/server/db/schema/notifications';
import { isPending, isUnseenApplicant } from '@/server/features/applications/application';
import { shownJobTitle } from '@/server/features/applications/stage';

export interface Unseen extends PushPayload {
  subjectId: string;
  /** How many applications or messages the notice stands for. */
  count: number;
  since: string;
}

const noticeFields = {
  kind: notices.kind,
  subjectId: notices.subjectId,
  since: notices.createdAt,
  jobId: jobs.id,
  jobTitle: shownJobTitle,
};
const perNotice = [notices.userId, notices.kind, notices.subjectId, jobs.id, applications.keptJobTitle];

/** A seeker who has read or written in the chat knows of the match without a look at their applications. */
const isUnseenAnswer = sql`${applications.hasNews} and coalesce(${conversations.seekerReadUpTo} = 0
  and ${conversations.seekerUnread} = ${conversations.lastSeq}, true)`;

function unseenStatuses(db: Db, user: Actor): Promise<Unseen[]> {
  return db
    .select({ ...noticeFields, conversationId: conversations.id, count: sql<number>`1` })
    .from(notices)
    .innerJoin(applications, eq(applications.id, notices.subjectId))
    .innerJoin(jobs, eq(jobs.id, applications.jobId))
    .leftJoin(conversations, eq(conversations.applicationId, applications.id))
    .where(and(eq(notices.userId, user.id), user.role === 'seeker' ? isUnseenAnswer : isUnseenApplicant));
}

function unansweredReminders(db: Db, user: Actor): Promise<Unseen[]> {
  return db
    .select({ ...noticeFields, conversationId: sql<null>`null`, count: count() })
    .from(notices)
    .innerJoin(jobs, eq(jobs.id, notices.subjectId))
    .innerJoin(applications, eq(applications.jobId, jobs.id))
    .where(and(eq(notices.userId, user.id), isPending, isNotNull(applications.remindedAt)))
    .groupBy(...perNotice);
}

function unreadMessages(db: Db, user: Actor): Promise<Unseen[]> {
  return db
    .select({
      ...noticeFields,
      conversationId: conversations.id,
      count: count(),
      // A chat has one notice, and the message that made it may have been read since.
      since: sql`greatest(${notices.createdAt}, min(${messages.sentAt}))`.mapWith(notices.createdAt),
    })
    .from(notices)
    .innerJoin(conversations, eq(conversations.id, notices.subjectId))
    .innerJoin(jobs, eq(jobs.id, conversations.jobId))
    .leftJoin(applications, eq(applications.id, conversations.applicationId))
    .innerJoin(messages, eq(messages.conversationId, conversations.id))
    .where(
      and(
        eq(notices.userId, user.id),
        eq(notices.kind, 'message'),
        gt(conversations[`${user.role}Unread`], 0),
        gt(messages.seq, conversations[`${user.role}ReadUpTo`]),
        ne(messages.senderId, user.id),
        not(messages.erased),
      ),
    )
    .groupBy(...perNotice, conversations.id);
}

function unseenCancellations(db: Db, user: Actor): Promise<Unseen[]> {
  return db
    .select({ ...noticeFields, conversationId: conversations.id, count: sql<number>`1` })
    .from(notices)
    .innerJoin(conversations, eq(conversations.id, notices.subjectId))
    .innerJoin(jobs, eq(jobs.id, conversations.jobId))
    .leftJoin(applications, eq(applications.id, conversations.applicationId))
    .where(
      and(
        eq(notices.userId, user.id),
        eq(notices.kind, 'interview_cancelled'),
        gt(conversations[`${user.role}Unread`], 0),
      ),
    );
}

/** Those of a user's notices that the state of things shows to be unseen, oldest first. */
export async function findUnseen(db: Db, user: Actor): Promise<Unseen[]> {
  const unseen = [
    ...(await unseenStatuses(db, user)),
    ...(await unansweredReminders(db, user)),
    ...(await unreadMessages(db, user)),
    ...(await unseenCancellations(db, user)),
  ];
  return unseen.sort((a, b) => Date.parse(a.since) - Date.parse(b.since));
}
