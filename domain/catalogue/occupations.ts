import type { Area } from '@/domain/vocabulary';
import hospitality from './occupations/hospitality.json';
import logistics from './occupations/logistics.json';
import manufacturing from './occupations/manufacturing.json';
import office from './occupations/office.json';
import other from './occupations/other.json';
import retail from './occupations/retail.json';
import service from './occupations/service.json';
import trades from './occupations/trades.json';
import { findSkills, skillsInArea, type Skill } from './skills';
import { Tally } from './tally';

export interface Occupation {
  id: string;
  titlesDe: string[];
  titlesEn: string[];
  areas: Area[];
  skills: string[];
}

// JSON imports widen areas to strings; the catalogue test checks them.
export const OCCUPATIONS = [
  logistics,
  manufacturing,
  trades,
  hospitality,
  retail,
  office,
  service,
  other,
].flat() as Occupation[];

const USES_THAT_MAKE_A_SKILL_COMMON = 3;

/** An area's own skills plus those that its occupations often use, most used first. */
export function commonSkillsInArea(area: Area): Skill[] {
  const uses = new Tally<string>();
  for (const occupation of OCCUPATIONS) {
    if (occupation.areas[0] === area) occupation.skills.forEach((id) => uses.add(id, 1));
  }
  skillsInArea(area).forEach(({ id }) => uses.add(id, 0));
  return findSkills(uses.ranked()).filter(
    (skill) => skill.area === area || uses.of(skill.id) >= USES_THAT_MAKE_A_SKILL_COMMON,
  );
}
