import { and, count, eq, gt, isNotNull, isNull, lt, not, or, type SQL, sql } from 'drizzle-orm';
import type { PushPayload } from '@/domain/events';
import { type NoticeKind, OTHER_ROLE } from '@/domain/vocabulary';
import { isPartyToApplication, isPartyToConversation } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { applications } from '@/server/db/schema/applications';
import { conversations, messages } from '@/server/db/schema/chat';
import { jobs } from '@/server/db/schema/jobs';
import { notices } from '@/server/db/schema/notifications';
import { isPending, isUnseenApplicant } from '@/server/features/applications/application';
import { shownJobTitle } from '@/server/features/applications/stage';
import { isWrittenBy } from '@/server/features/chat/conversations';

export interface Unseen extends PushPayload {
  subjectId: string;
  /** How many applications or messages the notice stands for. */
  count: number;
  since: string;
  interviewAt?: string | null;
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
    .where(
      and(
        eq(notices.userId, user.id),
        isPartyToApplication(user),
        user.role === 'seeker' ? isUnseenAnswer : isUnseenApplicant,
      ),
    );
}

function unansweredReminders(db: Db, user: Actor): Promise<Unseen[]> {
  return db
    .select({ ...noticeFields, conversationId: sql<null>`null`, count: count() })
    .from(notices)
    .innerJoin(jobs, eq(jobs.id, notices.subjectId))
    .innerJoin(applications, eq(applications.jobId, jobs.id))
    .where(
      and(
        eq(notices.userId, user.id),
        isPartyToApplication(user),
        isPending,
        isNotNull(applications.remindedAt),
      ),
    )
    .groupBy(...perNotice);
}

const chatNotices = (db: Db, fields: { count: SQL<number>; since: SQL<string> | typeof notices.createdAt }) =>
  db
    .select({
      ...noticeFields,
      conversationId: conversations.id,
      interviewAt: conversations.interviewAt,
      ...fields,
    })
    .from(notices)
    .innerJoin(conversations, eq(conversations.id, notices.subjectId))
    .innerJoin(jobs, eq(jobs.id, conversations.jobId))
    .leftJoin(applications, eq(applications.id, conversations.applicationId));

function unreadMessages(db: Db, user: Actor): Promise<Unseen[]> {
  // A chat has one notice, and the message that made it may have been read since.
  const since = sql`greatest(${notices.createdAt}, min(${messages.sentAt}))`.mapWith(notices.createdAt);
  return chatNotices(db, { count: count(), since })
    .innerJoin(messages, eq(messages.conversationId, conversations.id))
    .where(
      and(
        eq(notices.userId, user.id),
        eq(notices.kind, 'message'),
        gt(conversations[`${user.role}Unread`], 0),
        gt(messages.seq, conversations[`${user.role}ReadUpTo`]),
        isPartyToConversation(user),
        isWrittenBy(OTHER_ROLE[user.role]),
        not(messages.erased),
        isNull(messages.event),
      ),
    )
    .groupBy(...perNotice, conversations.id);
}

/** What has happened in a chat besides messages, as long as it is still so. */
function chatNews(db: Db, user: Actor, now: string): Promise<Unseen[]> {
  const { interviewAt, active, hired } = conversations;
  const unread = gt(conversations[`${user.role}Unread`], 0);
  const holds: Partial<Record<NoticeKind, SQL>> = {
    interview_move: and(unread, gt(interviewAt, now)),
    interview_moved: and(unread, gt(interviewAt, now)),
    interview_cancelled: and(unread, isNull(interviewAt)),
    interview_reminder: gt(interviewAt, now),
    interview_outcome: and(lt(interviewAt, now), not(hired)),
    hired: and(unread, active),
    handover: and(unread, active),
  };
  return chatNotices(db, { count: sql`1`, since: notices.createdAt }).where(
    and(
      eq(notices.userId, user.id),
      isPartyToConversation(user),
      or(...Object.entries(holds).map(([kind, stillSo]) => sql`${notices.kind} = ${kind} and ${stillSo}`)),
    ),
  );
}

/** Those of a user's notices that the state of things shows to be unseen, oldest first. */
export async function findUnseen(db: Db, user: Actor, now: string): Promise<Unseen[]> {
  const unseen = [
    ...(await unseenStatuses(db, user)),
    ...(await unansweredReminders(db, user)),
    ...(await unreadMessages(db, user)),
    ...(await chatNews(db, user, now)),
  ];
  return unseen.sort((a, b) => Date.parse(a.since) - Date.parse(b.since));
}
