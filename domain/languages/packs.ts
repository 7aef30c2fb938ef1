// Written by `npm run catalogue:build` from the folders beside it.
import type { LanguagePack } from './pack';

export const PACKS = {
  ar: {
    ...{"name":"العربية","tag":"ar-SA","direction":"rtl","decimalMark":"."},
    loadTexts: () => import('./ar/compiled/pack-ar-texts'),
    loadWords: () => import('./ar/compiled/pack-ar-words'),
  },
  pl: {
    ...{"name":"Polski","tag":"pl-PL","direction":"ltr","decimalMark":","},
    loadTexts: () => import('./pl/compiled/pack-pl-texts'),
    loadWords: () => import('./pl/compiled/pack-pl-words'),
  },
  ro: {
    ...{"name":"Română","tag":"ro-RO","direction":"ltr","decimalMark":","},
    loadTexts: () => import('./ro/compiled/pack-ro-texts'),
    loadWords: () => import('./ro/compiled/pack-ro-words'),
  },
  tr: {
    ...{"name":"Türkçe","tag":"tr-TR","direction":"ltr","decimalMark":","},
    loadTexts: () => import('./tr/compiled/pack-tr-texts'),
    loadWords: () => import('./tr/compiled/pack-tr-words'),
  },
  uk: {
    ...{"name":"Українська","tag":"uk-UA","direction":"ltr","decimalMark":","},
    loadTexts: () => import('./uk/compiled/pack-uk-texts'),
    loadWords: () => import('./uk/compiled/pack-uk-words'),
  },
} satisfies Record<string, LanguagePack>;
