import type { Language } from './languages/language';
import { findMatches, isPlace } from './stages/matches';
import { findSkills, type NamedSkill, skillInTitle } from './stages/skills';
import { findStances, type Stance } from './stages/stances';
import { isBareTerm, skillOfTerm } from './stages/terms';
import { findTitles, isOwnJob, type Title } from './stages/titles';
import { tokeniser } from './stages/tokens';
import { type Word, wordReader } from './stages/words';
import type { Vocabulary } from './vocabulary/vocabulary';

/** What a seeker says, a job's title, or a sentence of its description. */
export type TextKind = 'answer' | 'title' | 'description';

export interface Mentions {
  skills: (NamedSkill & { stance: Stance })[];
  titles: (Title & { stance: Stance })[];
  isBareTerm: boolean;
}

export type MentionFinder = (text: string, kind: TextKind) => Mentions;

const LONGEST_SMALL_TALK = 14;

/** "Anna Müller" and "Frau Koch" name no trade, unlike "erfahrener Koch" and "in Syrien Schneider". */
function isSurname(title: Title, text: Word[], titles: Title[], kind: TextKind): boolean {
  const surname = title.words.find(({ is }) => is.surname);
  const before = surname && text[surname.position - 1];
  if (before?.role !== 'content' || before.is.adjective || before.is.everyday) return false;
  const others = titles.filter((other) => other !== title);
  // "Bäckerei Müller sucht Verkäuferin"
  const followsFirm = others.some(({ namesPerson, words }) => !namesPerson && words.includes(before));
  if (followsFirm || kind !== 'answer') return followsFirm && others.some(({ namesPerson }) => namesPerson);
  const isListed =
    !before.isCorrected && before.readings.some(({ vocabulary }) => vocabulary.isListed(before.text));
  return (
    before.is.beforeSomeone || !(isListed || isPlace(before, text) || text.some(({ is }) => is.aboutWork))
  );
}

/** "Beim Friseur" names at most a workplace. */
function isSomeoneElse({ words }: Title, text: Word[]): boolean {
  return Boolean(text[(words[0]?.position ?? 0) - 1]?.is.beforeSomeone) && !isOwnJob(words, text);
}

/** Tells "Computer und Kasse" from "mein Computer ist kaputt". */
function isAboutWork(text: Word[], skills: NamedSkill[], titles: Title[], languages: Language[]): boolean {
  const findings = [...skills, ...titles];
  if (new Set(findings.map(({ words }) => words.at(-1))).size > 1) return true;
  const isShort = text.length <= LONGEST_SMALL_TALK;
  if (text.some(({ is }) => is.aboutWork)) return true;
  const line = text.map((word) => word.text).join(' ');
  if (isShort && languages.some(({ smallTalk }) => smallTalk?.test(line))) return false;
  const rest = text.filter(
    (word) => word.role === 'content' && !findings.some(({ words }) => words.includes(word)),
  );
  if (isShort && rest.some(({ is }) => is.aboutTheDay)) return false;
  const isSureTitle = (title: Title): boolean => title.namesPerson || text.some(({ is }) => is.beforeOwnJob);
  return rest.length === 0 || skills.some(({ isSure }) => isSure) || titles.some(isSureTitle);
}

/** Runs the stages in their order: tokens, words, matches, titles, skills, stances. */
export function mentionFinder(vocabularies: Vocabulary[]): MentionFinder {
  const languages = vocabularies.map(({ language }) => language);
  const tokenise = tokeniser(languages);
  const readWords = wordReader(vocabularies);

  return (typed, kind) => {
    const text = readWords(tokenise(typed), kind !== 'description');
    const matches = findMatches(text, vocabularies);
    const named = findTitles(matches, text, kind === 'title');
    const surnames = named.filter((title) => isSurname(title, text, named, kind));
    const skills = findSkills(matches, named, text).filter(
      (skill) => !surnames.some(({ words }) => skill.words.every((word) => words.includes(word))),
    );
    // In "Büros putzen" the office is what gets cleaned, not the job.
    const isPartOfSkill = ({ words, namesPerson }: Title): boolean =>
      !(namesPerson && (kind === 'title' || isOwnJob(words, text))) &&
      skills.some(
        (skill) => skill.words.length > words.length && words.every((word) => skill.words.includes(word)),
      );
    const titles = named
      .filter((title) => !isPartOfSkill(title) && !surnames.includes(title))
      .map((title) => (isSomeoneElse(title, text) ? { ...title, namesPerson: false } : title));

    const isTerm =
      kind !== 'description' && isBareTerm(text) && !titles.some(({ namesPerson }) => namesPerson);
    const guessed = isTerm && skills.length + titles.length === 0 && skillOfTerm(text);
    if (guessed) skills.push({ id: guessed, words: text, isSure: false });
    if (kind === 'answer' && !isTerm && !isAboutWork(text, skills, titles, languages))
      return { skills: [], titles: [], isBareTerm: false };

    const stanceOf = findStances<NamedSkill | Title>([...skills, ...titles], text);
    // "Ich bin kein Koch" does not deny cooking.
    const ofOwnJobs = titles
      .filter((title) => title.namesPerson && stanceOf(title) === 'claimed')
      .flatMap(skillInTitle);
    return {
      skills: [...ofOwnJobs, ...skills].map((skill) => ({ ...skill, stance: stanceOf(skill) })),
      titles: titles.map((title) => ({ ...title, stance: stanceOf(title) })),
      isBareTerm: isTerm,
    };
  };
}
