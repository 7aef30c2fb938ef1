import { integer, pgTable, text } from 'drizzle-orm/pg-core';

/** For a skill, the codes of itself and all broader skills, as the stored profiles reflect them. */
export const skillClosures = pgTable('skill_closures', {
  skillId: text().primaryKey(),
  codes: integer().array().notNull(),
});
