import type { Locale } from '@/domain/vocabulary';
import { EVERYDAY_WORDS } from '../language/everyday-words';
import { VERB_PARTICLES } from '../language/grammar';
import { genderless } from '../language/stems';
import { tokenise, type Token } from '../language/tokens';
import { possibleInfinitives } from '../language/verbs';
import type { CatalogueIndex } from './catalogue-index';
import type { Lexicon } from './lexicon';

/** One way to understand a word: its stems, several for a compound. */
export type Reading = string[];

export interface Word extends Token {
  position: number;
  readings: Reading[];
  isCorrected: boolean;
}

const LANGUAGES: Locale[] = ['de', 'en'];
const LONGEST_WORD = 50;
const FARTHEST_PARTICLE = 8;

function knownReadings(text: string, lexicon: Lexicon): Reading[] {
  const languages = LANGUAGES.filter((locale) => lexicon.hasWord(text, locale));
  const mayBeVerbForm =
    languages.length === 0 ? !EVERYDAY_WORDS.has(text) : /ge.{3,}(?:t|[^t]en)$/.test(text);
  const stems = (languages.length > 0 ? languages : LANGUAGES).flatMap((locale) =>
    [text, ...(mayBeVerbForm || locale === 'en' ? possibleInfinitives(text, locale) : [])].map((form) =>
      lexicon.stem(form, locale),
    ),
  );
  return [...new Set(stems)].filter((stem) => lexicon.hasStem(stem)).map((stem) => lexicon.parts(stem));
}

function correction(text: string, { speller }: CatalogueIndex): string | undefined {
  const longForms = [genderless(text), ...possibleInfinitives(text, 'de')].filter((form) => form.length > 8);
  for (const form of new Set([text, ...longForms])) {
    const corrected = speller.correct(form);
    if (corrected) return corrected;
  }
  return undefined;
}

/** Tries the surest explanation first: a known word, a compound of known words, a typo, a known head. */
function readWord(token: Token, position: number, index: CatalogueIndex): Word {
  const { lexicon } = index;
  const { text, role } = token;
  const word: Word = { ...token, position, readings: [], isCorrected: false };
  if (text.length > LONGEST_WORD) return word;
  word.readings = knownReadings(text, lexicon);
  if (word.readings.length > 0 || role !== 'content' || EVERYDAY_WORDS.has(text)) return word;

  const splits = LANGUAGES.map((locale) => lexicon.parts(lexicon.stem(text, locale)));
  const compounds = splits.filter((parts) => parts.every((part) => lexicon.hasStem(part)));
  if (compounds.length > 0) return { ...word, readings: compounds };

  const corrected = correction(text, index);
  if (!corrected) return { ...word, readings: splits };
  return { ...word, text: corrected, readings: knownReadings(corrected, lexicon), isCorrected: true };
}

/** Dictation and learners write "fork lift" and "Buch Haltung". Compounds that split anyway need no joining. */
function joinBrokenWords(tokens: Token[], lexicon: Lexicon): Token[] {
  const joined: Token[] = [];
  for (const token of tokens) {
    const previous = joined[joined.length - 1];
    const text = (previous?.text ?? '') + token.text;
    const isBroken =
      previous?.role === 'content' &&
      token.role === 'content' &&
      LANGUAGES.some(
        (locale) => lexicon.hasWord(text, locale) && lexicon.parts(lexicon.stem(text, locale)).length === 1,
      );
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
    if (verb.role !== 'content' || !isFinite) continue;
    const readings = knownReadings(particle.text + verb.text, lexicon);
    if (readings.length === 0) continue;
    verb.readings = [...readings, ...verb.readings];
    return;
  }
}

export function readWords(text: string, index: CatalogueIndex): Word[] {
  const words = joinBrokenWords(tokenise(text), index.lexicon).map((token, at) => readWord(token, at, index));
  for (const word of words) {
    if (word.position > 0 && VERB_PARTICLES.includes(word.text)) reuniteSplitVerb(word, words, index.lexicon);
    if (word.lacksStart) {
      const start = words[word.position - 2]?.readings[0]?.slice(0, -1) ?? [];
      word.readings = word.readings.map((reading) => [...start, ...reading]);
    }
  }
  return words;
}

/** The stems to base a guess on: the best known reading, or else the known start of an unknown word. */
export function likeliestStems({ readings }: Word, lexicon: Lexicon): string[] {
  const reading = readings.find((stems) => stems.some((stem) => lexicon.hasStem(stem))) ?? readings[0] ?? [];
  return reading.map((stem) => (lexicon.hasStem(stem) ? stem : (lexicon.knownStart(stem) ?? stem)));
}
