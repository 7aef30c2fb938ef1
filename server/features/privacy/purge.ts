import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import { RETENTION_DAYS, SIGN_IN_CODE } from '@/domain/limits';
import { endExpiredSessions } from '@/server/access/sessions';
import type { Context } from '@/server/context';
import { deletedAddresses, passkeyChallenges, signInCodes } from '@/server/db/schema/accounts';
import { rateLimits } from '@/server/db/schema/cluster';
import { invitations } from '@/server/db/schema/invitations';
import { swipes } from '@/server/db/schema/jobs';
import { DAY_LOCK } from '@/server/features/auth/codes';
import { purgeReports } from '@/server/features/safety/retention';
import { transact } from '@/server/transaction';

export async function purgeExpired(ctx: Context): Promise<void> {
  const { db } = ctx;
  const now = ctx.clock();
  const minutesAgo = (minutes: number): string => subMinutes(now, minutes).toISOString();
  const daysAgo = (days: number): string => minutesAgo(days * 24 * 60);

  await purgeReports(db, now);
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
  await db.delete(invitations).where(lte(invitations.expiresAt, now.toISOString()));
  await db.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
  await transact(ctx, endExpiredSessions);
  await db
    .delete(swipes)
    .where(and(eq(swipes.direction, 'left'), lte(swipes.createdAt, daysAgo(RETENTION_DAYS.skip))));
}
