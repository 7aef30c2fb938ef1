import { index, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import type { JobCard } from '@/domain/types/job';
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
    /** The card as it was saved. It stands in while the job is not open, since edits are then unpublished. */
    card: jsonb().$type<Partial<JobCard>>().notNull().default({}),
    createdAt: instant().notNull(),
  },
  (saved) => [
    primaryKey({ columns: [saved.seekerId, saved.jobId] }),
    index('saved_jobs_job').on(saved.jobId),
  ],
);
