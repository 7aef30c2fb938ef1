import { type SQL, sql } from 'drizzle-orm';
import { DECK_SIZE, LIMITS } from '@/domain/limits';
import { codeAt, jobs, KEY_POSITIONS } from '@/server/db/schema/jobs';
import { seekerProfiles as seeker } from '@/server/db/schema/profiles';
import {
  CANDIDATE,
  candidatesBySkillAt,
  candidatesInAreas,
  isUnswiped,
  sharesRequiredSkill,
} from './candidates';
import { MIN_SCORE, score } from './score';

const integer = (value: number): SQL => sql.raw(String(value));

const ranked = sql`select ${jobs.id}, ${jobs.createdAt}, ${score(CANDIDATE)} as score`;
const bestFirst = sql`order by score desc, created_at desc, id desc`;
const best = (count: number): SQL => sql`${bestFirst} limit ${integer(count)}`;

/** Gives `id`, `created_at` and `score`, best first. Swipes are looked up after sorting, and only until it has enough. */
export function bestOf(candidates: SQL, count: number): SQL {
  return sql`select * from (${ranked} ${candidates} ${bestFirst} offset 0) ${jobs}
    where score >= ${MIN_SCORE} and ${isUnswiped.few} ${best(count)}`;
}

/**
 * Improves a deck with jobs whose first `lacking` required skills the seeker lacks. That caps their score, and the
 * more so the fewer skills they require, so the index skips those that cannot reach the deck's last card.
 */
function improve(deck: SQL, lacking: number, candidates: (which: SQL) => SQL): SQL {
  const toReach = sql`coalesce((select min(score) from deck having count(*) = ${integer(DECK_SIZE)}), ${MIN_SCORE})`;
  const cap = score({
    requiredCount: sql`required`,
    requiredHeld: sql`required - ${integer(lacking)}`,
    niceCount: integer(1),
    niceHeld: integer(1),
    km: integer(0),
    radiusKm: integer(1),
  });
  const canReach = sql`${jobs.requiredCount} >= (
    select min(required) from generate_series(1, ${integer(LIMITS.requiredSkills.max)}) required where ${cap} >= ${toReach})`;
  const lacks = KEY_POSITIONS.slice(0, lacking).map(
    (position) => sql`${codeAt(jobs.requiredCodes, position)} <> all(${seeker.skillCodes})`,
  );
  return sql`with deck as (${deck}) select * from deck
    union all ${ranked} ${candidates(sql.join([canReach, ...lacks], sql` and `))}
      and ${score(CANDIDATE)} >= ${toReach} and ${isUnswiped.few}
    ${best(DECK_SIZE)}`;
}

// Each job falls to one of three passes: the seeker has its first required skill, else its second, else a later one.
const byFirstSkill = bestOf(candidatesBySkillAt(1, sql`true`), DECK_SIZE);
const bySecondSkill = improve(byFirstSkill, 1, (which) => candidatesBySkillAt(2, which));

export const bestNearby = improve(bySecondSkill, 2, (which) =>
  candidatesInAreas(sql`${seeker.areas}`, sql`${sharesRequiredSkill} and ${which}`),
);
