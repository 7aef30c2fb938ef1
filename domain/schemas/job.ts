import type { InferType } from 'yup';
import { LIMITS } from '@/domain/limits';
import { AREAS, JOB_STATUSES, JOB_TYPES } from '@/domain/vocabulary';
import { choice, clientId, line, optional, paragraphs, record, set } from './fields';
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

/** A job lies at `lat` and `lng`, else at its geocoded `address`, else at the company's address. */
const jobFields = {
  title: published(line(LIMITS.jobTitle)),
  area: choice(AREAS),
  jobType: choice(JOB_TYPES),
  requiredSkills: set(skillId, LIMITS.requiredSkills, 'no_required_skill'),
  niceSkills,
  description: published(paragraphs(LIMITS.jobDescription)),
  payText: optional(published(line(LIMITS.payText))),
  hoursText: optional(published(line(LIMITS.hoursText))),
  address: optional(published(line(LIMITS.address))),
  lat: latitude.optional(),
  lng: longitude.optional(),
  status: choice(JOB_STATUSES),
};

export const jobSchema = record({
  ...jobFields,
  niceSkills: niceSkills.default([]),
  status: jobFields.status.default('open'),
  clientId: clientId().optional(),
});
export type JobInput = InferType<typeof jobSchema>;

export const jobChangeSchema = record(jobFields).partial();
export type JobChange = InferType<typeof jobChangeSchema>;
