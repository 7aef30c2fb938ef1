import { count, desc, sql } from 'drizzle-orm';
import type { Opportunities } from '@/domain/types/job';
import type { Area } from '@/domain/vocabulary';
import type { Context } from '@/server/context';
import { prepared } from '@/server/db/client';
import { jobs } from '@/server/db/schema/jobs';
import { seekerProfiles as seeker, skillCodes } from '@/server/db/schema/profiles';
import { skillClosures } from '@/server/db/schema/skills';
import { CANDIDATE, candidatesInAreas, isUnswiped, seekerId, sharesRequiredSkill } from './candidates';
import { MIN_SCORE, score } from './score';

const SKILLS_SHOWN = 5;

// Within one list, every missing skill is worth the same, so a job is scored once for each list.
const withRequiredSkill = score({ ...CANDIDATE, requiredHeld: sql`${CANDIDATE.requiredHeld} + 1` });
const withNiceSkill = score({ ...CANDIDATE, niceHeld: sql`${CANDIDATE.niceHeld} + 1` });
const openingCodes = sql`case when ${withRequiredSkill} >= ${MIN_SCORE} then ${jobs.requiredCodes} end
  || case when ${withNiceSkill} >= ${MIN_SCORE} then ${jobs.niceCodes} end`;

// A skill brings its broader ones with it, so those that the most jobs ask for are counted once more, in full.
const withGainedSkills = score({
  ...CANDIDATE,
  requiredHeld: sql`${CANDIDATE.requiredHeld} + icount(${jobs.requiredCodes} & gained)`,
  niceHeld: sql`${CANDIDATE.niceHeld} + icount(${jobs.niceCodes} & gained)`,
  radiusKm: sql`radius_km`,
});

const jobsBySkill = prepared((db) =>
  db
    .select({ skillId: sql<string>`skill_id`, jobs: sql<number>`jobs` })
    .from(
      sql`(with hidden as materialized (
          select ${jobs}.*, ${seeker.radiusKm}, ${openingCodes} as opening
          ${candidatesInAreas(sql`${seeker.areas}`, sql`true`)}
            and ${score(CANDIDATE)} < ${MIN_SCORE} and ${isUnswiped.many}),
        asked as (
          select skill_id, opened.jobs, ${skillClosures.codes} - ${seeker.skillCodes} as gained
          from (select code, count(*) as jobs from hidden, unnest(opening) code group by code) opened
          join ${skillCodes} using (code) join ${skillClosures} using (skill_id)
          join ${seeker} on ${seeker.userId} = ${seekerId} and code <> all(${seeker.skillCodes})
          order by opened.jobs desc, skill_id collate "C" limit ${sql.raw(String(SKILLS_SHOWN))})
        select skill_id, (case when icount(gained) = 1 then jobs else (
          select count(*) from hidden ${jobs}
          where (${jobs.requiredCodes} && gained or ${jobs.niceCodes} && gained) and ${withGainedSkills} >= ${MIN_SCORE}
        ) end)::int as jobs from asked) counted`,
    )
    .orderBy(desc(sql`jobs`), sql`skill_id collate "C"`)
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
