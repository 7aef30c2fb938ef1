import type { Area } from '@/domain/vocabulary';
import outline from './compiled/outline.json';
import { Tally } from './tally';

/** A skill without a kind belongs to a trade. */
export type SkillKind = 'licence' | 'language' | 'general';

export interface SkillOutline {
  id: string;
  area: Area;
  kind?: SkillKind;
}

export interface Occupation {
  id: string;
  areas: Area[];
  /** What such a job asks for, the most important first. */
  required: string[];
  /** What nearly everyone who has done it can do. */
  core: string[];
  skills: string[];
}

/** The catalogue without its words, which are most of its size. */
export const { skills: SKILL_OUTLINES, occupations: OCCUPATION_OUTLINES } = outline as {
  skills: SkillOutline[];
  occupations: Occupation[];
};

const USES_THAT_MAKE_A_SKILL_COMMON = 3;

const skillsById = new Map(SKILL_OUTLINES.map((skill) => [skill.id, skill]));

export function outlineOf(id: string): SkillOutline | undefined {
  return skillsById.get(id);
}

const occupationsBySkill = new Map(SKILL_OUTLINES.map(({ id }): [string, Occupation[]] => [id, []]));
for (const occupation of OCCUPATION_OUTLINES) {
  for (const id of new Set([...occupation.required, ...occupation.skills]))
    occupationsBySkill.get(id)?.push(occupation);
}

export function occupationsUsing(skillId: string): Occupation[] {
  return occupationsBySkill.get(skillId) ?? [];
}

/** An area's own skills plus those that its occupations often use, most used first. */
export function commonSkillsInArea(area: Area): string[] {
  const uses = new Tally<SkillOutline>();
  for (const skill of SKILL_OUTLINES)
    uses.add(skill, occupationsUsing(skill.id).filter(({ areas }) => areas[0] === area).length);
  return uses
    .ranked()
    .filter((skill) => skill.area === area || uses.of(skill) >= USES_THAT_MAKE_A_SKILL_COMMON)
    .map(({ id }) => id);
}
