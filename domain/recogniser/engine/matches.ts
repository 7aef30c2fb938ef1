import { familyOf } from '../language/families';
import { EMPTY_HEADS } from '../language/general-words';
import { genderless, isEnglishStem } from '../language/stems';
import { append } from './append';
import type { Phrase, PhraseBook } from './phrase-book';
import type { Reading, Word } from './readings';

/** A stem at its place in the text. */
export interface Piece {
  stem: string;
  word: Word;
  reading: Reading;
  indexInReading: number;
}

export interface Match<Meaning> {
  phrase: Phrase<Meaning>;
  /** In the order of the phrase's parts. */
  pieces: Piece[];
  /** In the order of the text. */
  words: Word[];
  score: number;
  isVerbatim: boolean;
  /** It leaves the start of a compound unexplained: "schweißen" in "Titanschweißen". */
  isPartial: boolean;
  /** It reaches over an "and" or a comma: "putze … Fenster" in "putze Büros und Fenster". */
  spansList: boolean;
  spansPreposition: boolean;
  /** Those of its words that say where something happens: "Zug" in "im Zug kontrolliert". */
  places: Word[];
}

const PREPOSITION = /^(?:fuer|beim?|aus|for|at|from)$/;
const ARTICLE = /^(?:de[mnr]|eine[mr]|the|a)$/;
const MOST_WORDS_APART = 8;
const MOST_CONTENT_BETWEEN = 3;
const PENALTY = {
  relatedWord: 0.3,
  wordBetween: 0.25,
  distance: 0.02,
  reordered: 0.15,
  partial: 0.35,
  skippedStem: 0.3,
  laterReading: 0.01,
  paired: 0.03,
  modifier: 0.25,
};
const BONUS = { verbatim: 0.2, word: 0.05 };

/** The pieces of each clause, by their family. */
function clausesOf(words: Word[]): Map<string, Piece[]>[] {
  let pieces = new Map<string, Piece[]>();
  const clauses = [pieces];
  for (const word of words) {
    if (word.role === 'stop') {
      pieces = new Map();
      clauses.push(pieces);
    }
    for (const reading of word.readings) {
      reading.forEach((stem, indexInReading) =>
        append(pieces, familyOf(stem), { stem, word, reading, indexInReading }),
      );
    }
  }
  return clauses;
}

function precedes(a: Piece, b: Piece): boolean {
  return a.word === b.word ? a.indexInReading < b.indexInReading : a.word.position < b.word.position;
}

function goTogether(a: Piece, b: Piece): boolean {
  if (a.word === b.word) return a !== b && a.reading === b.reading;
  return Math.abs(a.word.position - b.word.position) <= MOST_WORDS_APART;
}

/** Every way to find all parts of a phrase near each other. */
function placements(phrase: Phrase<unknown>, available: Map<string, Piece[]>): Piece[][] {
  let found: Piece[][] = [[]];
  for (const { family } of phrase.parts) {
    found = found.flatMap((placed) => {
      const fitting = (available.get(family) ?? []).filter((piece) =>
        placed.every((other) => goTogether(piece, other)),
      );
      return nearestOnEachSide(fitting, placed[placed.length - 1]).map((piece) => [...placed, piece]);
    });
  }
  return found;
}

function nearestOnEachSide(pieces: Piece[], anchor: Piece | undefined): Piece[] {
  if (!anchor) return pieces;
  const countBefore = pieces.filter((piece) => precedes(piece, anchor)).length;
  return pieces.slice(Math.max(0, countBefore - 1), countBefore + 1);
}

/** A compound is what its head says: a Kassenzettel is no Kasse. */
function coversHeads(pieces: Piece[]): boolean {
  return pieces.every(({ word, reading, indexInReading }) => {
    const next = reading[indexInReading + 1];
    if (next === undefined || reading.slice(indexInReading + 1).every((stem) => EMPTY_HEADS.has(stem)))
      return true;
    return pieces.some((other) => other.word === word && other.indexInReading > indexInReading);
  });
}

/** "Glastechnik" is a worse match for "Glasfasertechnik" than "Glasfaser" is. */
function skipsStem(pieces: Piece[]): boolean {
  return pieces.some(({ word, indexInReading }, at) => {
    const next = pieces[at + 1];
    return next?.word === word && next.indexInReading > indexInReading + 1;
  });
}

