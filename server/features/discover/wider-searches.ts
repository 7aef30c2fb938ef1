import { count, eq, sql } from 'drizzle-orm';
import { RADIUS_STEPS_KM } from '@/domain/radius';
import type { WiderSearches } from '@/domain/types/wider-searches';
import type { JobTypePreference } from '@/domain/vocabulary';
import type { Context } from '@/server/context';
import { prepared } from '@/server/db/client';
import { seekerProfiles as seeker } from '@/server/db/schema/profiles';
import { given, only } from '@/server/db/sql';
import { seekerId } from './candidates';
import { bestNearby } from './ranking';

// The query's own name for the profiles hides the table, so Discover's ranking runs as it is on a changed profile.
const deckSizeWith = prepared((db) =>
  db
    .select({ jobs: count() })
    .from(
      sql`(with ${seeker} as materialized (
          select changed.* from ${seeker} own, jsonb_populate_record(own, ${given('change')}::jsonb) changed
          where own.user_id = ${seekerId})
        select from (${bestNearby}) best) deck`,
    )
    .prepare('deck_size_with'),
);

/** What would fill an empty deck without a new skill or area. */
export async function findWiderSearches(ctx: Context, userId: string): Promise<WiderSearches> {
  const [profile] = await ctx.db.select().from(seeker).where(eq(seeker.userId, userId));
  const searches: WiderSearches = { items: [] };
  if (!profile) return searches;

  const radii = [profile.radiusKm, ...RADIUS_STEPS_KM.filter((step) => step > profile.radiusKm)];
  for (const jobType of new Set<JobTypePreference>([profile.jobType, 'both'])) {
    for (const radiusKm of radii.filter((km) => km < (searches.items[0]?.radiusKm ?? Infinity))) {
      if (radiusKm === profile.radiusKm && jobType === profile.jobType) continue;
      const change = JSON.stringify({ radius_km: radiusKm, job_type: jobType });
      const now = ctx.clock().toISOString();
      const { jobs } = only(await deckSizeWith(ctx.db).execute({ seekerId: userId, now, change }));
      if (jobs === 0) continue;
      searches.items.unshift({ radiusKm, jobType, jobs });
      break;
    }
  }
  return searches;
}
