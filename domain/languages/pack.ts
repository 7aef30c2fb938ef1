import type { Language } from '@/domain/recogniser/languages/language';
import type { CompiledWords } from '@/domain/recogniser/vocabulary/vocabulary';

export interface Texts {
  [key: string]: string | Texts;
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
  /** For dictation, dates and numbers. */
  tag: string;
  direction: 'ltr' | 'rtl';
  /** i18next's namespaces, with the labels as `skills` and `occupations`. */
  loadTexts: () => Promise<{ texts: Record<string, Texts> }>;
  loadWords: () => Promise<PackWords>;
}
