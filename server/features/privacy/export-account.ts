import { Readable } from 'node:stream';
import { and, eq, ne } from 'drizzle-orm';
import type { Locale } from '@/domain/vocabulary';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { sessions, users } from '@/server/db/schema/accounts';
import { applications } from '@/server/db/schema/applications';
import { messages } from '@/server/db/schema/chat';
import { invitations } from '@/server/db/schema/invitations';
import { swipes } from '@/server/db/schema/jobs';
import { notices, pushTokens } from '@/server/db/schema/notifications';
import { moderationActions as actions, reports } from '@/server/db/schema/safety';
import { savedJobs } from '@/server/db/schema/saved-jobs';
import { columnsExcept, only } from '@/server/db/sql';
import { readAccount } from '@/server/features/account/account';
import { listOwnApplications } from '@/server/features/applications/own-applications';
import { canonicalAddress } from '@/server/features/auth/addresses';
import { listConversations } from '@/server/features/chat/conversations';
import { withSentencesIn } from '@/server/features/chat/ready-sentences';
import { listPasskeys } from '@/server/features/passkeys/own-passkeys';
import { listBlocks } from '@/server/features/safety/blocks';
import { allItems, allRows } from './batches';
import { employerData } from './export-employer';
import { jsonText } from './json-text';

function seekerData(db: Db, { id }: Actor): object {
  const { skillFit, hasAllRequired, distanceKm, distanceMarginKm, measured, keptFirstName } = applications;
  return {
    swipes: allRows(db, {
      select: columnsExcept(swipes, 'seekerId'),
      from: swipes,
      where: eq(swipes.seekerId, id),
      orderBy: [swipes.createdAt, swipes.id],
    }),
    savedJobs: allRows(db, {
      select: columnsExcept(savedJobs, 'seekerId'),
      from: savedJobs,
      where: eq(savedJobs.seekerId, id),
      orderBy: [savedJobs.jobId],
    }),
    applications: allItems((cursor) => listOwnApplications(db, id, cursor)),
    rankingForEmployers: allRows(db, {
      select: {
        applicationId: applications.id,
        skillFit,
        hasAllRequired,
        distanceKm,
        distanceMarginKm,
        measured,
        keptFirstName,
      },
      from: applications,
      where: eq(applications.seekerId, id),
      orderBy: [applications.jobId],
    }),
  };
}

async function* chats(db: Db, user: Actor, locale: Locale): AsyncGenerator<object> {
  for await (const { lastMessage, ...chat } of allItems((cursor) => listConversations(db, user, cursor))) {
    yield {
      ...chat,
      messages: withSentencesIn(
        locale,
        allRows(db, {
          select: columnsExcept(messages, 'conversationId'),
          from: messages,
          where: eq(messages.conversationId, chat.id),
          orderBy: [messages.seq],
        }),
      ),
    };
  }
}

/** Reports and blocks by others are left out: even their time would tell who made them. */
function safetyData(db: Db, user: Actor): object {
  const { id, jobId, reason, note, outcome, createdAt, resolvedAt } = reports;
  return {
    blocks: allItems((cursor) => listBlocks(db, user, cursor)),
    reports: allRows(db, {
      select: { id, jobId, reason, note, outcome, createdAt, resolvedAt },
      from: reports,
      where: eq(reports.reporterId, user.id),
      orderBy: [createdAt, id],
    }),
    operatorActions: allRows(db, {
      select: {
        kind: actions.kind,
        jobId: actions.jobId,
        reason: actions.reason,
        createdAt: actions.createdAt,
      },
      from: actions,
      where: and(eq(actions.targetUserId, user.id), ne(actions.kind, 'resolve_report')),
      orderBy: [actions.createdAt, actions.id],
    }),
  };
}

async function deviceData(db: Db, { id }: Actor): Promise<object> {
  const { createdAt, confirmedAt, expiresAt } = sessions;
  const { token, platform, updatedAt } = pushTokens;
  return {
    sessions: allRows(db, {
      select: { createdAt, confirmedAt, expiresAt },
      from: sessions,
      where: eq(sessions.userId, id),
      orderBy: [createdAt, sessions.id],
    }),
    passkeys: await listPasskeys(db, id),
    pushTokens: allRows(db, {
      select: { token, platform, updatedAt },
      from: pushTokens,
      where: eq(pushTokens.userId, id),
      orderBy: [pushTokens.sessionId],
    }),
    noticesAwaitingMail: allRows(db, {
      select: columnsExcept(notices, 'userId'),
      from: notices,
      where: eq(notices.userId, id),
      orderBy: [notices.kind, notices.subjectId],
    }),
  };
}

/** Everything held about a user that they may know, as indented JSON. Its lists are read as the stream reaches them. */
export async function exportAccount(db: Db, user: Actor): Promise<Readable> {
  const { profile, company, ...account } = await readAccount(db, user.id);
  const state = only(
    await db
      .select({
        lastNotificationMailAt: users.lastDigestAt,
        jobAlertsSince: users.jobAlertsSince,
        lastJobAlertAt: users.lastJobAlertAt,
        suspendedAt: users.suspendedAt,
      })
      .from(users)
      .where(eq(users.id, user.id)),
  );
  const data = {
    user: { ...account, ...state },
    ...(user.role === 'seeker' ? { profile, ...seekerData(db, user) } : await employerData(db, user)),
    conversations: chats(db, user, account.locale),
    invitations: allRows(db, {
      select: columnsExcept(invitations, 'email'),
      from: invitations,
      where: eq(invitations.email, canonicalAddress(account.email)),
      orderBy: [invitations.companyId],
    }),
    ...safetyData(db, user),
    ...(await deviceData(db, user)),
  };
  return Readable.from(jsonText(data), { objectMode: false });
}
