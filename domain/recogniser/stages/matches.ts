import { SKILL_OUTLINES } from '@/domain/catalogue/outline';
import type { Stem } from '../vocabulary/lexicon';
import { AND, type Phrase, type Vocabulary } from '../vocabulary/vocabulary';
import { joinsItems } from './tokens';
import type { Reading, Word } from './words';

/** A stem at its place in the text. */
export interface Piece extends Stem {
  word: Word;
  reading: Reading;
  /** Its place among the stems of its word. */
  at: number;
}

export interface Match {
  phrase: Phrase;
  vocabulary: Vocabulary;
  /** In the order of the phrase's parts. */
  pieces: Piece[];
  /** In the order of the text. */
  words: Word[];
  /** The other words in its stretch of the text. */
  between: Word[];
  score: number;
  isVerbatim: boolean;
  /** It leaves the start of a compound unexplained: "schweißen" in "Titanschweißen". */
  isPartial: boolean;
  /** It takes a word for another one: "Mühle" for "Maschine". */
  isLoose: boolean;
  /** It reaches over an "and" or a comma: "putze … Fenster" in "putze Büros und Fenster". */
  spansList: boolean;
}

const MOST_WORDS_APART = 8;
const MOST_CONTENT_BETWEEN = 3;
const PENALTY = {
  related: 0.3,
  loose: 0.4,
  content: 0.25,
  distance: 0.02,
  reordered: 0.15,
  partial: 0.35,
  pair: 0.03,
};
type Doubts = typeof PENALTY;
const DOUBTS = Object.keys(PENALTY) as (keyof Doubts)[];
const CLAUSE_OPENERS = ['subject', 'auxiliary', 'wish'];
const BONUS = { verbatim: 0.2, word: 0.05 };

export const skillOf = ({ phrase }: Match): string => SKILL_OUTLINES[phrase.meaning]?.id ?? '';

function precedes(a: Piece, b: Piece): boolean {
  return a.word === b.word ? a.at < b.at : a.word.position < b.word.position;
}

function goTogether(a: Piece, b: Piece): boolean {
  if (a.word === b.word) return a !== b && a.reading === b.reading;
  return Math.abs(a.word.position - b.word.position) <= MOST_WORDS_APART;
}

/** The ways to find all parts of a phrase, each as near as can be before or after the last. */
function placements({ parts }: Phrase, pieces: Piece[]): Piece[][] {
  let found: Piece[][] = [[]];
  for (const { family } of parts) {
    const ofFamily = pieces.filter((piece) => piece.family === family);
    found = found.flatMap((placed) => {
      const last = placed.at(-1);
      const fitting = ofFamily.filter((piece) => placed.every((other) => goTogether(piece, other)));
      const before = fitting.filter((piece) => last && precedes(piece, last)).length;
      return (last ? fitting.slice(Math.max(0, before - 1), before + 1) : fitting).map((piece) => [
        ...placed,
        piece,
      ]);
    });
  }
  return found;
}

/** A compound is what its head says: a Kassenzettel is no Kasse. A Hausmeistergehilfe, though, shares that trade. */
function coversHeads({ kind }: Phrase, pieces: Piece[]): boolean {
  const namesTrade = kind === 'title' && pieces.length > 1;
  const addsNothing = ({ kinds }: Stem): boolean =>
    kinds.includes('empty') || (namesTrade && kinds.includes('anyWorker'));
  return pieces.every(
    ({ word, reading, at }) =>
      reading.stems.slice(at + 1).every(addsNothing) ||
      pieces.some((other) => other.word === word && other.at > at),
  );
}

export function isPlace({ position }: Word, text: Word[]): boolean {
  return text[position - (text[position - 1]?.role === 'link' ? 2 : 1)]?.role === 'place';
}

/**
 * Maschinenbau is not Baumaschinen, "Arbeit gemacht" is no Fertigungsarbeit, and "Werkzeuge an der Maschine" are no
 * Werkzeugmaschinen.
 */
function breaksCompound({ parts }: Phrase, pieces: Piece[], text: Word[]): boolean {
  return pieces.some((piece, at) => {
    const next = pieces[at + 1];
    if (!next || parts[at]?.word !== parts[at + 1]?.word) return false;
    return next.word === piece.word
      ? !precedes(piece, next)
      : Boolean(piece.word.is.past) || (precedes(piece, next) && isPlace(next.word, text));
  });
}

/** The "in" of "check in" follows its verb, and opens no place: "checked the doors in a school". */
function misplacesParticle(pieces: Piece[], text: Word[]): boolean {
  const [verb, particle] = pieces.slice(-2).map(({ word }) => word);
  if (!verb || particle?.role !== 'place' || particle.position === verb.position + 1) return false;
  return particle.position < verb.position || text[particle.position + 1]?.role === 'link';
}

