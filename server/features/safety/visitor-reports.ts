import { and, eq, isNull } from 'drizzle-orm';
import type { VisitorReport } from '@/domain/schemas/pages';
import { orForbidden } from '@/server/access/policy';
import { enqueue } from '@/server/background/queue';
import { jobs } from '@/server/db/schema/jobs';
import { companies } from '@/server/db/schema/profiles';
import { reports } from '@/server/db/schema/safety';
import { only } from '@/server/db/sql';
import type { Transaction } from '@/server/transaction';
import { publishedText } from './evidence';

const MAX_OPEN_REPORTS_PER_JOB = 10;

/** Of the reports without a reporter, the content filter's have a clientId and visitors' have none. */
export function anonymousReporter({ clientId }: { clientId: string | null }): string {
  return clientId ? 'the content filter' : 'a visitor';
}

/** A repeat, and whatever comes while the operator has enough to read about the job, adds nothing. */
export async function fileVisitorReport(
  tx: Transaction,
  jobId: string,
  { reason, note = null }: VisitorReport,
): Promise<void> {
  const { db, now } = tx;
  const { targetUserId } = orForbidden(
    await db
      .select({ targetUserId: companies.ownerUserId })
      .from(jobs)
      .innerJoin(companies, eq(companies.id, jobs.companyId))
      .where(eq(jobs.id, jobId)),
  );
  const open = await db
    .select({ reason: reports.reason, note: reports.note })
    .from(reports)
    .where(
      and(
        eq(reports.targetUserId, targetUserId),
        eq(reports.jobId, jobId),
        ...[reports.reporterId, reports.clientId, reports.outcome].map(isNull),
      ),
    );
  const isRepeat = open.some((report) => report.reason === reason && report.note === note);
  if (isRepeat || open.length >= MAX_OPEN_REPORTS_PER_JOB) return;

  const evidence = await publishedText(db, { id: targetUserId, role: 'employer' }, jobId);
  const { id } = only(
    await db
      .insert(reports)
      .values({ targetUserId, jobId, reason, note, evidence, createdAt: now })
      .returning({ id: reports.id }),
  );
  await enqueue(tx, 'mail_report_alert', [{ payload: { reportId: id } }]);
}
