import type { Locale as DateLocale } from 'date-fns';
import type { Language } from '@/domain/recogniser/languages/language';
import type { CompiledWords } from '@/domain/recogniser/vocabulary/vocabulary';

export interface Texts {
  [key: string]: string | Texts;
}

export interface PackTexts {
  /** i18next's namespaces, with the labels as `skills` and `occupations`. */
  texts: Record<string, Texts>;
  dateLocale: DateLocale;
}

/** What the recogniser needs to read a further language. */
export interface PackWords {
  language: Language;
  words: CompiledWords;
}

/** A language for seekers beside German and English. Its two parts load only when they are used. */
export interface LanguagePack {
  /** In the language itself. */
  name: string;
  /** For dictation and numbers. */
  tag: string;
  direction: 'ltr' | 'rtl';
  decimalMark: ',' | '.';
  loadTexts: () => Promise<PackTexts>;
  loadWords: () => Promise<PackWords>;
}
