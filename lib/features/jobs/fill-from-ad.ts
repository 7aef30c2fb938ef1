import { keysOf, pick } from '@/domain/objects';
import { JOB_FIELD_NAMES, type JobFieldName, type JobInput } from '@/domain/schemas/job';
import { type JobDraft, TICKED_FIELDS } from '@/stores/job-drafts';
import { changedFields } from './job-changes';
import { NEW_JOB } from './job-input';

/** The fields that hold the employer's own words and choices, and not a start value, a tick or an earlier ad's. */
export function ownFields(
  values: JobInput,
  { ad, choices }: Pick<JobDraft, 'ad' | 'choices'>,
): JobFieldName[] {
  const untouched = { ...NEW_JOB, ...ad?.fields, ...pick(values, TICKED_FIELDS) };
  return [...changedFields(untouched, values), ...choices.fields];
}

/** All other fields as the ad has them. Those that it leaves open start afresh, so nothing of an earlier ad stays. */
export function fillFromAd(
  read: Partial<JobInput>,
  own: JobFieldName[],
): { fields: Partial<JobInput>; kept: JobFieldName[] } {
  return {
    fields: pick(
      { ...NEW_JOB, ...read },
      JOB_FIELD_NAMES.filter((name) => !own.includes(name)),
    ),
    kept: keysOf(read).filter((name): name is JobFieldName => own.some((each) => each === name)),
  };
}
