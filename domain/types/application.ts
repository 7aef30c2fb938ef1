import type { StageFacts } from '@/domain/application-stage';
import type { ApplicantStatus, DeclineReason, JobTypePreference, SwipeDirection } from '@/domain/vocabulary';
import type { SeekerProfile } from './account';
import type { JobPosting } from './job';
import type { List } from './list';

/** What both sides may know of an application. */
export interface Application extends StageFacts {
  id: string;
  seekerId: string;
  jobId: string;
  /** Null once the employer has deleted their account. */
  companyId: string | null;
  conversationId: string | null;
  /** Who has that chat on the company's side. */
  chatMemberId: string | null;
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
  /** False once the job is deleted or taken down, or the seeker has blocked its company. */
  jobViewable: boolean;
  /** The status has changed since the seeker last looked. */
  hasNews: boolean;
}

/** All that an employer may read of a seeker. */
export interface VisibleSeeker extends Pick<SeekerProfile, 'workloads' | 'times' | 'start' | 'experience'> {
  firstName: string;
  skills: string[];
  jobType: JobTypePreference;
  distanceKm: number;
  /** Given once the job has moved: the distance may be this much shorter or longer. */
  distanceMarginKm?: number;
}

/** All of the seeker but the first name is there only while the application is pending or its chat is active. */
export interface Applicant extends Application, Partial<VisibleSeeker> {
  firstName: string;
  /** Given in the list of all jobs. */
  job?: Pick<JobPosting, 'title' | 'placeLabel' | 'requiredSkills' | 'niceSkills'>;
}

/** Counting further would make a large company's tabs slow. */
export const MOST_COUNTED_APPLICANTS = 1000;

export type ApplicantTotals = Partial<Record<ApplicantStatus, number>>;

/** The jobs with applicants who wait for an answer, the most urgent first. */
export interface WaitingJobs extends List<JobPosting> {
  /** Of all jobs, also of those beyond the end of the list. */
  newApplicants: number;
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
