import { withBroaderSkills } from '@/domain/catalogue/broader-skills';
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
  const held = withBroaderSkills(skills);
  return {
    matched: wanted.filter((id) => held.includes(id)),
    missingRequired: requiredSkills.filter((id) => !held.includes(id)),
    others: skills.filter((id) => !wanted.includes(id)),
  };
}
