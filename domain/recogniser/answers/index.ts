import { AREAS, type Area, type JobTypePreference } from '@/domain/vocabulary';
import { areasForSkills } from '../areas';
import type { Language } from '../languages/language';
import type { MentionFinder } from '../mentions';
import { findStances } from '../stages/stances';
import { type Token, tokeniser } from '../stages/tokens';
import { answerPatterns, type AnswerWords } from './answer-words';
import { readFirstNames } from './first-name';
import { readRadiusKm } from './radius';
import { SpokenWords } from './spoken-words';

export interface AnswerReaders {
  /** What an answer means that holds nothing but small words, such as "ja, passt" or "weiß ich nicht". */
  readSmallWords: (text: string) => 'yes' | 'no' | 'unsure' | undefined;
  readFirstNames: (text: string) => string[];
  /** The areas after this answer, given those that were ticked. None if it names none. */
  readAreas: (text: string, ticked: Area[]) => Area[];
  readJobType: (text: string) => JobTypePreference | null;
  readPlaceQuery: (text: string) => string;
  readRadiusKm: (text: string) => number | null;
}

interface Choice<Option> {
  option: Option;
  words: Token[];
  isRefused: boolean;
}

export function answerReaders(languages: Language[], findMentions: MentionFinder): AnswerReaders {
  const answerWords = languages.map(({ answers }) => answers);
  const patterns = answerPatterns(answerWords);
  const tokenise = tokeniser(languages);

  /** Which options an answer names, and which of them it rules out. */
  function readChoices<Option extends keyof AnswerWords>(
    tokens: Token[],
    options: Option[],
  ): Choice<Option>[] {
    const named = tokens.flatMap((_, at) => {
      const rest = tokens
        .slice(at, at + 3)
        .map(({ text }) => text)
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
  }

  function readAreas(text: string, ticked: Area[]): Area[] {
    const tokens = tokenise(text);
    const choices = readChoices(
      tokens,
      AREAS.map((area) => `area.${area}` as const),
    );
    // An area's own name means that area alone, whatever jobs and skills share the word.
    const isOther = ({ words }: { words: Token[] }): boolean =>
      !words.every((word) => choices.some((choice) => choice.words.some((own) => own.text === word.text)));
    const { skills, titles } = findMentions(text, 'title');
    const named = [
      ...AREAS.flatMap((area) =>
        choices
          .filter(({ option }) => option === `area.${area}`)
          .map(({ isRefused }) => ({ areas: [area], isRefused })),
      ),
      ...[...titles, ...skills].filter(isOther).map((found) => ({
        areas: 'id' in found ? areasForSkills([found.id]) : found.occupation.areas,
        isRefused: found.stance === 'denied',
      })),
    ];
    const wanted = named.flatMap(({ areas, isRefused }) => (isRefused ? [] : areas));
    const refused = named.flatMap(({ areas, isRefused }) => (isRefused ? areas.slice(0, 1) : []));
    const words = SpokenWords.of(text);
    const allowed = AREAS.filter((area) => !refused.includes(area));
    if (wanted.length === 0 && words.has(patterns.anything)) return allowed;
    if (wanted.length + refused.length === 0) return [];
    const keepsTicked =
      wanted.length === 0 ||
      words.has(patterns.also) ||
      tokens[0]?.role === 'and' ||
      words.without(patterns.yes) !== words;
    const areas = [...new Set([...(keepsTicked ? ticked : []), ...wanted])].filter((area) =>
      allowed.includes(area),
    );
    return areas.length > 0 ? areas : allowed;
  }

  function readJobType(text: string): JobTypePreference | null {
    const choices = readChoices(tokenise(text.replace(/%/g, ' prozent ')), [
      'flexible',
      'permanent',
      'fullTime',
      'partTime',
    ]);
    const is = (isRefused: boolean, ...options: string[]): boolean =>
      choices.some((choice) => choice.isRefused === isRefused && options.includes(choice.option));
    const wants = (...options: string[]): boolean => is(false, ...options);
    const [refusesFlexible, refusesPermanent] = [is(true, 'flexible'), is(true, 'permanent')];
    if (refusesFlexible !== refusesPermanent) return refusesFlexible ? 'permanent' : 'flexible';
    if (wants('flexible')) return wants('permanent', 'fullTime', 'partTime') ? 'both' : 'flexible';
    if (SpokenWords.of(text).has(patterns.anything)) return 'both';
    if (wants('permanent')) return 'permanent';
    // Part-time jobs are of both types.
    if (wants('partTime') || is(true, 'fullTime')) return 'both';
    return wants('fullTime') ? 'permanent' : null;
  }

  return {
    readSmallWords: (text) =>
      (['yes', 'no', 'unsure'] as const).find((meaning) => {
        const words = SpokenWords.of(text);
        return words.words.length > 0 && words.without(patterns[meaning]).words.length === 0;
      }),
    readFirstNames: (text) => readFirstNames(text, patterns),
    readAreas,
    readJobType,
    readPlaceQuery: (text) =>
      SpokenWords.of(text)
        .without(patterns.greeting, patterns.beforePlace)
        .before(patterns.afterPlace)
        .words.join(' ')
        .replace(/[.,]$/, ''),
    readRadiusKm: (text) => readRadiusKm(text, patterns, answerWords),
  };
}
