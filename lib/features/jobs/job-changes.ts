import type { JobChange, JobFieldName } from '@/domain/schemas/job';
import type { JobPosting } from '@/domain/types/job';
import { fieldsThatDiffer } from '@/lib/features/drafts/changed-fields';

const PLACE_FIELDS: JobFieldName[] = ['branch', 'address', 'lat', 'lng'];

export function changedFields(before: JobChange, after: JobChange): JobFieldName[] {
  return fieldsThatDiffer(before, after, PLACE_FIELDS);
}

/** Whether the stored job says all that the input does. */
export function isStoredAs(input: JobChange, job: JobPosting): boolean {
  return fieldsThatDiffer<JobChange>(job, input).every((name) => input[name] === undefined);
}
