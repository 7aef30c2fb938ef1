import { LIMITS } from '@/domain/limits';
import { isHeading, labelled, shorten } from './text';

const LABELS = 'stellentitel|stellenbezeichnung|jobtitel|titel|position|job title';
const GENDER_MARKER = /\((?:[mwfdx]\.?(?: ?[/|,_] ?[mwfdxa]\.?){1,2}|a|gn|all genders)\)/i;
const SEEKING = /\b(?:such(?:en|t|e)|looking for|hiring)\b/i;
/** In "Wir suchen ab sofort einen Koch (m/w/d) für unser Haus", the title starts after one of these. */
const BEFORE_TITLE = /(?:^| )(?:eine?\S{0,4}|als|\d|such(?:en|t|e)|wir|sofort|dich!?|sie!?|an?|hiring):? /giu;
const AFTER_TITLE = / (?:für|zur|zum|ab|in|mit|to|for) |[,.!](?: |$)/;
const ANNOUNCEMENT = /^(?:stellenangebot|stellenanzeige|stellenausschreibung|job)(?::| [-–]) /i;
const LINES_TO_TRY = 12;
const LONGEST_TITLE_LINE = 200;

function titlesInSentence(line: string): string[] {
  const sentence = line
    .slice(Math.max(0, line.search(SEEKING)), LONGEST_TITLE_LINE * 2)
    .replaceAll(' ', '  ');
  return [...sentence.matchAll(BEFORE_TITLE)].map(({ 0: opening, index }) => {
    const [words = ''] = sentence
      .slice(index + opening.length)
      .replaceAll('  ', ' ')
      .trim()
      .split(AFTER_TITLE);
    // The adjectives of "einen erfahrenen Koch" would stand in the wrong case.
    return words.replace(/^(?:\p{Ll}\S* )+(?=\p{Lu})/u, '');
  });
}

function isProse(line: string): boolean {
  return (
    line.length > LONGEST_TITLE_LINE ||
    (/\p{Ll}{3}\.(?: |$)/u.test(line) && !GENDER_MARKER.test(line) && line.endsWith('.'))
  );
}

/** The first line near the top that names a job, or the job that a sentence there is looking for. */
export function findTitle(ad: string, namesJob: (title: string) => boolean): string | undefined {
  const lines = ad.split('\n').filter(Boolean).slice(0, LINES_TO_TRY);
  const titlesIn = (line = ''): string[] =>
    SEEKING.test(line)
      ? titlesInSentence(line)
      : isProse(line)
        ? []
        : [labelled(line, LABELS) ?? line.replace(ANNOUNCEMENT, '')];
  const [first, all] = [titlesIn(lines[0]), lines.flatMap(titlesIn)];
  const marked = all.filter((title) => GENDER_MARKER.test(title));
  const isFirm = /\b(?:gmbh|ag|kg)\b|^(?:hotel|restaurant|gasth\S+|café|bäckerei|praxis) /i.test(
    first[0] ?? '',
  );
  const candidates = [
    labelled(lines.join('\n'), LABELS) ?? [],
    isFirm ? [] : first,
    marked,
    lines
      .slice(1)
      .filter((line, at) => (at < 2 && isHeading(line) && !/erfahrung|:/i.test(line)) || SEEKING.test(line))
      .flatMap(titlesIn),
  ].flat();
  const markedFirst = first.length === 1 && marked.includes(first[0] ?? '') ? first[0] : undefined;
  return (
    markedFirst ?? candidates.find(namesJob) ?? marked[0] ?? (isProse(lines[0] ?? '') ? undefined : lines[0])
  );
}

/** Keeps the gender marker, which the law asks for, when the end has to go. */
export function fitTitle(title: string): string {
  const { max } = LIMITS.jobTitle;
  const marker = GENDER_MARKER.exec(title)?.[0];
  const short = shorten(title, max);
  return !marker || short.includes(marker) ? short : `${shorten(title, max - marker.length - 1)} ${marker}`;
}
