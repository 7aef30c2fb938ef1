import { withBroaderSkills } from '@/domain/catalogue/broader-skills';
import { type Occupation, occupationsUsing, outlineOf } from '@/domain/catalogue/outline';
import { Tally } from '@/domain/catalogue/tally';
import { type Area, WILLING_TO_LEARN } from '@/domain/vocabulary';
import { areasForSkills } from '../areas';
import type { MentionFinder } from '../mentions';
import { type Findings, findingsOf, isOfTrade } from './findings';
import { advertisedOccupations, isCertain } from './occupation';
import type { AdPatterns } from './passages';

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
const MOST_NICE = 3;
const MOST_OFFERS = 8;

const isLicence = (id: string): boolean => outlineOf(id)?.kind === 'licence';

/** The skills that an ad names, the most frequent first. Those of its title count only if the description agrees. */
function describedSkills({ inTitle, demanded, tasks, told }: Findings): string[] {
  const counts = new Tally<string>();
  const agreed = told.length > 0 ? inTitle.filter((id) => told.includes(id)) : inTitle;
  [...agreed, ...demanded, ...tasks].forEach((id) => counts.add(id, 1));
  return counts.ranked();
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

/** Beyond what a certain title vouches for, a full description has to name a skill. */
function essentialOf(ofTrade: string[], occupations: Occupation[], findings: Findings): string[] {
  const { plus, waived, told, isBrief } = findings;
  const vouched = occupations.some((occupation) => isCertain(occupation, findings)) ? MOST_VOUCHED_FOR : 1;
  const isNamed = (id: string): boolean => isBrief || (occupations.length > 0 && told.includes(id));
  return ofTrade
    .filter(
      (id, rank) => rank === 0 || ((rank < vouched || isNamed(id)) && ![...plus, ...waived].includes(id)),
    )
    .slice(0, MOST_OF_THE_TRADE);
}

/** An apprenticeship requires only the will to learn. Where beginners are welcome, it stands beside the trade. */
function easedForBeginners(wanted: string[], title: string, description: string, has: AdPatterns): string[] {
  if (has.apprenticeship(title) && !has.training(title)) return [WILLING_TO_LEARN];
  if (!has.beginnersWelcome(`${title}\n${description}`) || has.noBeginners(description)) return wanted;
  const licences = wanted.filter((id) => isLicence(id) && id !== 'completed-training');
  return [...wanted.slice(0, 1), WILLING_TO_LEARN, ...licences];
}

/** What else may fit, the likeliest first. */
function furtherSkills({ inTitle, demanded, tasks }: Findings, typical: string[]): string[] {
  return [...inTitle, ...demanded, ...tasks.filter((id) => typical.includes(id)), ...typical, ...tasks];
}

/** The area and the skills of a job, from its title and description. The title decides the trade. */
export function suggestForJob(
  title: string,
  description: string,
  findMentions: MentionFinder,
  has: AdPatterns,
): JobSuggestions {
  const findings = findingsOf(title, description, findMentions, has);
  const occupations = advertisedOccupations(findings);
  const described = describedSkills(findings);
  const area = sharedArea(occupations) ?? areasForSkills(described)[0];
  const typical = occupations.flatMap(({ skills }) => skills);
  // An ad's own words count only where they suit the job: a hotel's "Pflege der Zimmer" is no nursing.
  const suits = (id: string): boolean =>
    !isOfTrade(id) || typical.includes(id) || occupationsUsing(id).some(({ areas }) => areas[0] === area);

  const ofTrade =
    occupations.length > 0 ? requiredFor(occupations) : described.filter(isOfTrade).filter(suits);
  const essential = essentialOf(ofTrade, occupations, findings);
  const licences = [...findings.inTitle, ...findings.demanded].filter(isLicence);
  const wanted = easedForBeginners(
    [...essential.slice(0, 1), ...licences, ...essential],
    title,
    description,
    has,
  );
  const required = [...new Set(wanted)].slice(0, MOST_REQUIRED);

  const covered = withBroaderSkills(required);
  const rest = (ids: string[]): string[] =>
    [...new Set(ids)].filter((id) => !covered.includes(id) && suits(id));
  const nice = rest(findings.plus).slice(0, MOST_NICE);
  const offers = rest([...wanted, ...furtherSkills(findings, typical)]).filter((id) => !nice.includes(id));
  return { area, required, nice, offers: offers.slice(0, MOST_OFFERS) };
}
