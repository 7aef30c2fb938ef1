import type { Language, Mark } from '../languages/language';
import { wordList } from '../spelling';
import type { Stem } from '../vocabulary/lexicon';
import type { Vocabulary } from '../vocabulary/vocabulary';
import type { Token } from './tokens';

/** One way to understand a word. */
export interface Reading {
  vocabulary: Vocabulary;
  stems: Stem[];
}

export interface Word extends Token {
  readings: Reading[];
  /** Readings too bold to count alone. Another word has to complete the phrase. */
  looseReadings: Reading[];
  is: Partial<Record<Mark, boolean>>;
  isCorrected: boolean;
}

const LONGEST_WORD = 50;
const SHORTEST_SURELY_DOTTED = 9;
const SHORTEST_START = 4;
const SHORTEST_CORRECTED_HEAD = 7;
const REACH = 8;

const isKnown = ({ stems }: Reading): boolean => stems.every(({ uses }) => uses > 0);

const isListedIn = (vocabularies: Vocabulary[], word: string): boolean =>
  vocabularies.some((vocabulary) => vocabulary.isListed(word));

export function hasShape(text: string, mark: Mark, { language }: Vocabulary): boolean {
  const shape = language.marks[mark];
  return shape instanceof RegExp && shape.test(text);
}

function readingsOf(text: string, vocabulary: Vocabulary): Reading[] {
  const read = (form: string): Reading => ({ vocabulary, stems: vocabulary.lexicon.stemsOf(form) });
  const forms = [...new Set(vocabulary.language.baseForms?.(text))].filter((form) => form !== text);
  const listedForms = forms.filter((form) => vocabulary.isListed(form)).map(read);
  const asTyped = read(text);
  if (vocabulary.isListed(text)) return [asTyped, ...listedForms];
  // "Gerüstet" comes from rüsten, not from Gerüst.
  if (listedForms.length > 0 && hasShape(text, 'past', vocabulary)) return listedForms;
  if (isKnown(asTyped)) return [asTyped, ...listedForms];
  return listedForms.length > 0
    ? listedForms
    : forms.map(read).filter((reading) => isKnown(reading) && reading.stems.length === 1);
}

/** A word that some languages list is read in those alone. */
function knownReadings(text: string, vocabularies: Vocabulary[]): Reading[] {
  const listing = vocabularies.filter((vocabulary) =>
    [text, ...(vocabulary.language.baseForms?.(text) ?? [])].some((form) => vocabulary.isListed(form)),
  );
  return (listing.length > 0 ? listing : vocabularies).flatMap((vocabulary) => readingsOf(text, vocabulary));
}

function looseReadings({ text, readings, is }: Word, vocabularies: Vocabulary[]): Reading[] {
  const knowing = readings.filter(isKnown).map(({ vocabulary }) => vocabulary);
  const others = (knowing.length > 0 ? knowing : vocabularies).flatMap(({ lexicon }) =>
    lexicon.standsFor(text),
  );
  const dotted = (!is.everyday && withItsUmlauts(text, vocabularies)) || [];
  return [...new Set(others.concat(dotted))].flatMap((other) => knownReadings(other, vocabularies));
}

const withOneMoreUmlaut = (text: string): string[] =>
  [...text.matchAll(/[aou](?!e)/g)].map(
    ({ index }) => `${text.slice(0, index + 1)}e${text.slice(index + 1)}`,
  );

/** A "Kuchenhilfe" works in the Küche, although Kuchen is a word too. */
function withItsUmlauts(text: string, vocabularies: Vocabulary[]): string | undefined {
  const once = text.length > LONGEST_WORD ? [] : withOneMoreUmlaut(text);
  return [...once, ...once.flatMap(withOneMoreUmlaut)].find((word) => isListedIn(vocabularies, word));
}

/** The catalogue lists no Bauleitungssekretärin, but both halves of a "Bauleitungssekräterin". */
function withCorrectedHead(text: string, vocabulary: Vocabulary): string | undefined {
  if (!vocabulary.language.compoundJoint || !hasShape(text, 'person', vocabulary)) return undefined;
  if (vocabulary.lexicon.stemsOf(text).length > 1) return undefined;
  for (let cut = text.length - SHORTEST_CORRECTED_HEAD; cut >= SHORTEST_START; cut--) {
    const [start, head] = [text.slice(0, cut), text.slice(cut)];
    const corrected = readingsOf(start, vocabulary).length > 0 && vocabulary.correct(head);
    if (corrected && corrected !== head) return start + corrected;
  }
  return undefined;
}

/** What a person does: "Walzer" as "walzen". */
export function activityReadings({ text, readings, is }: Word): Reading[] {
  return readings.flatMap(({ vocabulary }) => {
    const activity = is.person && vocabulary.language.activityOf?.(text);
    return activity ? [{ vocabulary, stems: vocabulary.lexicon.stemsOf(activity) }] : [];
  });
}

