import { eq, type SQL, sql } from 'drizzle-orm';
import type { Context } from '@/server/context';
import { prepared } from '@/server/db/client';
import { jobs } from '@/server/db/schema/jobs';
import { companies, seekerProfiles as seeker } from '@/server/db/schema/profiles';
import { given, only } from '@/server/db/sql';
import { jobSummaryFields } from '@/server/features/jobs/postings';
import { heldSkillsOf } from '@/server/features/skills/broader-skills';
import { candidatesAmong, seekerId } from './candidates';
import { bestNearby, bestOf } from './ranking';
import { MATCH, score } from './score';

const OTHER_JOBS_SHOWN = 5;

function askedSkills(which: SQL): SQL<string[]> {
  return sql`array(select skill from unnest(${jobs.requiredSkills} || ${jobs.niceSkills}) skill where ${which})`;
}

export const cardFields = {
  ...jobSummaryFields,
  createdAt: sql<string>`to_char(${jobs.createdAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
  companyName: companies.name,
  logoUrl: companies.logoUrl,
  replySpeed: companies.replySpeed,
  score: score(),
  distanceKm: sql<number>`round(${MATCH.km} * 10) / 10`,
};

export function skillFields(userId: SQL | string): Record<'matchedSkills' | 'missingSkills', SQL<string[]>> {
  return {
    matchedSkills: askedSkills(sql`skill = any(${heldSkillsOf(userId)})`),
    missingSkills: askedSkills(sql`skill <> all(${heldSkillsOf(userId)})`),
  };
}

const cardColumns = sql.join(
  Object.entries({ ...cardFields, ...skillFields(seekerId), score: sql`best.score` }).map(
    ([key, field]) => sql`${field} as ${sql.identifier(key)}`,
  ),
  sql`, `,
);

/** Gives a JobCard[] as JSON text, which PostgreSQL writes in less time than Node takes to read the rows. */
type Cards = (ctx: Context, values: { seekerId: string } & Record<string, string>) => Promise<string>;

function cardsOf(name: string, ranking: SQL): Cards {
  const query = prepared((db) =>
    db
      .select({ json: sql<string>`array_to_json(cards)::text` })
      .from(
        sql`(select array(select card from (${ranking}) best
          join ${seeker} on ${eq(seeker.userId, seekerId)}
          cross join lateral (select ${cardColumns} from ${jobs}
            join ${companies} on ${eq(companies.id, jobs.companyId)} where ${jobs.id} = best.id offset 0) card
          order by best.score desc, best.created_at desc, best.id desc) as cards) found`,
      )
      .prepare(name),
  );
  return async (ctx, values) =>
    only(await query(ctx.db).execute({ ...values, now: ctx.clock().toISOString() })).json;
}

export const suggestJobs = cardsOf('suggest_jobs', bestNearby);

const isOtherJobOfCompany = sql`${jobs.companyId} = ${given('companyId')} and ${jobs.id} <> ${given('jobId')}`;

export const suggestOtherJobsOfCompany = cardsOf(
  'suggest_other_jobs',
  bestOf(candidatesAmong(isOtherJobOfCompany), OTHER_JOBS_SHOWN),
);
