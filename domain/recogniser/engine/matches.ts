import { EMPTY_HEADS } from '../language/general-words';
import { genderless, isEnglishStem } from '../language/stems';
import type { Phrase } from './phrase-book';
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
  /** Those of its words that fit by a loose reading only. */
  looseWords: Word[];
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
const MOST_CONTENT_BETWEEN = 3;
const MOST_CONTENT_BETWEEN_LOOSE = 1;
const PENALTY = {
  relatedWord: 0.3,
  looseWord: 0.35,
  // Its translation may have more stems than a word, but explains no more of the text.
  addedStem: 1,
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

type Flaws = typeof PENALTY;
const FLAW_NAMES = Object.keys(PENALTY) as (keyof Flaws)[];

function isContent({ role }: Word): boolean {
  return role === 'content';
}

function isLoose({ word, reading }: Piece): boolean {
  return !word.readings.includes(reading);
}

function wordsOf(pieces: Piece[]): Word[] {
  return [...new Set(pieces.map(({ word }) => word))];
}

export function precedes(a: Piece, b: Piece): boolean {
  return a.word === b.word ? a.indexInReading < b.indexInReading : a.word.position < b.word.position;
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

/** "Werkzeuge an der Maschine" are no Werkzeugmaschinen, and Maschinenbau is not Baumaschinen. */
function breaksCompound({ parts }: Phrase<unknown>, pieces: Piece[], text: Word[]): boolean {
  return pieces.some((piece, at) => {
    const next = pieces[at + 1];
    if (!next || parts[at]?.word !== parts[at + 1]?.word) return false;
    return next.word === piece.word
      ? !precedes(piece, next)
      : precedes(piece, next) && isPlace(next.word, text);
  });
}

/** A German phrase ends in its verb, but learners put that first: "ich bringen Essen putzen Tisch". */
function isOutOfOrder(pieces: Piece[], text: Word[]): boolean {
  const isReordered = pieces.some((piece, at) => precedes(piece, pieces[at - 1] ?? piece));
  const [subject, verb] = text;
  const putsVerbsFirst = subject?.text === 'ich' && verb?.role === 'content' && /e[lr]?n$/.test(verb.text);
  return putsVerbsFirst && wordsOf(pieces).length > 1 ? !isReordered : isReordered;
}

/** How often the text departs from the phrase in each way. */
function flawsOf(phrase: Phrase<unknown>, pieces: Piece[], between: Word[], text: Word[]): Flaws {
  const count = (test: (piece: Piece, at: number) => boolean): number => pieces.filter(test).length;
  return {
    relatedWord: count((piece, at) => !isLoose(piece) && piece.stem !== phrase.parts[at]?.stem),
    looseWord: wordsOf(pieces.filter(isLoose)).length,
    addedStem: count(
      (piece) => isLoose(piece) && piece.indexInReading >= (piece.word.readings[0]?.length ?? 1),
    ),
    wordBetween: between.filter(isContent).length,
    distance: between.length,
    reordered: Number(isOutOfOrder(pieces, text)),
    partial: wordsOf(pieces).length - count(({ indexInReading }) => indexInReading === 0),
    skippedStem: Number(skipsStem(pieces)),
    laterReading: count(({ word, reading }) => reading !== word.readings[0]),
    paired: Number(phrase.kind === 'pair'),
    modifier: Number(endsInModifier(pieces, text)),
  };
}

function isTooFlawed(flaws: Flaws, phrase: Phrase<unknown>, words: Word[]): boolean {
  const { relatedWord, looseWord, wordBetween, partial } = flaws;
  if (wordBetween > (looseWord > 0 ? MOST_CONTENT_BETWEEN_LOOSE : MOST_CONTENT_BETWEEN)) return true;
  if (looseWord > 0 && (phrase.isList || phrase.words.length < 2 || words.filter(isContent).length < 2))
    return true;
  if (relatedWord > 0 && phrase.parts.length === 1) return true;
  // The end of a compound is weak proof, and takes no second doubt: "Abendbrot gemacht" bakes no bread.
  return partial > 1 || (partial > 0 && words.length > 1 && relatedWord + looseWord + wordBetween > 0);
}

/** Scores one placement of a phrase in the text, unless it is too far from the phrase. */
export function toMatch<Meaning>(
  phrase: Phrase<Meaning>,
  pieces: Piece[],
  text: Word[],
): Match<Meaning> | undefined {
  if (!coversHeads(pieces) || breaksCompound(phrase, pieces, text)) return undefined;
  const words = wordsOf(pieces).sort((a, b) => a.position - b.position);
  const between = text
    .slice(words[0]?.position, words.at(-1)?.position)
    .filter((word) => !words.includes(word));
  const flaws = flawsOf(phrase, pieces, between, text);
  if (isTooFlawed(flaws, phrase, words)) return undefined;

  const isVerbatim =
    words.map((word) => genderless(word.text)).join('') === phrase.words.map(genderless).join('');
  const penalty = FLAW_NAMES.reduce((sum, name) => sum + flaws[name] * PENALTY[name], 0);
  return {
    phrase,
    pieces,
    words,
    score: pieces.length + words.length * BONUS.word + Number(isVerbatim) * BONUS.verbatim - penalty,
    isVerbatim,
    looseWords: wordsOf(pieces.filter(isLoose)),
    isPartial: flaws.partial > 0,
    spansList: !(phrase.isList && flaws.wordBetween === 0) && between.some(separatesItems),
    spansPreposition: between.some((word) => PREPOSITION.test(word.text)),
    places: words.filter((word) => isPlace(word, text)),
  };
}
