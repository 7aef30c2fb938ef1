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
  /** It reaches over an "and" or a comma: "putze … Fenster" in "putze Büros und Fenster". */
  spansList: boolean;
}

const MOST_WORDS_APART = 8;
const MOST_CONTENT_BETWEEN = 3;
const PENALTY = {
  relatedWord: 0.3,
  content: 0.25,
  distance: 0.02,
  reordered: 0.15,
  partial: 0.35,
  pair: 0.03,
};
const CLAUSE_OPENERS = ['subject', 'auxiliary', 'wish'];
const BONUS = { verbatim: 0.2, word: 0.05 };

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

/** A compound is what its head says: a Kassenzettel is no Kasse. */
function coversHeads(pieces: Piece[]): boolean {
  return pieces.every(
    ({ word, reading, at }) =>
      reading.stems.slice(at + 1).every(({ kinds }) => kinds.includes('empty')) ||
      pieces.some((other) => other.word === word && other.at > at),
  );
}

export function isPlace({ position }: Word, text: Word[]): boolean {
  return text[position - (text[position - 1]?.role === 'link' ? 2 : 1)]?.role === 'place';
}

/** "Werkzeuge an der Maschine" are no Werkzeugmaschinen, and Maschinenbau is not Baumaschinen. */
function breaksCompound({ parts }: Phrase, pieces: Piece[], text: Word[]): boolean {
  return pieces.some((piece, at) => {
    const next = pieces[at + 1];
    if (!next || parts[at]?.word !== parts[at + 1]?.word) return false;
    return next.word === piece.word
      ? !precedes(piece, next)
      : precedes(piece, next) && isPlace(next.word, text);
  });
}

/** Scores one placement of a phrase, unless it strays too far from the phrase. */
function toMatch(phrase: Phrase, vocabulary: Vocabulary, pieces: Piece[], text: Word[]): Match[] {
  if (!coversHeads(pieces) || breaksCompound(phrase, pieces, text)) return [];
  const words = [...new Set(pieces.map(({ word }) => word))].sort((a, b) => a.position - b.position);
  const between = text
    .slice(words[0]?.position, words.at(-1)?.position)
    .filter((word) => !words.includes(word));
  const related = pieces.filter((piece, at) => piece.text !== phrase.parts[at]?.text).length;
  const content = between.filter(({ role }) => role === 'content').length;
  const partial = pieces.filter(
    ({ word, at }) => at > 0 && !pieces.some((other) => other.word === word && other.at === at - 1),
  ).length;
  if (content > MOST_CONTENT_BETWEEN || (related > 0 && pieces.length === 1)) return [];
  // The end of a compound is weak proof, and takes no second doubt: "Abendbrot gemacht" bakes no bread.
  if (partial > 1 || (partial > 0 && words.length > 1 && related + content > 0)) return [];

  const isVerbatim = words.map((word) => word.text).join('') === phrase.words.join('').replaceAll(AND, '');
  const isReordered = pieces.some((piece, at) => precedes(piece, pieces[at - 1] ?? piece));
  const score =
    pieces.length +
    words.length * BONUS.word +
    Number(isVerbatim) * BONUS.verbatim -
    related * PENALTY.relatedWord -
    content * PENALTY.content -
    between.length * PENALTY.distance -
    Number(isReordered) * PENALTY.reordered -
    partial * PENALTY.partial -
    Number(phrase.kind === 'pair') * PENALTY.pair;
  // A bracket starts no new item: "Einräumen (Regale)" is one.
  const spansList =
    !(phrase.words.includes(AND) && content === 0) &&
    between.some((word) => joinsItems(word) && word.text !== '(');
  if (spansList && between.some(({ role }) => CLAUSE_OPENERS.includes(role))) return [];
  return [
    { phrase, vocabulary, pieces, words, between, score, isVerbatim, isPartial: partial > 0, spansList },
  ];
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
        word.readings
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
