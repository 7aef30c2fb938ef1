import { withWesternDigits } from './digits';

export interface PhoneNumber {
  /** As it is written: `text.slice(start, end)`. */
  written: string;
  start: number;
  end: number;
}

// Shorter numbers exist, but look just like a postcode beside a house number.
const MIN_DIGITS = { announced: 6, national: 8, international: 9 };
/** Without the country code. Only an extension makes a number longer than `usual`. */
const MAX_DIGITS = { mobile: 10, usual: 14, dialable: 17 };

const DAY = String.raw`(?:0?[1-9]|[12]\d|3[01])`;
const MONTH = String.raw`(?:0?[1-9]|1[0-2])`;
const YEAR = String.raw`(?:19|20)\d\d`;
const HOUR = String.raw`(?:[01]?\d|2[0-4])`;
const CLOCK = String.raw`${HOUR}[0-5][05]`;
const AMOUNT = String.raw`(?:[1-9]\d{0,2}(?:[ .,'’]\d{3})|\d{1,6})(?:[.,]\d\d?)?`;
const CURRENCY = String.raw`€|(?:euro?|chf)\b`;
const UNIT = String.raw`(?:${CURRENCY})(?! ?\d)|%|(?:brutto|netto|km|kg|uhr|std|stunden|tage)\b`;

/** Figures that are never part of a phone number. */
const CLEAR_FIGURE = [
  String.raw`(?:${DAY}\.? ?[/-] ?)?${DAY}[./-] ?${MONTH}[./-] ?${YEAR}`, // 01.03.2027, 02-05.03.2027
  String.raw`${AMOUNT}(?: ?- ?${AMOUNT})? ?(?:${UNIT})`, // 43650-48000 €, 100 km
  String.raw`(?:${CURRENCY}) ?(?!0)${AMOUNT} ?- ?${AMOUNT}`, // CHF 43650-48000
  String.raw`${HOUR}:[0-5]\d|\d{1,5},\d\d?`, // 06:00, 14,05
].join('|');

/** Figures that can hold a leading zero, some of which also look like the last groups of a number. */
const FIGURE = [
  CLEAR_FIGURE,
  String.raw`${DAY}\.${MONTH}\.\d\d(?!\.\d)|${DAY}/${MONTH}/\d\d`, // 01.03.27
  String.raw`${DAY}(?:\. ?|/)${MONTH}|${DAY}(?=\. ?[/-]|[/-]${DAY}\.${MONTH}\.)`, // 01.03., 03.-07.05.
  String.raw`${YEAR}[/-]${MONTH}(?:[/-]${DAY})?`, // 2027-03-01
  String.raw`${MONTH}[./]${YEAR}|${MONTH}/\d\d ?- ?${MONTH}/\d\d`, // 03/2019, 03/19-08/23
  String.raw`${HOUR}\.[0-5]\d|${CLOCK} ?- ?${CLOCK}`, // 06.00, 0800-1630
  String.raw`${HOUR} ?- ?${HOUR}(?![.:]\d)`, // 06-14
  String.raw`[1-9]\d{0,2}(?:[.,'’]\d{3})+`, // 2.050
  String.raw`0\d{4}(?:[ /-]+0\d{4})+(?! [1-9]\d{3})`, // 01067-01099
  String.raw`(?:DE|AT|CH|LI)\d\d(?: \d{4}){4}(?: \d\d?)?`, // an IBAN
].join('|');

/** Read from the left, so a figure is passed over whole and no number starts inside it. */
const FIGURE_OR_DIGITS = new RegExp(String.raw`(?:${FIGURE})(?!\d)|(\+[ (]*\d+|\d+)`, 'gi');
const STARTS_WITH = {
  clearFigure: new RegExp(String.raw`^(?:${CLEAR_FIGURE})(?!\d)`, 'i'),
  figureOrNumber: new RegExp(String.raw`^(?:(?:${FIGURE})(?!\d)|0(?:[ /-]*\d){7})`, 'i'),
};
const DIGIT_GROUPS = new RegExp(String.raw`^\+?(?:[ ./()_*|·-]{0,5}\d+){1,${MAX_DIGITS.dialable}}`);
/** Whoever writes seven digits in one block does not go on after a space. */
const ENDS_UNGROUPED = /\D\d{7,}$/;
/** "0600 1400" and "0815/2027" are as long as the shortest numbers. */
const LOOKALIKE = new RegExp(String.raw`^(?:(?:(?=\d{4})${CLOCK}(?:[ /]+|$))+|\d{4}/20[2-9]\d)$`);

const COUNTRY_CODE = /^(?:\+|00)[1-9]\d0?/;
const MOBILE = /^(?:(?:0|49)1[5-7]\d{8,9}|(?:0|43)6[5-9]\d{8,9}|(?:0|41)7[5-9]\d{7})$/;
const MOBILE_WITHOUT_ZERO = /^(?:(?:1[5-7]\d|6[5-9]\d)[ /-]|7[5-9] \d{3} \d\d )/;

