import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, exists, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import { RETENTION_DAYS, SIGN_IN_CODE } from '@/domain/limits';
import { endExpiredSessions } from '@/server/access/sessions';
import type { Context } from '@/server/context';
import type { Db } from '@/server/db/client';
import { deletedAddresses, passkeyChallenges, signInCodes, users } from '@/server/db/schema/accounts';
import { rateLimits } from '@/server/db/schema/cluster';
import { swipes } from '@/server/db/schema/jobs';
import { reports } from '@/server/db/schema/safety';
import { DAY_LOCK } from '@/server/features/auth/codes';
import { transact } from '@/server/transaction';

// A day early, so that the promised limit holds even when some runs are missed.
const EVIDENCE_DAYS = RETENTION_DAYS.reportEvidence - 1;

async function purgeReports(db: Db, madeBefore: string): Promise<void> {
  const isOld = lte(reports.createdAt, madeBefore);
  await db
    .update(reports)
    .set({ evidence: null, note: null })
    .where(and(isOld, or(isNotNull(reports.evidence), isNotNull(reports.note))));
  const deletedParty = db
    .select({ id: users.id })
    .from(users)
    .where(
      and(sql`${users.id} in (${reports.reporterId}, ${reports.targetUserId})`, isNotNull(users.deletedAt)),
    );
  await db.delete(reports).where(and(isOld, exists(deletedParty)));
}

export async function purgeExpired(ctx: Context): Promise<void> {
  const { db } = ctx;
  const now = ctx.clock();
  const minutesAgo = (minutes: number): string => subMinutes(now, minutes).toISOString();
  const daysAgo = (days: number): string => minutesAgo(days * 24 * 60);

  await purgeReports(db, daysAgo(EVIDENCE_DAYS));
  // Wrong tries count for as long as the longest lock lasts, so a row without recent ones holds no lock either.
  await db
    .delete(signInCodes)
    .where(
      and(
        lte(
          sql`greatest(${signInCodes.sentAt}, ${signInCodes.sendingUntil})`,
          minutesAgo(SIGN_IN_CODE.validMinutes),
        ),
        or(isNull(signInCodes.lastWrongAt), lte(signInCodes.lastWrongAt, minutesAgo(DAY_LOCK.minutes))),
      ),
    );
  await db.delete(passkeyChallenges).where(lte(passkeyChallenges.expiresAt, now.toISOString()));
  await db.delete(deletedAddresses).where(lte(deletedAddresses.expiresAt, now.toISOString()));
  await db.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
  await transact(ctx, endExpiredSessions);
  await db
    .delete(swipes)
    .where(and(eq(swipes.direction, 'left'), lte(swipes.createdAt, daysAgo(RETENTION_DAYS.skip))));
}
