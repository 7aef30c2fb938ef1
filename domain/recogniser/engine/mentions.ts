import type { Occupation } from '@/domain/catalogue/occupations';
import { findSkill } from '@/domain/catalogue/skills';
import { stancesOf, type Stance } from '../language/scope';
import { activityOf } from '../language/stems';
import type { CatalogueIndex } from './catalogue-index';
import { mixesStatements, selectInContext } from './context';
import { findMatches } from './find-matches';
import { guessSkill, isTechnicalTerm } from './guess-skill';
import { inferSkills, settleSkills, type NamedSkill } from './inference';
import type { Match } from './matches';
import { isIntroduced, isSomeoneElse } from './persons';
import type { PhraseBook } from './phrase-book';
import { isAboutWork, isChanceMatch, isIdleThing, type Finding } from './plausibility';
import type { Word } from './readings';
import { selectMatches } from './select';
import { readWords } from './sentence';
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

const DEFINING_SKILLS = 3;

function byPosition(a: Finding, b: Finding): number {
  return (a.words[0]?.position ?? 0) - (b.words[0]?.position ?? 0);
}

function contains(outer: Word[], inner: Word[]): boolean {
  return inner.every((word) => outer.includes(word));
}

function plausibleMatches<Meaning>(book: PhraseBook<Meaning>, text: Word[]): Match<Meaning>[] {
  return findMatches(book, text).filter(
    (match) => !isChanceMatch(match, text) && !mixesStatements(match, text),
  );
}

/** Words inside a title name a skill only if that job has it, as in "data entry clerk". */
function isOnlyPartOfTitle({ words, phrase, isVerbatim }: Match<string>, titles: Title[]): boolean {
  const title = titles.find((candidate) => contains(candidate.words, words));
  if (!title || title.isGuessed || (isVerbatim && words.length === title.words.length)) return false;
  return !title.occupation.skills.includes(phrase.meaning);
}

/** In "Büros putzen" the office is what gets cleaned, not the job. */
function isOnlyPartOfSkill({ words }: Title, skills: Match<string>[]): boolean {
  return skills.some((skill) => skill.words.length > words.length && contains(skill.words, words));
}

/** A Schweißer can weld: the skill that a title names when its head is read as an activity. */
function skillInTitle({ words, head, occupation }: Title, index: CatalogueIndex): NamedSkill[] {
  const toActivity = (stems: string[]): string[] => [
    ...stems.slice(0, -1),
    ...stems.slice(-1).map((stem) => activityOf(stem) ?? stem),
  ];
  const asActivity = words.map((word, position) => ({
    ...word,
    position,
    looseReadings: [],
    readings: word === head ? [...word.readings.map(toActivity), ...word.readings] : word.readings,
  }));
  const fitting = findMatches(index.skills, asActivity).filter(({ phrase }) =>
    occupation.skills.includes(phrase.meaning),
  );
  return selectMatches(fitting)
    .slice(0, 1)
    .map(({ phrase }) => ({ id: phrase.meaning, words, isSure: false, isFromTitle: true }));
}

/** Asked for their job, many name only its field: "Fernverkehr", "Metallverarbeitung". */
function occupationOfField(skillId: string, { occupationsBySkill }: CatalogueIndex): Occupation[] {
  const rankIn = ({ skills }: Occupation): number => skills.indexOf(skillId);
  const defined = (occupationsBySkill.get(skillId) ?? []).filter(
    (occupation) => rankIn(occupation) < DEFINING_SKILLS && occupation.areas[0] === findSkill(skillId)?.area,
  );
  return defined.sort((a, b) => rankIn(a) - rankIn(b)).slice(0, 1);
}

function readBareTerm(words: Word[], found: Mentions, titles: Title[], index: CatalogueIndex): Mentions {
  const claim = <Meaning>(meaning: Meaning): Mention<Meaning> => ({ meaning, stance: 'claimed' });
  if (found.skills.length === 0) {
    const field = titles.find((title) => title.words.length === words.length);
    const guess = titles.some(({ head }) => head)
      ? undefined
      : guessSkill(words, index, field?.occupation.skills);
    return guess ? { ...found, skills: [claim(guess)] } : found;
  }
  const [skillId, ...others] = new Set(found.skills.map(({ meaning }) => meaning));
  const isNoun = !words.some(({ text }) => /(?:[^t]en|[el][rl]n|schein)$/.test(text));
  if (!skillId || others.length > 0 || titles.length > 0 || !isNoun) return found;
  return { ...found, occupations: occupationOfField(skillId, index).map(claim) };
}

function withStances(words: Word[], skills: NamedSkill[], titles: Title[]): Mentions {
  const stanceOf = stancesOf(words, [...skills, ...titles], (found) =>
    found.words.map(({ position }) => position),
  );
  // "Ich bin kein Koch" does not deny cooking.
  const meant = skills.filter((skill) => !(skill.isFromTitle && stanceOf(skill) === 'denied'));
  return {
    skills: meant.map((skill) => ({ meaning: skill.id, stance: stanceOf(skill) })),
    occupations: titles.map((title) => ({ meaning: title.occupation, stance: stanceOf(title) })),
  };
}

export function findMentions(text: string, index: CatalogueIndex): Mentions {
  const words = readWords(text, index);
  const possibleTitles = findTitles(plausibleMatches(index.titles, words), words, index).sort(byPosition);
  const possibleSkills = plausibleMatches(index.skills, words).filter(
    (match) => !isOnlyPartOfTitle(match, possibleTitles) && !isIdleThing(match, words, index),
  );
  const matches = selectInContext(possibleSkills, words);
  const realTitles = possibleTitles.filter(
    (title) => isIntroduced(title.words, words) || !isOnlyPartOfSkill(title, matches),
  );
  const persons = realTitles.filter(({ head }) => head);
  const titles = [...persons, ...realTitles.filter(({ head }) => !head)];
  const findings = { text: words, matches, titles };
  const skills = [
    ...settleSkills(findings, possibleSkills, index),
    ...inferSkills(findings, index),
    ...persons
      .filter((title) => !isSomeoneElse(title.words, words))
      .flatMap((title) => skillInTitle(title, index)),
  ].sort(byPosition);

  if (isTechnicalTerm(words)) return readBareTerm(words, withStances(words, skills, titles), titles, index);
  return isAboutWork(words, [...skills, ...titles])
    ? withStances(words, skills, titles)
    : { skills: [], occupations: [] };
}