// What stands before the digits.
const CALL_WORD =
  /(?:\btel|fon|phone|handy|mobile?|natel|whats ?app|rufnummer|\bruf\w*(?: \w+){0,2} an|anrufen|\bcall(?: me| us)?|(?:meine|unsere) nummer|(?:my|our) number)(?:isch|\W*(?:nummer|number|nr))?(?: unter| at| on)?[ .:=(]*$/i;
const CODE_WORD =
  /(?:\b(?:ref|id|plz|iban|hrb|uid)|referenz|reference|kenn(?:ziffer|zahl|ung)|chiffre|postleitzahl|(?:auftrags?|stellen|job|kenn|kunden|personal|artikel|steuer|konto)(?=\W*n))(?:\W*(?:nummer|number|nr|no))?[ .:#]*(?:[\w/-]*[/-])?$/i;
const LINK_OR_CODE = /(?:(?:https?:|www\.)\S*|\d[a-z]+[\d-]*)$/i;
const CONTEXT_LENGTH = 200;

const dialled = (written: string): string => written.replace(/[^+\d]/g, '');
const nationalLength = (written: string): number => dialled(written).replace(COUNTRY_CODE, '0').length;

/** The groups of digits at the start of the text that belong together. */
function leadingDigits(text: string): string {
  const [first = '', ...groups] = DIGIT_GROUPS.exec(text)?.[0].match(/\D*\d+/g) ?? [];
  let taken = first;
  for (const group of groups) {
    const next = text.slice(taken.length + group.search(/\d/));
    const ending = STARTS_WITH[nationalLength(taken) < MAX_DIGITS.mobile ? 'clearFigure' : 'figureOrNumber'];
    const isComplete = ENDS_UNGROUPED.test(taken) || nationalLength(taken + group) > MAX_DIGITS.usual;
    if (group.includes(' ') && (isComplete || ending.test(next))) break;
    if (nationalLength(taken + group) > MAX_DIGITS.dialable) break;
    taken += group;
  }
  return taken;
}

function isPhoneNumber(written: string, before: string): boolean {
  const digits = dialled(written);
  if (nationalLength(written) > MAX_DIGITS.dialable || digits.length < MIN_DIGITS.announced) return false;
  if (MOBILE.test(digits) || CALL_WORD.test(before)) return true;
  if (/^\+[1-9]/.test(digits)) return digits.length > MIN_DIGITS.international;
  if (CODE_WORD.test(before) || LINK_OR_CODE.test(before) || LOOKALIKE.test(written)) return false;
  if (/^00[1-9]/.test(digits)) return digits.length > MIN_DIGITS.international + 1;
  if (/^0[1-9]/.test(digits)) return digits.length >= MIN_DIGITS.national;
  return MOBILE_WITHOUT_ZERO.test(written) && MOBILE.test(`0${digits}`);
}

/** Plain digits, dashes and spaces, each at the place of the character that it stands for. */
function simplify(text: string): string {
  return withWesternDigits(text)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[^\S\n]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u20e3\ufe0f]/g, ' ')
    .replace(/[\u2460-\u24ff\uff01-\uff5e]|\ud835[\udfce-\udfff]/g, (styled) =>
      styled.normalize('NFKC').charAt(0).padStart(styled.length, '_'),
    );
}

/** The phone numbers in a text, in their order. */
export function findPhoneNumbers(text: string): PhoneNumber[] {
  const plain = simplify(text);
  const scanner = new RegExp(FIGURE_OR_DIGITS);
  const numbers: PhoneNumber[] = [];
  for (let match = scanner.exec(plain); match; match = scanner.exec(plain)) {
    const { 1: digits, index } = match;
    const candidate = digits ? leadingDigits(plain.slice(index, index + CONTEXT_LENGTH)) : '';
    if (!isPhoneNumber(candidate, plain.slice(Math.max(0, index - CONTEXT_LENGTH), index))) continue;
    const opensBracket = plain[index - 1] === '(' && /^[^(]*\)/.test(candidate);
    const start = opensBracket || text[index - 1] === '\ud835' ? index - 1 : index;
    scanner.lastIndex = index + candidate.length;
    numbers.push({ written: text.slice(start, scanner.lastIndex), start, end: scanner.lastIndex });
  }
  return numbers;
}

export function containsPhoneNumber(text: string): boolean {
  return findPhoneNumbers(text).length > 0;
}

/** A label that would be left with nothing to name. */
const DANGLING_LABEL = /(?:\b(?:tel(?:efon)?|phone|handy|mobile?|fax)(?:[ .-]*(?:nummer|nr))?[.:]+)? *$/i;

export function withoutPhoneNumbers(text: string): string {
  return findPhoneNumbers(text)
    .reduceRight((rest, { start, end }) => {
      const before = rest.slice(0, start).replace(DANGLING_LABEL, '');
      const after = rest.slice(end);
      const inBrackets = before.endsWith('(') && after.startsWith(')');
      if (inBrackets) return before.slice(0, -1).trimEnd() + after.slice(1);
      return (/^[,.]/.test(after) ? before.replace(/,$/, '') : before) + after;
    }, text)
    .trim();
}
