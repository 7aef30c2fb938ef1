import { desc, eq, isNull } from 'drizzle-orm';
import type { Db } from '@/server/db/client';
import { users } from '@/server/db/schema/accounts';
import { moderationActions, reports } from '@/server/db/schema/safety';
import { only } from '@/server/db/sql';
import { listTeam } from '@/server/features/members/team';
import { erasedAt } from '@/server/features/safety/retention';
import { anonymousReporter } from '@/server/features/safety/visitor-reports';

function lines(rows: (string | null)[][], whenEmpty: string): string {
  return rows.map((cells) => cells.filter(Boolean).join('  ')).join('\n') || whenEmpty;
}

function quote(text: string): string {
  return text.replace(/^/gm, '  | ');
}

async function describeUser(db: Db, id: string): Promise<string> {
  const { role, email, locale, suspendedAt } = only(await db.select().from(users).where(eq(users.id, id)));
  const [owner] = await listTeam(db, id);
  const membership = owner && owner.userId !== id ? `  member, the owner is ${owner.userId}` : '';
  return `${id}  ${role}  ${email ? `${email}  ${locale}` : 'deleted'}${suspendedAt ? '  suspended' : ''}${membership}`;
}

export async function showReports(db: Db, resolvedToo: boolean): Promise<string> {
  const { id, createdAt, outcome, reason, reporterId, targetUserId, jobId } = reports;
  const found = await db
    .select({
      id,
      createdAt,
      outcome,
      reason,
      reporterId,
      targetUserId,
      jobId,
      erasedAt,
      clientId: reports.clientId,
    })
    .from(reports)
    .where(resolvedToo ? undefined : isNull(outcome))
    .orderBy(createdAt);
  return lines(
    found.map((report) => [
      report.id,
      report.createdAt,
      (report.outcome ?? 'open').padEnd(9),
      report.reason.padEnd(5),
      report.jobId && `job ${report.jobId}`,
      `user ${report.targetUserId}`,
      report.reporterId ? null : `by ${anonymousReporter(report)}`,
      report.erasedAt && `goes on ${report.erasedAt.slice(0, 10)}`,
    ]),
    'No reports.',
  );
}

export async function showReport(db: Db, id: string): Promise<string> {
  const [report] = await db.select().from(reports).where(eq(reports.id, id));
  if (!report) throw new Error(`There is no report ${id}.`);
  return [
    `Report    ${report.id}`,
    `Made      ${report.createdAt}`,
    `Status    ${report.outcome ?? 'open'}`,
    `Reason    ${report.reason}`,
    `Reporter  ${report.reporterId ? await describeUser(db, report.reporterId) : anonymousReporter(report)}`,
    `Reported  ${await describeUser(db, report.targetUserId)}`,
    `Reports   ${await db.$count(reports, eq(reports.targetUserId, report.targetUserId))} about this user`,
    ...(report.jobId ? [`Job       ${report.jobId}`] : []),
    ...(report.note ? ['Note', quote(report.note)] : []),
    ...(report.evidence ? ['Evidence', quote(report.evidence)] : ['Evidence  purged']),
  ].join('\n');
}

export async function showActions(db: Db, limit: number): Promise<string> {
  const latest = await db
    .select()
    .from(moderationActions)
    .orderBy(desc(moderationActions.createdAt))
    .limit(limit);
  return lines(
    latest
      .reverse()
      .map(({ createdAt, operator, kind, targetUserId, jobId, reportId, reason }) => [
        createdAt,
        operator,
        kind,
        `user ${targetUserId}`,
        jobId && `job ${jobId}`,
        reportId && `report ${reportId}`,
        reason && JSON.stringify(reason),
      ]),
    'No actions.',
  );
}

/** Control characters can drive a terminal, and direction marks can make a line read as another. */
export function printable(text: string): string {
  return text.replaceAll('\t', ' ').replace(/(?!\n)[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu, '\uFFFD');
}
