import type { JobPosting } from '@/domain/types/job';
import type { JobStatus } from '@/domain/vocabulary';

export type JobState = JobStatus | 'paused';

export function jobState({ status, wasPublished }: Pick<JobPosting, 'status' | 'wasPublished'>): JobState {
  return status === 'draft' && wasPublished ? 'paused' : status;
}
