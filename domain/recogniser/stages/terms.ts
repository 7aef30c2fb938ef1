import { SKILL_OUTLINES } from '@/domain/catalogue/outline';
import { Tally } from '@/domain/catalogue/tally';
import { wordGroups } from '../spelling';
import { isGeneral } from '../vocabulary/lexicon';
import type { Word } from './words';

const MOST_WORDS = 5;
const LEAST_SHARE = 0.3;

/** A few words that make no sentence and hold nothing of small talk. */
export function isBareTerm(text: Word[]): boolean {
  return (
    text[0]?.role === 'content' &&
    text.filter(({ role }) => role === 'content').length <= MOST_WORDS &&
    text.every(
      ({ role, is }) => ['content', 'and', 'or', 'comma', 'link', 'place'].includes(role) && !is.everyday,
    )
  );
}

/**
 * The skill of a technical term that the catalogue lacks: the one whose names use all its telling stems, or else the
 * topic that it starts with. "Dachrinnen" has one, and "Kopfschmerzen" and "Dachstein" have none.
 */
export function skillOfTerm(text: Word[]): string | undefined {
  const words = text.filter(({ role }) => role === 'content');
  const readings = words.flatMap((word) => word.readings.slice(0, 1));
  const soundsLikeWork =
    words.some(({ is }) => is.action) || readings.some(({ stems }) => stems.slice(1).some(isGeneral));
  const uses = readings.flatMap(({ vocabulary, stems }) =>
    stems
      .filter((stem) => !isGeneral(stem))
      .map((stem) => {
        const skills = new Tally<number>();
        for (const { meaning, parts } of vocabulary.phrasesWith('name', stem))
          skills.add(meaning, 1 / parts.length);
        return skills;
      }),
  );
  const evidence = new Tally<number>();
  for (const skills of uses) skills.forEachShare((skill, share) => evidence.add(skill, share));
  const agreed = evidence
    .ranked()
    .find((skill) => evidence.of(skill) >= LEAST_SHARE && uses.every((skills) => skills.of(skill) > 0));
  if (agreed !== undefined && (uses.length > 1 || soundsLikeWork)) return SKILL_OUTLINES[agreed]?.id;

  const [first] = readings;
  if (!first || !soundsLikeWork || words.length > 1) return undefined;
  return [...wordGroups(first.vocabulary.language.topics)].find(([start]) =>
    words[0]?.text.startsWith(start),
  )?.[1];
}
