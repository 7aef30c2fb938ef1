import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { JobType } from '@/domain/vocabulary';
import { userReference } from './accounts';
import { area, instant, jobStatus, jobType, swipeDirection } from './columns';
import { hoursColumns } from './hours-columns';
import { companies } from './profiles';

/** A search by area reads one index range for each band of 1/4° of latitude. */
export function latitudeBand(lat: SQL): SQL<number> {
  return sql`floor((${lat}) * 4)::int`;
}

/** Discover finds a job by the required skills at these positions, each through an index of its own. */
export const KEY_POSITIONS = [1, 2];

export function codeAt(codes: SQLWrapper, position: number): SQL<number> {
  return sql`(${codes}[${sql.raw(String(position))}])`;
}

/** A deleted job keeps its row, closed, because applications and chats outlive it. */
export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid().references(() => companies.id, { onDelete: 'set null' }),
    clientId: text(),
    reference: text(),
    title: text().notNull(),
    area: area().notNull(),
    jobType: jobType().$type<JobType>().notNull(),
    requiredSkills: text().array().notNull(),
    niceSkills: text().array().notNull(),
    requiredCodes: integer().array().notNull(),
    niceCodes: integer().array().notNull(),
    requiredCount: integer()
      .notNull()
      .generatedAlwaysAs(sql`cardinality(required_codes)`),
    description: text().notNull(),
    payText: text(),
    hoursText: text(),
    ...hoursColumns,
    /** The name of the company's branch where the job is. */
    branch: text(),
    address: text(),
    placeLabel: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    latBand: integer()
      .notNull()
      .generatedAlwaysAs(latitudeBand(sql`lat`)),
    status: jobStatus().notNull(),
    isPublic: boolean().notNull().default(false),
    /** It is or has been open. Such a job is paused while it is a draft. */
    wasPublished: boolean().notNull().default(true),
    /** Its employer is suspended. */
    suspended: boolean().notNull().default(false),
    takenDown: boolean().notNull().default(false),
    /** When it was posted: a draft is dated anew as it is first published. */
    createdAt: instant().notNull(),
    changedAt: instant(),
    /** When its employer was asked whether it is still open. */
    askedIfOpenAt: instant(),
    deletedAt: instant(),
  },
  (job) => {
    const isListed = sql`${job.status} = 'open' and not ${job.suspended}`;
    // The search indexes carry these, so that scoring never has to visit the table.
    const forScoring = [
      job.requiredCount,
      job.jobType,
      job.hoursMask,
      job.createdAt,
      job.id,
      job.companyId,
      job.requiredCodes,
      job.niceCodes,
    ];
    return [
      index('jobs_by_area')
        .on(job.area, job.latBand, job.lng, job.lat, ...forScoring)
        .where(isListed),
      ...KEY_POSITIONS.map((position) =>
        index(`jobs_by_skill_${position}`)
          .on(codeAt(job.requiredCodes, position), job.lat, job.lng, job.area, ...forScoring)
          .where(isListed),
      ),
      index('jobs_company').on(job.companyId, job.createdAt, job.id),
      index('jobs_public')
        .on(job.id)
        .where(sql`${isListed} and ${job.isPublic}`),
      uniqueIndex('jobs_client')
        .on(job.companyId, job.clientId)
        .where(sql`${job.clientId} is not null`),
    ];
  },
);

export const swipes = pgTable(
  'swipes',
  {
    id: uuid().primaryKey().defaultRandom(),
    seekerId: userReference(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    direction: swipeDirection().notNull(),
    clientId: text().notNull(),
    /** An undone skip keeps its row, so that a late replay of it stays a duplicate. */
    undone: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (swipe) => [
    uniqueIndex('swipes_client').on(swipe.seekerId, swipe.clientId),
    index('swipes_hiding')
      .on(swipe.seekerId, swipe.jobId, swipe.direction, swipe.createdAt)
      .where(sql`not ${swipe.undone}`),
  ],
);
