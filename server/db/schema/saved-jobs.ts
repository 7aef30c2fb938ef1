import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { userReference } from './accounts';
import { instant } from './columns';
import { jobs } from './jobs';

/** Only the seeker ever reads these. */
export const savedJobs = pgTable(
  'saved_jobs',
  {
    seekerId: userReference(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    createdAt: instant().notNull(),
  },
  (saved) => [primaryKey({ columns: [saved.seekerId, saved.jobId] })],
);
