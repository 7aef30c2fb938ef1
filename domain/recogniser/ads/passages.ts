import { patternOf } from '../answers/answer-words';
import { plainSpelling, wordList } from '../spelling';
import type { AdWords } from './ad-words';

export type AdPatterns = Record<keyof AdWords, (text: string) => boolean>;

export interface Passage {
  text: string;
  tells: 'tasks' | 'demands' | 'plus';
}

const MOST_WORDS_OF_HEADING = 6;
const MOST_WORDS_OF_ITEM = 3;
const SECTIONS = ['otherMatters', 'plus', 'tasks', 'demands'] as const;
const SENTENCE_END = /([a-zäöüß)]{4}[.!?]|;)\s+/g;

const wordCount = (text: string): number => wordList(text).length;

export function adPatterns(languages: AdWords[]): AdPatterns {
  const keys = Object.keys(languages[0] ?? {}) as (keyof AdWords)[];
  const tests = keys.map((key) => {
    const pattern = patternOf(languages.map((words) => words[key]));
    return [key, (text: string) => pattern.test(plainSpelling(text).replace(/[^a-z0-9]+/g, ' '))];
  });
  return Object.fromEntries(tests) as AdPatterns;
}

/** "Gute Deutschkenntnisse, Englisch von Vorteil" demands the one, but "Excel, SAP von Vorteil" neither. */
function splitAtPlus(sentence: string, tells: Passage['tells'], has: AdPatterns): Passage[] {
  if (has.ideally(sentence)) {
    const words = sentence.split(' ');
    const cut = words.findIndex((_, at) => has.ideally(words.slice(Math.max(0, at - 1), at + 1).join(' ')));
    return [
      ...splitAtPlus(words.slice(0, Math.max(0, cut)).join(' '), has.plus(sentence) ? 'plus' : tells, has),
      { text: words.slice(cut + 1).join(' '), tells: 'plus' },
    ];
  }
  if (!has.plus(sentence)) return [{ text: sentence, tells }];
  return sentence.split(/,|\(| [-–] /).map((text, at, clauses) => {
    const isItem =
      wordCount(text) <= MOST_WORDS_OF_ITEM && !has.demanded(text) && clauses.slice(at).some(has.plus);
    return { text, tells: isItem || has.plus(text) ? 'plus' : tells };
  });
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
      if (afterColon?.trim() === '') section = SECTIONS.find((kind) => has[kind](opening));
      else if (!isListed && wordCount(opening) <= MOST_WORDS_OF_HEADING && !has.plus(opening))
        section = SECTIONS.find((kind) => has[kind](opening)) ?? section;
      else if (!isListed && section === 'plus') section = undefined;

      const isDemand = has.demanded(sentence) || has.plus(sentence);
      if (
        section === 'otherMatters'
          ? isListed || !isDemand
          : !isDemand && !isListed && has.otherMatters(sentence)
      )
        return [];
      return splitAtPlus(
        sentence,
        section === 'plus' || section === 'demands' ? section : isDemand ? 'demands' : 'tasks',
        has,
      );
    });
}
