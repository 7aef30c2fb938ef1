import { Tally } from '@/domain/catalogue/tally';
import { AMBIGUOUS_WORDS, EVERYDAY_WORDS } from '../language/everyday-words';
import { GENERAL_ACTIVITIES } from '../language/general-words';
import type { Role } from '../language/grammar';
import type { CatalogueIndex } from './catalogue-index';
import { likeliestStems, type Word } from './readings';

const ROLES_IN_A_TERM: Role[] = ['content', 'and', 'comma', 'link', 'place'];
const MOST_WORDS = 5;
const GENERAL_WEIGHT = 0.35;
const LEAST_EVIDENCE = 0.45;
const FEWEST_LETTERS = 7;

function isTechnicalTerm(words: Word[]): boolean {
  const content = words.filter(({ role }) => role === 'content').map(({ text }) => text);
  return (
    content.length <= MOST_WORDS &&
    content.join('').length >= FEWEST_LETTERS &&
    words[0]?.role === 'content' &&
    words.every(({ role }) => ROLES_IN_A_TERM.includes(role)) &&
    !content.some((word) => EVERYDAY_WORDS.has(word) || AMBIGUOUS_WORDS.has(word))
  );
}

/** How strongly the single stems of a text point to each skill. General words only add to what others began. */
export function skillEvidence(words: Word[], { skills, lexicon }: CatalogueIndex): Tally<string> {
  const content = words.filter(({ role, text }) => role === 'content' && !EVERYDAY_WORDS.has(text));
  const stems = [...new Set(content.flatMap((word) => likeliestStems(word, lexicon)))];
  const evidence = new Tally<string>();
  for (const stem of stems.filter((candidate) => !GENERAL_ACTIVITIES.has(candidate))) {
    skills.meaningsOf(stem)?.forEachShare((id, share) => evidence.add(id, Math.sqrt(share)));
  }
  for (const stem of stems.filter((candidate) => GENERAL_ACTIVITIES.has(candidate))) {
    skills.meaningsOf(stem)?.forEachShare((id, share) => {
      if (evidence.of(id) > 0) evidence.add(id, GENERAL_WEIGHT * Math.sqrt(share));
    });
  }
  return evidence;
}

/**
 * The skill that a bare technical term most likely means, when the catalogue lacks the term but uses its parts.
 * Sentences get no such guess: there, an unknown word is more often no skill at all.
 */
export function guessSkill(words: Word[], index: CatalogueIndex): string | undefined {
  if (!isTechnicalTerm(words)) return undefined;
  const evidence = skillEvidence(words, index);
  const [best] = evidence.ranked();
  return best !== undefined && evidence.of(best) >= LEAST_EVIDENCE ? best : undefined;
}
