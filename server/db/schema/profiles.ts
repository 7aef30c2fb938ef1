import { boolean, doublePrecision, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { OPEN_JOBS } from '@/domain/open-jobs';
import { DEFAULT_RADIUS_KM } from '@/domain/radius';
import type { Branch } from '@/domain/types/job';
import { EXPERIENCES, STARTS } from '@/domain/vocabulary';
import { users } from './accounts';
import { area, bytes, instant, jobType, replySpeed } from './columns';
import { hoursColumns } from './hours-columns';

/** Gives each skill id a small number, which is what Discover's index carries. */
export const skillCodes = pgTable('skill_codes', {
  skillId: text().primaryKey(),
  code: integer().notNull().generatedAlwaysAsIdentity().unique('skill_codes_code'),
});

export const seekerProfiles = pgTable('seeker_profiles', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  firstName: text().notNull(),
  skills: text().array().notNull(),
  skillCodes: integer().array().notNull(),
  areas: area().array().notNull(),
  jobType: jobType().notNull(),
  ...hoursColumns,
  start: text({ enum: STARTS }),
  experience: text({ enum: EXPERIENCES }),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  placeLabel: text().notNull(),
  radiusKm: integer().notNull().default(DEFAULT_RADIUS_KM),
  paused: boolean().notNull().default(false),
  updatedAt: instant().notNull(),
});

export const companies = pgTable('companies', {
  id: uuid().primaryKey().defaultRandom(),
  ownerUserId: uuid()
    .notNull()
    .unique('companies_owner')
    .references(() => users.id),
  name: text().notNull(),
  description: text().notNull(),
  logoUrl: text(),
  address: text().notNull(),
  placeLabel: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  branches: jsonb().$type<Branch[]>().notNull().default([]),
  replySpeed: replySpeed(),
  /** Only the operator changes it. */
  openJobLimit: integer().notNull().default(OPEN_JOBS.perCompany),
});

export const logos = pgTable('logos', {
  id: uuid().primaryKey(),
  companyId: uuid()
    .notNull()
    .unique('logos_company')
    .references(() => companies.id, { onDelete: 'cascade' }),
  image: bytes().notNull(),
});
