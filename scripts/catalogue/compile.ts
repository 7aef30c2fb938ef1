import { ACTIVITIES, readActivity } from '@/domain/catalogue/activities';
import { OCCUPATIONS } from '@/domain/catalogue/occupations';
import { SKILL_ENTRIES } from '@/domain/catalogue/skill-entries';
import { english } from '@/domain/recogniser/languages/english';
import { german } from '@/domain/recogniser/languages/german';
import { AREAS } from '@/domain/vocabulary';
import { compilePacks } from './compile-packs';
import { compileWords } from './compile-words';

const FOLDER = 'domain/catalogue/compiled';

const LANGUAGES = [
  { language: german, code: 'de', suffix: 'De' },
  { language: english, code: 'en', suffix: 'En' },
] as const;

/** What the app loads of the catalogue, by path. */
export async function compileCatalogue(): Promise<Map<string, string>> {
  const skills = AREAS.flatMap((area) => SKILL_ENTRIES[area].map((entry) => ({ ...entry, area })));
  const ids = skills.map(({ id }) => id);
  const files: Record<string, unknown> = {
    [`${FOLDER}/implications.json`]: Object.fromEntries(skills.map(({ id, implies }) => [id, implies])),
    [`${FOLDER}/outline.json`]: {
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
    files[`${FOLDER}/labels.${code}.json`] = Object.fromEntries(
      skills.map((skill) => [skill.id, skill[`label${suffix}`]]),
    );
    files[`${FOLDER}/words.${code}.json`] = compileWords(language, {
      skills: skills.map((skill) => [skill[`label${suffix}`], ...skill[`synonyms${suffix}`]]),
      titles: OCCUPATIONS.map((occupation) => occupation[`titles${suffix}`]),
      activities: ACTIVITIES.flatMap((activity) =>
        activity[code].map((line) => ({ skill: ids.indexOf(activity.skill), ...readActivity(line) })),
      ),
    });
  }
  Object.assign(
    files,
    await compilePacks(
      ids,
      OCCUPATIONS.map(({ id }) => id),
    ),
  );
  return new Map(
    Object.entries(files).map(([path, content]) => [
      path,
      typeof content === 'string' ? content : `${JSON.stringify(content)}\n`,
    ]),
  );
}
