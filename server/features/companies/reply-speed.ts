import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { ReplySpeed } from '@/domain/vocabulary';
import type { Context } from '@/server/context';
import { applications } from '@/server/db/schema/applications';
import { companies } from '@/server/db/schema/profiles';

interface Wait {
  days: number;
  answered: boolean;
  withdrawn: boolean;
}

const MIN_APPLICATIONS = 5;
const RECENT_APPLICATIONS = 50;
const DAYS_TO_ANSWER = { day: 1, three_days: 3, week: 7 } as const;

/** More than half of those that gave the company this many days, the unanswered among them. */
function usually(waits: Wait[], days: number, holds: (wait: Wait) => boolean): boolean {
  const counted = waits.filter((wait) => !wait.withdrawn || wait.days > days);
  return counted.length >= MIN_APPLICATIONS && counted.filter(holds).length > counted.length / 2;
}

/** Null while it is too early to tell. */
function usualSpeed(waits: Wait[]): ReplySpeed | null {
  for (const speed of ['day', 'three_days', 'week'] as const) {
    const limit = DAYS_TO_ANSWER[speed];
    if (usually(waits, limit, ({ answered, days }) => answered && days <= limit)) return speed;
  }
  const { week } = DAYS_TO_ANSWER;
  return usually(waits, week, ({ days }) => days > week) ? 'slow' : null;
}

export async function rateReplySpeed(
  { db, clock }: Context,
  { companyId }: { companyId: string },
): Promise<void> {
  const recent = await db
    .select({
      status: applications.status,
      createdAt: applications.createdAt,
      updatedAt: applications.updatedAt,
    })
    .from(applications)
    .where(eq(applications.companyId, companyId))
    .orderBy(desc(applications.createdAt))
    .limit(RECENT_APPLICATIONS);
  const replySpeed = usualSpeed(
    recent.map(({ status, createdAt, updatedAt }) => ({
      answered: status === 'matched' || status === 'declined',
      withdrawn: status === 'withdrawn',
      days: differenceInMinutes(status === 'pending' ? clock() : updatedAt, createdAt) / (24 * 60),
    })),
  );
  await db
    .update(companies)
    .set({ replySpeed })
    .where(and(eq(companies.id, companyId), sql`${companies.replySpeed} is distinct from ${replySpeed}`));
}

/** Silence causes no event, so those who let applicants wait are rated again each day. */
export async function rateWaitingCompanies(ctx: Context): Promise<void> {
  const waiting = await ctx.db
    .selectDistinct({ companyId: applications.companyId })
    .from(applications)
    .where(eq(applications.status, 'pending'));
  for (const { companyId } of waiting) {
    if (companyId) await rateReplySpeed(ctx, { companyId });
  }
}
