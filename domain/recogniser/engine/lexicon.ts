import { Tally } from '@/domain/catalogue/tally';
import type { Locale } from '@/domain/vocabulary';
import { FAMILY_MEMBERS } from '../language/families';
import { GENERAL_ACTIVITIES, GENERAL_PERSONS, SHORT_PARTS, WHOLE_COMPOUNDS } from '../language/general-words';
import { isEnglishStem, stemOf } from '../language/stems';

const LINKING_ELEMENT = /(?:e?s|e?n|e|er|ungs)$/;
const BARE_PREFIX =
  /^(?:ver|vor|ein|aus|auf|ent|zer|mit|nach|ueber|unter|durch|an?ge|ab?ge|(?:ein|aus|auf|vor|nach|zu|um)(?:ge|be))$/;
const SHORTEST_PART = 4;
const USES_OF_UNKNOWN = 0.01;
const SHORTEST_HEAD_OF_UNKNOWN = 6;

/** The words that the catalogue uses, and how compounds fall into them. */
export class Lexicon {
  private readonly stemsByWord = { de: new Map<string, string>(), en: new Map<string, string>() };
  private readonly uses = new Tally<string>();
  private readonly partsByStem = new Map<string, string[]>();

  constructor() {
    for (const stem of [...GENERAL_ACTIVITIES, ...GENERAL_PERSONS, ...SHORT_PARTS, ...FAMILY_MEMBERS])
      this.uses.add(stem, 1);
    // Cut into Web and Seite, a Webseite would no longer be a Homepage.
    for (const stem of [...FAMILY_MEMBERS, ...WHOLE_COMPOUNDS]) this.partsByStem.set(stem, [stem]);
  }

  learn(word: string, locale: Locale): string {
    const stem = this.stem(word, locale);
    this.stemsByWord[locale].set(word, stem);
    this.uses.add(stem, 1);
    return stem;
  }

  /** Knows a word by its stem only, so that "plane" stays German although it is an English word too. */
  learnStem(word: string, locale: Locale): string {
    const stem = this.stem(word, locale);
    this.uses.add(stem, USES_OF_UNKNOWN);
    return stem;
  }

  /** Fixes how a learnt stem is split. Call it once all words are learnt. */
  settle(stem: string): string[] {
    const parts = this.parts(stem);
    this.partsByStem.set(stem, parts);
    for (const part of parts) {
      if (!this.hasStem(part)) this.uses.add(part, USES_OF_UNKNOWN);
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
    return this.uses.of(stem) > 0;
  }

  /** The stems in a compound, its head last. */
  parts(stem: string): string[] {
    return this.partsByStem.get(stem) ?? this.bestCut(stem)?.flatMap((part) => this.parts(part)) ?? [stem];
  }

  /** The cut into the most used words: Reise-Plan, not Reis-EPLAN. The modifier may be unknown if the head is beyond doubt. */
  private bestCut(stem: string): [modifier: string, head: string] | undefined {
    let best: [string, string] | undefined;
    let bestUses = 0;
    for (let cut = 3; cut <= stem.length - 3; cut++) {
      const head = stem.slice(cut);
      const start = stem.slice(0, cut);
      if (!this.isPart(head) || BARE_PREFIX.test(start)) continue;
      const modifier = this.modifierStem(start);
      const isSureHead =
        head.length >= SHORTEST_HEAD_OF_UNKNOWN || GENERAL_PERSONS.has(head) || GENERAL_ACTIVITIES.has(head);
      const unknownUses = cut >= SHORTEST_PART && isSureHead ? USES_OF_UNKNOWN : 0;
      const uses = this.isPart(modifier) ? this.uses.of(modifier) * this.uses.of(head) : unknownUses;
      if (uses <= bestUses) continue;
      best = [modifier, head];
      bestUses = uses;
    }
    return best;
  }

  /** The longest known word that an unknown one starts with: "beton" in "betonberger". */
  knownStart(stem: string): string | undefined {
    for (let cut = stem.length - 2; cut > SHORTEST_PART; cut--) {
      if (this.hasStem(stem.slice(0, cut))) return stem.slice(0, cut);
    }
    const shortest = stem.slice(0, SHORTEST_PART);
    return stem.length >= 2 * SHORTEST_PART && this.hasStem(shortest) ? shortest : undefined;
  }

  private isPart(stem: string): boolean {
    return stem.length >= SHORTEST_PART ? this.hasStem(stem) : SHORT_PARTS.has(stem);
  }

  private modifierStem(start: string): string {
    const word = start.toLowerCase();
    if (isEnglishStem(start)) return this.stem(word, 'en');
    const stem = this.stem(word.replace(/(ung|ion|heit|keit|schaft|taet)s$/, '$1'), 'de');
    if (this.isPart(stem)) return stem;
    return [word, word.replace(LINKING_ELEMENT, '')].find((form) => this.isPart(form)) ?? stem;
  }
}
