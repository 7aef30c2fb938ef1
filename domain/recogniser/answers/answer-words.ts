import type { Area, Time, Workload } from '@/domain/vocabulary';

/**
 * Phrases in plain spelling, separated by commas. A `*` stands for any letters, so "lager*" is also "Lagerarbeit".
 */
export type Phrases = string;

/** How a language answers the dialogue's other questions. */
export interface AnswerWords extends Record<`area.${Area}` | Workload | Time, Phrases> {
  yes: Phrases;
  no: Phrases;
  /** The words of answers like "I don't know". */
  unsure: Phrases;
  /** Adds to a choice instead of replacing it. */
  also: Phrases;
  anything: Phrases;
  greeting: Phrases;
  /** "my name is". It counts more than `beforeSelf`, "I am". */
  beforeName: Phrases;
  beforeSelf: Phrases;
  /** Articles and forms of address. */
  nameTitle: Phrases;
  /** Words that end a name, or show that there is none. */
  noName: Phrases;
  flexible: Phrases;
  permanent: Phrases;
  /** The hours after these words are a wish: "only". */
  limiting: Phrases;
  able: Phrases;
  /** These tell of the past, or of what is possible too. */
  notLimiting: Phrases;
  clock: Phrases;
  hoursAWeek: Phrases;
  beforePlace: Phrases;
  afterPlace: Phrases;
  kilometres: Phrases;
  miles: Phrases;
  duration: Phrases;
  /** Groups of a value and its words. */
  numbers: string;
}

/** Finds any of the phrases as whole words, the longest first. Its first group is the space before them. */
export function patternOf(lists: Phrases[], flags = ''): RegExp {
  const phrases = lists
    .flatMap((list) => list.split(','))
    .map((phrase) => phrase.trim())
    .filter(Boolean);
  const choices = phrases.sort((a, b) => b.length - a.length).join('|');
  return new RegExp(`(^| )(?:${choices.replace(/\s+/g, ' ').replaceAll('*', '\\S*')})(?= |$)`, flags);
}

export type AnswerPatterns = Record<keyof AnswerWords, RegExp>;

export function answerPatterns(languages: AnswerWords[]): AnswerPatterns {
  const keys = Object.keys(languages[0] ?? {}) as (keyof AnswerWords)[];
  const patterns = keys.map((key) => [key, patternOf(languages.map((words) => words[key]))]);
  return Object.fromEntries(patterns) as AnswerPatterns;
}
