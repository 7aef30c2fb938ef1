import type { Applicant } from '@/domain/types/application';
import type { WantedSkills } from '@/lib/features/applications/compare-skills';

/** In the list of all jobs, each applicant brings their own job. */
export function skillsWantedOf(applicant: Applicant, listedJob: WantedSkills | undefined): WantedSkills {
  const { requiredSkills = [], niceSkills = [] } = listedJob ?? applicant.job ?? {};
  return { requiredSkills, niceSkills };
}
