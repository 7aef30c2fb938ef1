import { SKILLS, type Skill } from '@/domain/catalogue/skills';

export function searchSkills(query: string, limit: number): Skill[] {
  const start = query.trim().toLowerCase();
  if (!start) return [];
  return SKILLS.filter(({ labelDe, labelEn, synonyms }) =>
    [labelDe, labelEn, ...synonyms].some((name) => name.toLowerCase().startsWith(start)),
  ).slice(0, limit);
}
