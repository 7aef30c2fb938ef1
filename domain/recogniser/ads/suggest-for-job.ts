import { withBroaderSkills } from '@/domain/catalogue/broader-skills';
import { type Occupation, occupationsUsing, outlineOf } from '@/domain/catalogue/outline';
import { Tally } from '@/domain/catalogue/tally';
import { type Area, WILLING_TO_LEARN } from '@/domain/vocabulary';
import { areasForSkills } from '../areas';
import type { MentionFinder, Mentions } from '../mentions';
import { occupationOfField } from '../recognise';
import { mostTelling } from '../stages/titles';
import { type AdPatterns, type Passage, passagesOf } from './passages';

export interface JobSuggestions {
  area?: Area;
  /** The most important first. */
  required: string[];
  nice: string[];
  /** Further skills that may fit, to tick by hand. */
  offers: string[];
}

/** With more, someone who has just one of them would seldom see the job. */
const MOST_REQUIRED = 4;
const MOST_OF_THE_TRADE = 3;
const MOST_VOUCHED_FOR = 2;
const FEWEST_SKILLS_TO_DOUBT = 3;
const MOST_NICE = 3;
const MOST_OFFERS = 8;

const isLicence = (id: string): boolean => outlineOf(id)?.kind === 'licence';
const isOfTrade = (id: string): boolean => !outlineOf(id)?.kind;

function mostOftenFirst(ids: string[]): string[] {
  const counts = new Tally<string>();
  ids.forEach((id) => counts.add(id, 1));
  return counts.ranked();
}

function affirmedSkills({ skills }: Mentions): string[] {
  return skills.filter(({ stance }) => stance === 'claimed' || stance === 'wished').map(({ id }) => id);
}

export function occupationsIn({ titles }: Mentions): Occupation[] {
  return [
    ...new Set(
      mostTelling(titles.filter(({ stance }) => stance !== 'denied')).map(({ occupation }) => occupation),
    ),
  ];
}

/** The first job's area, unless another's is one in which people from all of them look. */
function sharedArea(occupations: Occupation[]): Area | undefined {
  const main = occupations.flatMap(({ areas }) => areas.slice(0, 1));
  return main.find((area) => occupations.every(({ areas }) => areas.includes(area))) ?? main[0];
}

/** Where a title names several jobs, anyone from one of them will do, so each gives its broadest skill first. */
function requiredFor(occupations: Occupation[]): string[] {
  const weights = new Tally<string>();
  occupations.forEach(({ required }) => required.forEach((id, rank) => weights.add(id, 1 / 3 ** rank)));
  const isCommon = (id: string): boolean => occupations.every(({ skills }) => skills.includes(id));
  return weights.ranked().filter((id) => weights.of(id) >= 1 || isCommon(id));
}

/** An apprenticeship requires only the will to learn. Where beginners are welcome, it stands beside the trade. */
function easedForBeginners(wanted: string[], title: string, description: string, has: AdPatterns): string[] {
  if (has.apprenticeship(title) && !has.training(title)) return [WILLING_TO_LEARN];
  if (!has.beginnersWelcome(`${title}\n${description}`) || has.noBeginners(description)) return wanted;
  const licences = wanted.filter((id) => isLicence(id) && id !== 'completed-training');
  return [...wanted.slice(0, 1), WILLING_TO_LEARN, ...licences];
}

/** The area and the skills of a job, from its title and description. The title decides the trade. */
export function suggestForJob(
  title: string,
  description: string,
  findMentions: MentionFinder,
  has: AdPatterns,
): JobSuggestions {
  const heading = findMentions(title, 'title');
  const passages = passagesOf(description, has).map((passage) => {
    const mentions = findMentions(passage.text, 'description');
    return {
      ...passage,
      ...mentions,
      skills: mentions.skills.filter(
        ({ id, isSure }) => isSure || (passage.tells !== 'tasks' && !isOfTrade(id)),
      ),
    };
  });
  const named = (tells: Passage['tells']): string[] =>
    passages.filter((passage) => passage.tells === tells).flatMap(affirmedSkills);
  const [inTitle, tasks, plus] = [affirmedSkills(heading), named('tasks'), named('plus')];
  const demanded = named('demands').filter((id) => !plus.includes(id));

  const waived = passages.flatMap(({ skills }) =>
    skills.filter(({ stance }) => stance === 'denied').map(({ id }) => id),
  );

  const told = withBroaderSkills([...demanded, ...tasks]).filter(isOfTrade);
  const isBrief = new Set([...demanded, ...tasks].filter(isOfTrade)).size < FEWEST_SKILLS_TO_DOUBT;
  const toldJobs = passages.flatMap(({ titles }) => titles.filter(({ isGuessed }) => !isGuessed));
  const isBorneOut = (occupation: Occupation): boolean =>
    isBrief ||
    occupation.core.some((id) => told.includes(id)) ||
    toldJobs.some((found) => found.namesPerson && found.occupation === occupation);
  const isCertain = (occupation: Occupation): boolean =>
    heading.titles.some((found) => found.occupation === occupation && found.namesPerson && !found.isGuessed);
  const titled =
    heading.titles.length > 0
      ? occupationsIn(heading)
      : inTitle.filter(isOfTrade).slice(0, 1).flatMap(occupationOfField);
  // A description that tells of other work outweighs a guess from the title.
  const occupations = titled.filter(titled.some(isBorneOut) ? isBorneOut : isCertain);
  const described = mostOftenFirst([
    ...(told.length > 0 ? inTitle.filter((id) => told.includes(id)) : inTitle),
    ...demanded,
    ...tasks,
  ]);
  const area = sharedArea(occupations) ?? areasForSkills(described)[0];
  const typical = occupations.flatMap(({ skills }) => skills);
  // An ad's own words count only where they suit the job: a hotel's "Pflege der Zimmer" is no nursing.
  const suits = (id: string): boolean =>
    !isOfTrade(id) || typical.includes(id) || occupationsUsing(id).some(({ areas }) => areas[0] === area);

  const ofTrade =
    occupations.length > 0 ? requiredFor(occupations) : described.filter(isOfTrade).filter(suits);
  // Beyond what a certain title vouches for, a full description has to name a skill.
  const vouched = occupations.some(isCertain) ? MOST_VOUCHED_FOR : 1;
  const isNamed = (id: string): boolean => isBrief || (occupations.length > 0 && told.includes(id));
  const essential = ofTrade
    .filter(
      (id, rank) => rank === 0 || ((rank < vouched || isNamed(id)) && ![...plus, ...waived].includes(id)),
    )
    .slice(0, MOST_OF_THE_TRADE);
  const licences = [...inTitle, ...demanded].filter(isLicence);
  const wanted = [...essential.slice(0, 1), ...licences, ...essential];
  const required = new Set(easedForBeginners(wanted, title, description, has));
  const ticked = [...required].slice(0, MOST_REQUIRED);
  const covered = withBroaderSkills(ticked);
  const rest = (ids: string[]): string[] =>
    [...new Set(ids)].filter((id) => !covered.includes(id) && suits(id));
  const nice = rest(plus).slice(0, MOST_NICE);
  const offers = rest([
    ...required,
    ...inTitle,
    ...demanded,
    ...tasks.filter((id) => typical.includes(id)),
    ...typical,
    ...tasks,
  ]);
  return {
    area,
    required: ticked,
    nice,
    offers: offers.filter((id) => !nice.includes(id)).slice(0, MOST_OFFERS),
  };
}
