import type { JobPosting } from '@/domain/types/job';

/** The job with the most unseen applicants, then with the most waiting ones, then the first that is open. */
export function mostUrgent(jobs: JobPosting[]): JobPosting | undefined {
  return [...jobs].sort(
    (a, b) =>
      b.newApplicants - a.newApplicants ||
      b.waitingApplicants - a.waitingApplicants ||
      Number(b.status === 'open') - Number(a.status === 'open'),
  )[0];
}
