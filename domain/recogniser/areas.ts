import { OCCUPATIONS, type Occupation } from '@/domain/catalogue/occupations';
import { findSkills, type Skill } from '@/domain/catalogue/skills';
import { Tally } from '@/domain/catalogue/tally';
import type { Area } from '@/domain/vocabulary';

const OWN_AREA_WEIGHT = 1;
const SHARE_OF_BEST_AREA = 0.25;

const usesBySkill = new Map<string, Tally<Area>>();

function usesByArea(skill: Skill): Tally<Area> {
  const known = usesBySkill.get(skill.id);
  if (known) return known;
  const uses = new Tally<Area>();
  for (const { skills, areas } of OCCUPATIONS) {
    if (areas[0] && skills.includes(skill.id)) uses.add(areas[0], 1);
  }
  usesBySkill.set(skill.id, uses);
  return uses;
}

/** The areas where these skills are asked for, best first. Languages and the like fit everywhere and have no say. */
export function areasForSkills(ids: readonly string[]): Area[] {
  const votes = new Tally<Area>();
  for (const skill of findSkills(ids)) {
    if (skill.area === 'other') continue;
    votes.add(skill.area, OWN_AREA_WEIGHT);
    // Squared, so that a skill spread over many areas weighs less than one at home in a single area.
    usesByArea(skill).forEachShare((area, share) => votes.add(area, share * share));
  }
  const ranked = votes.ranked();
  const best = Math.max(...ranked.map((area) => votes.of(area)));
  return ranked.filter((area) => votes.of(area) >= best * SHARE_OF_BEST_AREA);
}

/** A named job tells more about the area than single skills do. */
export function areasOfWork(occupations: Occupation[], skillIds: string[]): Area[] {
  const main = occupations.flatMap(({ areas }) => areas.slice(0, 1));
  return [...new Set([...main, ...areasForSkills(skillIds), ...occupations.flatMap(({ areas }) => areas)])];
}
