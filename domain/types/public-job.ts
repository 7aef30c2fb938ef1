import type { Point } from '@/domain/geo';
import type { JobFields } from '@/domain/schemas/job';
import type { ReplySpeed } from '@/domain/vocabulary';
import type { JobSummary } from './job';

/** What anyone may read of a job that is on the web. */
export interface PublicJob extends JobSummary, JobFields<'detail'> {
  companyId: string;
  companyName: string;
  companyDescription: string;
  logoUrl: string | null;
  replySpeed: ReplySpeed | null;
  /** Snapped to a 2 km grid. */
  location: Point;
}
