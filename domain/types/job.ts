import type { Place, Point } from '@/domain/geo';
import type { ApplicationStatus, Area, JobStatus, JobType, ReplySpeed } from '@/domain/vocabulary';

export interface JobSummary {
  id: string;
  title: string;
  area: Area;
  jobType: JobType;
  requiredSkills: string[];
  niceSkills: string[];
  payText: string | null;
  hoursText: string | null;
  placeLabel: string;
  createdAt: string;
}

/** A job as its employer sees it. */
export interface JobPosting extends JobSummary, Point {
  companyId: string;
  description: string;
  /** Null while the job lies at the company's address and moves with it. */
  address: string | null;
  status: JobStatus;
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

export interface ScorePart {
  points: number;
  outOf: number;
}

export interface JobDetail extends JobCard {
  description: string;
  companyDescription: string;
  open: boolean;
  scoreParts: Record<'required' | 'nice' | 'distance', ScorePart>;
  /** Snapped to a 2 km grid. */
  location: Point;
  nearbyTowns: Place[];
  application: { id: string; status: ApplicationStatus; conversationId: string | null } | null;
  /** The company's other jobs that Discover would show. */
  otherJobs: JobCard[];
}

/** How many more jobs Discover would hold with one more skill or area, best first. */
export interface Opportunities {
  skills: { skillId: string; jobs: number }[];
  areas: { area: Area; jobs: number }[];
}
