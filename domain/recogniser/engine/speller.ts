import { distance } from 'fastest-levenshtein';
import { Tally } from '@/domain/catalogue/tally';
import type { Locale } from '@/domain/vocabulary';
import { roughSoundOf, soundOf } from '../language/spelling';
import { append } from './append';

const UMLAUT = /[aou]e/;
const SHORTEST_BY_SOUND = 4;
const SHORTEST_WITH_SWAP = 5;
const SHORTEST_WITH_ONE_SLIP = 7;
const SHORTEST_WITH_WRONG_LETTER = 8;
const SHORTEST_BY_ROUGH_SOUND = 9;
const SHORTEST_WITH_TWO_SLIPS = 12;

/** Finds the known word behind a typo. The shorter a word, the less it may differ. */
export class Speller {
  private readonly uses = new Tally<string>();
  private readonly bySound = new Map<string, string[]>();
  private readonly byRoughSound = new Map<string, string[]>();
  private readonly byInitialAndLength = new Map<string, string[]>();

  learn(word: string, locale: Locale): void {
    this.uses.add(word, 1);
    if (word.length < SHORTEST_BY_SOUND || this.uses.of(word) > 1) return;
    append(this.bySound, soundOf(word), word);
    if (locale === 'de') append(this.byRoughSound, roughSoundOf(word), word);
    append(this.byInitialAndLength, word.charAt(0) + word.length, word);
  }

  /** Of several words the most used one: "kase" is Kasse rather than Käse. */
  soundingLike(typed: string): string | undefined {
    if (typed.length < SHORTEST_BY_SOUND) return undefined;
    // People leave umlauts out, but hardly add one: drücken is not drucken.
    return (this.bySound.get(soundOf(typed)) ?? [])
      .filter((word) => UMLAUT.test(word) || !UMLAUT.test(typed))
      .sort((a, b) => this.uses.of(b) - this.uses.of(a))[0];
  }

  roughlyLike(typed: string): string[] {
    if (typed.length < SHORTEST_BY_SOUND) return [];
    return this.byRoughSound.get(roughSoundOf(typed)) ?? [];
  }

  oneSlipFrom(typed: string): string[] {
    if (typed.length < SHORTEST_WITH_SWAP) return [];
    return [-1, 0, 1].flatMap((offset) =>
      this.withLength(typed, offset).filter((word) => distance(typed, word) === 1),
    );
  }

  correct(typed: string): string | undefined {
    const [rough] = typed.length < SHORTEST_BY_ROUGH_SOUND ? [] : this.roughlyLike(typed);
    return this.soundingLike(typed) ?? this.withSwappedLetters(typed) ?? this.closest(typed) ?? rough;
  }

  private withLength(typed: string, offset: number): string[] {
    return this.byInitialAndLength.get(typed.charAt(0) + (typed.length + offset)) ?? [];
  }

  private withSwappedLetters(typed: string): string | undefined {
    if (typed.length < SHORTEST_WITH_SWAP) return undefined;
    for (let at = 1; at < typed.length - 1; at++) {
      const swapped = typed.slice(0, at) + typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2);
      if (this.uses.of(swapped) > 0) return swapped;
    }
    return undefined;
  }

  private closest(typed: string): string | undefined {
    const allowed = typed.length >= SHORTEST_WITH_TWO_SLIPS ? 2 : 1;
    let best: string | undefined;
    for (const offset of [1, 0, -1, 2, -2].slice(0, 2 * allowed + 1)) {
      const length = typed.length + offset;
      if (
        Math.max(length, typed.length) < (offset === 0 ? SHORTEST_WITH_WRONG_LETTER : SHORTEST_WITH_ONE_SLIP)
      )
        continue;
      for (const word of this.withLength(typed, offset)) {
        // Another last letter makes another word, not a typo: zeichnen, Zeichner.
        if (offset === 0 && word.startsWith(typed.slice(0, -1)) && /[nrt]$/.test(typed)) continue;
        const slips = distance(typed, word);
        if (slips === 1) return word;
        if (slips <= allowed) best ??= word;
      }
    }
    return best;
  }
}
