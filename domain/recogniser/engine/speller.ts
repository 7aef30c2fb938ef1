import { distance } from 'fastest-levenshtein';
import { soundOf } from '../language/spelling';
import { append } from './append';

const UMLAUT = /[aou]e/;
const SHORTEST_BY_SOUND = 4;
const SHORTEST_WITH_SWAP = 5;
const SHORTEST_WITH_ONE_SLIP = 7;
const SHORTEST_WITH_WRONG_LETTER = 8;
const SHORTEST_WITH_TWO_SLIPS = 12;

/** Finds the known word behind a typo. The shorter a word, the less it may differ. */
export class Speller {
  private readonly words = new Set<string>();
  private readonly bySound = new Map<string, string>();
  private readonly byInitialAndLength = new Map<string, string[]>();

  learn(word: string): void {
    if (word.length < SHORTEST_BY_SOUND || this.words.has(word)) return;
    this.words.add(word);
    const sound = soundOf(word);
    if (!this.bySound.has(sound)) this.bySound.set(sound, word);
    append(this.byInitialAndLength, word.charAt(0) + word.length, word);
  }

  soundingLike(typed: string): string | undefined {
    const word = typed.length < SHORTEST_BY_SOUND ? undefined : this.bySound.get(soundOf(typed));
    // People leave umlauts out, but hardly add one: drücken is not drucken.
    return word && (UMLAUT.test(word) || !UMLAUT.test(typed)) ? word : undefined;
  }

  correct(typed: string): string | undefined {
    return this.soundingLike(typed) ?? this.withSwappedLetters(typed) ?? this.closest(typed);
  }

  private withSwappedLetters(typed: string): string | undefined {
    if (typed.length < SHORTEST_WITH_SWAP) return undefined;
    for (let at = 1; at < typed.length - 1; at++) {
      const swapped = typed.slice(0, at) + typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2);
      if (this.words.has(swapped)) return swapped;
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
      for (const word of this.byInitialAndLength.get(typed.charAt(0) + length) ?? []) {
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
