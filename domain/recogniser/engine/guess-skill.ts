import { Tally } from '@/domain/catalogue/tally';
import { AMBIGUOUS_WORDS, EVERYDAY_WORDS } from '../language/everyday-words';
import { GENERAL_ACTIVITIES } from '../language/general-words';
import type { Role } from '../language/grammar';
import { TOPIC_BY_END, TOPIC_BY_START } from '../language/topics';
import type { CatalogueIndex } from './catalogue-index';
import { findMatches } from './find-matches';
import { likeliestStems, type Word } from './readings';
import { selectMatches } from './select';

const ROLES_IN_A_TERM: Role[] = ['content', 'and', 'comma', 'link', 'place'];
const MOST_WORDS = 5;
const GENERAL_WEIGHT = 0.35;
const WEIGHT_OF_OWN_NAME = 0.25;
const LEAST_EVIDENCE = 0.35;
const SHORTEST_OTHER_PART = 4;
const NO_SKILL =
  /(?:los|frei|wert|lich|ig|isch|ausweis|nummer|konto|pause|wunsch|problem|probleme|feuer|fehler)$/;
const FEWEST_LETTERS = 7;
const ACTIVITY_ENDING = /(?:ung|ungen|ieren|tion|erei|schutz|verkehr|pflege|handel|sicherheit)$/;

/** A few words that make no sentence and hold nothing of small talk. */
export function isTechnicalTerm(words: Word[]): boolean {
  const content = words.filter(({ role }) => role === 'content').map(({ text }) => text);
  const isList = words.some(({ role }) => role === 'comma');
  return (
    content.length <= MOST_WORDS &&
    content.join('').length >= FEWEST_LETTERS &&
    words[0]?.role === 'content' &&
    words.at(-1)?.role !== 'link' &&
    words.every(({ role }) => ROLES_IN_A_TERM.includes(role)) &&
    !content.some((word) => EVERYDAY_WORDS.has(word) || (AMBIGUOUS_WORDS.has(word) && !isList))
  );
}

/** How strongly the single stems of a text point to each skill. General words only add to what others began. */
export function skillEvidence(words: Word[], { skills, lexicon }: CatalogueIndex): Tally<string> {
  const content = words.filter(({ role, text }) => role === 'content' && !EVERYDAY_WORDS.has(text));
  const stems = [...new Set(content.flatMap((word) => likeliestStems(word, lexicon, content)))];
  const evidence = new Tally<string>();
  for (const stem of stems.filter((candidate) => !GENERAL_ACTIVITIES.has(candidate))) {
    skills.meaningsOf(stem)?.forEachShare((id, share) => evidence.add(id, Math.sqrt(share)));
    const named = skills.meaningAlone(stem);
    if (named) evidence.add(named, WEIGHT_OF_OWN_NAME);
  }
  for (const stem of stems.filter((candidate) => GENERAL_ACTIVITIES.has(candidate))) {
    skills.meaningsOf(stem)?.forEachShare((id, share) => {
      if (evidence.of(id) > 0) evidence.add(id, GENERAL_WEIGHT * Math.sqrt(share));
    });
  }
  return evidence;
}

function soundsLikeWork({ text, readings }: Word): boolean {
  return ACTIVITY_ENDING.test(text) || readings.some((stems) => GENERAL_ACTIVITIES.has(stems.at(-1) ?? ''));
}

function topicOf(
  words: Word[],
  topics: Map<string, string>,
  holds: (text: string, part: string) => boolean,
): string | undefined {
  const compounds = words.map(({ text }) => text).filter((text) => !NO_SKILL.test(text));
  return [...topics].find(([part]) =>
    compounds.some((text) => text.length >= part.length + SHORTEST_OTHER_PART && holds(text, part)),
  )?.[1];
}

/** A listed name with a general ending means what the name means: "Prüfmittel-verwaltung". */
function skillBeforeGeneralEnd(words: Word[], { skills }: CatalogueIndex): string | undefined {
  const shortened = words.map((word) => ({
    ...word,
    looseReadings: [],
    readings: word.readings
      .filter((stems) => stems.length > 2 && GENERAL_ACTIVITIES.has(stems.at(-1) ?? ''))
      .map((stems) => stems.slice(0, -1)),
  }));
  return selectMatches(findMatches(skills, shortened).filter(({ isPartial }) => !isPartial))[0]?.phrase
    .meaning;
}

/**
 * The skill that a bare technical term most likely means, when the catalogue lacks the term but uses its parts.
 * Unless the term sounds like work, its parts must agree: "Dachrinnen" passes, "Kopfschmerzen" does not.
 */
export function guessSkill(words: Word[], index: CatalogueIndex, among?: string[]): string | undefined {
  const named = skillBeforeGeneralEnd(words, index);
  if (named) return named;
  const evidence = skillEvidence(words, index);
  if (among) return evidence.ranked().find((id) => among.includes(id));
  const content = words.filter(({ role }) => role === 'content');
  const pointsTo = (id: string, { readings }: Word): boolean =>
    readings.some((stems) => {
      const startsWithItsName = index.skills.meaningAlone(stems[0] ?? '') === id;
      return stems
        .map((stem) => index.skills.meaningsOf(stem))
        .every((uses) => uses && (startsWithItsName || uses.of(id) > 0));
    });
  const likely = evidence.ranked().filter((id) => evidence.of(id) >= LEAST_EVIDENCE);
  return (
    likely.find((id) => content.every((word) => pointsTo(id, word))) ??
    topicOf(content, TOPIC_BY_START, (text, part) => text.startsWith(part)) ??
    (content.some(soundsLikeWork) ? likely[0] : undefined) ??
    topicOf(content, TOPIC_BY_END, (text, part) => text.endsWith(part))
  );
}
