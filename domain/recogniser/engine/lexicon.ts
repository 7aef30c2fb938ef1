import type { Locale } from '@/domain/vocabulary';
import { GENERAL_STEMS, SHORT_PARTS } from '../language/general-words';
import { stemOf } from '../language/stems';

const LINKING_ELEMENT = /(?:e?s|e?n|e|er|ungs)$/;
const BARE_PREFIX =
  /^(?:ver|vor|ein|aus|auf|ent|zer|mit|nach|ueber|unter|durch|an?ge|ab?ge|(?:ein|aus|auf|vor|zu|um)(?:ge|be))$/;
const SHORTEST_PART = 4;
const SHORTEST_HEAD_OF_UNKNOWN = 6;

/** The words that the catalogue uses, and how compounds fall into them. */
export class Lexicon {
  private readonly stemsByWord = { de: new Map<string, string>(), en: new Map<string, string>() };
  private readonly generalStems = new Set(GENERAL_STEMS);
  private readonly stems = new Set(GENERAL_STEMS);
  private readonly partsByStem = new Map<string, string[]>();

  learn(word: string, locale: Locale): string {
    const stem = this.stem(word, locale);
    this.stemsByWord[locale].set(word, stem);
    this.stems.add(stem);
    return stem;
  }

  /** Fixes how a learnt stem is split. Call it once all words are learnt. */
  settle(stem: string): string[] {
    const parts = this.parts(stem);
    this.partsByStem.set(stem, parts);
    for (const part of parts) {
      this.stems.add(part);
      if (!this.partsByStem.has(part)) this.partsByStem.set(part, [part]);
    }
    return parts;
  }

  stem(word: string, locale: Locale): string {
    return this.stemsByWord[locale].get(word) ?? stemOf(word, locale);
  }

  hasWord(word: string, locale: Locale): boolean {
    return this.stemsByWord[locale].has(word);
  }

  hasStem(stem: string): boolean {
    return this.stems.has(stem);
  }

  /** The stems in a compound, its head last. The first may be unknown if the head is beyond doubt. */
  parts(stem: string): string[] {
    const settled = this.partsByStem.get(stem);
    if (settled) return settled;
    let withUnknownStart: string[] | undefined;
    for (let cut = 3; cut <= stem.length - 3; cut++) {
      const head = stem.slice(cut);
      if (!this.isPart(head)) continue;
      const start = stem.slice(0, cut);
      if (BARE_PREFIX.test(start)) continue;
      const modifier = this.modifierStem(start);
      if (this.isPart(modifier)) return [...this.parts(modifier), ...this.parts(head)];
      if (cut >= SHORTEST_PART && (head.length >= SHORTEST_HEAD_OF_UNKNOWN || this.generalStems.has(head))) {
        withUnknownStart ??= [...this.parts(modifier), ...this.parts(head)];
      }
    }
    return withUnknownStart ?? [stem];
  }

  /** The longest known word that an unknown one starts with: "beton" in "betonberger". */
  knownStart(stem: string): string | undefined {
    for (let cut = stem.length - 2; cut > SHORTEST_PART; cut--) {
      if (this.stems.has(stem.slice(0, cut))) return stem.slice(0, cut);
    }
    const shortest = stem.slice(0, SHORTEST_PART);
    return stem.length >= 2 * SHORTEST_PART && this.stems.has(shortest) ? shortest : undefined;
  }

  private isPart(stem: string): boolean {
    return stem.length >= SHORTEST_PART ? this.stems.has(stem) : SHORT_PARTS.has(stem);
  }

  private modifierStem(start: string): string {
    const word = start.toLowerCase();
    if (word !== start) return this.stem(word, 'en');
    const stem = this.stem(word.replace(/(ung|ion|heit|keit|schaft|taet)s$/, '$1'), 'de');
    if (this.isPart(stem)) return stem;
    return [word, word.replace(LINKING_ELEMENT, '')].find((form) => this.isPart(form)) ?? stem;
  }
}
