import { pick, pluck } from '@/domain/objects';
import { JOB_FIELD_NAMES, JOB_FIELDS, type JobInput } from '@/domain/schemas/job';
import type { JobPosting } from '@/domain/types/job';

export const NEW_JOB: Partial<JobInput> = pluck(JOB_FIELDS, 'initial');

/** What the editor holds for a stored job: the fields that this app knows, whatever else the server sent. */
export function jobInput(job: JobPosting): JobInput {
  return { ...pick(job, JOB_FIELD_NAMES), ...(job.address === null && { lat: undefined, lng: undefined }) };
}

export function copyOf(job: JobPosting): JobInput {
  return { ...jobInput(job), status: 'open', reference: null };
}
