import { familyOf } from '../language/families';
import { append } from './append';
import { precedes, toMatch, type Match, type Piece } from './matches';
import type { Phrase, PhraseBook } from './phrase-book';
import type { Word } from './readings';

const MOST_WORDS_APART = 8;

/** The pieces of each clause, by their family. */
function clausesOf(words: Word[]): Map<string, Piece[]>[] {
  let pieces = new Map<string, Piece[]>();
  const clauses = [pieces];
  for (const word of words) {
    if (word.role === 'stop') {
      pieces = new Map();
      clauses.push(pieces);
    }
    for (const reading of [...word.readings, ...word.looseReadings]) {
      reading.forEach((stem, indexInReading) =>
        append(pieces, familyOf(stem), { stem, word, reading, indexInReading }),
      );
    }
  }
  return clauses;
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

/** All phrases of a book that the text holds within a clause, in any word order. They may overlap. */
export function findMatches<Meaning>(book: PhraseBook<Meaning>, text: Word[]): Match<Meaning>[] {
  return clausesOf(text).flatMap((clause) =>
    book
      .phrasesWithin(clause)
      .flatMap((phrase) =>
        placements(phrase, clause).flatMap((pieces) => toMatch(phrase, pieces, text) ?? []),
      ),
  );
}
