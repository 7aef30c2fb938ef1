import { LOCALES, type Locale } from '@/domain/vocabulary';
import { EVERYDAY_WORDS } from '../language/everyday-words';
import { FIGURATIVE_ACTIVITIES } from '../language/general-words';
import {
  activityOf,
  genderless,
  isEnglishStem,
  isIrregularNoun,
  singularWithoutUmlaut,
} from '../language/stems';
import type { Token } from '../language/tokens';
import {
  isIrregularForm,
  plainParticiple,
  possibleInfinitives,
  standardParticiples,
} from '../language/verbs';
import type { CatalogueIndex } from './catalogue-index';
import type { Lexicon } from './lexicon';

/** One way to understand a word: its stems, several for a compound. */
export type Reading = string[];

export interface Word extends Token {
  position: number;
  /** Its text before any correction. */
  typed: string;
  readings: Reading[];
  looseReadings: Reading[];
  /** The position at which its statement starts. */
  statement: number;
  isCorrected: boolean;
}

const PARTICIPLE = /ge(?:.{3,}t|.{2,}[^t]en)$|^(?:be|ver|er).{3,}(?:t|en)$/;
const LONGEST_WORD = 50;
const SHORTEST_GUESSED_FORM = 9;

export function isListed(text: string, lexicon: Lexicon): boolean {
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
  const known = infinitives.filter((form) => lexicon.hasStem(lexicon.stem(form, locale)));
  // "Gerüstet" comes from rüsten, not from Gerüst.
  const withoutGe = known.filter((form) => !(text.startsWith('ge') && form.startsWith(text.slice(0, 4))));
  const verbs = (withoutGe.length > 0 ? withoutGe : known).map((form) => lexicon.stem(form, locale));
  return lexicon.hasStem(stem) ? [stem, ...verbs] : verbs;
}

/** Some words belong to both languages although the catalogue spells them out in one only: "stand", "Handy". */
function isWordOf(text: string, locale: Locale, lexicon: Lexicon): boolean {
  return (
    lexicon.hasWord(text, locale) ||
    isIrregularForm(text, locale) ||
    (locale === 'de' && isIrregularNoun(text))
  );
}

export function knownReadings(text: string, lexicon: Lexicon): Reading[] {
  const known = LOCALES.filter((locale) => isWordOf(text, locale, lexicon));
  const locales = known.length > 0 ? known : LOCALES;
  const stems = locales.flatMap((locale) => knownStems(text, locale, lexicon));
  return [...new Set(stems)].map((stem) => lexicon.parts(stem));
}

/** "Bärte" is read as Bart, "ogwaschn" as abwaschen and "zugesägt" as sägen. "Durchgedreht" is no drehen, though. */
function readingsOfPlainerForm(text: string, lexicon: Lexicon): Reading[] {
  const singular = singularWithoutUmlaut(text);
  if (lexicon.hasWord(singular, 'de')) return knownReadings(singular, lexicon);
  const inStandardGerman = standardParticiples(text).flatMap((form) => knownReadings(form, lexicon));
  if (inStandardGerman.length > 0) return inStandardGerman;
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
export function readWord(token: Token, position: number, index: CatalogueIndex): Word {
  const { lexicon, speller } = index;
  const { text, role } = token;
  const word: Word = {
    ...token,
    position,
    typed: text,
    readings: [],
    looseReadings: [],
    statement: position,
    isCorrected: false,
  };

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
