import type { JobTypePreference } from '@/domain/vocabulary';

/** A radius and a job type with which Discover would hold this many cards. */
export interface WiderSearch {
  radiusKm: number;
  jobType: JobTypePreference;
  jobs: number;
}

/** The smallest radius that gives cards with the seeker's job type, and before it a smaller one with both types. */
export interface WiderSearches {
  items: WiderSearch[];
}
