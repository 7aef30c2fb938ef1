import { wordList } from './spelling';

function counting(words: string, first: number, step: number): [string, number][] {
  return wordList(words).map((word, at) => [word, first + at * step]);
}

const VALUES = new Map([
  ...counting('ein zwei drei vier fuenf sechs sieben acht neun zehn elf zwoelf', 1, 1),
  ...counting('sechzehn siebzehn', 16, 1),
  ...counting('zwanzig dreissig vierzig fuenfzig sechzig siebzig achtzig neunzig hundert', 20, 10),
  ...counting('one two three four five six seven eight nine ten eleven twelve', 1, 1),
  ...counting('thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 13, 1),
  ...counting('twenty thirty forty fifty sixty seventy eighty ninety hundred', 20, 10),
]);

const NUMBER_WORD = [...VALUES.keys()].sort((a, b) => b.length - a.length).join('|');
const NUMBER = new RegExp(
  `\\d+(?:[.,]\\d\\b)?|\\b(?!ein\\b)(?:(?:${NUMBER_WORD})[ -]?(?:[ua]nd ?)?)+\\b`,
  'g',
);

/** The last number in a plainly spelled text, in digits or in German or English words. */
export function readNumber(text: string): number | undefined {
  const number = text.match(NUMBER)?.pop();
  if (number === undefined) return undefined;
  if (/^\d/.test(number)) return Number(number.replace(',', '.'));
  const values = (number.match(new RegExp(NUMBER_WORD, 'g')) ?? []).map((word) => VALUES.get(word) ?? 0);
  return values.reduce((sum, value) => (value === 100 ? (sum || 1) * value : sum + value), 0);
}
