import type { Language } from '../languages/language';
import { plainSpelling } from '../spelling';
import { type AnswerPatterns, patternOf } from './answer-words';
import { SpokenWords } from './spoken-words';

/** Cuts an answer down to its place, under the name that the place search knows. */
export function placeQueryReader(patterns: AnswerPatterns, languages: Language[]): (text: string) => string {
  const endings = languages.flatMap(({ townEnding }) => townEnding ?? []);
  const towns = languages
    .flatMap((language) => Object.entries(language.towns ?? {}))
    .map(([name, ownNames]) => ({ name, pattern: patternOf([plainSpelling(ownNames)]) }));

  function inGerman(word: string): string {
    const bare = endings.reduce((rest, ending) => rest.replace(ending, '$1'), word);
    const spoken = new SpokenWords([bare]);
    return towns.find(({ pattern }) => spoken.has(pattern))?.name ?? bare;
  }

  return (text) =>
    SpokenWords.of(text)
      .without(patterns.greeting, patterns.beforePlace)
      .before(patterns.afterPlace)
      .before(patterns.limiting)
      .before(patterns.able)
      .words.join(' ')
      .replace(/[.,]$/, '')
      // Turkish adds its endings to a name: "Köln'de".
      .replace(/(\S{3})['’][a-zı]+/g, '$1')
      .replace(/[^\s,]+/g, inGerman);
}
