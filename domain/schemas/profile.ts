import type { InferType } from 'yup';
import { LIMITS } from '@/domain/limits';
import { DEFAULT_RADIUS_KM } from '@/domain/radius';
import { AREAS, JOB_TYPE_PREFERENCES } from '@/domain/vocabulary';
import { choice, flag, integer, line, record, set } from './fields';
import { latitude, longitude } from './place';
import { published } from './published';
import { skillId } from './skill';

export const firstNameSchema = published(line(LIMITS.firstName));

export const profileSchema = record({
  firstName: firstNameSchema,
  skills: set(skillId, LIMITS.seekerSkills, 'no_skill'),
  areas: set(choice(AREAS), { min: 1, max: AREAS.length }, 'no_area'),
  jobType: choice(JOB_TYPE_PREFERENCES),
  lat: latitude,
  lng: longitude,
  placeLabel: line(LIMITS.placeLabel),
  radiusKm: integer(LIMITS.radiusKm).default(DEFAULT_RADIUS_KM),
  paused: flag().default(false),
});
export type ProfileInput = InferType<typeof profileSchema>;
