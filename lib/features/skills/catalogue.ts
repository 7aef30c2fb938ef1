import { useCallback } from 'react';
import { useLocale } from '@/lib/translations/i18n';

export type Catalogue = typeof import('./catalogue-chunk');

let loaded: Catalogue | undefined;

export async function loadCatalogue(): Promise<void> {
  loaded = await import('./catalogue-chunk');
}

/** For signed-in screens: a session opens only once the catalogue is there. */
export function catalogue(): Catalogue {
  if (!loaded) throw new Error('The catalogue has not been loaded.');
  return loaded;
}

export function useSkillLabel(): (skillId: string) => string {
  const locale = useLocale();
  return useCallback((skillId) => catalogue().skillLabel(skillId, locale), [locale]);
}
