import { LIMITS } from '@/domain/limits';

const MARKERS = [
  /\b(?:[mwfdxi]\s*[/|,-]\s*){2}(?:[mwfdxi]|div\w*)\b/i,
  /\(\s*(?:gn|a)\*?\s*\)|all genders?|alle geschlechter|\bdivers\b/i,
  /\p{L}[*:_](?:in|innen|r)\b/u,
];
const TWO_GENDERS = /\s*\(\s*[mwf]\s*\/\s*[mwf]\s*\)/i;

/** The title with "(m/w/d)". Undefined if it has such a marker, or is too short or too long to take one. */
export function withGenderMarker(typed: string): string | undefined {
  const title = typed.replace(TWO_GENDERS, '').trim();
  const marked = `${title} (m/w/d)`;
  const fits = title.length >= LIMITS.jobTitle.min && [...marked].length <= LIMITS.jobTitle.max;
  return fits && !MARKERS.some((marker) => marker.test(title)) ? marked : undefined;
}
