import {
  type Occupation,
  OCCUPATION_OUTLINES,
  occupationsUsing,
  SKILL_OUTLINES,
} from '@/domain/catalogue/outline';
import { Tally } from '@/domain/catalogue/tally';
import type { Area } from '@/domain/vocabulary';
import { isGeneral, type Stem } from '../vocabulary/lexicon';
import type { Vocabulary } from '../vocabulary/vocabulary';
import { isPlace, type Match } from './matches';
import { activityReadings, hasShape, type Reading, type Word } from './words';

export interface Title {
  occupation: Occupation;
  words: Word[];
  /** A workplace like "Lager" names no person. */
  namesPerson: boolean;
  isGuessed: boolean;
  /** How much it tells of the work. */
  weight: number;
}

const VOTE = {
  head: 1.5,
  other: 1,
  general: 0.35,
  throughSkill: 0.5,
  area: 1.5,
  least: 0.9,
  leastShare: 0.05,
};
const WEIGHT = { anyWorker: 0, workplace: 1, vagueJob: 2, trade: 3 };
const MOST_WORDS = 6;

const isVague = (stem: Stem): boolean => isGeneral(stem) || stem.kinds.includes('anyWorker');
const namesPerson = ({ is, role }: Word): boolean => role === 'content' && Boolean(is.person) && !is.everyday;

/** Whether these words follow "als", "ich war", "I am a" and the like. */
export function isOwnJob([first]: Word[], text: Word[]): boolean {
  const before = text.slice(0, first?.position).reverse();
  return Boolean(
    before.find(({ is, role }) => is.beforeOwnJob || !['link', 'filler', 'subject'].includes(role))?.is
      .beforeOwnJob,
  );
}

/** Stems alone would take "Pizza kochen" for "Pizzakoch", so the words must stand together and be no verbs. */
function readsAsTitle(
  { phrase, vocabulary, pieces, words, between, isVerbatim, isPartial, spansList }: Match,
  text: Word[],
): boolean {
  const [first, head] = [words[0], pieces.at(-1)?.word];
  if (!first || !head || spansList || between.some(({ role }) => role === 'content' || role === 'filler'))
    return false;
  if (isPartial && (!head.is.person || pieces.every(isVague))) return false;
  const isAction = hasShape(phrase.words.at(-1) ?? '', 'action', vocabulary);
  const isVerb =
    !head.is.person &&
    text[first.position - 1]?.role === 'subject' &&
    text[first.position - 2]?.role !== 'auxiliary';
  const endsAsListed = isVerbatim || head.text === phrase.words.at(-1);
  const endsInNoun = Boolean(head.is.person) || (isAction === Boolean(head.is.action) && !head.is.verb);
  return isPlace(first, text) || (!isVerb && (endsAsListed || endsInNoun));
}

/** The occupations that a stem points to, through their titles and through the names of their skills. */
function occupationsFor(stem: Stem, vocabulary: Vocabulary): Tally<Occupation> {
  const occupations = new Tally<Occupation>();
  for (const { meaning, parts } of vocabulary.phrasesWith('title', stem)) {
    const occupation = OCCUPATION_OUTLINES[meaning];
    if (occupation) occupations.add(occupation, 1 / parts.length);
  }
  for (const { meaning, parts } of isVague(stem) ? [] : vocabulary.phrasesWith('name', stem)) {
    const id = SKILL_OUTLINES[meaning]?.id ?? '';
    const users = occupationsUsing(id).filter(({ core }) => core.includes(id));
    users.forEach((occupation) =>
      occupations.add(occupation, VOTE.throughSkill / parts.length / users.length),
    );
  }
  return occupations;
}

const knownShare = ({ stems }: Reading): number => stems.filter(({ uses }) => uses > 0).length / stems.length;

