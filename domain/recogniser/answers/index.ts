import { AREAS, type Area, type JobTypePreference } from '@/domain/vocabulary';
import { areasForSkills } from '../areas';
import type { Language } from '../languages/language';
import type { MentionFinder } from '../mentions';
import { type Token, tokeniser } from '../stages/tokens';
import { answerPatterns } from './answer-words';
import { choiceReader } from './choices';
import { readFirstNames } from './first-name';
import { type Hours, readHours, readWishedHours } from './hours';
import { placeQueryReader } from './place';
import { readRadiusKm } from './radius';
import { SpokenWords } from './spoken-words';

export interface AnswerReaders {
  /** What an answer means that holds nothing but small words, such as "ja, passt" or "weiß ich nicht". */
  readSmallWords: (text: string) => 'yes' | 'no' | 'unsure' | undefined;
  readFirstNames: (text: string) => string[];
  /** The areas after this answer, given those that were ticked. None if it names none. */
  readAreas: (text: string, ticked: Area[]) => Area[];
  readJobType: (text: string) => JobTypePreference | null;
  /** The hours that a text offers. */
  readHours: (text: string) => Hours;
  readWishedHours: (text: string, wasAsked: boolean) => Hours;
  readPlaceQuery: (text: string) => string;
  readRadiusKm: (text: string) => number | null;
}

export function answerReaders(languages: Language[], findMentions: MentionFinder): AnswerReaders {
  const answerWords = languages.map(({ answers }) => answers);
  const patterns = answerPatterns(answerWords);
  const tokenise = tokeniser(languages);
  const readChoices = choiceReader(patterns, tokenise);

  function readAreas(text: string, ticked: Area[]): Area[] {
    const tokens = tokenise(text);
    const choices = readChoices(
      text,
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
    const choices = readChoices(text, ['flexible', 'mini_job', 'permanent', 'apprenticeship']);
    const is = (isRefused: boolean, ...options: string[]): boolean =>
      choices.some((choice) => choice.isRefused === isRefused && options.includes(choice.option));
    const [refusesFlexible, refusesPermanent] = [is(true, 'flexible', 'mini_job'), is(true, 'permanent')];
    if (refusesFlexible !== refusesPermanent) return refusesFlexible ? 'permanent' : 'flexible';

    const { workloads } = readHours(text, patterns, readChoices);
    const wantsPermanent = is(false, 'permanent', 'apprenticeship');
    const wantsMore = wantsPermanent || workloads.some((workload) => workload !== 'mini_job');
    if (is(false, 'flexible', 'mini_job')) return wantsMore ? 'both' : 'flexible';
    if (SpokenWords.of(text).has(patterns.anything)) return 'both';
    if (wantsPermanent) return 'permanent';
    // Part-time jobs are of both types.
    if (workloads.includes('part_time')) return 'both';
    return wantsMore ? 'permanent' : null;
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
    readHours: (text) => readHours(text, patterns, readChoices),
    readWishedHours: (text, wasAsked) => readWishedHours(text, wasAsked, patterns, readChoices),
    readPlaceQuery: placeQueryReader(patterns, languages),
    readRadiusKm: (text) => readRadiusKm(text, patterns, answerWords),
  };
}
