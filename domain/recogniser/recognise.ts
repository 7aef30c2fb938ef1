import type { Occupation } from '@/domain/catalogue/occupations';
import { broaderSkills, findSkills, type Skill } from '@/domain/catalogue/skills';
import { Tally } from '@/domain/catalogue/tally';
import type { Area } from '@/domain/vocabulary';
import { areasOfWork } from './areas';
import { buildIndexInSlices, completeIndex, type CatalogueIndex } from './engine/catalogue-index';
import { findMentions, type Mention } from './engine/mentions';
import type { Stance } from './language/scope';

export interface Recognition {
  /** The skills that the text states. */
  skills: Skill[];
  /** The skills that the speaker says they lack or refuse. None of them is in `skills`. */
  denied: Skill[];
  /** The typical skills of the jobs that it names, as offers to tick. None of them is stated or denied. */
  suggested: Skill[];
  /** Best first. Unlike the rest, they include what the speaker only wishes to do. */
  areas: Area[];
  occupations: Occupation[];
}

const FEWEST_OFFERS = 5;
const MOST_OFFERS = 16;

function meanings<Meaning>(mentions: Mention<Meaning>[], ...stances: Stance[]): Meaning[] {
  return [
    ...new Set(mentions.filter(({ stance }) => stances.includes(stance)).map(({ meaning }) => meaning)),
  ];
}

/** What other occupations with these skills also ask for, most frequent first. */
function neighbouringSkills(ids: string[], { occupationsBySkill }: CatalogueIndex): string[] {
  const neighbours = new Tally<string>();
  for (const users of ids.map((id) => occupationsBySkill.get(id) ?? [])) {
    users.forEach(({ skills }) => skills.forEach((id) => neighbours.add(id, 1 / users.length)));
  }
  return neighbours.ranked();
}

function offers(occupations: Occupation[], named: string[], index: CatalogueIndex): Skill[] {
  const typical = new Tally<string>();
  occupations.forEach(({ skills }) => skills.forEach((id, rank) => typical.add(id, 1 / (rank + 1))));
  const ids = typical.ranked();
  const unnamed = (candidates: string[]): Skill[] =>
    findSkills(candidates.filter((id) => !named.includes(id)));
  const own = unnamed(ids);
  if (own.length >= FEWEST_OFFERS) return own.slice(0, MOST_OFFERS);
  return unnamed([...ids, ...broaderSkills(ids), ...neighbouringSkills(ids, index)]).slice(0, FEWEST_OFFERS);
}

/** Reads skills and job titles from free text in German, English or both. */
export function recognise(text: string): Recognition {
  const index = completeIndex();
  const mentions = findMentions(text, index);
  const stated = meanings(mentions.skills, 'claimed');
  const denied = meanings(mentions.skills, 'denied').filter((id) => !stated.includes(id));
  const occupations = meanings(mentions.occupations, 'claimed');
  return {
    skills: findSkills(stated),
    denied: findSkills(denied),
    suggested: offers(occupations, [...stated, ...denied], index),
    areas: areasOfWork(
      meanings(mentions.occupations, 'claimed', 'wished'),
      meanings(mentions.skills, 'claimed', 'wished'),
    ),
    occupations,
  };
}

/** Builds the index in short slices between other work. Without it, the first `recognise` builds it at once. */
export function warmUpRecogniser(): Promise<void> {
  return buildIndexInSlices();
}
