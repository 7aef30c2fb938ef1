import { AREAS, type Area } from '@/domain/vocabulary';
import { SKILL_ENTRIES } from './skill-entries';

export interface Skill {
  id: string;
  labelDe: string;
  labelEn: string;
  synonyms: string[];
  area: Area;
  implies: string[];
}

export const SKILLS: Skill[] = AREAS.flatMap((area) =>
  SKILL_ENTRIES[area].map(({ id, labelDe, labelEn, synonymsDe, synonymsEn, implies = [] }) => ({
    id,
    labelDe,
    labelEn,
    synonyms: [...synonymsDe, ...synonymsEn],
    area,
    implies,
  })),
);

const skillsById = new Map(SKILLS.map((skill) => [skill.id, skill]));

export function findSkill(id: string): Skill | undefined {
  return skillsById.get(id);
}

/** The skills behind these ids, each once and in the given order. Unknown ids are left out. */
export function findSkills(ids: readonly string[]): Skill[] {
  return [...new Set(ids)].flatMap((id) => findSkill(id) ?? []);
}

export function skillsInArea(area: Area): Skill[] {
  return SKILLS.filter((skill) => skill.area === area);
}
