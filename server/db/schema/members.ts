import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant } from './columns';
import { jobs } from './jobs';
import { companies } from './profiles';

/** Who works for a company besides its owner. */
export const members = pgTable(
  'members',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: 'cascade' }),
    joinedAt: instant().notNull(),
  },
  (member) => [index('members_company').on(member.companyId)],
);

/** The member who is responsible for a job. The owner is for all others. */
export const jobAssignments = pgTable(
  'job_assignments',
  {
    jobId: uuid()
      .primaryKey()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => members.userId, { onDelete: 'cascade' }),
  },
  (assignment) => [index('job_assignments_user').on(assignment.userId)],
);
