import type { Occupation } from '@/domain/catalogue/occupations';
import { SKILLS, type Skill } from '@/domain/catalogue/skills';
import type { Area } from '@/domain/vocabulary';

export interface Recognition {
  skills: Skill[];
  suggested: Skill[];
  areas: Area[];
  occupations: Occupation[];
}

export function recognise(text: string): Recognition {
  const words = text.toLowerCase().split(/[\s,.]+/);
  const skills = SKILLS.filter(({ labelDe, labelEn, synonyms }) =>
    [labelDe, labelEn, ...synonyms].some((name) => words.includes(name.toLowerCase())),
  );
  return { skills, suggested: [], areas: [...new Set(skills.map(({ area }) => area))], occupations: [] };
}

export function warmUpRecogniser(): Promise<void> {
  return Promise.resolve();
}
