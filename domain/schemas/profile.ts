import type { InferType } from 'yup';
import { LIMITS } from '@/domain/limits';
import { keysOf } from '@/domain/objects';
import { AREAS, EXPERIENCES, JOB_TYPE_PREFERENCES, STARTS } from '@/domain/vocabulary';
import { choice, flag, integer, line, record, set } from './fields';
import { times, workloads } from './hours';
import { latitude, longitude } from './place';
import { published } from './published';
import { skillId } from './skill';

export const firstNameSchema = published(line(LIMITS.firstName));

/**
 * All that a seeker says about themselves. Types, schemas and the form derive from it.
 *
 * A new field's rule is optional and has no default, so that a caller who omits it leaves it as it is. Its column
 * holds the default.
 */
const PROFILE_FIELDS = {
  firstName: firstNameSchema,
  skills: set(skillId, LIMITS.seekerSkills, 'no_skill'),
  areas: set(choice(AREAS), { min: 1, max: AREAS.length }, 'no_area'),
  jobType: choice(JOB_TYPE_PREFERENCES),
  lat: latitude,
  lng: longitude,
  placeLabel: line(LIMITS.placeLabel),
  radiusKm: integer(LIMITS.radiusKm).optional(),
  paused: flag().optional(),
  workloads,
  times,
  start: choice(STARTS).notRequired(),
  experience: choice(EXPERIENCES).notRequired(),
};

export const PROFILE_FIELD_NAMES = keysOf(PROFILE_FIELDS);

export const profileSchema = record(PROFILE_FIELDS);
export type ProfileInput = InferType<typeof profileSchema>;

export const profileChangeSchema = record(PROFILE_FIELDS).partial();
export type ProfileChange = InferType<typeof profileChangeSchema>;
