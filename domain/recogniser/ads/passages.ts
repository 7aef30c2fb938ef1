import { patternOf } from '../answers/answer-words';
import { plainSpelling } from '../spelling';
import type { AdWords } from './ad-words';

export type AdPatterns = Record<keyof AdWords, (text: string) => boolean>;

export interface Passage {
  text: string;
  tells: 'tasks' | 'demands' | 'plus';
}

const MOST_WORDS_OF_HEADING = 6;
const SENTENCE_END = /([a-zäöüß)]{4}[.!?]|;)\s+/g;

export function adPatterns(languages: AdWords[]): AdPatterns {
  const keys = Object.keys(languages[0] ?? {}) as (keyof AdWords)[];
  const tests = keys.map((key) => {
    const pattern = patternOf(languages.map((words) => words[key]));
    return [key, (text: string) => pattern.test(plainSpelling(text).replace(/[^a-z0-9]+/g, ' '))];
  });
  return Object.fromEntries(tests) as AdPatterns;
}

/** The stretches of a description that tell of the work, of what it takes, or of what would be a plus. */
export function passagesOf(description: string, has: AdPatterns): Passage[] {
  let section: Passage['tells'] | 'otherMatters' | undefined;
  return description
    .replace(SENTENCE_END, '$1\n')
    .split('\n')
    .flatMap((sentence): Passage[] => {
      const [opening = '', afterColon] = sentence.split(':');
      const isListed = /^\s*[-•*–]\s/.test(sentence);
      const mayBeHeading =
        !isListed &&
        (afterColon?.trim() === '' || opening.trim().split(/\s+/).length <= MOST_WORDS_OF_HEADING);
      const heading = (['otherMatters', 'tasks', 'demands'] as const).find((kind) => has[kind](opening));
      if (mayBeHeading)
        section = afterColon?.trim() === '' && has.plus(opening) && !heading ? 'plus' : (heading ?? section);

      const isDemand = has.demanded(sentence) || has.plus(sentence);
      if (
        section === 'otherMatters'
          ? isListed || !isDemand
          : !isDemand && !isListed && has.otherMatters(sentence)
      )
        return [];
      const tells = section === 'plus' || section === 'demands' ? section : isDemand ? 'demands' : 'tasks';
      if (!has.plus(sentence)) return [{ text: sentence, tells }];
      // "Gute Deutschkenntnisse, Englisch von Vorteil" demands the one, but "Excel, SAP von Vorteil" neither.
      return sentence
        .split(/,|\(| [-–] /)
        .map((text) => ({ text, tells: has.demanded(text) && !has.plus(text) ? tells : 'plus' }));
    });
}
