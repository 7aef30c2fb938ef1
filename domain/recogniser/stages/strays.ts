import { occupationsUsing, outlineOf } from '@/domain/catalogue/outline';
import { type Match, skillOf } from './matches';
import type { Title } from './titles';
import { hasShape, type Word } from './words';

function areNeighbours(id: string, other: string): boolean {
  return (
    outlineOf(id)?.area === outlineOf(other)?.area ||
    occupationsUsing(other).some(({ skills }) => skills.includes(id))
  );
}

/** A lone noun that only shares its stem with a phrase. In "ich koche und schweiße" such words are verbs. */
function isWeak({ words: [word, ...more], isVerbatim, phrase, vocabulary }: Match, text: Word[]): boolean {
  if (!word || more.length > 0 || isVerbatim || word.is.action) return false;
  const mayBeVerb = hasShape(phrase.words.join(''), 'action', vocabulary);
  return !(mayBeVerb && text.some(({ role }) => role === 'subject'));
}

/** Leaves out the weak matches of a trade that nothing else in the text is about: no sanding in "Sand gefahren". */
export function withoutStrays(matches: Match[], titles: Title[], text: Word[]): Match[] {
  const named = [...matches.map(skillOf), ...titles.flatMap(({ occupation }) => occupation.core)];
  return matches.filter((match) => {
    const id = skillOf(match);
    if (outlineOf(id)?.kind || !isWeak(match, text)) return true;
    const company = named.filter((other) => other !== id && !outlineOf(other)?.kind);
    return company.length === 0 || company.some((other) => areNeighbours(id, other));
  });
}
