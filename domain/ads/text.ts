import { BULLET } from './plain-text';

export interface LeftOut {
  reason: 'contact' | 'how_to_apply' | 'too_long';
  text: string;
}

const ABBREVIATION = String.raw`\b(?:inkl|zzgl|mind|evtl|dipl|bzw|ggf|tel|std|max|min|mtl|\p{L}*str)`;
const SENTENCE_END = new RegExp(String.raw`(?<=[!?]|[^\s.\d]{3}(?<!${ABBREVIATION})\.) (?=[\p{L}„"«])`, 'iu');
const MOST_WORDS_OF_HEADING = 6;

export const sentencesOf = (text: string): string[] =>
  text.split('\n').flatMap((line) => line.split(SENTENCE_END));

const withoutBullet = (line: string): string => (line.startsWith(BULLET) ? line.slice(BULLET.length) : line);

export function isHeading(line: string): boolean {
  return line !== '' && !line.startsWith(BULLET) && line.split(' ').length <= MOST_WORDS_OF_HEADING;
}

const SPELLED_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

/** Lets a pattern's "ü" find "ue" too. The pattern may have no umlaut in square brackets. */
export function anySpelling({ source, flags }: Pick<RegExp, 'source' | 'flags'>): RegExp {
  return new RegExp(
    source.replace(/[äöüß]/g, (umlaut) => `(?:${umlaut}|${SPELLED_OUT[umlaut]})`),
    flags,
  );
}

/** What follows a label such as "Arbeitsort", on its line or the next. */
export function labelled(text: string, labels: string): string | undefined {
  const found = anySpelling({
    source: `(?:^(?:${BULLET})?(?:${labels})(?: ?[:?]|$)|\\b(?:${labels}):)\\s*(.+)`,
    flags: 'imu',
  }).exec(text);
  return found?.[1] && withoutBullet(found[1]);
}

/** The longest start that fits and ends at a break: the first kind of break that leaves enough of the text. */
export function shorten(text: string, max: number, breaks = [/ [-–|/] |[,;:] | \(/g, / /g]): string {
  if (text.length <= max) return text;
  const start = text.slice(0, max + 1);
  const ends = breaks.map((pattern) => [...start.matchAll(pattern)].at(-1)?.index ?? 0);
  return text
    .slice(0, ends.find((end) => end >= max / 3) ?? max)
    .replace(/[\ud800-\udbff]$|(?: (?:\([^)\n]*|[-–|/&]|und|oder|für|mit|in|im|and|or|for))+$|[,;:]$/, '')
    .trimEnd();
}
