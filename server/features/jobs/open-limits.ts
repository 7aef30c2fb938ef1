import { and, between, eq, not } from 'drizzle-orm';
import { distanceKm, KM_PER_DEGREE_LAT, type Point } from '@/domain/geo';
import { isSameTitle, lettersOf, OPEN_JOBS } from '@/domain/open-jobs';
import { worksForCompany } from '@/server/access/policy';
import type { Db } from '@/server/db/client';
import { jobs } from '@/server/db/schema/jobs';
import { companies } from '@/server/db/schema/profiles';
import { isAnyOf, only } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import type { JobRow } from './postings';

const ONE_PLACE_KM = 0.5;

type Listing = Pick<JobRow, 'status' | 'title' | 'lat' | 'lng'>;

async function requireRoomInCompany(db: Db, companyId: string): Promise<void> {
  const { limit } = only(
    await db.select({ limit: companies.openJobLimit }).from(companies).where(eq(companies.id, companyId)),
  );
  if ((await db.$count(jobs, and(eq(jobs.companyId, companyId), eq(jobs.status, 'open')))) < limit) return;
  throw new Refusal('too_many_open_jobs', {
    message: `This company may have ${limit} open jobs. Close or pause one, or ask the operator for more.`,
  });
}

/** Jobs that are over the limit already can move together, but join no others of their title. */
export async function requireRoomAtPlace(
  db: Db,
  companyId: string,
  place: Point,
  arriving: { id?: string; title: string }[],
): Promise<void> {
  const reach = ONE_PLACE_KM / KM_PER_DEGREE_LAT;
  const arrivingIds = arriving.flatMap(({ id }) => id ?? []);
  const others = await db
    .select({ title: jobs.title, lat: jobs.lat, lng: jobs.lng })
    .from(jobs)
    .where(
      and(
        eq(jobs.companyId, companyId),
        eq(jobs.status, 'open'),
        between(jobs.lat, place.lat - reach, place.lat + reach),
        not(isAnyOf(jobs.id, arrivingIds)),
      ),
    );
  const there = others
    .filter((other) => distanceKm(other, place) < ONE_PLACE_KM)
    .map(({ title }) => lettersOf(title));
  const joining = arriving.map(({ title }) => lettersOf(title)).filter((title) => there.includes(title));
  const together = [...there, ...joining];
  if (
    joining.some((title) => together.filter((other) => other === title).length > OPEN_JOBS.perTitleAndPlace)
  )
    throw new Refusal('too_many_same_jobs');
}

/**
 * Refuses a job that would pass a limit by opening, moving or taking another title. One that is over a limit already
 * can stay and be edited. The caller holds the company's row lock, so that two jobs cannot take the last place.
 */
export async function requireRoomFor(
  db: Db,
  companyId: string,
  job: Listing,
  before?: JobRow,
): Promise<void> {
  if (job.status !== 'open') return;
  if (before?.status !== 'open') await requireRoomInCompany(db, companyId);
  else if (before.lat === job.lat && before.lng === job.lng && isSameTitle(before.title, job.title)) return;
  await requireRoomAtPlace(db, companyId, job, [{ id: before?.id, title: job.title }]);
}

/** Gives false if the user has no company. Jobs that are open stay open. */
export async function setOpenJobLimit(db: Db, employerId: string, openJobLimit: number): Promise<boolean> {
  const { rowCount } = await db.update(companies).set({ openJobLimit }).where(worksForCompany(employerId));
  return rowCount === 1;
}
