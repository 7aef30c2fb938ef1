import { count, not, sql } from 'drizzle-orm';
import type { Context } from '@/server/context';
import { prepared } from '@/server/db/client';
import { seekerProfiles as seeker } from '@/server/db/schema/profiles';
import { only } from '@/server/db/sql';
import { CANDIDATE, candidatesInAreas, fitsHours, isUnswiped, sharesRequiredSkill } from './candidates';
import { MIN_SCORE, score } from './score';

const hiddenByHours = prepared((db) =>
  db
    .select({ jobs: count() })
    .from(
      sql`(select ${candidatesInAreas(sql`${seeker.areas}`, sharesRequiredSkill, not(fitsHours))}
        and ${score(CANDIDATE)} >= ${MIN_SCORE} and ${isUnswiped.many}) hidden`,
    )
    .prepare('hidden_by_hours'),
);

/** How many more jobs Discover would hold without the seeker's wishes for workloads and times. */
export async function countHiddenByHours(ctx: Context, seekerId: string): Promise<{ jobs: number }> {
  return only(await hiddenByHours(ctx.db).execute({ seekerId, now: ctx.clock().toISOString() }));
}
