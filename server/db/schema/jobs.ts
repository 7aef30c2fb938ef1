import { type SQL, sql } from 'drizzle-orm';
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
import { users } from './accounts';
import { area, instant, jobStatus, jobType, swipeDirection } from './columns';
import { companies } from './profiles';

/** Discover reads one index range for each band of 1/8° of latitude. */
export function latitudeBand(lat: SQL): SQL<number> {
  return sql`floor((${lat}) * 8)::int`;
}

/** A deleted job keeps its row, closed, because applications and chats outlive it. */
export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid().references(() => companies.id, { onDelete: 'set null' }),
    clientId: text(),
    title: text().notNull(),
    area: area().notNull(),
    jobType: jobType().$type<JobType>().notNull(),
    requiredSkills: text().array().notNull(),
    niceSkills: text().array().notNull(),
    requiredCodes: integer().array().notNull(),
    niceCodes: integer().array().notNull(),
    description: text().notNull(),
    payText: text(),
    hoursText: text(),
    address: text(),
    placeLabel: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    latBand: integer()
      .notNull()
      .generatedAlwaysAs(latitudeBand(sql`lat`)),
    status: jobStatus().notNull(),
    /** Its employer is suspended. */
    suspended: boolean().notNull().default(false),
    takenDown: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (job) => [
    // All after lng is there so that scoring never has to visit the table.
    index('jobs_discover')
      .on(
        job.area,
        job.latBand,
        job.lng,
        job.lat,
        job.createdAt,
        job.jobType,
        job.id,
        job.companyId,
        job.requiredCodes,
        job.niceCodes,
      )
      .where(sql`${job.status} = 'open' and not ${job.suspended}`),
    index('jobs_company').on(job.companyId, job.createdAt, job.id),
    uniqueIndex('jobs_client')
      .on(job.companyId, job.clientId)
      .where(sql`${job.clientId} is not null`),
  ],
);

export const swipes = pgTable(
  'swipes',
  {
    id: uuid().primaryKey().defaultRandom(),
    seekerId: uuid()
      .notNull()
      .references(() => users.id),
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
