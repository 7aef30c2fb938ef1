import type {
  ApplicationStatus,
  DeclineReason,
  JobTypePreference,
  SwipeDirection,
} from '@/domain/vocabulary';

/** What both sides may know of an application. */
export interface Application {
  id: string;
  seekerId: string;
  jobId: string;
  /** Null once the employer has deleted their account. */
  companyId: string | null;
  status: ApplicationStatus;
  conversationId: string | null;
  /** When the employer first saw it. */
  seenAt: string | null;
  declineReason: DeclineReason | null;
  createdAt: string;
  updatedAt: string;
}

export interface OwnApplication extends Application {
  score: number;
  jobTitle: string;
  companyName: string;
  logoUrl: string | null;
  /** False once the job is deleted or taken down. */
  jobViewable: boolean;
  /** The status has changed since the seeker last looked. */
  hasNews: boolean;
}

/** All that an employer may read of a seeker. */
export interface VisibleSeeker {
  firstName: string;
  skills: string[];
  jobType: JobTypePreference;
  distanceKm: number;
}

/** Skills, job type and distance are there only while the application is pending or its chat is active. */
export interface Applicant extends Application, Partial<VisibleSeeker> {
  firstName: string;
}

export interface Swipe {
  id: string;
  seekerId: string;
  jobId: string;
  direction: SwipeDirection;
  clientId: string;
  createdAt: string;
  applicationId: string | null;
}
