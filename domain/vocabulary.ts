import { PACKS } from './languages/packs';

/** Everything exists in these two. A pack adds a language for seekers. */
export const BASE_LOCALES = ['de', 'en'] as const;
export type BaseLocale = (typeof BASE_LOCALES)[number];

export const LOCALES = [...BASE_LOCALES, ...(Object.keys(PACKS) as (keyof typeof PACKS)[])] as const;
export type Locale = (typeof LOCALES)[number];

export const ROLES = ['seeker', 'employer'] as const;
export type Role = (typeof ROLES)[number];
export const OTHER_ROLE = { seeker: 'employer', employer: 'seeker' } as const;

export const AREAS = [
  'logistics',
  'manufacturing',
  'trades',
  'hospitality',
  'retail',
  'office',
  'service',
  'other',
] as const;
export type Area = (typeof AREAS)[number];

export const JOB_TYPES = ['flexible', 'permanent'] as const;
export type JobType = (typeof JOB_TYPES)[number];

export const JOB_TYPE_PREFERENCES = [...JOB_TYPES, 'both'] as const;
export type JobTypePreference = (typeof JOB_TYPE_PREFERENCES)[number];

export const WORKLOADS = ['full_time', 'part_time', 'mini_job', 'apprenticeship'] as const;
export type Workload = (typeof WORKLOADS)[number];

/** Kinds of shift, of which any one will do. */
export const TIMES = ['morning', 'day', 'afternoon', 'evening', 'night', 'weekend', 'rotating'] as const;
export type Time = (typeof TIMES)[number];

export const STARTS = ['now', 'within_month', 'later'] as const;
export const EXPERIENCES = ['beginner', 'under_2_years', '2_to_5_years', 'over_5_years'] as const;

export const JOB_STATUSES = ['draft', 'open', 'closed'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const SWIPE_DIRECTIONS = ['right', 'left'] as const;
export type SwipeDirection = (typeof SWIPE_DIRECTIONS)[number];

export const APPLICATION_STATUSES = ['pending', 'matched', 'declined', 'withdrawn', 'closed'] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const APPLICANT_STATUSES = ['pending', 'matched', 'declined', 'closed'] as const;
export type ApplicantStatus = (typeof APPLICANT_STATUSES)[number];

export const APPLICANT_SORTS = ['fit', 'distance', 'date', 'waiting'] as const;
export type ApplicantSort = (typeof APPLICANT_SORTS)[number];

export const DECLINE_REASONS = ['position_filled', 'skills_missing', 'too_far', 'others_fit_better'] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

export const REPLY_SPEEDS = ['day', 'three_days', 'week', 'slow'] as const;
export type ReplySpeed = (typeof REPLY_SPEEDS)[number];

export const REPORT_REASONS = ['spam', 'abuse', 'fake', 'other'] as const;

export type NoticeKind =
  | 'application'
  | 'reminder'
  | 'match'
  | 'decline'
  | 'job_closed'
  | 'message'
  | 'interview_move'
  | 'interview_moved'
  | 'interview_cancelled'
  | 'interview_reminder'
  | 'interview_outcome'
  | 'hired'
  | 'handover';

export const PLATFORMS = ['ios', 'android', 'web'] as const;
export type DevicePlatform = (typeof PLATFORMS)[number];

/** What the server stores and sends for a deleted account's name and messages. The app translates it. */
export const DELETED_USER = 'Deleted user';

/** The skill of beginners. A job can require only this, and every seeker is offered it. */
export const WILLING_TO_LEARN = 'willing-to-learn';
