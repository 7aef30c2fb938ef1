import { useCallback } from 'react';
import de from '@/domain/catalogue/compiled/labels.de.json';
import en from '@/domain/catalogue/compiled/labels.en.json';
import { baseLocaleOf } from '@/domain/languages/locales';
import type { BaseLocale } from '@/domain/vocabulary';
import { i18n, useLocale } from '@/lib/translations/i18n';

const LABELS: Record<BaseLocale, Record<string, string>> = { de, en };

/** A skill that only a newer server knows goes by its id. */
export function useSkillLabel(): (skillId: string) => string {
  const locale = useLocale();
  return useCallback(
    (skillId) =>
      i18n.getResource(locale, 'skills', skillId) ?? LABELS[baseLocaleOf(locale)][skillId] ?? skillId,
    [locale],
  );
}
