import { LIMITS } from '@/domain/limits';
import type { JobInput } from '@/domain/schemas/job';
import type { Area } from '@/domain/vocabulary';
import type { OwnChoices, TickedField } from '@/stores/job-drafts';

export type SkillList = Exclude<TickedField, 'area'>;

export interface Ticks extends Pick<JobInput, SkillList> {
  area?: Area;
}

interface Suggested {
  area?: Area;
  required: string[];
  nice: string[];
}

export const OTHER_LIST = { requiredSkills: 'niceSkills', niceSkills: 'requiredSkills' } as const;

export const without = (skills: string[], unwanted: string[]): string[] =>
  skills.filter((id) => !unwanted.includes(id));

/** Each field as the texts suggest it, unless the employer has set it. */
export function followTexts(
  current: Ticks,
  suggested: Suggested,
  { fields, removedSkills }: OwnChoices,
): Ticks {
  const list = (name: SkillList, skills: string[], taken: string[]): string[] =>
    fields.includes(name)
      ? current[name]
      : without(skills, [...removedSkills, ...taken]).slice(0, LIMITS[name].max);

  const ownNice = fields.includes('niceSkills') ? current.niceSkills : [];
  const requiredSkills = list('requiredSkills', suggested.required, ownNice);
  return {
    area: fields.includes('area') ? current.area : suggested.area,
    requiredSkills,
    niceSkills: list('niceSkills', suggested.nice, requiredSkills),
  };
}

export function withChoice(choices: OwnChoices, name: TickedField, removed: string[] = []): OwnChoices {
  return {
    fields: [...new Set([...choices.fields, name])],
    removedSkills: [...new Set([...removed, ...choices.removedSkills])],
  };
}
