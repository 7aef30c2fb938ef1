import type { Language, StemKind } from '../languages/language';
import { wordGroups, wordList } from '../spelling';

/** A word, or a part of a compound. */
export interface Stem {
  text: string;
  /** The same for stems that stand in for each other. */
  family: string;
  /** How often the catalogue uses it. */
  uses: number;
  kinds: StemKind[];
}

const SHORTEST_PART = 4;
const SHORTEST_HEAD_OF_UNKNOWN = 6;
const SHORTEST_HEAD_OF_SHORT = 8;
const MOST_CUTS = 3;
const WORTH_OF_A_FURTHER_CUT = 1e-5;
const USES_OF_UNKNOWN = 1e-9;

export function isGeneral({ kinds }: Stem): boolean {
  return kinds.includes('general') || kinds.includes('empty');
}

/** The stems that the catalogue uses in one language, and how words fall into them. */
export class Lexicon {
  private readonly families: Map<string, string>;
  private readonly standIns = new Map<string, string[]>();
  private readonly kinds = new Map<string, StemKind[]>();

  constructor(
    private readonly language: Language,
    private readonly uses: Map<string, number>,
    /** While the catalogue is compiled, `uses` still holds whole compounds. */
    private readonly holdsCompounds = false,
  ) {
    this.families = wordGroups(language.families, language.stem);
    for (const [kind, words] of Object.entries(language.stemKinds) as [StemKind, string][]) {
      for (const stem of wordList(words).map(language.stem))
        this.kinds.set(stem, [...(this.kinds.get(stem) ?? []), kind]);
    }
    for (const [first = '', ...others] of (language.standIns ?? '').split(',').map(wordList))
      for (const stem of others.map(language.stem))
        this.standIns.set(stem, [...(this.standIns.get(stem) ?? []), first]);
    for (const stem of [...this.kinds.keys(), ...this.families.keys()]) uses.set(stem, uses.get(stem) ?? 1);
  }

  /** Several for a compound, its head last. */
  stemsOf(word: string): Stem[] {
    return this.split(this.language.stem(word)).map((text) => ({
      text,
      family: this.families.get(text) ?? text,
      uses: this.uses.get(text) ?? 0,
      kinds: this.kinds.get(text) ?? [],
    }));
  }

  /** The words that this one, in any of its forms, may stand for. */
  standsFor(word: string): string[] {
    const { stem, baseForms } = this.language;
    return [...new Set([word, ...(baseForms?.(word) ?? [])])].flatMap(
      (form) => this.standIns.get(stem(form)) ?? [],
    );
  }

  private split(stem: string): string[] {
    const isWhole = this.holdsCompounds
      ? this.families.has(stem) || this.kinds.get(stem)?.includes('whole')
      : this.uses.has(stem);
    return (!isWhole && this.bestCut(stem, MOST_CUTS)?.parts.flatMap((part) => this.split(part))) || [stem];
  }

  /** The fewest and most used words: Reise-Plan, not Reis-EPLAN. The start may be unknown if the head is beyond doubt. */
  private bestCut(stem: string, mostCuts: number): { parts: string[]; uses: number } | undefined {
    let best: { parts: string[]; uses: number } | undefined;
    for (let cut = 3; mostCuts > 0 && cut <= stem.length - 3; cut++) {
      const head = stem.slice(cut);
      if (!this.usesAsPart(head)) continue;
      const start = this.stemOfStart(stem.slice(0, cut));
      const mayBeUnknown = cut >= SHORTEST_PART && this.isSureHead(head, start);
      const startUses =
        this.usesAsPart(start) || (this.bestCut(start, mostCuts - 1)?.uses ?? 0) * WORTH_OF_A_FURTHER_CUT;
      const uses = Math.max(startUses * this.usesAsPart(head), Number(mayBeUnknown) * USES_OF_UNKNOWN);
      if (uses > (best?.uses ?? 0)) best = { parts: [start, head], uses };
    }
    return best;
  }

  private isSureHead(head: string, start: string): boolean {
    if (start.length > SHORTEST_PART) return head.length >= SHORTEST_HEAD_OF_UNKNOWN || this.kinds.has(head);
    return head.length >= SHORTEST_HEAD_OF_SHORT && !this.holdsCompounds && !!this.language.compoundJoint;
  }

  private usesAsPart(stem: string): number {
    const mayBePart = stem.length >= SHORTEST_PART || this.kinds.get(stem)?.includes('whole');
    return mayBePart ? (this.uses.get(stem) ?? 0) : 0;
  }

  private stemOfStart(start: string): string {
    const { stem, compoundJoint } = this.language;
    const unjoined = compoundJoint ? start.replace(compoundJoint, '') : start;
    return (
      [stem(start), start, unjoined, stem(unjoined)].find((form) => this.usesAsPart(form)) ?? stem(start)
    );
  }
}
