import { GENERAL_ACTIVITIES } from '../language/general-words';
import { isEnglishStem } from '../language/stems';
import type { Match, Piece } from './matches';
import type { Word } from './readings';

export interface Chosen<Meaning> extends Match<Meaning> {
  /** Its words without those that it shares with a better match. */
  ownWords: Word[];
}

/**
 * Settles overlaps, best match first. In a second round a match may share words, as long as it explains
 * one more: "putze" serves twice in "ich putze Büros und Fenster". A place is no further object:
 * "in der Küche Gemüse geputzt" cleans no kitchen.
 */
export function selectMatches<Meaning>(matches: Match<Meaning>[]): Chosen<Meaning>[] {
  const ranked = [...matches].sort((a, b) => b.score - a.score);
  const taken = new Set<Word>();
  const chosen: Chosen<Meaning>[] = [];
  const isFree = ({ word }: Piece): boolean => !taken.has(word);

  function take(match: Match<Meaning>): void {
    chosen.push({ ...match, ownWords: match.words.filter((word) => !taken.has(word)) });
    match.words.forEach((word) => taken.add(word));
  }

  for (const match of ranked) if (!match.spansList && match.pieces.every(isFree)) take(match);
  for (const match of ranked) {
    const explainsMore = match.pieces.some((piece) => isFree(piece) && saysSomething(piece));
    const addsPlace = !match.spansList && !match.isVerbatim && match.places.some((word) => !taken.has(word));
    if (explainsMore && (match.pieces.every(isFree) || (mayShareWords(match) && !addsPlace))) take(match);
  }
  return chosen;
}

/** German dictation drops the commas of a list, but English nouns in a row are one thing: "inspected car parts". */
function mayShareWords(match: Match<unknown>): boolean {
  const { pieces, isVerbatim, looseWords, spansList, spansPreposition } = match;
  if (looseWords.length > 0 && !spansList) return false;
  return isVerbatim || (!spansPreposition && (spansList || !pieces.some(({ stem }) => isEnglishStem(stem))));
}

function saysSomething({ stem, word }: Piece): boolean {
  return word.role === 'content' && !GENERAL_ACTIVITIES.has(stem);
}
