import { and, eq, ne } from 'drizzle-orm';
import type { Page } from '@/domain/types/list';
import { isListedApplicantOf, isPartyToApplication } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { sessions, users } from '@/server/db/schema/accounts';
import { applications } from '@/server/db/schema/applications';
import { messages } from '@/server/db/schema/chat';
import { jobs, swipes } from '@/server/db/schema/jobs';
import { notices, pushTokens } from '@/server/db/schema/notifications';
import { companies, logos } from '@/server/db/schema/profiles';
import { moderationActions as actions, reports } from '@/server/db/schema/safety';
import { columnsExcept, only } from '@/server/db/sql';
import { readAccount } from '@/server/features/account/account';
import { applicationFields } from '@/server/features/applications/application';
import { listOwnApplications } from '@/server/features/applications/own-applications';
import { listConversations } from '@/server/features/chat/conversations';
import { postingFields } from '@/server/features/jobs/postings';
import { listPasskeys } from '@/server/features/passkeys/own-passkeys';
import { listBlocks } from '@/server/features/safety/blocks';

async function allPages<Item>(
  read: (cursor?: string) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await read(cursor);
  return nextCursor ? items.concat(await allPages(read, nextCursor)) : items;
}

async function seekerData(db: Db, { id }: Actor): Promise<object> {
  const { skillFit, hasAllRequired, distanceKm } = applications;
  return {
    swipes: await db
      .select(columnsExcept(swipes, 'seekerId'))
      .from(swipes)
      .where(eq(swipes.seekerId, id))
      .orderBy(swipes.createdAt),
    applications: await allPages((cursor) => listOwnApplications(db, id, cursor)),
    rankingForEmployers: await db
      .select({ applicationId: applications.id, skillFit, hasAllRequired, distanceKm })
      .from(applications)
      .where(eq(applications.seekerId, id)),
  };
}

async function employerData(db: Db, employer: Actor): Promise<object> {
  const isOwnCompany = eq(companies.ownerUserId, employer.id);
  const [company] = await db
    .select({ replySpeed: companies.replySpeed, logo: logos.image })
    .from(companies)
    .leftJoin(logos, eq(logos.companyId, companies.id))
    .where(isOwnCompany);
  return {
    replySpeed: company?.replySpeed ?? null,
    jobs: await db
      .select({ ...postingFields, deletedAt: jobs.deletedAt })
      .from(jobs)
      .innerJoin(companies, eq(companies.id, jobs.companyId))
      .where(isOwnCompany)
      .orderBy(jobs.createdAt),
    // Without the seekers' profiles, as a file would outlast the right to read them.
    applications: await db
      .select(applicationFields)
      .from(applications)
      .where(and(isPartyToApplication(employer), isListedApplicantOf(employer.id)))
      .orderBy(applications.createdAt),
    logo: company?.logo ? `data:image/webp;base64,${company.logo.toString('base64')}` : null,
  };
}

async function chats(db: Db, user: Actor): Promise<object[]> {
  const withMessages = [];
  for (const { lastMessage, ...chat } of await allPages((cursor) => listConversations(db, user, cursor))) {
    withMessages.push({
      ...chat,
      messages: await db
        .select(columnsExcept(messages, 'conversationId'))
        .from(messages)
        .where(eq(messages.conversationId, chat.id))
        .orderBy(messages.seq),
    });
  }
  return withMessages;
}

/** Reports and blocks by others are left out: even their time would tell who made them. */
async function safetyData(db: Db, user: Actor): Promise<object> {
  return {
    blocks: await allPages((cursor) => listBlocks(db, user, cursor)),
    reports: await db
      .select({
        id: reports.id,
        jobId: reports.jobId,
        reason: reports.reason,
        note: reports.note,
        outcome: reports.outcome,
        createdAt: reports.createdAt,
        resolvedAt: reports.resolvedAt,
      })
      .from(reports)
      .where(eq(reports.reporterId, user.id))
      .orderBy(reports.createdAt),
    operatorActions: await db
      .select({
        kind: actions.kind,
        jobId: actions.jobId,
        reason: actions.reason,
        createdAt: actions.createdAt,
      })
      .from(actions)
      .where(and(eq(actions.targetUserId, user.id), ne(actions.kind, 'resolve_report')))
      .orderBy(actions.createdAt),
  };
}

async function deviceData(db: Db, { id }: Actor): Promise<object> {
  return {
    sessions: await db
      .select({ createdAt: sessions.createdAt, expiresAt: sessions.expiresAt })
      .from(sessions)
      .where(eq(sessions.userId, id)),
    passkeys: await listPasskeys(db, id),
    pushTokens: await db
      .select({ token: pushTokens.token, platform: pushTokens.platform, updatedAt: pushTokens.updatedAt })
      .from(pushTokens)
      .where(eq(pushTokens.userId, id)),
    noticesAwaitingMail: await db
      .select(columnsExcept(notices, 'userId'))
      .from(notices)
      .where(eq(notices.userId, id)),
  };
}

/** Everything held about a user that they may know, as indented JSON. */
export async function exportAccount(db: Db, user: Actor): Promise<string> {
  const { profile, company, ...account } = await readAccount(db, user.id);
  const state = only(
    await db
      .select({ lastNotificationMailAt: users.lastDigestAt, suspendedAt: users.suspendedAt })
      .from(users)
      .where(eq(users.id, user.id)),
  );
  const data = {
    user: { ...account, ...state },
    ...(user.role === 'seeker'
      ? { profile, ...(await seekerData(db, user)) }
      : { company, ...(await employerData(db, user)) }),
    conversations: await chats(db, user),
    ...(await safetyData(db, user)),
    ...(await deviceData(db, user)),
  };
  return JSON.stringify(data, null, 2);
}
