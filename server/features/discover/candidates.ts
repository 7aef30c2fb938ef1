import { type SQL, sql } from 'drizzle-orm';
import { EARTH_RADIUS_KM } from '@/domain/geo';
import { RETENTION_DAYS } from '@/domain/limits';
import { jobIsOpenTo } from '@/server/access/policy';
import { hoursFit } from '@/server/db/schema/hours-mask';
import { codeAt, jobs, latitudeBand, swipes } from '@/server/db/schema/jobs';
import { seekerProfiles as seeker } from '@/server/db/schema/profiles';
import { savedJobs } from '@/server/db/schema/saved-jobs';
import { given } from '@/server/db/sql';
import { isWithinRadius, MATCH, type Match } from './score';

// Inside a subquery, a value tells the planner nothing, so it keeps one plan and stops making one for each call.
export const seekerId = sql`(select ${given('seekerId')}::uuid)`;
const oldestSkip = sql`(select ${given('now')}::timestamptz - ${sql.raw(`interval '${RETENTION_DAYS.skip * 24} hours'`)})`;

const swipedJobs = sql`select ${swipes.jobId} from ${swipes} where ${swipes.seekerId} = ${seekerId}
  and not ${swipes.undone} and (${swipes.createdAt} > ${oldestSkip} or ${swipes.direction} = 'right')`;

const jobsSaved = sql`select ${savedJobs.jobId} from ${savedJobs} where ${savedJobs.seekerId} = ${seekerId}`;

/** Nor saved. The same test twice: for many jobs, hashing all the seeker's swipes is faster, and for few, looking each up. */
export const isUnswiped = {
  many: sql`${jobs.id} not in (${swipedJobs} union all ${jobsSaved})`,
  few: sql`not exists (${swipedJobs} and ${swipes.jobId} = ${jobs.id} offset 0) and ${jobs.id} not in (${jobsSaved})`,
};

export const fitsHours = hoursFit(jobs.hoursMask, seeker.hoursMask);

/** A candidate's match, whose costly parts are computed once. */
export const CANDIDATE: Match = {
  ...MATCH,
  km: sql`${jobs}.km`,
  requiredHeld: sql`${jobs}.required_held`,
  niceHeld: sql`${jobs}.nice_held`,
  niceCount: sql`${jobs}.nice_count`,
};

/**
 * A FROM and WHERE clause that pairs the seeker with each open job of their job type and hours within their radius.
 * `offset 0` keeps the planner from merging the inner query, so each of its runs is one index range.
 */
function candidates(ranges: SQL, which: SQL, hours: SQL = fitsHours): SQL {
  return sql`from ${seeker} ${ranges}
    cross join lateral (
      select id, area, created_at, required_codes, nice_codes, required_count, ${MATCH.km} as km,
        ${MATCH.requiredHeld} as required_held, ${MATCH.niceHeld} as nice_held, ${MATCH.niceCount} as nice_count
      from ${jobs}
      where ${seeker.jobType} in ('both', ${jobs.jobType}) and ${hours} and ${which} and ${jobIsOpenTo(seekerId)}
      offset 0) ${jobs}
    where ${seeker.userId} = ${seekerId} and not ${seeker.paused} and ${isWithinRadius(CANDIDATE)}`;
}

// The circle's reach in degrees, a metre wider than it is. Over a pole or the date line, all longitudes count.
const reach = sql`
  cross join lateral (select degrees((${seeker.radiusKm} + 0.001::float8) / ${sql.raw(String(EARTH_RADIUS_KM))}) as lat) north
  cross join lateral (select asind(least(1, sind(north.lat) / greatest(cosd(${seeker.lat}), 1e-9))) as lng offset 0) east
  cross join lateral (select north.lat,
    case when east.lng < 90 and abs(${seeker.lng}) + east.lng <= 180 then east.lng else 360 end as lng offset 0) reach`;

const isInReach = sql`${jobs.lat} between ${seeker.lat} - reach.lat and ${seeker.lat} + reach.lat
  and ${jobs.lng} between ${seeker.lng} - reach.lng and ${seeker.lng} + reach.lng`;

// `is true` keeps this a filter. As an index condition, it would repeat the scan for each area.
const isInOwnArea = sql`(${jobs.area} = any(${seeker.areas})) is true`;

export function candidatesInAreas(areas: SQL, which: SQL, hours?: SQL): SQL {
  const [south, north] = [sql`${seeker.lat} - reach.lat`, sql`${seeker.lat} + reach.lat`].map(latitudeBand);
  // The planner takes a series for 1,000 rows and an array for 10. So wild a guess would make it plan each call anew.
  const bands = sql`unnest(array(select generate_series(${south}, ${north})))`;
  return candidates(
    sql`${reach} cross join lateral (select area, ${bands} as band from unnest(${areas}) area) wanted`,
    sql`${jobs.area} = wanted.area and ${jobs.latBand} = wanted.band and ${isInReach} and ${which}`,
    hours,
  );
}

/** Those in the seeker's areas whose required skill at this position the seeker has. */
export function candidatesBySkillAt(position: number, which: SQL): SQL {
  return candidates(
    sql`${reach} cross join unnest(${seeker.skillCodes}) own(code)`,
    sql`${codeAt(jobs.requiredCodes, position)} = own.code and ${isInReach} and ${isInOwnArea} and ${which}`,
  );
}

export function candidatesAmong(which: SQL): SQL {
  return candidates(sql``, sql`${which} and ${isInOwnArea}`);
}

/** Without one, a job stays below the lowest score that Discover shows. */
export const sharesRequiredSkill = sql`${jobs.requiredCodes} && ${seeker.skillCodes}`;
