import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { readActivity } from '@/domain/catalogue/activities';
import type { Language } from '@/domain/recogniser/languages/language';
import { spelledPlainly } from '@/domain/recogniser/languages/spelled-plainly';
import { compileWords } from './compile-words';

const FOLDER = 'domain/languages';

/** For each id its label or name, and then its other words. A skill's line with " + " is an activity. */
type Wordings = Record<string, string[]>;

const readJson = <Content>(path: string): Content => JSON.parse(readFileSync(`${FOLDER}/${path}`, 'utf8'));
const isActivity = (line: string): boolean => line.includes(' + ');
const firsts = (wordings: Wordings): unknown =>
  Object.fromEntries(Object.entries(wordings).map(([id, [first]]) => [id, first]));

function registry(codes: string[]): string {
  const entries = codes.map(
    (code) => `  ${code}: {
    ...${JSON.stringify(readJson(`${code}/pack.json`))},
    loadTexts: () => import('./${code}/compiled/pack-${code}-texts'),
    loadWords: () => import('./${code}/compiled/pack-${code}-words'),
  },\n`,
  );
  return `// Written by \`npm run catalogue:build\` from the folders beside it.
import type { LanguagePack } from './pack';

export const PACKS = {
${entries.join('')}} satisfies Record<string, LanguagePack>;
`;
}

/** Every folder of a language becomes two modules, each of which is one download. */
export async function compilePacks(
  skillIds: string[],
  occupationIds: string[],
): Promise<Record<string, unknown>> {
  const codes = readdirSync(FOLDER, { withFileTypes: true }).flatMap((entry) =>
    entry.isDirectory() ? entry.name : [],
  );
  const files: Record<string, unknown> = { [`${FOLDER}/packs.ts`]: registry(codes) };
  for (const code of codes) {
    const { language } = (await import(resolve(FOLDER, code, 'language.ts'))) as { language: Language };
    const skills = readJson<Wordings>(`${code}/skills.json`);
    const occupations = readJson<Wordings>(`${code}/occupations.json`);
    const lines = skillIds.map((id) => skills[id] ?? []);
    const compiled = `${FOLDER}/${code}/compiled`;
    files[`${compiled}/labels.json`] = { skills: firsts(skills), occupations: firsts(occupations) };
    files[`${compiled}/words.json`] = compileWords(spelledPlainly(language), {
      skills: lines.map((some) => some.filter((line) => !isActivity(line))),
      titles: occupationIds.map((id) => occupations[id] ?? []),
      activities: lines.flatMap((some, skill) =>
        some.filter(isActivity).map((line) => ({ skill, ...readActivity(line) })),
      ),
    });
    files[`${compiled}/pack-${code}-texts.ts`] =
      `import own from '../texts.json';\nimport labels from './labels.json';\n\nexport { ${code} as dateLocale } from 'date-fns/locale/${code}';\nexport const texts = { ...own, ...labels };\n`;
    files[`${compiled}/pack-${code}-words.ts`] =
      `export { language } from '../language';\nexport { default as words } from './words.json';\n`;
  }
  return files;
}