/** What is processed in "processed customer orders" is the orders. */
function endsInModifier(pieces: Piece[], text: Word[]): boolean {
  const last = pieces.at(-1);
  if (!last || pieces.length === 1 || !isEnglishStem(last.stem) || /(?:s|ing|ed)$/.test(last.word.text))
    return false;
  const next = text[last.word.position + 1];
  return next?.role === 'content' && next.text.endsWith('s') && !pieces.some(({ word }) => word === next);
}

/** A bracket starts no new item: "Einräumen (Regale)" is one. */
function separatesItems({ role, text }: Word): boolean {
  return role === 'and' || (role === 'comma' && text !== '(');
}

function isPlace({ position }: Word, text: Word[]): boolean {
  const hasArticle = ARTICLE.test(text[position - 1]?.text ?? '');
  return text[position - (hasArticle ? 2 : 1)]?.role === 'place';
}

function judge<Meaning>(phrase: Phrase<Meaning>, pieces: Piece[], text: Word[]): Match<Meaning> | undefined {
  const words = [...new Set(pieces.map(({ word }) => word))].sort((a, b) => a.position - b.position);
  const positions = words.map(({ position }) => position);
  const between = text
    .slice(Math.min(...positions), Math.max(...positions))
    .filter((word) => !words.includes(word));
  const contentBetween = between.filter(({ role }) => role === 'content').length;
  const related = pieces.filter(({ stem }, at) => stem !== phrase.parts[at]?.stem).length;
  if (contentBetween > MOST_CONTENT_BETWEEN || (pieces.length === 1 && related > 0) || !coversHeads(pieces))
    return undefined;

  let isReordered = false;
  for (const [at, piece] of pieces.entries()) {
    const next = pieces[at + 1];
    if (!next) break;
    const isOneCompound = phrase.parts[at]?.word === phrase.parts[at + 1]?.word;
    if (precedes(piece, next)) {
      // "Werkzeuge an der Maschine" are no Werkzeugmaschinen.
      if (isOneCompound && next.word !== piece.word && isPlace(next.word, text)) return undefined;
      continue;
    }
    // Maschinenbau is not Baumaschinen.
    if (isOneCompound && next.word === piece.word) return undefined;
    isReordered = true;
  }

  const isVerbatim =
    words.map((word) => genderless(word.text)).join('') === phrase.words.map(genderless).join('');
  const partialWords = words.length - pieces.filter(({ indexInReading }) => indexInReading === 0).length;
  const isPartial = partialWords > 0;
  // The end of a compound is weak proof, and takes no second doubt: "Abendbrot gemacht" bakes no bread.
  if (partialWords > 1 || (isPartial && words.length > 1 && related + contentBetween > 0)) return undefined;
  const score =
    pieces.length +
    words.length * BONUS.word +
    Number(isVerbatim) * BONUS.verbatim -
    related * PENALTY.relatedWord -
    contentBetween * PENALTY.wordBetween -
    between.length * PENALTY.distance -
    Number(isReordered) * PENALTY.reordered -
    Number(isPartial) * PENALTY.partial -
    Number(phrase.isPaired) * PENALTY.paired -
    Number(endsInModifier(pieces, text)) * PENALTY.modifier -
    Number(skipsStem(pieces)) * PENALTY.skippedStem -
    pieces.filter(({ word, reading }) => reading !== word.readings[0]).length * PENALTY.laterReading;
  const spansList = !(phrase.isList && contentBetween === 0) && between.some(separatesItems);
  const spansPreposition = between.some(({ text }) => PREPOSITION.test(text));
  const places = words.filter((word) => isPlace(word, text));
  return { phrase, pieces, words, score, isVerbatim, isPartial, spansList, spansPreposition, places };
}

/** All phrases of a book that the text holds within a clause, in any word order. They may overlap. */
export function findMatches<Meaning>(book: PhraseBook<Meaning>, text: Word[]): Match<Meaning>[] {
  return clausesOf(text).flatMap((clause) =>
    book
      .phrasesWithin(clause)
      .flatMap((phrase) => placements(phrase, clause).flatMap((pieces) => judge(phrase, pieces, text) ?? [])),
  );
}
