import type { Texts } from '@/domain/languages/pack';
import { serverNamespaces } from '@/domain/texts/server-namespaces';
import type { BaseLocale } from '@/domain/vocabulary';
import { EMPLOYER_TEXTS } from '@/lib/translations/employer-texts';
import { lateNamespaces } from '@/lib/translations/late-resources';
import { namespaces } from '@/lib/translations/resources';

type Source = Record<BaseLocale, string>;

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** By their path, such as "chat.menu.end". */
function flatten(texts: Texts, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );
}

function baseTexts(locale: BaseLocale): Map<string, string> {
  const all = Object.entries({ ...namespaces, ...lateNamespaces, ...serverNamespaces });
  return new Map(all.flatMap(([name, texts]) => flatten(texts[locale], `${name}.`)));
}

/** Every text that a seeker meets, with a key for each of the language's plural forms. */
function neededTexts(language: string): Map<string, Source> {
  const [de, en] = [baseTexts('de'), baseTexts('en')];
  const sourceOf = (key: string): Source => ({ en: en.get(key) ?? '', de: de.get(key) ?? '' });
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const forSeekers = [...en.keys()].filter(
    (key) => !EMPLOYER_TEXTS.some((path) => `${key.replace(PLURAL_SUFFIX, '')}.`.startsWith(`${path}.`)),
  );
  return new Map(
    forSeekers.flatMap((key): [string, Source][] => {
      const stem = key.replace(PLURAL_SUFFIX, '');
      if (!en.has(`${stem}_one`) || !en.has(`${stem}_other`) || stem === key) return [[key, sourceOf(key)]];
      const forms = new Set([key, ...pluralCategories.map((form) => `${stem}_${form}`)]);
      return [...forms].map((form) => [form, sourceOf(en.has(form) ? form : `${stem}_other`)]);
    }),
  );
}

/** A plural form may spell out its count, or name one that the source spells out. */
function placeholders(key: string, text: string): string {
  const names = new Set(text.match(/(?<=\{\{\s*)\w+/g));
  if (PLURAL_SUFFIX.test(key)) names.delete('count');
  return [...names].sort().join();
}

export interface PackFaults {
  /** Absent, empty, or with other placeholders than its source. */
  missing: Record<string, Source>;
  unused: string[];
}

export function checkPack(language: string, texts: Texts): PackFaults {
  const needed = neededTexts(language);
  const own = new Map(flatten(texts));
  const missing = [...needed].filter(([key, { en }]) => {
    const text = own.get(key);
    return !text?.trim() || placeholders(key, text) !== placeholders(key, en);
  });
  return { missing: Object.fromEntries(missing), unused: [...own.keys()].filter((key) => !needed.has(key)) };
}
