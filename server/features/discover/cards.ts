import { desc, eq, type SQL, sql } from 'drizzle-orm';
import type { JobCard } from '@/domain/types/job';
import type { Context } from '@/server/context';
import { prepared } from '@/server/db/client';
import { jobs } from '@/server/db/schema/jobs';
import { companies, seekerProfiles as seeker } from '@/server/db/schema/profiles';
import { jobSummaryFields } from '@/server/features/jobs/postings';
import { candidateKm, candidatesAmong, nearbyCandidates, seekerId, sharesRequiredSkill } from './candidates';
import { distanceKm, MIN_SCORE, score } from './score';

const DECK_SIZE = 50;
const OTHER_JOBS_SHOWN = 5;

export const cardFields = {
  ...jobSummaryFields,
  companyName: companies.name,
  logoUrl: companies.logoUrl,
  replySpeed: companies.replySpeed,
  score: score(),
  distanceKm: sql<number>`round(${distanceKm} * 10) / 10`,
  matchedSkills: sql<
    string[]
  >`array(select skill from unnest(${jobs.requiredSkills} || ${jobs.niceSkills}) skill
    where skill = any(${seeker.skills}))`,
};

export function withMissingSkills<Card extends Omit<JobCard, 'missingSkills'>>(card: Card): Card & JobCard {
  const asked = [...card.requiredSkills, ...card.niceSkills];
  return { ...card, missingSkills: asked.filter((skill) => !card.matchedSkills.includes(skill)) };
}

type Ranking = (ctx: Context, values: { seekerId: string } & Record<string, string>) => Promise<JobCard[]>;

/** Scores the candidates, then loads the best few alone. */
function ranking(name: string, candidates: SQL, limit: number): Ranking {
  const query = prepared((db) =>
    db
      .select(cardFields)
      .from(
        sql`(select ${jobs.id}, ${score({ km: candidateKm })} as score ${candidates}
          order by score desc, ${jobs.createdAt} desc, ${jobs.id} desc limit ${sql.raw(String(limit))}) best`,
      )
      .innerJoin(jobs, eq(jobs.id, sql`best.id`))
      .innerJoin(companies, eq(companies.id, jobs.companyId))
      .innerJoin(seeker, eq(seeker.userId, seekerId))
      .where(sql`best.score >= ${MIN_SCORE}`)
      .orderBy(desc(sql`best.score`), desc(jobs.createdAt), desc(jobs.id))
      .prepare(name),
  );
  return async (ctx, values) => {
    const cards = await query(ctx.db).execute({ ...values, now: ctx.clock().toISOString() });
    return cards.map(withMissingSkills);
  };
}

export const suggestJobs = ranking(
  'suggest_jobs',
  nearbyCandidates(sql`${seeker.areas}`, sharesRequiredSkill),
  DECK_SIZE,
);

export const suggestOtherJobsOfCompany = ranking(
  'suggest_other_jobs',
  candidatesAmong(
    sql`${jobs.companyId} = ${sql.placeholder('companyId')} and ${jobs.id} <> ${sql.placeholder('jobId')}`,
  ),
  OTHER_JOBS_SHOWN,
);
