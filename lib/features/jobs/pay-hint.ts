import type { JobInput } from '@/domain/schemas/job';

/** In euros an hour, from 1 January 2027. */
export const GERMAN_MINIMUM_WAGE = 14.6;

/** Liechtenstein pays in Swiss francs. */
export type PayCountry = 'DE' | 'AT' | 'CH';

/** A place's label ends in its country unless that is Germany: "1010 Wien (AT)", "Buchs (SG, CH)". */
export function payCountryOf(placeLabel: string): PayCountry {
  if (/\b(CH|LI)\)$/.test(placeLabel)) return 'CH';
  return /\bAT\)$/.test(placeLabel) ? 'AT' : 'DE';
}

const HOURLY = /(?:pro|je|die|per|an|\/)\s*(?:stunde|std|hour|hr|h)\b|stundenlohn|hourly/i;
const AMOUNT = /(?<![\d.,])\d{1,2}(?:[.,]\d{1,2})?(?![.,]?\d|\.|\s*(?:%|h\b|std|stunden|hours|tage|days))/i;

export type PayHint = `missing${PayCountry}` | 'belowMinimum' | 'notInFrancs';

export function payHint(
  { payText, workloads }: Pick<JobInput, 'payText' | 'workloads'>,
  country: PayCountry,
): PayHint | undefined {
  const pay = payText?.trim() ?? '';
  // Austria's law asks for an amount, so "nach KV" is not enough.
  if (!pay || (country === 'AT' && !/\d/.test(pay))) return `missing${country}`;
  if (country === 'CH') return /€|\beur/i.test(pay) ? 'notInFrancs' : undefined;

  const hourly = HOURLY.test(pay) ? Number(AMOUNT.exec(pay)?.[0].replace(',', '.')) : NaN;
  const applies = country === 'DE' && !workloads?.includes('apprenticeship');
  return applies && hourly < GERMAN_MINIMUM_WAGE ? 'belowMinimum' : undefined;
}
