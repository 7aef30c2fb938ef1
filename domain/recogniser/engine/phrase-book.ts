import { Tally } from '@/domain/catalogue/tally';
import { familyOf } from '../language/families';
import { isEnglishStem } from '../language/stems';
import { append } from './append';

interface PhrasePart {
  stem: string;
  family: string;
  /** Which word of the phrase it comes from. */
  word: number;
}

/** Words of the catalogue, cut into the stems that a text must hold. */
export interface Wording {
  words: string[];
  parts: PhrasePart[];
  isList: boolean;
}

export interface Phrase<Meaning> extends Wording {
  meaning: Meaning;
  /** It is one of an activity's objects with one of its verbs, not a label, synonym or title. */
  isPaired: boolean;
}

interface ActivityObject<Meaning> {
  meaning: Meaning;
  object: Wording;
  verbs: Wording[];
}

/** In the language's usual order: "Hof kehren", "sweep yard". */
function pair<Meaning>({ meaning, object }: ActivityObject<Meaning>, verb: Wording): Phrase<Meaning> {
  const [first, second] = verb.parts.some(({ stem }) => isEnglishStem(stem))
    ? [verb, object]
    : [object, verb];
  return {
    meaning,
    words: [...first.words, ...second.words],
    parts: [
      ...first.parts,
      ...second.parts.map((part) => ({ ...part, word: part.word + first.words.length })),
    ],
    isList: object.isList || verb.isList,
    isPaired: true,
  };
}

export class PhraseBook<Meaning> {
  private readonly byFirstFamily = new Map<string, Phrase<Meaning>[]>();
  private readonly objectsByFirstFamily = new Map<string, ActivityObject<Meaning>[]>();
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

  /** Its words mean nothing alone, so they are no evidence for `meaningsOf`. */
  addActivity(meaning: Meaning, objects: Wording[], verbs: Wording[]): void {
    for (const object of objects) {
      const [first] = object.parts;
      if (first) append(this.objectsByFirstFamily, first.family, { meaning, object, verbs });
    }
  }

  /** The phrases that need no other families than these. An activity's pairs are formed only here. */
  phrasesWithin(families: ReadonlyMap<string, unknown>): Phrase<Meaning>[] {
    const isWithin = ({ parts }: Wording): boolean => parts.every(({ family }) => families.has(family));
    return [...families.keys()].flatMap((family) => [
      ...this.startingWith(family).filter(isWithin),
      ...(this.objectsByFirstFamily.get(family) ?? [])
        .filter(({ object }) => isWithin(object))
        .flatMap((found) => found.verbs.filter(isWithin).map((verb) => pair(found, verb))),
    ]);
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

  private startingWith(family: string): Phrase<Meaning>[] {
    return this.byFirstFamily.get(family) ?? [];
  }
}
