import { ACTIVITIES, readActivity } from '@/domain/catalogue/activities';
import { OCCUPATIONS, type Occupation } from '@/domain/catalogue/occupations';
import { SKILL_ENTRIES } from '@/domain/catalogue/skill-entries';
import { SKILLS } from '@/domain/catalogue/skills';
import { LOCALES, type Locale } from '@/domain/vocabulary';
import { BROADER_WORDS } from '../language/broader-words';
import { familyOf } from '../language/families';
import { searchable } from '../language/spelling';
import { tokenise, type Token } from '../language/tokens';
import { TRANSLATIONS } from '../language/translations';
import { append } from './append';
import { Lexicon } from './lexicon';
import { PhraseBook, type Wording } from './phrase-book';
import type { Reading } from './readings';
import { Speller } from './speller';
import { Thesaurus } from './thesaurus';

export interface CatalogueIndex {
  lexicon: Lexicon;
  speller: Speller;
  thesaurus: Thesaurus;
  /** The meanings are skill ids. */
  skills: PhraseBook<string>;
  titles: PhraseBook<Occupation>;
  occupationsBySkill: Map<string, Occupation[]>;
  /** For search: each skill's labels, and all its names, as lines that start with a space. */
  skillNames: { id: string; labels: string; names: string }[];
}

const SLICE_MS = 6;

const index: CatalogueIndex = {
  lexicon: new Lexicon(),
  speller: new Speller(),
  thesaurus: new Thesaurus(),
  skills: new PhraseBook(),
  titles: new PhraseBook(),
  occupationsBySkill: new Map(),
  skillNames: [],
};

function joinsWords({ role }: Token): boolean {
  return role === 'and' || role === 'comma';
}

/** Articles and prepositions are optional, unless a single word would be left: "check in" is not "check". */
function neededWords(tokens: Token[]): string[] {
  const words = tokens.filter((token) => !joinsWords(token) && token.text !== '.');
  const needed = words.filter(
    ({ role, inCapitals }, at) =>
      inCapitals || at === words.length - 1 || (role !== 'link' && role !== 'place'),
  );
  return (needed.length > 1 ? needed : words).map(({ text }) => text);
}

/** Learns a text's words now. Cutting it has to wait until all words are known, since compounds split into them. */
function learnWords(text: string, locale: Locale): () => Wording {
  const tokens = tokenise(text);
  const isList = tokens.some(joinsWords);
  const words = neededWords(tokens);
  const stems = words.map((word) => index.lexicon.learn(word, locale));
  words.forEach((word) => index.speller.learn(word, locale));
  return () => {
    const parts = stems.flatMap((whole, word) =>
      index.lexicon.settle(whole).map((stem) => ({ stem, family: familyOf(stem), word })),
    );
    return { words, parts, isList };
  };
}

function learn<Meaning>(
  book: PhraseBook<Meaning>,
  meaning: Meaning,
  text: string,
  locale: Locale,
): () => void {
  const cut = learnWords(text, locale);
  return () => book.add({ meaning, kind: 'name', ...cut() });
}

function fileActivity(skill: string, line: string, locale: Locale): void {
  const { objects, verbs } = readActivity(line);
  const cut = (text: string): Wording => learnWords(text, locale)();
  index.skills.addActivity(skill, objects.map(cut), verbs.map(cut));
}

function learnReadings(words: string[], locale: Locale): Reading[] {
  return words.map((word) => index.lexicon.settle(index.lexicon.learnStem(word, locale)));
}

function* fillThesaurus(): Generator<void, void> {
  for (const [germanWords, englishWords] of TRANSLATIONS) {
    const [german, english] = [learnReadings(germanWords, 'de'), learnReadings(englishWords, 'en')];
    index.thesaurus.add(german, english);
    yield index.thesaurus.add(english, german);
  }
  for (const locale of LOCALES) {
    for (const [broad, narrow] of BROADER_WORDS[locale])
      yield index.thesaurus.add(learnReadings(narrow, locale), learnReadings(broad, locale));
  }
}

function searchLines(names: string[]): string {
  return `${names.map((name) => `\n ${searchable(name)}`).join('')}\n`;
}

function* buildSteps(): Generator<void, void> {
  for (const occupation of OCCUPATIONS) {
    for (const id of occupation.skills) append(index.occupationsBySkill, id, occupation);
    yield;
  }
  for (const { id, labelDe, labelEn, synonyms } of SKILLS) {
    const labels = searchLines([labelDe, labelEn]);
    index.skillNames.push({ id, labels, names: labels + searchLines(synonyms) });
    yield;
  }
  const filings: (() => void)[] = [];
  for (const { id, labelDe, labelEn, synonymsDe, synonymsEn } of Object.values(SKILL_ENTRIES).flat()) {
    for (const text of [labelDe, ...synonymsDe]) filings.push(learn(index.skills, id, text, 'de'));
    for (const text of [labelEn, ...synonymsEn]) filings.push(learn(index.skills, id, text, 'en'));
    yield;
  }
  for (const occupation of OCCUPATIONS) {
    for (const text of occupation.titlesDe) filings.push(learn(index.titles, occupation, text, 'de'));
    for (const text of occupation.titlesEn) filings.push(learn(index.titles, occupation, text, 'en'));
    yield;
  }
  for (const file of filings) yield file();
  // Last, so that their everyday words do not change how the names above are split.
  for (const activity of ACTIVITIES) {
    for (const locale of LOCALES)
      activity[locale].forEach((line) => fileActivity(activity.skill, line, locale));
    yield;
  }
  yield* fillThesaurus();
}

const remainingSteps = buildSteps();

/** Builds on until the given time, and tells whether the index is complete. */
function buildUntil(time: number): boolean {
  while (!remainingSteps.next().done) {
    if (Date.now() >= time) return false;
  }
  return true;
}

export type NameIndex = Pick<CatalogueIndex, 'skillNames' | 'occupationsBySkill'>;

/** The small first part of the index, so that a search by name need not wait for the rest. */
export function nameIndex(): NameIndex {
  while (index.skillNames.length < SKILLS.length) remainingSteps.next();
  return index;
}

export function completeIndex(): CatalogueIndex {
  buildUntil(Infinity);
  return index;
}

export async function buildIndexInSlices(): Promise<void> {
  while (!buildUntil(Date.now() + SLICE_MS)) await new Promise((resume) => setTimeout(resume, 0));
}
