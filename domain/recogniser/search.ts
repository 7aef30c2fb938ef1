import { occupationsUsing, SKILL_OUTLINES } from '@/domain/catalogue/outline';
import { Tally } from '@/domain/catalogue/tally';
import { plainSpelling } from './spelling';
import type { Vocabulary } from './vocabulary/vocabulary';

const SHORTEST_INSIDE_A_WORD = 4;
const LONGEST_QUERY = 60;
const WEIGHT = { whole: 20, start: 1, wordStart: 0.3, inside: 0.05, use: 0.02 };

/** "Küche", "kueche" and "kuche" are the same, and so are "komission" and "kommission". */
function forgiving(word: string): string {
  return word
    .replace(/([aou])e/g, '$1')
    .replace(/(.)\1?/g, (_, letter: string) =>
      'aou'.includes(letter) ? `${letter}{1,2}e?` : `${letter}{1,2}`,
    );
}

/** The skills whose names hold half-typed words, best first. */
export function searchSkills(query: string, vocabularies: Vocabulary[]): string[] {
  const words = plainSpelling(query).match(/[a-z0-9\u00df-\u1fff]+/g) ?? [];
  if (words.length === 0 || query.length > LONGEST_QUERY) return [];
  const typed = words.map(forgiving).join('.*?');
  const wordStart = new RegExp(`(?:^| )${typed}`);
  const anywhere = words.join('').length < SHORTEST_INSIDE_A_WORD ? wordStart : new RegExp(typed);
  const places: [RegExp, number][] = [
    [new RegExp(`^${typed}$`), WEIGHT.whole],
    [new RegExp(`^${typed}`), WEIGHT.start],
    [wordStart, WEIGHT.wordStart],
  ];

  const ranks = new Tally<string>();
  for (const [skill, name] of vocabularies.flatMap((vocabulary) => vocabulary.scan('name', anywhere))) {
    const id = SKILL_OUTLINES[skill]?.id ?? '';
    const weight = places.find(([pattern]) => pattern.test(name))?.[1] ?? WEIGHT.inside;
    // The less of a name is left to type, the likelier it is meant.
    ranks.add(id, (weight / name.length ** 2) * (1 + occupationsUsing(id).length * WEIGHT.use));
  }
  return ranks.ranked();
}
