import { type SQL, sql } from 'drizzle-orm';
import { EARTH_RADIUS_KM } from '@/domain/geo';
import { RETENTION_DAYS } from '@/domain/limits';
import { jobIsOpenTo } from '@/server/access/policy';
import { jobs, latitudeBand, swipes } from '@/server/db/schema/jobs';
import { seekerProfiles as seeker } from '@/server/db/schema/profiles';
import { distanceKm, isWithinRadius } from './score';

export const seekerId = sql.placeholder('seekerId');
const now = sql.placeholder('now');

/** The distance of a candidate, computed once. */
export const candidateKm = sql<number>`${jobs}.km`;

const hiddenBySwipe = sql`select ${swipes.jobId} from ${swipes}
  where ${swipes.seekerId} = ${seekerId} and not ${swipes.undone} and (${swipes.direction} = 'right'
    or ${swipes.createdAt} > ${now}::timestamptz - ${sql.raw(`interval '${RETENTION_DAYS.skip * 24} hours'`)})`;

/**
 * A FROM and WHERE clause that pairs the seeker with each job that passes all of Discover's rules but area and
 * score. `offset 0` keeps the planner from merging the inner query, so each of its runs is one index range.
 */
function candidates(ranges: SQL, which: SQL): SQL {
  return sql`from ${seeker} ${ranges}
    cross join lateral (
      select id, area, created_at, required_codes, nice_codes, ${distanceKm} as km from ${jobs}
      where ${which} and ${jobIsOpenTo(seekerId)} and ${seeker.jobType} in ('both', ${jobs.jobType})
      offset 0) ${jobs}
    where ${seeker.userId} = ${seekerId} and not ${seeker.paused}
      and ${isWithinRadius(candidateKm)} and ${jobs.id} not in (${hiddenBySwipe})`;
}

// The circle's reach in degrees, a metre wider than it is. Over a pole or the date line, all longitudes count.
const reach = sql`
  cross join lateral (select degrees((${seeker.radiusKm} + 0.001::float8) / ${sql.raw(String(EARTH_RADIUS_KM))}) as lat) north
  cross join lateral (select asind(least(1, sind(north.lat) / greatest(cosd(${seeker.lat}), 1e-9))) as lng) east
  cross join lateral (select north.lat,
    case when east.lng < 90 and abs(${seeker.lng}) + east.lng <= 180 then east.lng else 360 end as lng offset 0) reach`;

export function nearbyCandidates(areas: SQL, which: SQL): SQL {
  return candidates(
    sql`${reach}
      cross join unnest(${areas}) wanted(area)
      cross join generate_series(
        ${latitudeBand(sql`${seeker.lat} - reach.lat`)}, ${latitudeBand(sql`${seeker.lat} + reach.lat`)}) band`,
    sql`${jobs.area} = wanted.area and ${jobs.latBand} = band
      and ${jobs.lng} between ${seeker.lng} - reach.lng and ${seeker.lng} + reach.lng and ${which}`,
  );
}

export function candidatesAmong(which: SQL): SQL {
  return candidates(sql``, sql`${which} and ${jobs.area} = any(${seeker.areas})`);
}

/** Without one, a job stays below the lowest score that Discover shows. */
export const sharesRequiredSkill = sql`${jobs.requiredCodes} && ${seeker.skillCodes}`;
