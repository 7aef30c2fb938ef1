import { LIMITS } from '@/domain/limits';
import { plainSpelling, wordList } from '../spelling';
import type { AnswerPatterns } from './answer-words';
import { SpokenWords } from './spoken-words';

const NO_LETTER =
  /[\s!-&(-,./-@[-_{-¿\u2000-\u2018\u201a-\u2bff\u3000-\u303f\ud800-\udfff\ufe0f]+|^['-]+|['-]+$/g;
const MOST_WORDS = 3;

/** These are no first name without the word that follows. */
const FIRST_HALVES = new Set(wordList('abd abdul abdel abdal abdur abdus abu al el thi van عبد ابو'));

function withCapitals(word: string): string {
  const hasOwnCapitals = word !== word.toLowerCase() && word !== word.toUpperCase();
  return hasOwnCapitals ? word : word.toLowerCase().replace(/(?:^|-)./g, (start) => start.toUpperCase());
}

/** What the first name may be, the shortest first. A second word may belong to it, or be a surname to keep private. */
export function readFirstNames(text: string, patterns: AnswerPatterns): string[] {
  const answer = SpokenWords.of(text).without(patterns.greeting);
  const cued = [patterns.beforeName, patterns.beforeSelf].map((cue) => answer.after(cue));
  const words = (cued.find((rest) => rest?.words.length) ?? answer)
    .without(patterns.nameTitle)
    .before(patterns.noName)
    .before(patterns.beforeName)
    .words.map((word) => word.replace(NO_LETTER, ''))
    .filter(Boolean)
    .slice(0, MOST_WORDS)
    .map(withCapitals);
  return words
    .flatMap((word, at) =>
      FIRST_HALVES.has(plainSpelling(word)) && at < words.length - 1 ? [] : words.slice(0, at + 1).join(' '),
    )
    .filter((name) => name.length <= LIMITS.firstName.max);
}