/** In "ich räume Regale ein", "räume" is also read as "einräumen". "Topf, ein Jahr" is no Eintopf. */
function reuniteVerb(particle: Word, words: Word[], vocabulary: Vocabulary): void {
  for (const verb of words.slice(Math.max(0, particle.position - REACH), particle.position).reverse()) {
    if (verb.role === 'stop') return;
    const opensClause = !['content', 'link'].includes(words[verb.position - 1]?.role ?? 'stop');
    const isFinite = opensClause || words[verb.position + 1]?.role === 'subject';
    const whole = particle.text + verb.text;
    const isNoun = vocabulary.isListed(whole) && !hasShape(whole, 'action', vocabulary);
    const readings = isFinite && !isNoun ? readingsOf(whole, vocabulary) : [];
    verb.readings.unshift(...readings);
    if (readings.length > 0) return;
  }
}

/** "Gas- und Wasserinstallation" names two installations. */
function completeCompound(word: Word, words: Word[]): void {
  const whole = word.lacksStart
    ? words[word.position - 2]
    : words
        .slice(word.position, word.position + REACH)
        .find(({ role, lacksEnd }) => role === 'content' && !lacksEnd);
  const shared = whole?.readings[0]?.stems ?? [];
  const completed = word.readings.map(({ vocabulary, stems }) => ({
    vocabulary,
    stems: word.lacksStart ? [...shared.slice(0, -1), ...stems] : [...stems, ...shared.slice(-1)],
  }));
  word.is.person ||= word.lacksEnd && whole?.is.person;
  word.readings = word.lacksStart ? completed : [...word.readings, ...completed];
}

function marker(languages: Language[]): (text: string, readings: Reading[]) => Word['is'] {
  const tests = languages.flatMap((language) =>
    (Object.entries(language.marks) as [Mark, string | RegExp][]).map(([mark, words]) => ({
      language,
      mark,
      words: typeof words === 'string' ? new Set(wordList(words)) : words,
    })),
  );
  return (text, readings) => {
    const is: Word['is'] = {
      person: readings.some(({ stems }) => stems.at(-1)?.kinds.includes('anyWorker')),
    };
    for (const { language, mark, words } of tests) {
      const isOfLanguage = readings.some(({ vocabulary }) => vocabulary.language === language);
      is[mark] ||= words instanceof Set ? words.has(text) : isOfLanguage && words.test(text);
    }
    return is;
  };
}

/** Finds each token's stems and marks. */
export function wordReader(vocabularies: Vocabulary[]): (tokens: Token[], correctTypos: boolean) => Word[] {
  const marksOf = marker(vocabularies.map(({ language }) => language));
  const particles = vocabularies.map(({ language }) => new Set(wordList(language.particles)));

  /** Tries the surest explanation first: a known word, a compound of known words, a typo, a known head. */
  function read(token: Token, correctTypos: boolean): Word {
    const as = (text: string, readings: Reading[]): Word => ({
      ...token,
      text,
      readings,
      looseReadings: [],
      is: marksOf(text, readings),
      isCorrected: text !== token.text,
    });
    const { text, role } = token;
    if (text.length > LONGEST_WORD) return as(text, []);
    const known = as(text, knownReadings(text, vocabularies));
    const isUnlistedAndLong = text.length >= SHORTEST_SURELY_DOTTED && !isListedIn(vocabularies, text);
    const dotted =
      role === 'content' && !known.is.everyday && isUnlistedAndLong && withItsUmlauts(text, vocabularies);
    if (dotted) return { ...as(dotted, knownReadings(dotted, vocabularies)), isCorrected: false };
    if (known.readings.length > 0 || known.is.everyday || role !== 'content') return known;
    for (const vocabulary of correctTypos ? vocabularies : []) {
      for (const form of new Set([text, ...(vocabulary.language.baseForms?.(text) ?? [])])) {
        const corrected = vocabulary.correct(form) ?? withCorrectedHead(form, vocabulary);
        if (corrected) return as(corrected, knownReadings(corrected, vocabularies));
      }
    }
    return as(
      text,
      vocabularies.map((vocabulary) => ({ vocabulary, stems: vocabulary.lexicon.stemsOf(text) })),
    );
  }

  return (tokens, correctTypos) => {
    const words = tokens.map((token) => read(token, correctTypos));
    for (const word of words) {
      vocabularies.forEach(
        (vocabulary, at) => particles[at]?.has(word.text) && reuniteVerb(word, words, vocabulary),
      );
      if (correctTypos && word.role === 'content') word.looseReadings = looseReadings(word, vocabularies);
      if (word.lacksStart || word.lacksEnd) completeCompound(word, words);
    }
    return words;
  };
}
