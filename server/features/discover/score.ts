import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { EARTH_RADIUS_KM } from '@/domain/geo';
import { jobs } from '@/server/db/schema/jobs';
import { seekerProfiles as seeker } from '@/server/db/schema/profiles';

// The match score, as SQL over a row of jobs and a row of seeker_profiles. It is written nowhere else.

export const WEIGHTS = { required: 70, nice: 20, distance: 10 } as const;

const literal = (value: number): SQL => sql.raw(`${value}::float8`);

// Floats land a hair beside exact values, such as a score of 39.5 or a job right on the radius.
const FLOAT_SLACK = literal(1e-9);

export const MIN_SCORE = sql.raw('40');

export const distanceKm = sql<number>`(${literal(2 * EARTH_RADIUS_KM)} * asin(least(1, sqrt(
  sin(radians(${jobs.lat} - ${seeker.lat}) / 2) ^ 2
  + cos(radians(${seeker.lat})) * cos(radians(${jobs.lat})) * sin(radians(${jobs.lng} - ${seeker.lng}) / 2) ^ 2))))`;

export const requiredHeld = sql<number>`icount(${jobs.requiredCodes} & ${seeker.skillCodes})`;
export const niceHeld = sql<number>`icount(${jobs.niceCodes} & ${seeker.skillCodes})`;

export function requiredPoints(held: SQLWrapper = requiredHeld): SQL<number> {
  return sql`(${literal(WEIGHTS.required)} * (${held}) / cardinality(${jobs.requiredCodes}))`;
}

export function nicePoints(held: SQLWrapper = niceHeld): SQL<number> {
  return sql`coalesce(${literal(WEIGHTS.nice)} * (${held}) / nullif(cardinality(${jobs.niceCodes}), 0), ${literal(WEIGHTS.nice)})`;
}

/** A seeker can look at or apply to a job beyond their radius; it just earns nothing here. */
export function distancePoints(km: SQLWrapper = distanceKm): SQL<number> {
  return sql`(${literal(WEIGHTS.distance)} * greatest(0, 1 - ${km} / ${seeker.radiusKm}))`;
}

export function isWithinRadius(km: SQLWrapper): SQL {
  return sql`${km} <= ${seeker.radiusKm} + ${FLOAT_SLACK}`;
}

interface ScoreInputs {
  km?: SQLWrapper;
  required?: SQLWrapper;
  nice?: SQLWrapper;
}

/** Rounds half up; PostgreSQL's round() takes a float's half to the even side. */
export function score({ km, required, nice }: ScoreInputs = {}): SQL<number> {
  return sql`floor(${requiredPoints(required)} + ${nicePoints(nice)} + ${distancePoints(km)} + 0.5 + ${FLOAT_SLACK})::int`;
}

/** What employers rank by: the two skill parts, in tenths of a point. Distance would give a home away. */
export const skillFitFields = {
  skillFit: sql<number>`((${requiredPoints()} + ${nicePoints()}) * 10)::int`,
  hasAllRequired: sql<boolean>`(${jobs.requiredCodes} <@ ${seeker.skillCodes})`,
};
