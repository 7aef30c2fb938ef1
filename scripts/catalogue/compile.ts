import { ACTIVITIES, readActivity } from '@/domain/catalogue/activities';
import { OCCUPATIONS } from '@/domain/catalogue/occupations';
import { SKILL_ENTRIES } from '@/domain/catalogue/skill-entries';
import { english } from '@/domain/recogniser/languages/english';
import { german } from '@/domain/recogniser/languages/german';
import { AREAS } from '@/domain/vocabulary';
import { compileWords } from './compile-words';

export const COMPILED_FOLDER = 'domain/catalogue/compiled';

const LANGUAGES = [
  { language: german, code: 'de', suffix: 'De' },
  { language: english, code: 'en', suffix: 'En' },
] as const;

/** What the app loads of the catalogue, by file name. */
export function compileCatalogue(): Record<string, unknown> {
  const skills = AREAS.flatMap((area) => SKILL_ENTRIES[area].map((entry) => ({ ...entry, area })));
  const ids = skills.map(({ id }) => id);
  const files: Record<string, unknown> = {
    'implications.json': Object.fromEntries(skills.map(({ id, implies }) => [id, implies])),
    'outline.json': {
      skills: skills.map(({ id, area, kind }) => ({ id, area, kind })),
      occupations: OCCUPATIONS.map(({ id, areas, required, core, skills: typical }) => ({
        id,
        areas,
        required,
        core,
        skills: typical,
      })),
    },
  };
  for (const { language, code, suffix } of LANGUAGES) {
    files[`labels.${code}.json`] = Object.fromEntries(
      skills.map((skill) => [skill.id, skill[`label${suffix}`]]),
    );
    files[`words.${code}.json`] = compileWords(language, {
      skills: skills.map((skill) => [skill[`label${suffix}`], ...skill[`synonyms${suffix}`]]),
      titles: OCCUPATIONS.map((occupation) => occupation[`titles${suffix}`]),
      activities: ACTIVITIES.flatMap((activity) =>
        activity[code].map((line) => ({ skill: ids.indexOf(activity.skill), ...readActivity(line) })),
      ),
    });
  }
  return files;
}
