import { withBroaderSkills } from '@/domain/catalogue/broader-skills';
import { type Occupation, outlineOf } from '@/domain/catalogue/outline';
import type { MentionFinder, Mentions } from '../mentions';
import { type AdPatterns, type Passage, passagesOf } from './passages';

/** The jobs and the skills that an ad names, by where it names them. */
export interface Findings {
  heading: Mentions;
  inTitle: string[];
  tasks: string[];
  demanded: string[];
  plus: string[];
  waived: string[];
  /** The trade skills of its tasks and demands, with the broader ones. */
  told: string[];
  toldJobs: Occupation[];
  /** The description says too little to cast doubt on the title. */
  isBrief: boolean;
}

const FEWEST_SKILLS_TO_DOUBT = 3;

export const isOfTrade = (id: string): boolean => !outlineOf(id)?.kind;

function affirmedSkills({ skills }: Pick<Mentions, 'skills'>): string[] {
  return skills.filter(({ stance }) => stance === 'claimed' || stance === 'wished').map(({ id }) => id);
}

export function findingsOf(
  title: string,
  description: string,
  findMentions: MentionFinder,
  has: AdPatterns,
): Findings {
  const heading = findMentions(title, 'title');
  const passages = passagesOf(description, has).map(({ text, tells }) => {
    const { skills, titles } = findMentions(text, 'description');
    const counted = skills.filter(({ id, isSure }) => isSure || (tells !== 'tasks' && !isOfTrade(id)));
    return { tells, titles, skills: counted };
  });
  const named = (tells: Passage['tells']): string[] =>
    passages.filter((passage) => passage.tells === tells).flatMap(affirmedSkills);
  const [tasks, plus] = [named('tasks'), named('plus')];
  const demanded = named('demands').filter((id) => !plus.includes(id));
  return {
    heading,
    inTitle: affirmedSkills(heading),
    tasks,
    demanded,
    plus,
    waived: passages
      .flatMap(({ skills }) => skills)
      .flatMap(({ id, stance }) => (stance === 'denied' ? id : [])),
    told: withBroaderSkills([...demanded, ...tasks]).filter(isOfTrade),
    toldJobs: passages
      .flatMap(({ titles }) => titles)
      .flatMap(({ occupation, namesPerson, isGuessed }) => (namesPerson && !isGuessed ? occupation : [])),
    isBrief: new Set([...demanded, ...tasks].filter(isOfTrade)).size < FEWEST_SKILLS_TO_DOUBT,
  };
}
