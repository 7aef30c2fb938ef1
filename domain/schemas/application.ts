import type { InferType } from 'yup';
import { LIMITS } from '@/domain/limits';
import { APPLICANT_SORTS, APPLICANT_STATUSES, DECLINE_REASONS } from '@/domain/vocabulary';
import { choice, id, record, set } from './fields';
import { cursor } from './paging';

const reason = choice(DECLINE_REASONS).notRequired();
const applicationIds = set(id(), LIMITS.applicationsAtOnce);

export const applicantsQuerySchema = record({
  sort: choice(APPLICANT_SORTS).optional(),
  status: choice(APPLICANT_STATUSES).optional(),
  skills: choice(['all_required']).optional(),
  cursor,
});
export type ApplicantsQuery = InferType<typeof applicantsQuerySchema>;

export const declineSchema = record({ reason });
export type DeclineInput = InferType<typeof declineSchema>;

export const declineManySchema = record({ applicationIds, reason });
export type DeclineManyInput = InferType<typeof declineManySchema>;

export const seenApplicantsSchema = record({ applicationIds });
export type SeenApplicants = InferType<typeof seenApplicantsSchema>;

export const colleagueSchema = record({ userId: id() });
export type Colleague = InferType<typeof colleagueSchema>;