/** A bracket starts no new item, nor does a dash in a title: "Einräumen (Regale)", "Kaufmann - Einzelhandel". */
function reachesOverList(phrase: Phrase, words: Word[], between: Word[]): boolean {
  if (phrase.words.includes(AND) && between.every(({ role }) => role !== 'content')) return false;
  const isOneTitle = phrase.kind === 'title' && words[0]?.is.person && !words.at(-1)?.is.person;
  return between.some((word) => joinsItems(word) && word.text !== '(' && !(isOneTitle && word.text === '–'));
}

function doubtsAbout(phrase: Phrase, pieces: Piece[], words: Word[], between: Word[]): Doubts {
  const lacksStart = ({ word, at }: Piece): boolean =>
    at > 0 && !pieces.some((other) => other.word === word && other.at === at - 1);
  return {
    related: pieces.filter((piece, at) => piece.text !== phrase.parts[at]?.text).length,
    loose: words.filter((word) => pieces.some(({ reading }) => word.looseReadings.includes(reading))).length,
    content: between.filter(({ role }) => role === 'content').length,
    distance: between.length,
    reordered: Number(pieces.some((piece, at) => precedes(piece, pieces[at - 1] ?? piece))),
    partial: pieces.filter(lacksStart).length,
    pair: Number(phrase.kind === 'pair'),
  };
}

/** Scores one placement of a phrase, unless it strays too far from the phrase. */
function toMatch(phrase: Phrase, vocabulary: Vocabulary, pieces: Piece[], text: Word[]): Match[] {
  if (!coversHeads(phrase, pieces) || breaksCompound(phrase, pieces, text)) return [];
  if (misplacesParticle(pieces, text)) return [];
  const words = [...new Set(pieces.map(({ word }) => word))].sort((a, b) => a.position - b.position);
  const between = text
    .slice(words[0]?.position, words.at(-1)?.position)
    .filter((word) => !words.includes(word));
  const doubts = doubtsAbout(phrase, pieces, words, between);
  const { related, loose, content, partial } = doubts;
  const [isPartial, isLoose, spreadsCompound] = [partial > 0, loose > 0, words.length > phrase.words.length];
  if (content > MOST_CONTENT_BETWEEN || (related > 0 && pieces.length === 1)) return [];
  // The end of a compound is weak proof, and takes no second doubt: "Abendbrot gemacht" bakes no bread.
  if (partial > 1 || (isPartial && words.length > 1 && related + content + loose > 0)) return [];
  if (isLoose && (phrase.kind === 'title' || loose === words.length || spreadsCompound)) return [];
  const spansList = reachesOverList(phrase, words, between);
  // The halves of a compound stand on one side of a comma: "aus Mehl, Wasser und Hefe mache ich" makes no flour.
  const limits = [...CLAUSE_OPENERS, spreadsCompound && vocabulary.language.compoundJoint && 'comma'];
  if (spansList && between.some(({ role }) => limits.includes(role))) return [];

  const isVerbatim = words.map((word) => word.text).join('') === phrase.words.join('').replaceAll(AND, '');
  const merit = pieces.length + words.length * BONUS.word + Number(isVerbatim) * BONUS.verbatim;
  const score = DOUBTS.reduce((rest, doubt) => rest - doubts[doubt] * PENALTY[doubt], merit);
  return [{ phrase, vocabulary, pieces, words, between, score, isVerbatim, isPartial, isLoose, spansList }];
}

function clausesOf(text: Word[]): Word[][] {
  const clauses: Word[][] = [[]];
  for (const word of text) {
    if (word.role === 'stop') clauses.push([]);
    clauses.at(-1)?.push(word);
  }
  return clauses;
}

/** All phrases whose stems stand close together in a clause, in any order, best first. They may overlap. */
export function findMatches(text: Word[], vocabularies: Vocabulary[]): Match[] {
  const matches = clausesOf(text).flatMap((clause) =>
    vocabularies.flatMap((vocabulary) => {
      const pieces = clause.flatMap((word) =>
        [...word.readings, ...word.looseReadings]
          .filter((reading) => reading.vocabulary === vocabulary)
          .flatMap((reading) => reading.stems.map((stem, at) => ({ ...stem, word, reading, at }))),
      );
      return vocabulary
        .phrasesWithin(new Set(pieces.map(({ family }) => family)))
        .flatMap((phrase) =>
          placements(phrase, pieces).flatMap((placed) => toMatch(phrase, vocabulary, placed, text)),
        );
    }),
  );
  return matches.sort((a, b) => b.score - a.score);
}
