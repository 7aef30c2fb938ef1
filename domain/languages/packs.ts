// Written by `npm run catalogue:build` from the folders beside it.
import type { LanguagePack } from './pack';

export const PACKS = {
  ar: {
    ...{"name":"العربية","tag":"ar-SA","direction":"rtl"},
    loadTexts: () => import('./ar/compiled/pack-ar-texts'),
    loadWords: () => import('./ar/compiled/pack-ar-words'),
  },
  ro: {
    ...{"name":"Română","tag":"ro-RO","direction":"ltr"},
    loadTexts: () => import('./ro/compiled/pack-ro-texts'),
    loadWords: () => import('./ro/compiled/pack-ro-words'),
  },
} satisfies Record<string, LanguagePack>;
