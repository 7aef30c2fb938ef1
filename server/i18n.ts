import { addPack, createI18n } from '@/domain/texts/create-i18n';
import { sentences } from '@/domain/texts/sentences';
import { serverNamespaces } from '@/domain/texts/server-namespaces';
import { LOCALES } from '@/domain/vocabulary';
import { VOCABULARY_LABELS } from '@/domain/vocabulary-labels';

/** It serves every language at once, so take a locale's texts with `getFixedT`. */
export const i18n = createI18n({ ...serverNamespaces, sentences, common: VOCABULARY_LABELS }, 'de');

export async function loadLanguagePacks(): Promise<void> {
  await Promise.all(LOCALES.map((locale) => addPack(i18n, locale)));
}
