import { and, isNotNull, lte, or, sql } from 'drizzle-orm';
import { RETENTION_DAYS } from '@/domain/limits';
import type { Db } from '@/server/db/client';
import { users } from '@/server/db/schema/accounts';
import { reports } from '@/server/db/schema/safety';

// A day early, so that the promised limit holds even when some runs are missed.
const KEPT_FOR = sql`make_interval(hours => ${24 * (RETENTION_DAYS.reportEvidence - 1)})`;

/** Deleting an account has to complete, so even an open report about or by it goes then. Null while both exist. */
export const erasedAt = sql<string | null>`(
  select min(${users.deletedAt}) + ${KEPT_FOR} from ${users}
  where ${users.id} in (${reports.reporterId}, ${reports.targetUserId}))`.mapWith(reports.createdAt);

export async function purgeReports(db: Db, now: Date): Promise<void> {
  await db
    .update(reports)
    .set({ evidence: null, note: null })
    .where(
      and(
        isNotNull(reports.outcome),
        lte(sql`${reports.createdAt} + ${KEPT_FOR}`, now.toISOString()),
        or(isNotNull(reports.evidence), isNotNull(reports.note)),
      ),
    );
  await db.delete(reports).where(lte(erasedAt, now.toISOString()));
}
