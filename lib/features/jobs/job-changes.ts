import { keysOf } from '@/domain/objects';
import type { JobChange, JobFieldName } from '@/domain/schemas/job';
import type { JobPosting } from '@/domain/types/job';

const PLACE_FIELDS: JobFieldName[] = ['branch', 'address', 'lat', 'lng'];

const comparable = (value: unknown): string =>
  JSON.stringify(typeof value === 'string' ? value.trim() || null : (value ?? null));

function differing(before: JobChange, after: JobChange, names: JobFieldName[]): JobFieldName[] {
  return names.filter((name) => comparable(before[name]) !== comparable(after[name]));
}

/** A place changes as a whole. */
export function changedFields(before: JobChange, after: JobChange): JobFieldName[] {
  const changed = differing(before, after, keysOf({ ...before, ...after }));
  const moved = changed.some((name) => PLACE_FIELDS.includes(name));
  return moved ? [...new Set([...changed, ...PLACE_FIELDS])] : changed;
}

/** Whether the stored job says all that the input does. */
export function isStoredAs(input: JobChange, job: JobPosting): boolean {
  const given = keysOf(input).filter((name) => input[name] !== undefined);
  return differing(job, input, given).length === 0;
}
