import { LOCALES, type Locale } from '@/domain/vocabulary';
import { EVERYDAY_WORDS } from '../language/everyday-words';
import { FIGURATIVE_ACTIVITIES } from '../language/general-words';
import { VERB_PARTICLES } from '../language/grammar';
import {
  activityOf,
  genderless,
  isEnglishStem,
  isIrregularNoun,
  singularWithoutUmlaut,
} from '../language/stems';
import { tokenise, type Token } from '../language/tokens';
import { isIrregularForm, plainParticiple, possibleInfinitives } from '../language/verbs';
import type { CatalogueIndex } from './catalogue-index';
import type { Lexicon } from './lexicon';

/** One way to understand a word: its stems, several for a compound. */
export type Reading = string[];

export interface Word extends Token {
  position: number;
  readings: Reading[];
  isCorrected: boolean;
}

const PARTICIPLE = /ge(?:.{3,}t|.{2,}[^t]en)$|^(?:be|ver|er).{3,}(?:t|en)$/;
const LONGEST_WORD = 50;
const SHORTEST_GUESSED_FORM = 9;
const FARTHEST_PARTICLE = 8;
const FARTHEST_SHARED_END = 8;

function isListed(text: string, lexicon: Lexicon): boolean {
  return LOCALES.some((locale) => lexicon.hasWord(text, locale));
}

/** A small word is read only if a phrase needs it, as in "did the dishes" and "Fehler gesucht". */
function isUsedInPhrases(text: string, lexicon: Lexicon): boolean {
  const infinitives = possibleInfinitives(text, PARTICIPLE.test(text) ? 'de' : 'en');
  return [text, ...infinitives].some((form) => isListed(form, lexicon));
}

function knownStems(text: string, locale: Locale, lexicon: Lexicon): string[] {
  const stem = lexicon.stem(text, locale);
  const mayBeVerbForm =
    locale === 'en' || !lexicon.hasStem(stem) || PARTICIPLE.test(text) || isIrregularForm(text, locale);
  const infinitives = mayBeVerbForm ? possibleInfinitives(text, locale) : [];
  return [stem, ...infinitives.map((form) => lexicon.stem(form, locale))].filter((guess) =>
    lexicon.hasStem(guess),
  );
}

/** Some words belong to both languages although the catalogue spells them out in one only: "stand", "Handy". */
function isWordOf(text: string, locale: Locale, lexicon: Lexicon): boolean {
  return (
    lexicon.hasWord(text, locale) ||
    isIrregularForm(text, locale) ||
    (locale === 'de' && isIrregularNoun(text))
  );
}

function knownReadings(text: string, lexicon: Lexicon): Reading[] {
  const known = LOCALES.filter((locale) => isWordOf(text, locale, lexicon));
  const locales = known.length > 0 ? known : LOCALES;
  const stems = locales.flatMap((locale) => knownStems(text, locale, lexicon));
  return [...new Set(stems)].map((stem) => lexicon.parts(stem));
}

/** "Bärte" is read as Bart, and "zugesägt" as sägen. "Durchgedreht" is no drehen, though. */
function readingsOfPlainerForm(text: string, lexicon: Lexicon): Reading[] {
  const singular = singularWithoutUmlaut(text);
  if (lexicon.hasWord(singular, 'de')) return knownReadings(singular, lexicon);
  const participle = plainParticiple(text);
  if (participle === text) return [];
  return knownReadings(participle, lexicon).filter(([stem = '']) => !FIGURATIVE_ACTIVITIES.has(stem));
}

function correction(text: string, { speller }: CatalogueIndex): string | undefined {
  for (const form of new Set([text, genderless(text), ...possibleInfinitives(text, 'de')])) {
    const isShortGuess = form !== text && form.length < SHORTEST_GUESSED_FORM;
    const corrected = isShortGuess ? speller.soundingLike(form) : speller.correct(form);
    if (corrected) return corrected;
  }
  return undefined;
}

function isAgentOfKnownActivity(stem: string, lexicon: Lexicon): boolean {
  return lexicon.hasStem(activityOf(stem) ?? '');
}

/** Tries the surest explanation first: a known word, a misspelling, a compound of known words, a typo, a known head. */
function readWord(token: Token, position: number, index: CatalogueIndex): Word {
  const { lexicon, speller } = index;
  const { text, role } = token;
  const word: Word = { ...token, position, readings: [], isCorrected: false };

  if (text.length > LONGEST_WORD || (role !== 'content' && !isUsedInPhrases(text, lexicon))) return word;
  word.readings = knownReadings(text, lexicon);
  if (word.readings.length > 0 || EVERYDAY_WORDS.has(text)) return word;
  word.readings = readingsOfPlainerForm(text, lexicon);
  if (word.readings.length > 0) return word;

  const splits = LOCALES.map((locale) => lexicon.parts(lexicon.stem(text, locale)));
  const wellFormed = splits.filter((parts) =>
    parts.every((part) => lexicon.hasStem(part) || isAgentOfKnownActivity(part, lexicon)),
  );
  const corrected = wellFormed.length > 0 ? speller.soundingLike(text) : correction(text, index);
  if (!corrected) return { ...word, readings: wellFormed.length > 0 ? wellFormed : splits };
  return { ...word, text: corrected, readings: knownReadings(corrected, lexicon), isCorrected: true };
}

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
    verb.readings = [...readings, ...verb.readings];
    // In "ich baue Teile aus" the noun only looks like "austeilen", so the search goes on to the verb's place.
    const opensClause =
      words[verb.position - 1]?.role !== 'content' && words[verb.position - 1]?.role !== 'link';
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
    if (word.position > 0 && VERB_PARTICLES.includes(word.text)) reuniteSplitVerb(word, words, index.lexicon);
    if (word.lacksStart) borrowStart(word, words);
    if (word.lacksEnd) borrowEnd(word, words);
  }
  return words;
}

function isEnglish([stem = '']: Reading): boolean {
  return isEnglishStem(stem);
}

/** The stems to base a guess on: a reading in the language of the words around, or the known start of an unknown word. */
export function likeliestStems({ readings }: Word, lexicon: Lexicon, around: Word[]): string[] {
  const isKnown = (reading: Reading): boolean => reading.some((stem) => lexicon.hasStem(stem));
  const known = around.flatMap((word) => word.readings.filter(isKnown));
  const inEnglish = known.filter(isEnglish).length > known.length / 2;
  const inOrder = [...readings.filter((reading) => isEnglish(reading) === inEnglish), ...readings];
  return (inOrder.find(isKnown) ?? inOrder[0] ?? []).map((stem) =>
    lexicon.hasStem(stem) || isAgentOfKnownActivity(stem, lexicon)
      ? stem
      : (lexicon.knownStart(stem) ?? stem),
  );
}
