import type { Occupation } from '@/domain/catalogue/occupations';
import { broaderSkills, findSkills, type Skill } from '@/domain/catalogue/skills';
import { Tally } from '@/domain/catalogue/tally';
import type { Area } from '@/domain/vocabulary';
import { areasOfWork } from './areas';
import { buildIndexInSlices, completeIndex, type CatalogueIndex } from './engine/catalogue-index';
import { findMentions, type Mention } from './engine/mentions';

export interface Recognition {
  /** The skills that the text states. */
  skills: Skill[];
  /** The typical skills of the jobs that it names, as offers to tick. None of them is in `skills`. */
  suggested: Skill[];
  /** Best first. Unlike the rest, they include what the speaker only wishes to do. */
  areas: Area[];
  occupations: Occupation[];
}

const FEWEST_OFFERS = 5;
const MOST_OFFERS = 16;

function claimed<Meaning>(mentions: Mention<Meaning>[]): Meaning[] {
  return notDenied(mentions.filter(({ stance }) => stance !== 'wished'));
}

function notDenied<Meaning>(mentions: Mention<Meaning>[]): Meaning[] {
  return [...new Set(mentions.filter(({ stance }) => stance !== 'denied').map(({ meaning }) => meaning))];
}

/** What other occupations with these skills also ask for, most frequent first. */
function neighbouringSkills(ids: string[], { occupationsBySkill }: CatalogueIndex): string[] {
  const neighbours = new Tally<string>();
  for (const users of ids.map((id) => occupationsBySkill.get(id) ?? [])) {
    users.forEach(({ skills }) => skills.forEach((id) => neighbours.add(id, 1 / users.length)));
  }
  return neighbours.ranked();
}

function offers(occupations: Occupation[], stated: string[], index: CatalogueIndex): Skill[] {
  const typical = new Tally<string>();
  occupations.forEach(({ skills }) => skills.forEach((id, rank) => typical.add(id, 1 / (rank + 1))));
  const ids = typical.ranked();
  const unstated = (candidates: string[]): Skill[] =>
    findSkills(candidates.filter((id) => !stated.includes(id)));
  const own = unstated(ids);
  if (own.length >= FEWEST_OFFERS) return own.slice(0, MOST_OFFERS);
  return unstated([...ids, ...broaderSkills(ids), ...neighbouringSkills(ids, index)]).slice(0, FEWEST_OFFERS);
}

/** Reads skills and job titles from free text in German, English or both. */
export function recognise(text: string): Recognition {
  const index = completeIndex();
  const mentions = findMentions(text, index);
  const stated = claimed(mentions.skills);
  const occupations = claimed(mentions.occupations);
  return {
    skills: findSkills(stated),
    suggested: offers(occupations, stated, index),
    areas: areasOfWork(notDenied(mentions.occupations), notDenied(mentions.skills)),
    occupations,
  };
}

/** Builds the index in short slices between other work. Without it, the first `recognise` builds it at once. */
export function warmUpRecogniser(): Promise<void> {
  return buildIndexInSlices();
}
