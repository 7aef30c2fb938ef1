import type { Occupation } from '@/domain/catalogue/occupations';
import { Tally } from '@/domain/catalogue/tally';
import type { Area } from '@/domain/vocabulary';
import { GENERAL_ACTIVITIES, GENERAL_PERSONS } from '../language/general-words';
import { activityOf } from '../language/stems';
import type { CatalogueIndex } from './catalogue-index';

const WEIGHT = { head: 1.5, modifier: 1, farModifier: 0.7, general: 0.35 };
const WEIGHT_OF_SKILL_WORDS = 0.5;
const WEIGHT_OF_ACTIVITY = 0.3;
const WEIGHT_OF_AREA = 1.5;
const HEAD_START = 0.2;

/** The occupations that a stem points to, through their titles and through the words for their skills. */
function occupationsFor(
  stem: string,
  { titles, skills, occupationsBySkill }: CatalogueIndex,
): Tally<Occupation> {
  const occupations = new Tally<Occupation>();
  for (const [form, weight] of [
    [stem, 1],
    [activityOf(stem), WEIGHT_OF_ACTIVITY],
  ] as const) {
    if (form === undefined) continue;
    titles.meaningsOf(form)?.forEach((occupation, uses) => occupations.add(occupation, weight * uses));
    if (GENERAL_PERSONS.has(stem)) break;
    skills.meaningsOf(form)?.forEach((id, uses) => {
      const users = occupationsBySkill.get(id) ?? [];
      const each = (weight * uses * WEIGHT_OF_SKILL_WORDS) / Math.sqrt(users.length);
      users.forEach((occupation) => occupations.add(occupation, each / (occupation.skills.indexOf(id) + 1)));
    });
  }
  return occupations;
}

function weightOf(stem: string, stepsFromHead: number): number {
  if (GENERAL_PERSONS.has(stem) || GENERAL_ACTIVITIES.has(stem)) return WEIGHT.general;
  if (stem === 'OPERATOR') return WEIGHT.farModifier;
  if (stepsFromHead === 0) return WEIGHT.head;
  return stepsFromHead === 1 ? WEIGHT.modifier : WEIGHT.farModifier;
}

interface UnlistedTitle {
  stems: string[];
  headIndex: number;
  /** What the head means without the words around it, if the catalogue lists that. */
  ofHeadAlone: Occupation | undefined;
}

/** The occupation closest to a title that the catalogue lacks. Each stem votes for occupations and their areas. */
export function guessOccupation(
  { stems, headIndex, ofHeadAlone }: UnlistedTitle,
  index: CatalogueIndex,
): Occupation | undefined {
  const votes = new Tally<Occupation>();
  const areaVotes = new Tally<Area | undefined>();
  if (ofHeadAlone) votes.add(ofHeadAlone, HEAD_START);
  stems.forEach((stem, at) => {
    const occupations = occupationsFor(stem, index);
    // A stem that the catalogue uses once proves less than one that it uses often.
    const weight = (weightOf(stem, Math.abs(headIndex - at)) * occupations.total) / (occupations.total + 0.4);
    occupations.forEachShare((occupation, share) => {
      votes.add(occupation, weight * Math.sqrt(share));
      areaVotes.add(occupation.areas[0], weight * share);
    });
  });
  votes.forEach((occupation) => votes.add(occupation, WEIGHT_OF_AREA * areaVotes.of(occupation.areas[0])));
  return votes.ranked()[0];
}
