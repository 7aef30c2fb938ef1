import { withBroaderSkills } from '@/domain/catalogue/broader-skills';
import type { Occupation } from '@/domain/catalogue/outline';
import { WILLING_TO_LEARN } from '@/domain/vocabulary';
import type { Mentions } from '../mentions';
import { occupationOfField } from '../recognise';
import { mostTelling } from '../stages/titles';
import { type Findings, isOfTrade } from './findings';

export function occupationsIn({ titles }: Mentions): Occupation[] {
  return [
    ...new Set(
      mostTelling(titles.filter(({ stance }) => stance !== 'denied')).map(({ occupation }) => occupation),
    ),
  ];
}

/** The title names it as a person, in the catalogue's own words. */
export function isCertain(occupation: Occupation, { heading }: Findings): boolean {
  return heading.titles.some(
    (found) => found.occupation === occupation && found.namesPerson && !found.isGuessed,
  );
}

/** The jobs that an ad is for. A description that tells of other work outweighs a guess from the title. */
export function advertisedOccupations(findings: Findings): Occupation[] {
  const { heading, inTitle, told, toldJobs, isBrief } = findings;
  const titled =
    heading.titles.length > 0
      ? occupationsIn(heading)
      : inTitle.filter(isOfTrade).slice(0, 1).flatMap(occupationOfField);
  const borneOut = titled.filter(
    (occupation) =>
      isBrief || toldJobs.includes(occupation) || occupation.core.some((id) => told.includes(id)),
  );
  return borneOut.length > 0 ? borneOut : titled.filter((occupation) => isCertain(occupation, findings));
}

/** A title alone can mislead: a "Fahrer für die Tagespflege" is no childminder. A beginner's job has only its title. */
export function agreesWith(jobSkills: string[]): (occupation: Occupation) => boolean {
  const asked = withBroaderSkills(jobSkills);
  return ({ core, required }) => [...core, ...required, WILLING_TO_LEARN].some((id) => asked.includes(id));
}
