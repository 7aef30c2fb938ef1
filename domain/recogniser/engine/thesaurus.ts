import { familyOf } from '../language/families';
import { append } from './append';
import type { Reading } from './readings';

/** The same for readings that match the same phrases. */
export function keyOf(reading: Reading): string {
  return reading.map(familyOf).join(' ');
}

/** What else a word may stand for: its translations and broader words. */
export class Thesaurus {
  private readonly entries = new Map<string, Reading[]>();

  add(words: Reading[], standIns: Reading[]): void {
    for (const word of words) standIns.forEach((standIn) => append(this.entries, keyOf(word), standIn));
  }

  lookUp(reading: Reading): Reading[] {
    return this.entries.get(keyOf(reading)) ?? [];
  }
}
