import { boolean, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { area, bytes, instant, jobType, replySpeed } from './columns';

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
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  placeLabel: text().notNull(),
  radiusKm: integer().notNull(),
  paused: boolean().notNull(),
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
  replySpeed: replySpeed(),
});

export const logos = pgTable('logos', {
  id: uuid().primaryKey(),
  companyId: uuid()
    .notNull()
    .unique('logos_company')
    .references(() => companies.id, { onDelete: 'cascade' }),
  image: bytes().notNull(),
});
