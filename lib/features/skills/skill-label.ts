import { useCallback } from 'react';
import de from '@/domain/catalogue/compiled/labels.de.json';
import en from '@/domain/catalogue/compiled/labels.en.json';
import type { Locale } from '@/domain/vocabulary';
import { useLocale } from '@/lib/translations/i18n';

const LABELS: Record<Locale, Record<string, string>> = { de, en };

/** A skill that only a newer server knows goes by its id. */
export function useSkillLabel(): (skillId: string) => string {
  const locale = useLocale();
  return useCallback((skillId) => LABELS[locale][skillId] ?? skillId, [locale]);
}
