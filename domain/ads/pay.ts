import { LIMITS } from '@/domain/limits';
import { anySpelling, labelled, sentencesOf, shorten } from './text';

const NUMBER = String.raw`\d{1,3}(?:[.,'’ ]?\d{3})?(?:[.,](?:\d\d?|[-–]{1,2}))?(?!\d)(?:k\b)?`;
const CURRENCY = String.raw`(?:€|(?<!\p{L})(?:euro?|chf|franken)(?!\p{L}))`;
const TO = ' ?(?:[-–]|bis(?: zu)?|und|to) ?';
const AMOUNT = new RegExp(
  [
    `(?<![\\d.,])${NUMBER}(?: ?${CURRENCY})?(?:${TO}${NUMBER})? ?(?:brutto |netto )?${CURRENCY}(?! ?\\d{1,3}[.,]?\\d{3})`,
    `(?:${CURRENCY}|(?<![-–.\\p{L}])fr\\.(?= ?\\d[\\d'’]{3}))[ .:]{0,2}${NUMBER}(?:${TO}(?:${CURRENCY} ?)?${NUMBER}(?! ?(?:std|stunden|wochen|h|tage|-tage|%)))?`,
  ].join('|'),
  'giu',
);
const LABELS = 'gehalt|lohn|stundenlohn|vergütung|bezahlung|entlohnung|verdienst|salär|salary|pay';
const ABOUT_PAY = anySpelling(
  /gehalt|lohn|entgelt|vergüt|bezahl|verdien|salär|einkommen|entschädigung|brutto|netto|salary|wage|\bpay\b/i,
);
const EXTRA = anySpelling(
  /zuschu|zuschl|zulage|prämie|bonus|gutschein|rabatt|vorsorge|ticket|umsatz|kosten|erstatt|essen|verpflegung|unterkunft|miete|sachbezug|guthaben|budget|wert von|\bnur\b|eigenanteil|(?:urlaubs|weihnachts|trink)geld|million|milliard|\bmio|\bmrd|card|karte|empfehl|voucher|allowance/i,
);
const PERIODS: [RegExp, string][] = [
  [anySpelling(/(?:pro|je|die|\/|in der) ?(?:stunde|std|h)\b|stunden(?:lohn|satz)|stündlich/i), '/Stunde'],
  [/monat|\bmtl|\bp\. ?m\./i, '/Monat'],
  [anySpelling(/(?:pro|im|\/) ?jahr\b|jahres(?:brutto|gehalt|lohn|eink)|jährlich|\bp\. ?a\./i), '/Jahr'],
  [/(?:pro|je|\/) ?tag\b|tagessatz/i, '/Tag'],
  [/(?:per|an|\/) ?hour|hourly/i, '/hour'],
  [/month/i, '/month'],
  [/(?:per|a|\/) ?year|annu/i, '/year'],
];
const OPEN_ENDED_RANGE = new RegExp(`^(\\D+${NUMBER})${TO}(${NUMBER})$`, 'i');
const NEXT_CLAUSE = /[+,(]|\b(?:plus|zzgl|inkl|und|mit)\b/;
/** The hours that a wage is for stand between it and its period. */
const NEXT_FIGURE = /\d(?![\d,]*[ -]?(?:wochen|stunden|std|h\b))/i;
const NEAR = 45;
const LEAST_PAY = 9;

interface Offer {
  amount: string;
  before: string;
  after: string;
}

const wholeValueOf = (figure: string): number =>
  Number(/\d+/.exec(figure.replace(/[.,'’ ](?=\d{3})/g, ''))?.[0]);

/** A range rises, so "€ 2.400 und 14 Gehälter" is none. */
function withoutFalseRange(amount: string): string {
  const [, from = '', to = ''] = OPEN_ENDED_RANGE.exec(amount) ?? [];
  return wholeValueOf(to) < wholeValueOf(from) ? from : amount;
}

function firstPeriodIn(text: string): string | undefined {
  return PERIODS.map(([pattern, period]) => ({ period, at: text.search(pattern) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at)[0]?.period;
}

/** A period behind the next figure is that figure's: "42.000 € plus 13. Monatsgehalt". */
function periodOf({ before, after }: Offer): string {
  const [following = ''] = after.slice(0, NEAR).split(NEXT_FIGURE);
  const [ownClause = ''] = following.split(NEXT_CLAUSE);
  const preceding = PERIODS.find(([pattern]) => pattern.test(before.slice(-NEAR)))?.[1];
  return firstPeriodIn(ownClause) ?? preceding ?? firstPeriodIn(following) ?? '';
}

/** Tells pay from a bonus, a price or the firm's turnover by the nearest word that says which it is. */
function isPay(offer: Offer, lineAbove: string): boolean {
  const { amount, before, after } = offer;
  if (wholeValueOf(amount) < LEAST_PAY) return false;
  const next = after.trim().split(' ').slice(0, 2).join(' ').split(NEXT_CLAUSE)[0] ?? '';
  if (EXTRA.test(next)) return false;
  const telling = before
    .split(' ')
    .reverse()
    .find((word) => ABOUT_PAY.test(word) || EXTRA.test(word));
  if (telling) return !EXTRA.test(telling) || (ABOUT_PAY.test(before) && /brutto/i.test(next));
  return (
    ABOUT_PAY.test(`${lineAbove.slice(-NEAR)} ${after.slice(0, NEAR)}`) ||
    (periodOf(offer) !== '' && !EXTRA.test(after.split(/[+,]|plus|zzgl/)[0] ?? ''))
  );
}

function describe(offer: Offer, ad: string): string {
  const { amount, before, after } = offer;
  const isRange = /\d\D*(?:[-–]|bis|und|to)\D*\d/.test(amount);
  const limit = /\b(bis zu|ca\.|from|up to|(?:bis|max\.|maximal)(?= $)) (?:\S+ )?$/i
    .exec(before)?.[1]
    ?.toLowerCase();
  const isLeast = !isRange && /mindest|\bmind\.|\bab (?:\p{L}+ )?$/iu.test(before);
  const tax = /brutto|netto|\bgross\b/i
    .exec(`${after.slice(0, NEAR)} ${before.slice(-NEAR)}`)?.[0]
    .toLowerCase();
  const figure = [limit ?? (isLeast && 'ab'), amount.replace(' und ', ' – '), !/tto/i.test(amount) && tax];
  const notes = [
    /vollzeit|vollbeschäftigung/i.test(before + after) ? ' (Vollzeit)' : '',
    /(?:bereitschaft|möglichkeit) zur über(?:be)?zahlung|über(?:be)?zahlung[^.\n]{0,60}möglich/i.test(ad)
      ? ', Überzahlung möglich'
      : '',
  ];
  return notes.reduce(
    (text, note) => (text.length + note.length <= LIMITS.payText.max ? text + note : text),
    figure.filter(Boolean).join(' ') + periodOf(offer),
  );
}

/** The ad's pay in a card's few words. The amount stays as it was written. */
export function findPay(ad: string): string | undefined {
  const offers = sentencesOf(ad)
    .filter(Boolean)
    .flatMap((sentence, at, all) =>
      [...sentence.matchAll(AMOUNT)]
        .map(({ 0: found, index }) => ({ amount: withoutFalseRange(found), index }))
        .map(({ amount, index }) => ({
          amount,
          before: sentence.slice(Math.max(0, index - 4 * NEAR), index),
          after: sentence.slice(index + amount.length, index + 4 * NEAR),
        }))
        .filter((offer) => isPay(offer, all[at - 1] ?? '')),
    );
  const named = offers.filter(({ before, after }) => ABOUT_PAY.test(before + after));
  const offer = named.find(periodOf) ?? named[0] ?? offers[0];
  const inWords = labelled(ad, LABELS);
  const text = offer
    ? describe(offer, ad)
    : /\d|tarif|tv|\b[kg]a?v\b|kollektiv|vereinbarung/i.test(inWords ?? '')
      ? inWords
      : undefined;
  return text && shorten(text, LIMITS.payText.max);
}
