import type { JobChange, JobInput } from '@/domain/schemas/job';
import type { JobPosting } from '@/domain/types/job';

export const EMPTY_JOB: Partial<JobInput> = {
  title: '',
  description: '',
  jobType: 'permanent',
  requiredSkills: [],
  niceSkills: [],
  payText: '',
  hoursText: '',
  address: null,
  status: 'open',
};

export function jobInput(job: JobPosting): JobInput {
  const { title, description, area, jobType, requiredSkills, niceSkills, address, lat, lng, status } = job;
  return {
    ...{ title, description, area, jobType, requiredSkills, niceSkills, address, status },
    ...(address !== null && { lat, lng }),
    payText: job.payText ?? '',
    hoursText: job.hoursText ?? '',
  };
}

export function wouldChange(job: JobPosting, change: JobChange): boolean {
  return Object.entries(change).some(
    ([name, value]) =>
      value !== undefined && JSON.stringify(value) !== JSON.stringify(job[name as keyof JobPosting]),
  );
}
