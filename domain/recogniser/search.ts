import { occupationsUsing, SKILL_OUTLINES } from '@/domain/catalogue/outline';
import { Tally } from '@/domain/catalogue/tally';
import { plainSpelling } from './spelling';
import { isOptional, joinsItems, tokeniser } from './stages/tokens';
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

const mayBecomeSmall = (start: string, { language: { roles } }: Vocabulary): boolean =>
  start.length <= 2 || ` ${roles.link} ${roles.place} ${roles.and} ${roles.or}`.includes(` ${start}`);

function rankNames(text: string, vocabulary: Vocabulary, ranks: Tally<string>): void {
  const words = text.match(/[a-z0-9\u00df-\u1fff]+/g);
  if (!words) return;
  const typed = words.map(forgiving).join('.*?');
  const wordStart = new RegExp(`(?:^| )${typed}`);
  const anywhere = words.join('').length < SHORTEST_INSIDE_A_WORD ? wordStart : new RegExp(typed);
  const places: [RegExp, number][] = [
    [new RegExp(`^${typed}$`), WEIGHT.whole],
    [new RegExp(`^${typed}`), WEIGHT.start],
    [wordStart, WEIGHT.wordStart],
  ];
  for (const [skill, name] of vocabulary.scan('name', anywhere)) {
    const id = SKILL_OUTLINES[skill]?.id ?? '';
    const weight = places.find(([pattern]) => pattern.test(name))?.[1] ?? WEIGHT.inside;
    // The less of a name is left to type, the likelier it is meant.
    ranks.add(id, (weight / name.length ** 2) * (1 + occupationsUsing(id).length * WEIGHT.use));
  }
}

/** Finds the skills whose names hold half-typed words, best first. */
export function skillSearch(vocabularies: Vocabulary[]): (query: string) => string[] {
  const readers = vocabularies.map((vocabulary) => [vocabulary, tokeniser([vocabulary.language])] as const);
  return (query) => {
    if (query.length > LONGEST_QUERY) return [];
    const [ranks, withoutLastWord] = [new Tally<string>(), new Tally<string>()];
    for (const [vocabulary, tokenise] of readers) {
      // Names are filed rewritten and without small words, and the last word may be on its way to one.
      const tokens = tokenise(query);
      const last = tokens.pop()?.text ?? '';
      const needed = tokens.filter((token) => !isOptional(token) && !joinsItems(token));
      const before = needed.map(({ text }) => `${text} `).join('');
      for (const words of new Set([plainSpelling(query), before + last])) rankNames(words, vocabulary, ranks);
      if (mayBecomeSmall(last, vocabulary)) rankNames(before, vocabulary, withoutLastWord);
    }
    return [...new Set([...ranks.ranked(), ...withoutLastWord.ranked()])];
  };
}
