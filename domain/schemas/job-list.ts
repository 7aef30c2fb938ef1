import type { InferType } from 'yup';
import { JOB_SORTS, JOB_STATES, JOBS_AT_ONCE } from '@/domain/job-state';
import { LIMITS } from '@/domain/limits';
import { JOB_STATUSES } from '@/domain/vocabulary';
import { choice, id, line, record, set } from './fields';
import { cursor } from './paging';

export const jobsQuerySchema = record({
  search: line({ min: 0, max: LIMITS.jobTitle.max }).optional(),
  state: choice(JOB_STATES).optional(),
  sort: choice(JOB_SORTS).optional(),
  cursor,
});
export type JobsQuery = InferType<typeof jobsQuerySchema>;

export const jobsChangeSchema = record({
  jobIds: set(id(), { min: 1, max: JOBS_AT_ONCE }),
  status: choice(JOB_STATUSES),
});
export type JobsChange = InferType<typeof jobsChangeSchema>;
