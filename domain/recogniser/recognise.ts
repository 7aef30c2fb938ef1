import { withBroaderSkills } from '@/domain/catalogue/broader-skills';
import { type Occupation, occupationsUsing, outlineOf } from '@/domain/catalogue/outline';
import { Tally } from '@/domain/catalogue/tally';
import { type Area, WILLING_TO_LEARN } from '@/domain/vocabulary';
import { areasForSkills } from './areas';
import type { Mentions } from './mentions';
import type { Stance } from './stages/stances';
import { mostTelling } from './stages/titles';
import type { Word } from './stages/words';

export interface Recognition {
  /** What the text says outright. */
  stated: string[];
  /** What the speaker says they lack or refuse. */
  denied: string[];
  /** What else goes with the jobs that it names, licences included. */
  typical: string[];
  /** Those of them that the speaker all but surely has. */
  core: string[];
  /** The areas of the jobs that it names or wishes for. */
  jobAreas: Area[];
  /** Those and the areas of its skills, best first. */
  areas: Area[];
  occupations: Occupation[];
}

const FEWEST_SUGGESTIONS = 5;
const MOST_SUGGESTIONS = 14;

const unique = <Item>(items: Item[]): Item[] => [...new Set(items)];

function withStance<Found extends { stance: Stance }>(found: Found[], wanted: Stance): Found[] {
  return found.filter(({ stance }) => stance === wanted);
}

/** The skills of these jobs, the most typical first, and then those of the jobs next to them. */
function typicalSkills(occupations: Occupation[], without: string[]): string[] {
  const rank = (some: Occupation[]): string[] => {
    const weights = new Tally<string>();
    some.forEach(({ skills }) => skills.forEach((id, at) => weights.add(id, 1 / (at + 1))));
    return weights.ranked().filter((id) => !without.includes(id));
  };
  const own = rank(occupations);
  if (own.length >= FEWEST_SUGGESTIONS) return own;
  const neighbours = occupations.flatMap(({ core }) => core.flatMap(occupationsUsing));
  return unique([...own, ...rank(neighbours)]).slice(0, FEWEST_SUGGESTIONS);
}

/** Asked for their job, many name only its field: "Fernverkehr", "Metallverarbeitung". */
export function occupationOfField(skillId: string): Occupation[] {
  return occupationsUsing(skillId)
    .filter(({ core, areas }) => core.includes(skillId) && areas[0] === outlineOf(skillId)?.area)
    .sort((a, b) => a.core.indexOf(skillId) - b.core.indexOf(skillId))
    .slice(0, 1);
}

/** What a seeker's words say of their skills. */
export function toRecognition({ skills, titles, isBareTerm }: Mentions): Recognition {
  const idsOf = (stance: Stance): string[] => unique(withStance(skills, stance).map(({ id }) => id));
  const stated = idsOf('claimed');
  const denied = idsOf('denied').filter((id) => !stated.includes(id));
  const ofTrade = withBroaderSkills(stated).filter((id) => !outlineOf(id)?.kind);

  const tellsOfOtherWork = (place: Word[]): boolean =>
    withStance(skills, 'claimed').some(
      ({ id, words }) => ofTrade.includes(id) && !words.every((word) => place.includes(word)),
    );

  const claimed = withStance(titles, 'claimed');
  // Whoever cleaned in a restaurant was no waiter, and whoever was at the doctor's no doctor.
  const held = mostTelling(claimed)
    .filter(
      ({ namesPerson, occupation, words }) =>
        namesPerson ||
        (!tellsOfOtherWork(words) && !words.some(({ is }) => is.person)) ||
        ofTrade.some((id) => occupation.core.includes(id)),
    )
    .map(({ occupation }) => occupation);
  const isField = isBareTerm && titles.length === 0 && stated.length === 1;
  const occupations = isField
    ? stated.flatMap(occupationOfField)
    : unique([...held, ...claimed.map(({ occupation }) => occupation)]);

  const wished = withStance(titles, 'wished').map(({ occupation }) => occupation);
  // Whoever asks for an apprenticeship, or only for work that they have not done, wants to learn.
  const wishesOnly = held.length + ofTrade.length === 0 && wished.length + idsOf('wished').length > 0;
  const toLearn = wishesOnly || idsOf('wished').includes(WILLING_TO_LEARN) ? [WILLING_TO_LEARN] : [];
  const named = [...stated, ...denied];
  const core = unique([...held.flatMap((occupation) => occupation.core), ...toLearn]).filter(
    (id) => !named.includes(id),
  );
  const jobs = [...held, ...wished, ...occupations];
  const jobAreas = unique([...jobs.flatMap(({ areas }) => areas), ...areasForSkills(idsOf('wished'))]);
  return {
    stated,
    denied,
    core,
    typical: unique([...core, ...typicalSkills(occupations, named).slice(0, MOST_SUGGESTIONS)]),
    jobAreas,
    areas: unique([
      ...jobs.flatMap(({ areas }) => areas.slice(0, 1)),
      ...areasForSkills(stated),
      ...jobAreas,
    ]),
    occupations,
  };
}
