import { plainSpelling, wordGroups } from '../spelling';
import type { AnswerPatterns, AnswerWords } from './answer-words';

const KM_PER_MILE = 1.609;

/** The last number in a plainly spelled text, in digits or in words. */
function lastNumber(text: string, languages: AnswerWords[]): number | undefined {
  const values = wordGroups(languages.map(({ numbers }) => numbers).join(','));
  const word = [...values.keys()].sort((a, b) => b.length - a.length).join('|');
  const number = text
    .match(new RegExp(`\\d+(?:[.,]\\d\\b)?|(?:^| )(?:(?:${word})[ -]?)+(?= |$)`, 'g'))
    ?.pop();
  if (number === undefined || /\d/.test(number))
    return Number(
      number
        ?.replace(',', '.')
        .match(/[\d.]+/g)
        ?.pop(),
    );
  const parts = (number.match(new RegExp(word, 'g')) ?? []).map((part) => Number(values.get(part)));
  return parts.reduce((sum, value) => (value === 100 ? (sum || 1) * value : sum + value), 0);
}

/** The distance in an answer, in whole kilometres. Of a range it takes the far end. */
export function readRadiusKm(
  text: string,
  patterns: AnswerPatterns,
  languages: AnswerWords[],
): number | null {
  const answer = plainSpelling(text)
    .replace(/(\d)(?=[^\d.,])/g, '$1 ')
    .replace(/[.,!?](?!\d)/g, ' ')
    .replace(/\s+/g, ' ');
  const miles = patterns.miles.exec(answer);
  const unit = miles ?? patterns.kilometres.exec(answer);
  if (!unit && patterns.duration.test(answer)) return null;
  const distance = lastNumber(answer.slice(0, unit?.index), languages);
  // Without a unit, a one is an article: "ein bisschen weiter".
  if (!distance || (distance === 1 && !unit)) return null;
  return Math.round(miles ? distance * KM_PER_MILE : distance);
}
