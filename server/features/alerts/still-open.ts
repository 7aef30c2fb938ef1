import { subDays } from 'date-fns/subDays';
import { and, eq, gt, inArray, isNull, lt, lte, not, notExists, or, sql } from 'drizzle-orm';
import { MY_JOBS_PATH } from '@/domain/screen-paths';
import { enqueue } from '@/server/background/queue';
import type { Context } from '@/server/context';
import { users } from '@/server/db/schema/accounts';
import { applications } from '@/server/db/schema/applications';
import { jobs } from '@/server/db/schema/jobs';
import { isAnyOf } from '@/server/db/sql';
import { responsibleFor } from '@/server/features/members/team';
import { unsubscribeUrls } from '@/server/features/notifications/unsubscribe';
import { i18n } from '@/server/i18n';
import { mailUser } from '@/server/mail/mail-user';
import { transact } from '@/server/transaction';

const UNTOUCHED_DAYS = 30;
const JOBS_NAMED = 20;

const isOpen = and(eq(jobs.status, 'open'), not(jobs.suspended));

/** Asks once of each open job that nobody has edited, or decided an applicant of, for 30 days. An edit starts the count anew. */
export async function askIfStillOpen(ctx: Context): Promise<void> {
  await transact(ctx, async (tx) => {
    const { db, now } = tx;
    const limit = subDays(now, UNTOUCHED_DAYS).toISOString();
    const touchedAt = sql`greatest(${jobs.createdAt}, ${jobs.changedAt})`;
    const recentDecision = db
      .select({ id: applications.id })
      .from(applications)
      .where(
        and(
          eq(applications.jobId, jobs.id),
          inArray(applications.status, ['matched', 'declined']),
          gt(applications.updatedAt, limit),
        ),
      );
    const isUnasked = or(isNull(jobs.askedIfOpenAt), lt(jobs.askedIfOpenAt, touchedAt));
    const questions = await db
      .select({ userId: users.id, jobIds: sql<string[]>`array_agg(${jobs.id})` })
      .from(jobs)
      .innerJoin(users, eq(users.id, responsibleFor(jobs.id, jobs.companyId)))
      .where(and(isOpen, lte(touchedAt, limit), isUnasked, notExists(recentDecision), users.notifyByEmail))
      .groupBy(users.id);

    await db
      .update(jobs)
      .set({ askedIfOpenAt: now })
      .where(
        isAnyOf(
          jobs.id,
          questions.flatMap(({ jobIds }) => jobIds),
        ),
      );
    await enqueue(
      tx,
      'mail_still_open',
      questions.map((payload) => ({ payload, key: `${payload.userId}:${now}` })),
    );
  });
}

export async function mailStillOpen(
  ctx: Context,
  { userId, jobIds }: { userId: string; jobIds: string[] },
): Promise<void> {
  const open = await ctx.db
    .select({ title: jobs.title, placeLabel: jobs.placeLabel })
    .from(jobs)
    .where(and(isAnyOf(jobs.id, jobIds), isOpen))
    .orderBy(jobs.createdAt)
    .limit(JOBS_NAMED + 1);
  if (open.length === 0) return;
  const lines = open.map(({ title, placeLabel }, index) =>
    index < JOBS_NAMED ? `• ${title}, ${placeLabel}` : '• …',
  );
  await mailUser(ctx, userId, (locale) => {
    const t = i18n.getFixedT(locale, ['employerMail', 'mail']);
    return {
      subject: t('stillOpen.subject', { count: open.length }),
      blocks: [
        t('stillOpen.intro', { days: UNTOUCHED_DAYS }),
        lines.join('\n'),
        t('stillOpen.advice'),
        { label: t('stillOpen.link'), url: ctx.config.publicUrl + MY_JOBS_PATH },
      ],
      footerLink: { label: t('mail:unsubscribe'), url: unsubscribeUrls(ctx, userId).page },
    };
  });
}
