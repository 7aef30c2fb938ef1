import { useCallback } from 'react';
import { catalogue } from '@/lib/late/modules';
import { useLocale } from '@/lib/translations/i18n';

export function useSkillLabel(): (skillId: string) => string {
  const locale = useLocale();
  return useCallback((skillId) => catalogue().skillLabel(skillId, locale), [locale]);
}
