import type { JobStatus } from './vocabulary';

/** The statuses as an employer knows them: a draft that was published is paused. */
export const JOB_STATES = ['open', 'paused', 'draft', 'closed'] as const;
export type JobState = (typeof JOB_STATES)[number];

export const JOB_SORTS = ['newest', 'oldest', 'title', 'waiting'] as const;
export type JobSort = (typeof JOB_SORTS)[number];

export const JOBS_AT_ONCE = 100;

export function jobState({ status, wasPublished }: { status: JobStatus; wasPublished: boolean }): JobState {
  return status === 'draft' && wasPublished ? 'paused' : status;
}
