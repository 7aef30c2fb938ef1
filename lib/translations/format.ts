import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { commaOf, inOwnDirection } from '@/domain/languages/direction';
import { formatNumber } from '@/domain/texts/format-number';
import type { Locale } from '@/domain/vocabulary';
import { dateLocaleOf, i18n, useLocale } from './i18n';

type Moment = Date | string | number;

interface Format {
  /** 14:05 */
  time: (moment: Moment) => string;
  /** 7 January 2027 */
  date: (moment: Moment) => string;
  /** Today, Yesterday, Monday or 7 January 2027 */
  day: (moment: Moment) => string;
  /** 14:05, Yesterday, Mon or 07/01/2027 */
  timestamp: (moment: Moment) => string;
  /** Thursday, 7 January 2027 at 14:05 */
  dateTime: (moment: Moment) => string;
  /** Thursday, 7 January 2027 */
  fullDate: (moment: Moment) => string;
  /** Thu 7 Jan, 14:05 */
  slot: (moment: Moment) => string;
  /** Th */
  weekday: (moment: Moment) => string;
  /** just now, or 3 days ago */
  ago: (moment: Moment) => string;
  /** 2.5 km, or 12 km */
  km: (distance: number) => string;
  /** The same between two places, or Same area */
  distance: (km: number) => string;
  number: (value: number) => string;
  /** Forklift, Packing */
  list: (items: string[]) => string;
  /** Keeps "04109 Leipzig" in its order inside a line that runs right to left. */
  inOwnDirection: (text: string) => string;
}

const MINUTE_MS = 60_000;
/** A whole postcode or town has one point, so "0 km" could be the other end of Berlin. */
const SAME_AREA_KM = 1;

function createFormat(language: Locale): Format {
  const locale = dateLocaleOf(language);
  const t = i18n.getFixedT(language);
  const number = (value: number): string => formatNumber(value, language);
  const comma = commaOf(language);
  const write = (moment: Moment, pattern: string): string => format(moment, pattern, { locale });

  const byAge = (moment: Moment, today: string, weekdayPattern: string, datePattern: string): string => {
    const days = differenceInCalendarDays(Date.now(), moment);
    if (days === 0) return today;
    if (days === 1) return t('yesterday');
    return write(moment, days > 1 && days < 7 ? weekdayPattern : datePattern);
  };

  const km = (distance: number): string =>
    t('km', { distance: number(distance < 10 ? distance : Math.round(distance)) });

  return {
    time: (moment) => write(moment, 'p'),
    date: (moment) => write(moment, 'PPP'),
    day: (moment) => byAge(moment, t('today'), 'cccc', 'PPP'),
    timestamp: (moment) => byAge(moment, write(moment, 'p'), 'ccc', 'P'),
    dateTime: (moment) => write(moment, 'PPPPp'),
    fullDate: (moment) => write(moment, 'PPPP'),
    slot: (moment) => write(moment, language === 'de' ? 'ccc, d. MMM, p' : `ccc d MMM${comma}p`),
    weekday: (moment) => write(moment, 'cccccc'),
    ago: (moment) =>
      Date.now() - new Date(moment).getTime() < MINUTE_MS
        ? t('justNow')
        : formatDistanceToNowStrict(moment, { locale, addSuffix: true, roundingMethod: 'floor' }),
    km,
    distance: (distance) => (distance <= SAME_AREA_KM ? t('sameArea') : km(distance)),
    number,
    list: (items) => items.join(comma),
    inOwnDirection: (text) => inOwnDirection(text, language),
  };
}

const formats: Partial<Record<Locale, Format>> = {};

export function useFormat(): Format {
  const locale = useLocale();
  return (formats[locale] ??= createFormat(locale));
}
