import { distance } from 'fastest-levenshtein';

const UMLAUT = /[aou]e/;
const MOST_EDITS = 3;
/** The shorter a word, the less it may differ. */
const SHORTEST = { bySound: 4, withSwap: 5, withGap: 7, withWrongLetter: 8, withTwoSlips: 12 };

const sorted = (word: string): string => [...word].sort().join('');

/** The listed words that a typo may stand for, the closest first. */
export function corrections(
  typed: string,
  listed: string[],
  soundOf = (word: string): string => word,
): string[] {
  if (typed.length < SHORTEST.bySound) return [];
  const near = listed.filter(
    (word) => Math.abs(word.length - typed.length) <= MOST_EDITS && distance(typed, word) <= MOST_EDITS,
  );
  const slips = (word: string): number => distance(typed, word);
  const tests: ((word: string) => boolean)[] = [
    // People leave umlauts out, but hardly add one: verfügen is not verfugen.
    (word) => soundOf(word) === soundOf(typed),
    (word) => typed.length >= SHORTEST.withSwap && slips(word) === 2 && sorted(word) === sorted(typed),
    (word) =>
      slips(word) === 1 &&
      // Another last letter makes another word: zeichnen, Zeichner.
      word.slice(0, -1) !== typed.slice(0, -1) &&
      Math.max(word.length, typed.length) >=
        (word.length === typed.length ? SHORTEST.withWrongLetter : SHORTEST.withGap),
    (word) => typed.length >= SHORTEST.withTwoSlips && slips(word) === 2 && word.length !== typed.length,
  ];
  const candidates = near.filter((word) => UMLAUT.test(word) || !UMLAUT.test(typed));
  return tests.map((test) => candidates.filter(test)).find((found) => found.length > 0) ?? [];
}
