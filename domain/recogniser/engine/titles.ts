import type { Occupation } from '@/domain/catalogue/occupations';
import { EVERYDAY_WORDS } from '../language/everyday-words';
import { GENERAL_PERSONS } from '../language/general-words';
import { activityOf, genderless } from '../language/stems';
import type { CatalogueIndex } from './catalogue-index';
import { guessOccupation } from './guess-occupation';
import type { Match } from './matches';
import { likeliestStems, type Word } from './readings';
import { selectMatches } from './select';

export interface Title {
  occupation: Occupation;
  words: Word[];
  /** The word for the person. A workplace like "Lager" has none. */
  head: Word | undefined;
  isGuessed: boolean;
}

const PERSON_ENDING =
  /(?:..[^i]er|ierer|shier|zier|rrier|telier|rtier|.[st]or|ist|ista|[^r]ant|orant|[^m]ent|eur|euse|oer|ian|ess|aer|ary|^koch|^bot|wirt|schmied|clerk|cook|chef|mason|guard|smith|wright|mechan|host|maid|nurs|mann|man)$/i;
const THING_ENDING =
  /(?:lager|center|zimmer|wasser|fenster|theater|computer|container|water|paper|counter|order|plant|press|motor)$/i;
const VERB_ENDING = /(?:en|e|t|ung|ing|ed)$/;
const INTRODUCES_TITLE = /^(?:als|bin|war|beruf|gelernter?|ausgebildeter?|zum|zur|as|was|am|been)$/;
const MOST_WORDS_IN_TITLE = 7;

function headStems({ readings }: Word): string[] {
  return readings.flatMap((reading) => reading.slice(-1));
}

function namesPerson(word: Word): boolean {
  if (word.role !== 'content' || EVERYDAY_WORDS.has(word.text)) return false;
  return headStems(word).some(
    (stem) => GENERAL_PERSONS.has(stem) || (PERSON_ENDING.test(stem) && !THING_ENDING.test(stem)),
  );
}

/** Stems alone would take "Pizza kochen" for "Pizzakoch", so the words must stand together and be no verbs. */
function readsAsTitle(
  { phrase, pieces, words, isVerbatim, isPartial, spansList }: Match<Occupation>,
  text: Word[],
): boolean {
  const stretch = text.slice(words[0]?.position, words[words.length - 1]?.position);
  const isUnbroken = stretch.every(
    (word) => words.includes(word) || ['link', 'place', 'and', 'comma'].includes(word.role),
  );
  if (!isUnbroken || isPartial || spansList) return false;
  const endingOf = (word = ''): string | undefined => VERB_ENDING.exec(genderless(word))?.[0];
  const ending = endingOf(pieces[pieces.length - 1]?.word.text);
  const isAfterPlace = text[(words[0]?.position ?? 0) - 1]?.role === 'place';
  return (
    isVerbatim ||
    isAfterPlace ||
    ending === undefined ||
    ending === endingOf(phrase.words[phrase.words.length - 1])
  );
}

/** The stretches of a text that could each be one title: no pronoun, auxiliary or punctuation inside. */
function nounGroups(text: Word[]): Word[][] {
  const groups: Word[][] = [[]];
  for (const word of text) {
    const group = groups[groups.length - 1] ?? [];
    const continues = ['and', 'link', 'place'].includes(word.role) && !INTRODUCES_TITLE.test(word.text);
    if (word.role === 'content' || (continues && group.length > 0)) group.push(word);
    else if (group.length > 0) groups.push([]);
  }
  return groups.filter((group) => group.length > 0);
}

function isIntroduced(first: Word, text: Word[]): boolean {
  const before = text.slice(Math.max(0, first.position - 3), first.position).reverse();
  const cue = before.find(
    ({ text: word, role }) => INTRODUCES_TITLE.test(word) || (role !== 'link' && role !== 'filler'),
  );
  return cue !== undefined && cue.role !== 'place' && INTRODUCES_TITLE.test(cue.text);
}

/** Looks for an unlisted title where one is to be expected: as the first line, or after "als" and the like. */
function guessTitle(group: Word[], listed: Title[], text: Word[], index: CatalogueIndex): Title | undefined {
  const [first] = group;
  if (!first) return undefined;
  const roleAfter = text[first.position + group.length]?.role ?? 'stop';
  const isHeading =
    first.position === 0 && group.length <= MOST_WORDS_IN_TITLE && ['stop', 'comma'].includes(roleAfter);
  if (!isHeading && !isIntroduced(first, text)) return undefined;

  const persons = group.slice(0, isHeading ? undefined : 4).filter(namesPerson);
  const head = isHeading
    ? persons[persons.length - 1]
    : persons.find((word) => !persons.some(({ position }) => position === word.position + 1));
  if (!head) return undefined;
  const untilHead = group.slice(0, group.indexOf(head) + 1);
  const ownTitle = listed.find((title) => title.words.includes(head));
  // In "Maler und Verputzer" the first title is no modifier of the second.
  const isList = untilHead.some(({ role }) => role === 'and');
  const others = listed
    .filter((title) => isList && title !== ownTitle && title.head)
    .flatMap((title) => title.words);
  const words = (isHeading ? group : untilHead).filter(
    (word) => word.role === 'content' && !others.includes(word),
  );
  if (ownTitle && (words.length === ownTitle.words.length || !isOpenToModifiers(ownTitle, index)))
    return undefined;

  const stemsOf = (some: Word[]): string[] => some.flatMap((word) => titleStems(word, index));
  const stems = stemsOf(words);
  if (!stems.some((stem) => !GENERAL_PERSONS.has(stem))) return undefined;
  const headIndex = stemsOf(words.slice(0, words.indexOf(head) + 1)).length - 1;
  const occupation = guessOccupation(stems, headIndex, index);
  return occupation && { occupation, words, head, isGuessed: true };
}

function titleStems(word: Word, { lexicon }: CatalogueIndex): string[] {
  const agent = word.readings.find(
    (stems) => stems.length === 1 && lexicon.hasStem(activityOf(stems.join('')) ?? ''),
  );
  const isKnown = headStems(word).some((stem) => lexicon.hasStem(stem));
  return !isKnown && agent ? agent : likeliestStems(word, lexicon);
}

/** "Mechaniker" is the head of many occupations' titles, so the words around it decide. "Dachdecker" is not. */
function isOpenToModifiers({ words, occupation }: Title, { titles }: CatalogueIndex): boolean {
  const stems = words.flatMap(({ readings }) => readings[0] ?? []);
  const uses = stems.length === 1 ? titles.meaningsOf(stems.join('')) : undefined;
  return uses !== undefined && uses.of(occupation) < uses.total / 2;
}

export function findTitles(matches: Match<Occupation>[], text: Word[], index: CatalogueIndex): Title[] {
  const candidates = matches.filter((match) => readsAsTitle(match, text));
  // Of two overlapping titles, the one that reaches further right holds the head word.
  const listed = selectMatches(
    candidates.map((match) => ({
      ...match,
      score: match.score + (match.words[match.words.length - 1]?.position ?? 0) / 1000,
    })),
  )
    .filter(({ words, ownWords }) => words.length === ownWords.length)
    .map(({ phrase, words }) => ({
      occupation: phrase.meaning,
      words,
      head: words.filter(namesPerson).pop(),
      isGuessed: false,
    }));
  const guessed = nounGroups(text).flatMap((group) => guessTitle(group, listed, text, index) ?? []);
  const guessedWords = new Set(guessed.flatMap(({ words }) => words));
  return [...guessed, ...listed.filter(({ words }) => !words.some((word) => guessedWords.has(word)))];
}
