import type { Occupation } from '@/domain/catalogue/occupations';
import { AMBIGUOUS_WORDS, EVERYDAY_WORDS } from '../language/everyday-words';
import { stancesOf, type Stance } from '../language/scope';
import { activityOf } from '../language/stems';
import type { CatalogueIndex } from './catalogue-index';
import { guessSkill } from './guess-skill';
import { findMatches, type Match } from './matches';
import { readWords, type Word } from './readings';
import { selectMatches } from './select';
import { findTitles, type Title } from './titles';

export interface Mention<Meaning> {
  meaning: Meaning;
  stance: Stance;
}

export interface Mentions {
  skills: Mention<string>[];
  /** Words for a person come before workplaces. */
  occupations: Mention<Occupation>[];
}

interface NamedSkill {
  id: string;
  words: Word[];
}

function byPosition(a: { words: Word[] }, b: { words: Word[] }): number {
  return (a.words[0]?.position ?? 0) - (b.words[0]?.position ?? 0);
}

function isChanceMatch({ words, isVerbatim }: Match<unknown>): boolean {
  const [word] = words;
  if (!word || words.length > 1) return false;
  return word.role === 'content' ? EVERYDAY_WORDS.has(word.text) && !isVerbatim : !word.inCapitals;
}

function isAmbiguous({ words }: { words: Word[] }): boolean {
  return (
    words.every(({ text, inCapitals }) => AMBIGUOUS_WORDS.has(text) && !inCapitals) && words.length === 1
  );
}

/** Words inside a title name a skill only if that job has it: "data entry clerk", but not "Kassenwart". */
function isPartOfTitle({ words, phrase, isVerbatim }: Match<string>, titles: Title[]): boolean {
  const title = titles.find((candidate) => words.every((word) => candidate.words.includes(word)));
  if (!title || title.isGuessed || (isVerbatim && words.length === title.words.length)) return false;
  return !title.occupation.skills.includes(phrase.meaning);
}

/** A Schweißer can weld: the skill that a title names when its head is read as an activity. */
function skillInTitle({ words, head, occupation }: Title, index: CatalogueIndex): NamedSkill[] {
  const asActivity = words.map((word, position) => ({
    ...word,
    position,
    readings: word.readings.map((stems) =>
      stems.map((stem, at) => (word === head && at === stems.length - 1 ? (activityOf(stem) ?? stem) : stem)),
    ),
  }));
  const fitting = findMatches(index.skills, asActivity).filter(({ phrase }) =>
    occupation.skills.includes(phrase.meaning),
  );
  return selectMatches(fitting)
    .slice(0, 1)
    .map(({ phrase }) => ({ id: phrase.meaning, words }));
}

export function findMentions(text: string, index: CatalogueIndex): Mentions {
  const words = readWords(text, index);
  const skillMatches = findMatches(index.skills, words).filter((match) => !isChanceMatch(match));
  const titleMatches = findMatches(index.titles, words).filter((match) => !isChanceMatch(match));

  const possibleTitles = findTitles(titleMatches, words, index);
  const possibleSkills = selectMatches(skillMatches.filter((match) => !isPartOfTitle(match, possibleTitles)));
  const isAboutWork =
    [...possibleTitles, ...possibleSkills].some((found) => !isAmbiguous(found)) || speaksOfAbility(words);
  if (!isAboutWork && possibleSkills.length + possibleTitles.length > 0)
    return { skills: [], occupations: [] };

  // In "Büros putzen" the office is what gets cleaned, not the job.
  const inLongerSkill = (title: Title): boolean =>
    possibleSkills.some(
      (skill) =>
        skill.words.length > title.words.length && title.words.every((word) => skill.words.includes(word)),
    );
  const persons = possibleTitles.filter(({ head }) => head).sort(byPosition);
  const titles = [
    ...persons,
    ...possibleTitles.filter((title) => !title.head && !inLongerSkill(title)).sort(byPosition),
  ];

  const skills: NamedSkill[] = [
    ...possibleSkills.map(({ phrase, ownWords }) => ({ id: phrase.meaning, words: ownWords })),
    ...persons.flatMap((title) => skillInTitle(title, index)),
  ].sort(byPosition);
  const guess =
    skills.length === 0 && persons.every(({ isGuessed }) => isGuessed) ? guessSkill(words, index) : undefined;
  if (guess && persons.every(({ occupation }) => occupation.skills.includes(guess)))
    skills.push({ id: guess, words });

  const stances = stancesOf(
    words,
    [...skills, ...titles].map((found) => found.words.map(({ position }) => position)),
  );
  return {
    skills: skills.map(({ id }, at) => ({ meaning: id, stance: stances[at] ?? 'claimed' })),
    occupations: titles.map(({ occupation }, at) => ({
      meaning: occupation,
      stance: stances[skills.length + at] ?? 'claimed',
    })),
  };
}

function speaksOfAbility(words: Word[]): boolean {
  const content = words.filter(({ role }) => role === 'content');
  const isBareList = words.every(({ role }) => ['content', 'and', 'comma', 'stop'].includes(role));
  return (
    words.some(({ text }) =>
      /^(?:gearbeitet|erfahrung|kenntnisse|kenne|gelernt|worked|experience)$/.test(text),
    ) ||
    (content.every(({ text }) => AMBIGUOUS_WORDS.has(text)) &&
      (isBareList || words.some(({ text }) => text === 'kann')))
  );
}
