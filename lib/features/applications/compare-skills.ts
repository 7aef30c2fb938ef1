import type { JobSummary } from '@/domain/types/job';

export type WantedSkills = Pick<JobSummary, 'requiredSkills' | 'niceSkills'>;

export interface SkillComparison {
  /** The job's skills that the applicant has, the required ones first. */
  matched: string[];
  missingRequired: string[];
  others: string[];
}

export function compareSkills(
  skills: string[],
  { requiredSkills, niceSkills }: WantedSkills,
): SkillComparison {
  const wanted = [...requiredSkills, ...niceSkills];
  return {
    matched: wanted.filter((id) => skills.includes(id)),
    missingRequired: requiredSkills.filter((id) => !skills.includes(id)),
    others: skills.filter((id) => !wanted.includes(id)),
  };
}
