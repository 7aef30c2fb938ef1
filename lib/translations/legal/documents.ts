import type { BaseLocale } from '@/domain/vocabulary';

export interface Section {
  heading: string;
  paragraphs: string[];
}

/** Kept apart from the other texts, so that only the legal pages load them. */
export type LegalDocument = Record<BaseLocale, Section[]>;
