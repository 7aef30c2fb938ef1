import { findStances } from '../stages/stances';
import type { Token } from '../stages/tokens';
import type { AnswerPatterns } from './answer-words';

/** Which options a text names, and which of them it rules out. */
export type ChoiceReader = <Option extends keyof AnswerPatterns>(
  text: string,
  options: Option[],
) => { option: Option; words: Token[]; isRefused: boolean }[];

const MOST_WORDS = 3;

export function choiceReader(patterns: AnswerPatterns, tokenise: (text: string) => Token[]): ChoiceReader {
  return (text, options) => {
    const tokens = tokenise(text);
    const named = tokens.flatMap((_, at) => {
      const rest = tokens
        .slice(at, at + MOST_WORDS)
        .map((token) => token.text)
        .join(' ');
      return options.flatMap((option) => {
        const found = patterns[option].exec(rest);
        return found?.index === 0
          ? [{ option, words: tokens.slice(at, at + found[0].split(' ').length) }]
          : [];
      });
    });
    const stanceOf = findStances(named, tokens);
    return named.map((choice) => ({ ...choice, isRefused: stanceOf(choice) === 'denied' }));
  };
}
