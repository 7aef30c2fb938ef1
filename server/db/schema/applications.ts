import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { Point } from '@/domain/geo';
import { userReference } from './accounts';
import { applicationStatus, declineReason, instant } from './columns';
import { jobs } from './jobs';
import { companies } from './profiles';

export const applications = pgTable(
  'applications',
  {
    id: uuid().primaryKey().defaultRandom(),
    seekerId: userReference(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    companyId: uuid().references(() => companies.id, { onDelete: 'set null' }),
    status: applicationStatus().notNull().default('pending'),
    score: integer().notNull(),
    // These five are cleared when the employer's access ends, or the list's order would still tell them.
    skillFit: integer(),
    hasAllRequired: boolean(),
    distanceKm: integer(),
    distanceMarginKm: integer(),
    /** Where the job lay when the seeker applied, and their distance from there. */
    measured: jsonb().$type<Point & { km: number }>(),
    fitRank: integer()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(skill_fit * 100000 - distance_km, -100000)`),
    nearnessRank: integer()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(-distance_km, -100000)`),
    declineReason: declineReason(),
    // What the two sides and the job were called when it ended. Null until then.
    keptJobTitle: text(),
    keptCompanyName: text(),
    keptLogoUrl: text(),
    keptFirstName: text(),
    hasNews: boolean().notNull().default(false),
    seenAt: instant(),
    remindedAt: instant(),
    createdAt: instant().notNull(),
    /** When the status was last set. */
    updatedAt: instant().notNull(),
  },
  (application) => [
    uniqueIndex('applications_once').on(application.seekerId, application.jobId),
    index('applications_seeker').on(application.seekerId, application.updatedAt, application.id),
    index('applications_news')
      .on(application.seekerId)
      .where(sql`${application.hasNews}`),
    index('applications_company').on(application.companyId, application.createdAt),
    index('applications_company_status').on(
      application.companyId,
      application.status,
      application.createdAt,
      application.id,
    ),
    index('applications_company_fit').on(
      application.companyId,
      application.status,
      application.fitRank,
      application.id,
    ),
    index('applications_company_nearness').on(
      application.companyId,
      application.status,
      application.nearnessRank,
      application.id,
    ),
    index('applications_waiting')
      .on(application.companyId, application.jobId, application.seenAt)
      .where(sql`${application.status} = 'pending'`),
    index('applications_unseen')
      .on(application.companyId)
      .where(sql`${application.status} = 'pending' and ${application.seenAt} is null`),
    index('applications_status').on(application.jobId, application.status, application.seenAt),
    index('applications_by_fit').on(application.jobId, application.fitRank, application.id),
    index('applications_by_nearness').on(application.jobId, application.nearnessRank, application.id),
    index('applications_by_date').on(application.jobId, application.createdAt, application.id),
    index('applications_unreminded')
      .on(application.createdAt)
      .where(sql`${application.status} = 'pending' and ${application.remindedAt} is null`),
  ],
);
