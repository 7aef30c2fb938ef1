import { count, desc, eq, sql } from 'drizzle-orm';
import type { Opportunities } from '@/domain/types/job';
import type { Area } from '@/domain/vocabulary';
import type { Context } from '@/server/context';
import { prepared } from '@/server/db/client';
import { jobs } from '@/server/db/schema/jobs';
import { seekerProfiles as seeker, skillCodes } from '@/server/db/schema/profiles';
import { CANDIDATE, candidatesInAreas, isUnswiped, seekerId, sharesRequiredSkill } from './candidates';
import { MIN_SCORE, score } from './score';

const SKILLS_SHOWN = 5;

// Within one list, every missing skill is worth the same, so a job is scored once for each list.
const withRequiredSkill = score({ ...CANDIDATE, requiredHeld: sql`${CANDIDATE.requiredHeld} + 1` });
const withNiceSkill = score({ ...CANDIDATE, niceHeld: sql`${CANDIDATE.niceHeld} + 1` });
const openingCodes = sql`case when ${withRequiredSkill} >= ${MIN_SCORE} then ${jobs.requiredCodes} end
  || case when ${withNiceSkill} >= ${MIN_SCORE} then ${jobs.niceCodes} end`;

const jobsBySkill = prepared((db) =>
  db
    .select({ skillId: skillCodes.skillId, jobs: sql<number>`opened.jobs` })
    .from(
      sql`(select code, count(*)::int as jobs from (
        select unnest(${openingCodes}) as code ${candidatesInAreas(sql`${seeker.areas}`, sql`true`)}
          and ${score(CANDIDATE)} < ${MIN_SCORE} and ${isUnswiped.many}) opening
      group by code) opened`,
    )
    .innerJoin(skillCodes, eq(skillCodes.code, sql`opened.code`))
    .innerJoin(seeker, eq(seeker.userId, seekerId))
    .where(sql`opened.code <> all(${seeker.skillCodes})`)
    .orderBy(desc(sql`opened.jobs`), sql`${skillCodes.skillId} collate "C"`)
    .limit(SKILLS_SHOWN)
    .prepare('jobs_by_skill'),
);

const otherAreas = sql`array(select unnest(enum_range(null::area)) except select unnest(${seeker.areas}))`;

const jobsByArea = prepared((db) =>
  db
    .select({ area: sql<Area>`area`, jobs: count() })
    .from(
      sql`(select ${jobs.area} ${candidatesInAreas(otherAreas, sharesRequiredSkill)}
        and ${score(CANDIDATE)} >= ${MIN_SCORE} and ${isUnswiped.many}) opened`,
    )
    .groupBy(sql`area`)
    .orderBy(desc(count()), sql`area`)
    .prepare('jobs_by_area'),
);

export async function findOpportunities(ctx: Context, userId: string): Promise<Opportunities> {
  const values = { seekerId: userId, now: ctx.clock().toISOString() };
  const [skills, areas] = await Promise.all([
    jobsBySkill(ctx.db).execute(values),
    jobsByArea(ctx.db).execute(values),
  ]);
  return { skills, areas };
}
