import type { InferType, Schema } from 'yup';
import { LIMITS } from '@/domain/limits';
import { keysOf, pluck } from '@/domain/objects';
import { AREAS, JOB_STATUSES, JOB_TYPES } from '@/domain/vocabulary';
import { branchName } from './branch';
import { choice, clientId, flag, line, optional, paragraphs, record, set } from './fields';
import { times, workloads } from './hours';
import { latitude, longitude } from './place';
import { problem } from './problems';
import { published } from './published';
import { skillId } from './skill';

export function skillsOverlap(required: readonly string[], nice: readonly string[]): boolean {
  return nice.some((skill) => required.includes(skill));
}

const niceSkills = set(skillId, LIMITS.niceSkills).test({
  name: 'apart-from-required',
  message: problem('skills_overlap'),
  skipAbsent: true,
  test: (nice, { parent }) =>
    !Array.isArray(parent.requiredSkills) || !skillsOverlap(parent.requiredSkills, nice),
});

/** Who reads a field: seekers from the card on, seekers in Job Detail, or the employer alone. */
type Reach = 'card' | 'detail' | 'employer';

interface JobField<Rule extends Schema, Shown extends Reach> {
  rule: Rule;
  reach: Shown;
  /** What the editor starts a new job with. */
  initial?: NoInfer<InferType<Rule>>;
}

const field = <Rule extends Schema, Shown extends Reach>(
  declared: JobField<Rule, Shown>,
): JobField<Rule, Shown> => declared;

/**
 * All that an employer says about a job, in the editor's order. Types, schemas, the form and the server's replies
 * derive from it. A job lies at `lat` and `lng`, else at its geocoded `address`, else at the company's address.
 *
 * A new field's rule is optional and has no default, so that a caller who omits it leaves it as it is.
 */
export const JOB_FIELDS = {
  title: field({ rule: published(line(LIMITS.jobTitle)), reach: 'card', initial: '' }),
  description: field({ rule: published(paragraphs(LIMITS.jobDescription)), reach: 'detail', initial: '' }),
  area: field({ rule: choice(AREAS), reach: 'card' }),
  jobType: field({ rule: choice(JOB_TYPES), reach: 'card', initial: 'permanent' }),
  requiredSkills: field({
    rule: set(skillId, LIMITS.requiredSkills, 'no_required_skill'),
    reach: 'card',
    initial: [],
  }),
  niceSkills: field({ rule: niceSkills, reach: 'card', initial: [] }),
  payText: field({ rule: optional(published(line(LIMITS.payText))), reach: 'card', initial: '' }),
  workloads: field({ rule: workloads, reach: 'card', initial: [] }),
  times: field({ rule: times, reach: 'card', initial: [] }),
  hoursText: field({ rule: optional(published(line(LIMITS.hoursText))), reach: 'card', initial: '' }),
  branch: field({ rule: optional(branchName), reach: 'card', initial: null }),
  address: field({ rule: optional(published(line(LIMITS.address))), reach: 'employer', initial: null }),
  lat: field({ rule: latitude.optional(), reach: 'employer' }),
  lng: field({ rule: longitude.optional(), reach: 'employer' }),
  status: field({ rule: choice(JOB_STATUSES), reach: 'employer', initial: 'open' }),
  /** Whether the open job has a page on the web. */
  isPublic: field({ rule: flag().optional(), reach: 'employer', initial: true }),
  /** The employer's own number for the job, by which an upload finds it again. */
  reference: field({ rule: optional(line({ min: 0, max: 100 })), reach: 'employer', initial: null }),
};

type Declared = typeof JOB_FIELDS;
export type JobFieldName<Shown extends Reach = Reach> = {
  [Name in keyof Declared]: Declared[Name]['reach'] extends Shown ? Name : never;
}[keyof Declared];

/** The values of a stored job. */
export type JobFields<Shown extends Reach = Reach> = {
  [Name in JobFieldName<Shown>]: Exclude<InferType<Declared[Name]['rule']>, undefined>;
};

export const JOB_FIELD_NAMES = keysOf(JOB_FIELDS);

export function jobFieldsOn<Shown extends Reach>(reach: Shown): JobFieldName<Shown>[] {
  return JOB_FIELD_NAMES.filter((name): name is JobFieldName<Shown> => JOB_FIELDS[name].reach === reach);
}

const rules = pluck(JOB_FIELDS, 'rule');

export const jobSchema = record({
  ...rules,
  niceSkills: rules.niceSkills.default([]),
  status: rules.status.default('open'),
  clientId: clientId().optional(),
});
export type JobInput = InferType<typeof jobSchema>;

export const jobChangeSchema = record(rules).partial();
export type JobChange = InferType<typeof jobChangeSchema>;
