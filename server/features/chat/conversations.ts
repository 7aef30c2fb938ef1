import { and, eq, ne, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Conversation } from '@/domain/types/chat';
import type { Page } from '@/domain/types/list';
import { OTHER_ROLE, type Role } from '@/domain/vocabulary';
import { isPartyToConversation, orForbidden } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { keyset, toPage } from '@/server/db/paging';
import { applications } from '@/server/db/schema/applications';
import { conversations, messages } from '@/server/db/schema/chat';
import { jobs } from '@/server/db/schema/jobs';
import { companies, seekerProfiles } from '@/server/db/schema/profiles';
import {
  shownCompanyName,
  shownFirstName,
  shownJobTitle,
  shownLogoUrl,
} from '@/server/features/applications/stage';
import type { Transaction } from '@/server/transaction';

const latestFirst = keyset(conversations.lastMessageAt, conversations.id);

const PARTIES = {
  seeker: {
    userId: conversations.seekerId,
    table: seekerProfiles,
    key: seekerProfiles.userId,
    reference: conversations.seekerId,
    name: shownFirstName,
    logoUrl: sql<string | null>`null`,
  },
  employer: {
    userId: conversations.employerUserId,
    table: companies,
    key: companies.id,
    reference: jobs.companyId,
    name: shownCompanyName,
    logoUrl: shownLogoUrl,
  },
};

const interviewPlace = sql<string | null>`case when ${conversations.interviewAt} is not null then (
  select agreed.interview ->> 'place' from ${messages} agreed
  where agreed.conversation_id = ${conversations.id} and agreed.interview ->> 'step' = 'choice'
  order by agreed.seq desc limit 1) end`;

/** For messages joined with their chat. On the company's side, several colleagues may have written. */
export function isWrittenBy(side: Role, seekerId: string | SQLWrapper = conversations.seekerId): SQL {
  return (side === 'seeker' ? eq : ne)(messages.senderId, seekerId);
}

export function isOwnConversation(user: { id: string | SQL; role: Role }, conversationId: string | SQL): SQL {
  return sql`${eq(conversations.id, conversationId)} and ${isPartyToConversation(user)}`;
}

async function findConversations(db: Db, user: Actor, which: SQL | undefined): Promise<Page<Conversation>> {
  const other = PARTIES[OTHER_ROLE[user.role]];
  return toPage(
    await db
      .select({
        id: conversations.id,
        applicationId: conversations.applicationId,
        seekerId: conversations.seekerId,
        employerUserId: conversations.employerUserId,
        active: conversations.active,
        interviewAt: conversations.interviewAt,
        interviewPlace,
        hired: conversations.hired,
        erasedSenderIds: conversations.erasedSenderIds,
        interviewCancelled: conversations.interviewCancelled,
        removed: conversations[`${user.role}Removed`],
        lastMessageAt: conversations.lastMessageAt,
        jobId: conversations.jobId,
        jobTitle: shownJobTitle,
        counterpart: {
          userId: sql<string>`${other.userId}`,
          name: other.name,
          logoUrl: other.logoUrl,
          deleted: sql<boolean>`${other.key} is null`,
        },
        lastMessage: messages,
        unreadCount: conversations[`${user.role}Unread`],
        readUpTo: conversations[`${user.role}ReadUpTo`],
        counterpartReadUpTo: conversations[`${OTHER_ROLE[user.role]}ReadUpTo`],
        cursor: latestFirst.cursor,
      })
      .from(conversations)
      .innerJoin(jobs, eq(jobs.id, conversations.jobId))
      .leftJoin(applications, eq(applications.id, conversations.applicationId))
      .leftJoin(
        messages,
        and(eq(messages.conversationId, conversations.id), eq(messages.seq, conversations.lastSeq)),
      )
      .leftJoin(other.table, eq(other.key, other.reference))
      .where(and(isPartyToConversation(user), which))
      .orderBy(...latestFirst.order)
      .limit(latestFirst.limit),
  );
}

/** With those that the user has removed. */
export function listConversations(db: Db, user: Actor, cursor?: string): Promise<Page<Conversation>> {
  return findConversations(db, user, latestFirst.after(cursor));
}

export function listKeptConversations(db: Db, user: Actor, cursor?: string): Promise<Page<Conversation>> {
  return findConversations(
    db,
    user,
    and(not(conversations[`${user.role}Removed`]), latestFirst.after(cursor)),
  );
}

export async function readConversation(db: Db, user: Actor, id: string): Promise<Conversation> {
  return orForbidden((await findConversations(db, user, eq(conversations.id, id))).items);
}

/** Takes an ended chat off the user's own list. Its messages stay, for the other side and for a report. */
export async function removeConversation({ db, emit }: Transaction, user: Actor, id: string): Promise<void> {
  orForbidden(
    await db
      .update(conversations)
      .set({ [`${user.role}Removed`]: true, [`${user.role}Unread`]: 0 })
      .where(and(isOwnConversation(user, id), not(conversations.active)))
      .returning({ id: conversations.id }),
  );
  emit([user.id], 'conversation:ended', { conversationId: id });
}
