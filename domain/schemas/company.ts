import type { InferType } from 'yup';
import { LIMITS } from '@/domain/limits';
import { line, paragraphs, record } from './fields';
import { latitude, longitude } from './place';
import { published } from './published';

/** `lat` and `lng` name the user's choice when the address fits several places. */
export const companySchema = record({
  name: published(line(LIMITS.companyName)),
  description: published(paragraphs(LIMITS.companyDescription)).default(''),
  address: published(line(LIMITS.address)),
  lat: latitude.optional(),
  lng: longitude.optional(),
});
export type CompanyInput = InferType<typeof companySchema>;
