import { hash } from 'node:crypto';
import { and, isNotNull, isNull } from 'drizzle-orm';
import { isSelfOrColleague } from '@/server/access/policy';
import { enqueue } from '@/server/background/queue';
import { reports } from '@/server/db/schema/safety';
import { only } from '@/server/db/sql';
import type { Transaction } from '@/server/transaction';
import { type Author, jobText, publishedText, selfDescription } from './evidence';
import { findSuspectPhrases } from './suspect-phrases';

const MAX_OPEN_REPORTS_PER_AUTHOR = 10;

/**
 * Reports what a user has just published if it looks like abuse or a scam. It refuses nothing, and the user is not
 * told: a person decides. Colleagues count as one author. Call it after the row is stored.
 */
export async function screenPublished(tx: Transaction, author: Author, jobId?: string): Promise<void> {
  const { db, now } = tx;
  const lines = await (jobId ? jobText(db, jobId) : selfDescription(db, author));
  const found = findSuspectPhrases(lines.join('\n'));
  if (!found[0]) return;

  const note = found.map(({ topic, phrase }) => `${topic}: "${phrase}"`).join('\n');
  // Unlike the note, this outlasts the purge, so words that were dismissed stay dismissed.
  const clientId = hash('sha256', note, 'base64url');
  const earlier = await db
    .select({ clientId: reports.clientId, outcome: reports.outcome })
    .from(reports)
    .where(
      and(
        isSelfOrColleague(reports.targetUserId, author.id),
        isNull(reports.reporterId),
        isNotNull(reports.clientId),
      ),
    );
  if (earlier.some((report) => report.clientId === clientId && report.outcome !== 'upheld')) return;
  if (earlier.filter(({ outcome }) => !outcome).length >= MAX_OPEN_REPORTS_PER_AUTHOR) return;

  const evidence = await publishedText(db, author, jobId);
  const report = {
    targetUserId: author.id,
    jobId,
    clientId,
    reason: found[0].reason,
    note,
    evidence,
    createdAt: now,
  };
  const { id } = only(await db.insert(reports).values(report).returning({ id: reports.id }));
  await enqueue(tx, 'mail_report_alert', [{ payload: { reportId: id } }]);
}
