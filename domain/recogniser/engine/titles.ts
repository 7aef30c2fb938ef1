import type { Occupation } from '@/domain/catalogue/occupations';
import { TRAITS } from '../language/everyday-words';
import { GENERAL_ACTIVITIES, GENERAL_PERSONS } from '../language/general-words';
import type { Role } from '../language/grammar';
import { genderless } from '../language/stems';
import type { CatalogueIndex } from './catalogue-index';
import { guessOccupation } from './guess-occupation';
import type { Match } from './matches';
import { isIntroduced, isSomeoneElse, namesPerson, nounGroups } from './persons';
import type { Finding } from './plausibility';
import { likeliestStems, type Word } from './readings';
import { selectMatches } from './select';

export interface Title extends Finding {
  occupation: Occupation;
  /** The word for the person. A workplace like "Lager" has none. */
  head: Word | undefined;
  isGuessed: boolean;
}

const ROLES_INSIDE_A_TITLE: Role[] = ['link', 'place', 'and', 'comma'];
const VERB_ENDING = /(?:en|e|t|ung|ing|ed)$/;
const WAS_THERE = /^(?:war|was|bin)$/;
const MOST_WORDS_IN_HEADING = 8;
const MOST_WORDS_IN_SENTENCE = 4;

function verbEnding(word = ''): string | undefined {
  return VERB_ENDING.exec(genderless(word))?.[0];
}

/** Stems alone would take "Pizza kochen" for "Pizzakoch", so the words must stand together and be no verbs. */
function readsAsTitle(match: Match<Occupation>, text: Word[]): boolean {
  const { phrase, pieces, words, isVerbatim, looseWords, isPartial, spansList } = match;
  const start = words[0]?.position ?? 0;
  const stretch = text.slice(start, words.at(-1)?.position);
  const isUnbroken = stretch.every(
    (word) => words.includes(word) || ROLES_INSIDE_A_TITLE.includes(word.role),
  );
  if (!isUnbroken || looseWords.length > 0 || isPartial || spansList) return false;
  if (isVerbatim || text[start - 1]?.role === 'place') return true;
  const ending = verbEnding(pieces.at(-1)?.word.text);
  return ending === verbEnding(phrase.words.at(-1)) || (ending === undefined && pieces.length > 1);
}

function listedTitles(matches: Match<Occupation>[], text: Word[]): Title[] {
  // Of two overlapping titles, the one that reaches further right holds the head word. Ties keep this order.
  const candidates = matches
    .filter((match) => readsAsTitle(match, text))
    .sort((a, b) => (b.words.at(-1)?.position ?? 0) - (a.words.at(-1)?.position ?? 0));
  return selectMatches(candidates)
    .filter(({ words, ownWords }) => words.length === ownWords.length)
    .map(({ phrase, words }) => {
      const head = words.filter(namesPerson).pop();
      const isSure =
        isIntroduced(words, text) ||
        (head ? !isSomeoneElse(words, text) : text.some((word) => WAS_THERE.test(word.text)));
      return { occupation: phrase.meaning, words, head, isGuessed: false, isSure };
    });
}

/** Many occupations are some "Mechaniker" or "machine operator", so the words around decide. Not so for "Dachdecker". */
function isOpenToModifiers({ words, occupation }: Title, { titles, lexicon }: CatalogueIndex): boolean {
  const stems = words.flatMap((word) => likeliestStems(word, lexicon, words));
  const uses = titles.meaningsOf(stems.at(-1) ?? '');
  const isSharedHead = uses !== undefined && uses.of(occupation) < uses.total / 2;
  return isSharedHead && stems.slice(0, -1).every((stem) => GENERAL_ACTIVITIES.has(stem));
}

function isHeading(group: Word[], text: Word[]): boolean {
  const roleAfter = text[group.length]?.role ?? 'stop';
  return (
    group[0]?.position === 0 && group.length <= MOST_WORDS_IN_HEADING && ['stop', 'comma'].includes(roleAfter)
  );
}

/** The words of an unlisted title, where one is to be expected: as the first line, or after "als" and the like. */
function titleStretch(group: Word[], text: Word[]): Word[] {
  if (isHeading(group, text)) return group;
  if (!isIntroduced(group, text)) return [];
  const isPerson = group.slice(0, MOST_WORDS_IN_SENTENCE).map(namesPerson);
  return group.slice(0, isPerson.findIndex((person, at) => person && !isPerson[at + 1]) + 1);
}

function guessTitle(stretch: Word[], listed: Title[], index: CatalogueIndex): Title[] {
  const head = stretch.filter(namesPerson).pop();
  if (!head) return [];
  const ownTitle = listed.find((title) => title.words.includes(head));
  // In "Maler und Verputzer" the first title is no modifier of the second.
  const isList = stretch.some(({ role }) => role === 'and');
  const others = listed
    .filter((title) => isList && title !== ownTitle && title.head)
    .flatMap((title) => title.words);
  const words = stretch.filter(
    (word) => word.role === 'content' && !others.includes(word) && !TRAITS.has(word.text),
  );
  if (ownTitle && (words.length <= ownTitle.words.length || !isOpenToModifiers(ownTitle, index))) return [];

  const stemsOf = (some: Word[]): string[] =>
    some.flatMap((word) => likeliestStems(word, index.lexicon, words));
  const stems = stemsOf(words);
  if (stems.every((stem) => GENERAL_PERSONS.has(stem))) return [];
  const headIndex = stemsOf(words.slice(0, words.indexOf(head) + 1)).length - 1;
  const occupation = guessOccupation({ stems, headIndex, ofHeadAlone: ownTitle?.occupation }, index);
  return occupation ? [{ occupation, words, head, isGuessed: true, isSure: true }] : [];
}

export function findTitles(matches: Match<Occupation>[], text: Word[], index: CatalogueIndex): Title[] {
  const listed = listedTitles(matches, text);
  const guessed = nounGroups(text).flatMap((group) => guessTitle(titleStretch(group, text), listed, index));
  const guessedWords = new Set(guessed.flatMap(({ words }) => words));
  return [...guessed, ...listed.filter(({ words }) => !words.some((word) => guessedWords.has(word)))];
}
