import { VERB_PARTICLES } from '../language/grammar';
import { tokenise, type Token } from '../language/tokens';
import type { CatalogueIndex } from './catalogue-index';
import type { Lexicon } from './lexicon';
import { looseReadings } from './loose-readings';
import { isListed, knownReadings, readWord, type Word } from './readings';
import { startsStatement } from './statements';

const FARTHEST_PARTICLE = 8;
const FARTHEST_SHARED_END = 8;

/** Dictation and learners break words apart. Halves that are known words match without being joined. */
function joinBrokenWords(tokens: Token[], lexicon: Lexicon): Token[] {
  const joined: Token[] = [];
  for (const token of tokens) {
    const previous = joined[joined.length - 1];
    const text = (previous?.text ?? '') + token.text;
    const isBroken =
      previous?.role === 'content' &&
      token.role === 'content' &&
      isListed(text, lexicon) &&
      !(isListed(previous.text, lexicon) && isListed(token.text, lexicon));
    if (isBroken) previous.text = text;
    else joined.push(token);
  }
  return joined;
}

/** In "ich räume Regale ein", "räume" is also read as "einräumen". */
function reuniteSplitVerb(particle: Word, words: Word[], lexicon: Lexicon): void {
  const endsClause = words[particle.position + 1]?.role !== 'content';
  const before = words.slice(
    Math.max(0, particle.position - FARTHEST_PARTICLE),
    particle.position - (endsClause ? 0 : 1),
  );
  for (const verb of before.reverse()) {
    if (verb.role === 'stop') return;
    const isFinite =
      [-1, 1].some((side) => words[verb.position + side]?.role === 'subject') || /(?:e|st)$/.test(verb.text);
    const isFullVerb = verb.role === 'content' || verb.text.startsWith('kenn');
    if (!isFullVerb || !isFinite) continue;
    const readings = knownReadings(particle.text + verb.text, lexicon);
    // In "ich baue Teile aus" the noun only looks like "austeilen", so the search goes on to the verb's place.
    const opensClause =
      words[verb.position - 1]?.role !== 'content' && words[verb.position - 1]?.role !== 'link';
    verb.readings = [...readings, ...verb.readings];
    if (readings.length > 0 && opensClause) return;
  }
}

function borrowStart(word: Word, words: Word[]): void {
  const start = words[word.position - 2]?.readings[0]?.slice(0, -1) ?? [];
  word.readings = word.readings.map((reading) => [...start, ...reading]);
}

function borrowEnd(word: Word, words: Word[]): void {
  const whole = words
    .slice(word.position, word.position + FARTHEST_SHARED_END)
    .find(({ role, lacksEnd }) => role === 'content' && !lacksEnd);
  const end = whole?.readings[0]?.at(-1);
  if (end) word.readings = [...word.readings, ...word.readings.map((reading) => [...reading, end])];
}

export function readWords(text: string, index: CatalogueIndex): Word[] {
  const words = joinBrokenWords(tokenise(text), index.lexicon).map((token, at) => readWord(token, at, index));
  for (const word of words) {
    const before = words[word.position - 1];
    if (before && !startsStatement(word, before)) word.statement = before.statement;
    if (before && VERB_PARTICLES.includes(word.text)) reuniteSplitVerb(word, words, index.lexicon);
    if (word.lacksStart) borrowStart(word, words);
    if (word.lacksEnd) borrowEnd(word, words);
  }
  return words.map((word) => ({ ...word, looseReadings: looseReadings(word, words, index) }));
}
