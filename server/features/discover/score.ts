import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { EARTH_RADIUS_KM } from '@/domain/geo';
import { jobs } from '@/server/db/schema/jobs';
import { seekerProfiles as seeker } from '@/server/db/schema/profiles';

// The match score, as SQL. It is written nowhere else.

export const WEIGHTS = { required: 70, nice: 20, distance: 10 } as const;

const literal = (value: number): SQL => sql.raw(`${value}::float8`);

// Floats land a hair beside exact values, such as a score of 39.5 or a job right on the radius.
const FLOAT_SLACK = 1e-9;

export const MIN_SCORE = sql.raw('40');

/** All that the score depends on, for a row of jobs and a row of seeker_profiles. */
export const MATCH = {
  requiredCount: sql<number>`${jobs.requiredCount}`,
  requiredHeld: sql<number>`icount(${jobs.requiredCodes} & ${seeker.skillCodes})`,
  niceCount: sql<number>`cardinality(${jobs.niceCodes})`,
  niceHeld: sql<number>`icount(${jobs.niceCodes} & ${seeker.skillCodes})`,
  radiusKm: sql<number>`${seeker.radiusKm}`,
  km: sql<number>`(${literal(2 * EARTH_RADIUS_KM)} * asin(least(1, sqrt(
    sin(radians(${jobs.lat} - ${seeker.lat}) / 2) ^ 2
    + cos(radians(${seeker.lat})) * cos(radians(${jobs.lat})) * sin(radians(${jobs.lng} - ${seeker.lng}) / 2) ^ 2))))`,
};

export type Match = Record<keyof typeof MATCH, SQLWrapper>;

export function points(match: Match): Record<keyof typeof WEIGHTS, SQL<number>> {
  return {
    required: sql`(${literal(WEIGHTS.required)} * (${match.requiredHeld}) / ${match.requiredCount})`,
    nice: sql`coalesce(${literal(WEIGHTS.nice)} * (${match.niceHeld}) / nullif(${match.niceCount}, 0), ${literal(WEIGHTS.nice)})`,
    // A seeker can look at or apply to a job beyond their radius; it just earns nothing here.
    distance: sql`(${literal(WEIGHTS.distance)} * greatest(0, 1 - ${match.km} / ${match.radiusKm}))`,
  };
}

/** Rounds half up; PostgreSQL's round() takes a float's half to the even side. */
export function score(match: Match = MATCH): SQL<number> {
  const { required, nice, distance } = points(match);
  return sql`floor(${required} + ${nice} + ${distance} + ${literal(0.5 + FLOAT_SLACK)})::int`;
}

export function isWithinRadius({ km, radiusKm }: Match): SQL {
  return sql`${km} <= ${radiusKm} + ${literal(FLOAT_SLACK)}`;
}

/** What employers rank by: the two skill parts, in tenths of a point. Distance would give a home away. */
export const skillFitFields = {
  skillFit: sql<number>`((${points(MATCH).required} + ${points(MATCH).nice}) * 10)::int`,
  hasAllRequired: sql<boolean>`(${jobs.requiredCodes} <@ ${seeker.skillCodes})`,
};
