import type { Country } from '@/server/features/places/countries';

export interface Pay {
  /** One amount, or the two ends of a range. */
  euros: number[];
  per: string;
  plus?: string;
}

// Swiss wages, not the exchange rate.
const FRANCS_PER_EURO = 1.65;

const figures = (locale: string, minimumFractionDigits: number): Intl.NumberFormat =>
  new Intl.NumberFormat(locale, { minimumFractionDigits });

const HOURLY = {
  words: 'pro Stunde',
  francStep: 0.5,
  euros: figures('de-DE', 2),
  francs: figures('de-CH', 2),
};
const MONTHLY = { words: 'im Monat', francStep: 50, euros: figures('de-DE', 0), francs: figures('de-CH', 0) };

export function payText({ euros, per, plus }: Pay, country: Country): string {
  const period = per === 'hour' ? HOURLY : MONTHLY;
  const toFrancs = (amount: number): number =>
    Math.round((amount * FRANCS_PER_EURO) / period.francStep) * period.francStep;
  const amount =
    country === 'CH'
      ? `CHF ${euros.map(toFrancs).map(period.francs.format).join('–')}`
      : `${euros.map(period.euros.format).join('–')} €`;
  return `${amount} ${period.words}${plus ? ` + ${plus}` : ''}`;
}
