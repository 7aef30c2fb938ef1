import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Conversation } from '@/domain/types/chat';
import type { Page } from '@/domain/types/list';
import { DELETED_USER, OTHER_ROLE, type Role } from '@/domain/vocabulary';
import { isPartyToConversation, orForbidden } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { keyset, toPage } from '@/server/db/paging';
import { applications } from '@/server/db/schema/applications';
import { conversations, messages } from '@/server/db/schema/chat';
import { jobs } from '@/server/db/schema/jobs';
import { companies, seekerProfiles } from '@/server/db/schema/profiles';
import { isAnyOf } from '@/server/db/sql';
import { CONCEALED } from '@/server/features/applications/skill-fit';
import type { Transaction } from '@/server/transaction';

const latestFirst = keyset(conversations.lastMessageAt, conversations.id);

const PARTIES = {
  seeker: {
    userId: conversations.seekerId,
    table: seekerProfiles,
    owner: seekerProfiles.userId,
    name: seekerProfiles.firstName,
    logoUrl: sql`null`,
  },
  employer: {
    userId: conversations.employerUserId,
    table: companies,
    owner: companies.ownerUserId,
    name: companies.name,
    logoUrl: companies.logoUrl,
  },
};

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
        lastMessageAt: conversations.lastMessageAt,
        jobId: conversations.jobId,
        jobTitle: jobs.title,
        counterpart: {
          userId: sql<string>`${other.userId}`,
          name: sql<string>`coalesce(${other.name}, ${DELETED_USER})`,
          logoUrl: sql<string | null>`${other.logoUrl}`,
          deleted: sql<boolean>`${other.owner} is null`,
        },
        lastMessage: messages,
        unreadCount: conversations[`${user.role}Unread`],
        counterpartReadUpTo: conversations[`${OTHER_ROLE[user.role]}ReadUpTo`],
        cursor: latestFirst.cursor,
      })
      .from(conversations)
      .innerJoin(jobs, eq(jobs.id, conversations.jobId))
      .leftJoin(
        messages,
        and(eq(messages.conversationId, conversations.id), eq(messages.seq, conversations.lastSeq)),
      )
      .leftJoin(other.table, eq(other.owner, other.userId))
      .where(and(isPartyToConversation(user), which))
      .orderBy(...latestFirst.order)
      .limit(latestFirst.limit),
  );
}

export function listConversations(db: Db, user: Actor, cursor?: string): Promise<Page<Conversation>> {
  return findConversations(db, user, latestFirst.after(cursor));
}

export async function readConversation(db: Db, user: Actor, id: string): Promise<Conversation> {
  return orForbidden((await findConversations(db, user, eq(conversations.id, id))).items);
}

/** Tells both sides again where a chat had ended before, so that they also learn of a deletion. */
export async function endConversations({ db, emit }: Transaction, which: SQL): Promise<void> {
  const ended = await db.update(conversations).set({ active: false }).where(which).returning();
  const applicationIds = ended.flatMap(({ applicationId }) => applicationId ?? []);
  await db.update(applications).set(CONCEALED).where(isAnyOf(applications.id, applicationIds));
  for (const { id, seekerId, employerUserId } of ended) {
    emit([seekerId, employerUserId], 'conversation:ended', { conversationId: id });
  }
}
