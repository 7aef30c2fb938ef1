import { isValidPhoneNumber } from 'libphonenumber-js/max';

const HOME_COUNTRIES = ['DE', 'AT', 'CH'] as const;
// Shorter German numbers exist, but look just like a postcode beside a house number.
const MIN_DIGITS = 8;
const MAX_DIGITS = 17;

const DAY = String.raw`(?:0?[1-9]|[12]\d|3[01])`;
const MONTH = String.raw`(?:0?[1-9]|1[0-2])`;
const YEAR = String.raw`(?:19|20)\d\d`;
const HOUR = String.raw`(?:[01]?\d|2[0-4])`;

/** Figures that can hold a leading zero, and that the lenient German numbering plan would accept. */
const OTHER_FIGURE = [
  String.raw`${DAY}[./-] ?${MONTH}[./-] ?${YEAR}`, // 01.03.2027
  String.raw`${DAY}\.${MONTH}\.\d\d|${DAY}/${MONTH}/\d\d`, // 01.03.27
  String.raw`${DAY}(?:\. ?|/)${MONTH}|${DAY}(?=\. ?-)`, // 01.03., 03.-07.05.
  String.raw`${YEAR}[/-]${MONTH}(?:[/-]${DAY})?`, // 2027-03-01
  String.raw`${MONTH}[./]${YEAR}|${MONTH}/\d\d ?- ?${MONTH}/\d\d`, // 03/2019, 03/19-08/23
  String.raw`${HOUR}[.:][0-5]\d`, // 06.00
  String.raw`${HOUR}[0-5][05] ?- ?${HOUR}[0-5][05]`, // 0800-1630
  String.raw`${HOUR} ?- ?${HOUR}(?![.:]\d)`, // 06-14
  String.raw`[1-9]\d{0,2}(?:[.,'’]\d{3})+|\d+,\d\d?`, // 2.050, 14,05
  String.raw`0\d{4}(?:[ /-]+0\d{4})+`, // 01067-01099
  String.raw`(?:DE|AT|CH)\d\d(?: \d{4}){4}(?: \d\d?)?`, // an IBAN
].join('|');

/** Read from the left, so a figure is passed over whole and no number starts inside it. */
const FIGURE_OR_NUMBER_START = new RegExp(
  String.raw`(?:${OTHER_FIGURE})(?!\d)|(\+[ (]*\d+|[04]\d*)|\d+`,
  'g',
);
const DIGIT_GROUPS = new RegExp(String.raw`^\+?(?:[ ./()_*|·-]{0,5}\d+){1,${MAX_DIGITS}}`);
const DIALLING_PREFIX = /^(?:\+|00?)[1-9]/;
/** Messenger links leave out the plus sign: wa.me/491711234567. */
const MOBILE_WITHOUT_PLUS = /^(?=491[5-7]|436[5-9]|417[5-9])/;

/** What could be dialled from the start of the text. Any group may be the last, as other figures can follow. */
function candidatesAtStart(text: string): string[] {
  const groups = DIGIT_GROUPS.exec(text)?.[0].match(/\+|\d+/g) ?? [];
  return groups
    .map((_, last) => groups.slice(0, last + 1).join(''))
    .filter((digits) => digits.length >= MIN_DIGITS && digits.length <= MAX_DIGITS)
    .map((digits) => digits.replace(MOBILE_WITHOUT_PLUS, '+'))
    .filter((digits) => DIALLING_PREFIX.test(digits));
}

export function containsPhoneNumber(text: string): boolean {
  const plain = text
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\s\u200b-\u200f\u202a-\u202e]+/g, ' ');
  const candidates = [...plain.matchAll(FIGURE_OR_NUMBER_START)]
    .filter(([, numberStart]) => numberStart)
    .flatMap(({ index }) => candidatesAtStart(plain.slice(index)));
  return [...new Set(candidates)].some((digits) =>
    digits.startsWith('+')
      ? isValidPhoneNumber(digits)
      : HOME_COUNTRIES.some((country) => isValidPhoneNumber(digits, country)),
  );
}
