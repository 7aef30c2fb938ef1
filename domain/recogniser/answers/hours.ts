import { type Time, TIMES, type Workload, WORKLOADS } from '@/domain/vocabulary';
import { plainSpelling } from '../spelling';
import type { AnswerPatterns } from './answer-words';
import type { ChoiceReader } from './choices';
import { SpokenWords } from './spoken-words';

export interface Hours {
  workloads: Workload[];
  times: Time[];
}

const FULL_TIME = { hours: 35, percent: 95 };
const FEWEST_HOURS_A_WEEK = 10;
const MOST_HOURS_A_WEEK = 50;
const QUANTITY =
  /\b(\d{1,3})(?:[.:,]\d\d?)?(?: ?\S{0,3} ?(?:[-–]|[^\d\s]{2,5}) ?(\d{1,3})(?:[.:,]\d\d?)?)? ?(%|[^\d\s.,;:/()–-]+)?/g;
const CLAUSE_END = /[;!?\n]|[.,](?!\d)/;

/** The kinds of shift between two hours of the clock. */
function timesBetween(start: number, end: number): Time[] {
  if (start > 24 || end > 24) return [];
  if (end < start) return end > 3 || start >= 20 ? ['night'] : ['evening'];
  if (end <= 14) return ['morning'];
  if (start <= 10) return end > 20 ? ['day', 'evening'] : ['day'];
  return [...(start < 16 ? (['afternoon'] as const) : []), ...(end > 19 ? (['evening'] as const) : [])];
}

/** "8 bis 13 Uhr", "30 Stunden", "80–100 %". */
function hoursInNumbers(clause: string, patterns: AnswerPatterns): (Workload | Time)[] {
  return [...plainSpelling(clause).matchAll(QUANTITY)].flatMap(([written, from = '', to, unit = '']) => {
    const ends = [Number(from), Number(to ?? from)];
    const workloads = (full: number): Workload[] =>
      ends.map((end) => (end >= full ? 'full_time' : 'part_time'));
    if (to && (patterns.clock.test(unit) || written.includes(':')))
      return timesBetween(Number(from), Number(to));
    if (unit === '%') return ends.every((end) => end >= 10 && end <= 100) ? workloads(FULL_TIME.percent) : [];
    const isWeek =
      patterns.hoursAWeek.test(unit) &&
      ends.every((end) => end >= FEWEST_HOURS_A_WEEK && end <= MOST_HOURS_A_WEEK);
    return isWeek ? workloads(FULL_TIME.hours) : [];
  });
}

function named(
  clauses: string[],
  patterns: AnswerPatterns,
  readChoices: ChoiceReader,
): Record<'wanted' | 'refused', string[]> {
  const choices = clauses.flatMap((clause) => readChoices(clause, [...WORKLOADS, ...TIMES]));
  const options = (refused: boolean): string[] =>
    choices.filter(({ isRefused }) => isRefused === refused).map(({ option }) => option);
  return {
    wanted: [...options(false), ...clauses.flatMap((clause) => hoursInNumbers(clause, patterns))],
    refused: options(true),
  };
}

/** The hours that a text offers. */
export function readHours(text: string, patterns: AnswerPatterns, readChoices: ChoiceReader): Hours {
  const { wanted } = named(text.split(CLAUSE_END), patterns, readChoices);
  return {
    workloads: WORKLOADS.filter((one) => wanted.includes(one)),
    times: TIMES.filter((one) => wanted.includes(one)),
  };
}

/**
 * The hours to which a seeker limits their search. A wish hides jobs, so what they once worked or could also do is none.
 * Unless they were asked what they look for, it takes a word like "nur" or "suche", or a clause with little else.
 */
export function readWishedHours(
  text: string,
  wasAsked: boolean,
  patterns: AnswerPatterns,
  readChoices: ChoiceReader,
): Hours {
  const wishes = text.split(CLAUSE_END).flatMap((clause) => {
    const words = SpokenWords.of(clause);
    const limit = words.after(patterns.limiting);
    if (limit && words.has(patterns.notLimiting))
      return limit.has(patterns.notLimiting) ? [] : limit.words.join(' ');
    const isWish = wasAsked || limit || words.words.length === 1 || words.has(patterns.able);
    const isRefusal = named([clause], patterns, readChoices).refused.length > 0;
    return (isWish || isRefusal) && !words.has(patterns.notLimiting) ? clause : [];
  });
  const { wanted, refused } = named(wishes, patterns, readChoices);
  if (wanted.includes('day')) wanted.push('morning', 'afternoon');
  const among = <Option extends string>(all: readonly Option[]): Option[] => {
    const own = all.filter((one) => wanted.includes(one));
    const allowed = (own.length > 0 ? own : all).filter((one) => !refused.includes(one));
    return allowed.length < all.length ? allowed : [];
  };
  // Whoever can work in rotating shifts can work in each of them.
  return { workloads: among(WORKLOADS), times: wanted.includes('rotating') ? [] : among(TIMES) };
}
