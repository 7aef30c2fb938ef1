import type { StageFacts } from '@/domain/application-stage';
import type { Place, Point } from '@/domain/geo';
import type { JobFields } from '@/domain/schemas/job';
import type { Area, ReplySpeed } from '@/domain/vocabulary';

/** A site of a company. A job that is posted there carries its name as `branch`, and moves with it. */
export interface Branch extends Point {
  id: string;
  name: string;
  address: string;
  placeLabel: string;
}

export interface JobSummary extends JobFields<'card'> {
  id: string;
  placeLabel: string;
  /** When it was posted: a draft is dated anew as it is first published. */
  createdAt: string;
}

/** A job as its employer sees it. Its `address` is null while it lies at the company's and moves with it. */
export interface JobPosting extends JobSummary, JobFields {
  companyId: string;
  clientId: string | null;
  /** It is or has been open. Such a job is paused while it is a draft. */
  wasPublished: boolean;
  takenDown: boolean;
  waitingApplicants: number;
  /** Those of the waiting whom the employer has not seen yet. */
  newApplicants: number;
}

/** A job as a seeker sees it in Discover. */
export interface JobCard extends JobSummary {
  companyId: string;
  companyName: string;
  logoUrl: string | null;
  replySpeed: ReplySpeed | null;
  score: number;
  distanceKm: number;
  /** The required and nice-to-have skills that the seeker has. */
  matchedSkills: string[];
  missingSkills: string[];
}

export interface SavedJob extends JobCard {
  /** It takes no applications. Unknown while the save waits in the outbox. */
  closed?: boolean;
  /** It is closed only for now. */
  paused?: boolean;
}

export interface ScorePart {
  points: number;
  outOf: number;
}

export interface JobDetail extends JobCard, JobFields<'detail'> {
  companyDescription: string;
  open: boolean;
  scoreParts: Record<'required' | 'nice' | 'distance', ScorePart>;
  /** Snapped to a 2 km grid. */
  location: Point;
  nearbyTowns: Place[];
  application: (StageFacts & { id: string; conversationId: string | null }) | null;
  /** The company's other jobs that Discover would show. */
  otherJobs: JobCard[];
}

/** How many more jobs Discover would hold with one more skill or area, best first. */
export interface Opportunities {
  skills: { skillId: string; jobs: number }[];
  areas: { area: Area; jobs: number }[];
}
