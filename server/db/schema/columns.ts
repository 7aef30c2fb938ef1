import { customType, pgEnum } from 'drizzle-orm/pg-core';
import {
  APPLICATION_STATUSES,
  AREAS,
  DECLINE_REASONS,
  JOB_STATUSES,
  JOB_TYPE_PREFERENCES,
  type Locale,
  PLATFORMS,
  REPLY_SPEEDS,
  REPORT_REASONS,
  ROLES,
  SWIPE_DIRECTIONS,
} from '@/domain/vocabulary';

/** A moment as the ISO text that the API carries. Milliseconds only, so that a cursor can name it exactly. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Not an enum, so that a further language needs no migration. */
export const locale = customType<{ data: Locale }>({ dataType: () => 'text' });

export const role = pgEnum('role', ROLES);
export const area = pgEnum('area', AREAS);
export const jobType = pgEnum('job_type', JOB_TYPE_PREFERENCES);
export const jobStatus = pgEnum('job_status', JOB_STATUSES);
export const swipeDirection = pgEnum('swipe_direction', SWIPE_DIRECTIONS);
export const applicationStatus = pgEnum('application_status', APPLICATION_STATUSES);
export const declineReason = pgEnum('decline_reason', DECLINE_REASONS);
export const replySpeed = pgEnum('reply_speed', REPLY_SPEEDS);
export const reportReason = pgEnum('report_reason', REPORT_REASONS);
export const platform = pgEnum('platform', PLATFORMS);
