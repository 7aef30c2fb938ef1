import type { CatalogueIndex } from './catalogue-index';
import type { Match } from './matches';
import { isSureMatch, type Finding } from './plausibility';
import { kinshipOf, rankSkills, weighSkill, type Company } from './ranking';
import type { Word } from './readings';
import type { Chosen } from './select';
import { isPast, isWorkVerb, statementAround, statementsOf } from './statements';
import type { Title } from './titles';

export interface NamedSkill extends Finding {
  id: string;
  isFromTitle?: boolean;
}

interface Findings {
  text: Word[];
  matches: Chosen<string>[];
  titles: Title[];
}

// Set by trial on labelled sentences. Small changes hardly move the results.
const FARTHEST_COMPANY = 20;
const TIE = 0.2;
const LEAST_USE_BY_RIVAL = 0.05;
const LEAD_OF_NAMED_RIVAL = 0.25;
const LEAD_OF_NEW_RIVAL = 0.55;
const LEAD_OF_INFERENCE = 0.25;
const SILENT_WORD_PENALTY = 0.05;
const LEAST_KINSHIP_WITHOUT_VERB = 0.2;
const LEAST_SCORE = 1.33;
const LEAST_SCORE_ALONE = 1.5;

function companyOf([first]: Word[], matches: Chosen<string>[], titles: Title[]): Company {
  const isNear = ({ words }: { words: Word[] }): boolean =>
    Math.abs((words[0]?.position ?? 0) - (first?.position ?? 0)) <= FARTHEST_COMPANY;
  return {
    skills: matches.filter(isNear).map(({ phrase }) => phrase.meaning),
    occupations: titles.filter(isNear).map(({ occupation }) => occupation),
  };
}

function isAlone({ skills, occupations }: Company): boolean {
  return skills.length + occupations.length === 0;
}

/** Where two skills list the same words, the company decides: "Rohre verlegt" after "Heizungen eingebaut". */
function breakTie(
  match: Match<string>,
  possible: Match<string>[],
  company: Company,
  index: CatalogueIndex,
): string {
  const ties = possible.filter(
    ({ words, score }) =>
      score >= match.score - TIE &&
      words.length === match.words.length &&
      words.every((word) => match.words.includes(word)),
  );
  return ties
    .map(({ phrase }) => phrase.meaning)
    .reduce(
      (best, id) => (kinshipOf(id, company, index) > kinshipOf(best, company, index) ? id : best),
      match.phrase.meaning,
    );
}

/** A skill gives way to one that uses the same words and fits far better: "Broschüren gefalzt" is no sheet metal work. */
function reconsider(
  id: string,
  match: Match<string>,
  statement: Word[],
  company: Company,
  index: CatalogueIndex,
): string {
  const isObject = statement.some((word) => !match.words.includes(word) && isPast(word));
  if (match.isVerbatim && !isObject) return id;
  const rival = rankSkills(statement, company, index).find((candidate) =>
    match.pieces.every(({ stem, word }) => {
      const uses = index.skills.associationsOf(stem);
      return word.role !== 'content' || (uses && uses.of(candidate.id) > uses.of(id) * LEAST_USE_BY_RIVAL);
    }),
  );
  if (!rival) return id;
  const lead = rival.score - weighSkill(id, statement, company, index).score;
  return lead > (company.skills.includes(rival.id) ? LEAD_OF_NAMED_RIVAL : LEAD_OF_NEW_RIVAL) ? rival.id : id;
}

/** A verb and an object that no phrase joins still name a skill if they agree on one: "Hotelbetten frisch bezogen". */
function infer(statement: Word[], company: Company, index: CatalogueIndex): NamedSkill[] {
  const verbs = statement.filter((word) => isWorkVerb(word, index));
  if (statement.length < 2 || verbs.length === 0) return [];
  const [best, second] = rankSkills(statement, company, index);
  if (!best || best.score - (second?.score ?? 0) < LEAD_OF_INFERENCE) return [];
  if (best.kinship < LEAST_KINSHIP_WITHOUT_VERB && !verbs.some((verb) => best.witnesses.includes(verb)))
    return [];
  const score = best.score - SILENT_WORD_PENALTY * (statement.length - best.witnesses.length);
  return score < (isAlone(company) ? LEAST_SCORE_ALONE : LEAST_SCORE)
    ? []
    : [{ id: best.id, words: best.witnesses, isSure: true }];
}

/** Gives each match the skill that fits the rest of the text. */
export function settleSkills(
  { text, matches, titles }: Findings,
  possible: Match<string>[],
  index: CatalogueIndex,
): NamedSkill[] {
  return matches.map((match) => {
    const named = { id: match.phrase.meaning, words: match.ownWords, isSure: isSureMatch(match) };
    const others = matches.filter(({ phrase }) => phrase.meaning !== named.id);
    const company = companyOf(match.words, others, titles);
    if (isAlone(company)) return named;
    const id = breakTie(match, possible, company, index);
    return { ...named, id: reconsider(id, match, statementAround(match.words, text), company, index) };
  });
}

/** Reads the statements in which no phrase matches. */
export function inferSkills({ text, matches, titles }: Findings, index: CatalogueIndex): NamedSkill[] {
  const matchedWords = new Set(matches.flatMap(({ words }) => words));
  const titleWords = new Set(titles.flatMap(({ words }) => words));
  return statementsOf(text)
    .filter((statement) => !statement.some((word) => matchedWords.has(word)))
    .map((statement) => statement.filter((word) => !titleWords.has(word)))
    .flatMap((statement) => infer(statement, companyOf(statement, matches, titles), index));
}