/** The occupation closest to a title that the catalogue lacks. Each stem votes for occupations and their areas. */
function guessOccupation(words: Word[], head: Word): Occupation | undefined {
  const votes = new Tally<Occupation>();
  const areaVotes = new Tally<Area | undefined>();
  const backed = new Set<Occupation>();
  const languages = new Tally<Vocabulary>();
  for (const reading of words.flatMap(({ readings }) => readings))
    languages.add(reading.vocabulary, knownShare(reading));
  const stemCount = words.flatMap(({ readings }) => readings[0]?.stems ?? []).length;
  for (const word of words) {
    const [reading] = [...word.readings, ...activityReadings(word)].sort(
      (a, b) => knownShare(b) - knownShare(a) || languages.of(b.vocabulary) - languages.of(a.vocabulary),
    );
    if (!reading) continue;
    const telling: Tally<Occupation>[] = [];
    for (const stem of reading.stems) {
      const occupations = occupationsFor(stem, reading.vocabulary);
      const isHead = word === head && stem === reading.stems.at(-1);
      // A stem that the catalogue uses once proves less than one that it uses often.
      const weight =
        ((isVague(stem) ? VOTE.general : isHead ? VOTE.head : VOTE.other) * occupations.total) /
        (occupations.total + 0.4);
      occupations.forEachShare((occupation, share) => {
        votes.add(occupation, weight * Math.sqrt(share));
        areaVotes.add(occupation.areas[0], weight * share);
      });
      // The head alone would make a "food preparer" a tax preparer.
      if (!isVague(stem) && !(isHead && stemCount > 1)) telling.push(occupations);
    }
    telling[0]?.forEach(
      (occupation) =>
        telling.every((other) => other.of(occupation) >= other.total * VOTE.leastShare && other.total > 0) &&
        backed.add(occupation),
    );
  }
  votes.forEach((occupation) => votes.add(occupation, VOTE.area * areaVotes.of(occupation.areas[0])));
  return votes.ranked().find((occupation) => backed.has(occupation) && votes.of(occupation) >= VOTE.least);
}

/** The words that may belong to one title with this one: no pronoun, auxiliary or punctuation between them. */
function wordsAround(head: Word, text: Word[]): Word[] {
  const belongs = (word?: Word): boolean =>
    Boolean(
      word &&
      ['content', 'link', 'place', 'and'].includes(word.role) &&
      !word.is.beforeOwnJob &&
      !word.is.past,
    );
  let [first, last] = [head.position, head.position];
  while (belongs(text[first - 1]) && head.position - first < MOST_WORDS) first--;
  while (belongs(text[last + 1]) && last - head.position < MOST_WORDS) last++;
  return text.slice(first, last + 1).filter(({ role, is }) => role === 'content' && !is.everyday);
}

function weightOf({ pieces: [first, ...more], words, isPartial }: Match): number {
  if (more.length === 0 && first?.kinds.includes('anyWorker')) return WEIGHT.anyWorker;
  if (!words.some(namesPerson)) return WEIGHT.workplace;
  const isVagueJob = more.length === 0 && first?.kinds.includes('vagueJob');
  return isVagueJob || (!isPartial && words.some(({ isCorrected }) => isCorrected))
    ? WEIGHT.vagueJob
    : WEIGHT.trade;
}

/** "Koch im Pflegeheim" is a cook, and "Helfer, Lager" works in a warehouse. */
export function mostTelling<Named extends Title>(titles: Named[]): Named[] {
  const most = Math.max(...titles.map(({ weight }) => weight));
  return titles.filter(({ weight }) => weight === most);
}

/** The jobs and workplaces that a text names, in its order. An unlisted title counts only where one is to be expected. */
export function findTitles(matches: Match[], text: Word[], isHeading: boolean): Title[] {
  const listed: Match[] = [];
  for (const match of matches) {
    const isFree = !listed.some(({ words }) => words.some((word) => match.words.includes(word)));
    if (match.phrase.kind === 'title' && isFree && readsAsTitle(match, text)) listed.push(match);
  }
  const titles = listed.flatMap((match): Title[] => {
    const { phrase, words } = match;
    const occupation = OCCUPATION_OUTLINES[phrase.meaning];
    return occupation
      ? [
          {
            occupation,
            words,
            namesPerson: words.some(namesPerson),
            isGuessed: false,
            weight: weightOf(match),
          },
        ]
      : [];
  });

  // Many occupations are some "Mechaniker" or "operator", so the words around decide. Not so for "Dachdecker".
  const heads = titles.some(
    (title) =>
      title.weight === WEIGHT.trade ||
      (title.weight === WEIGHT.workplace && !titles.some(({ weight }) => weight === WEIGHT.vagueJob)),
  )
    ? []
    : text.filter(namesPerson);
  for (const head of heads.filter(({ position }) => !heads.some((next) => next.position === position + 1))) {
    const words = wordsAround(head, text);
    const isExpected = isHeading || words[0]?.position === 0 || isOwnJob(words, text);
    const isListed = listed.some(
      (match) => !match.isPartial && words.every((word) => match.words.includes(word)),
    );
    // A "Fahrer für die Kantine" drives.
    const standsAlone =
      text[head.position + 1]?.role === 'link' &&
      words[0] === head &&
      titles.some((title) => title.weight === WEIGHT.vagueJob && title.words.includes(head));
    const occupation = isExpected && !isListed && !standsAlone && guessOccupation(words, head);
    if (occupation)
      titles.unshift({ occupation, words, namesPerson: true, isGuessed: true, weight: WEIGHT.trade });
  }
  return titles.sort((a, b) => (a.words[0]?.position ?? 0) - (b.words[0]?.position ?? 0));
}
