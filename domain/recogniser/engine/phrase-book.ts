import { Tally } from '@/domain/catalogue/tally';
import { familyOf } from '../language/families';
import { append } from './append';

interface PhrasePart {
  stem: string;
  family: string;
  /** Which word of the phrase it comes from. */
  word: number;
}

/** A label, synonym or title, cut into the stems that a text must hold. */
export interface Phrase<Meaning> {
  meaning: Meaning;
  words: string[];
  parts: PhrasePart[];
  isList: boolean;
}

export class PhraseBook<Meaning> {
  private readonly byFirstFamily = new Map<string, Phrase<Meaning>[]>();
  private readonly meaningsByStem = new Map<string, Tally<Meaning>>();

  add(phrase: Phrase<Meaning>): void {
    const [first] = phrase.parts;
    if (first) append(this.byFirstFamily, first.family, phrase);
    for (const { stem } of phrase.parts) {
      const meanings = this.meaningsByStem.get(stem) ?? new Tally<Meaning>();
      meanings.add(phrase.meaning, 1 / phrase.parts.length);
      this.meaningsByStem.set(stem, meanings);
    }
  }

  startingWith(family: string): Phrase<Meaning>[] {
    return this.byFirstFamily.get(family) ?? [];
  }

  /** What the stem means as a phrase of its own, if it is one. */
  meaningAlone(stem: string): Meaning | undefined {
    return this.startingWith(familyOf(stem)).find(
      ({ parts }) => parts.length === 1 && parts[0]?.stem === stem,
    )?.meaning;
  }

  /** What the phrases with this stem mean, weighted by how much of each phrase it makes up. */
  meaningsOf(stem: string): Tally<Meaning> | undefined {
    return this.meaningsByStem.get(stem);
  }
}
