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
  /** A label, synonym or title; an activity's object with one of its verbs; or a thing that goes with any verb. */
  kind: 'name' | 'pair' | 'thing';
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
    kind: 'pair',
  };
}

function tallyOf<Meaning>(tallies: Map<string, Tally<Meaning>>, key: string): Tally<Meaning> {
  const tally = tallies.get(key) ?? new Tally<Meaning>();
  tallies.set(key, tally);
  return tally;
}

export class PhraseBook<Meaning> {
  private readonly byFirstFamily = new Map<string, Phrase<Meaning>[]>();
  private readonly objectsByFirstFamily = new Map<string, ActivityObject<Meaning>[]>();
  private readonly meaningsByStem = new Map<string, Tally<Meaning>>();
  private readonly meaningsByFamily = new Map<string, Tally<Meaning>>();
  private readonly verbFamilies = new Set<string>();

  add(phrase: Phrase<Meaning>): void {
    const [first] = phrase.parts;
    if (first) append(this.byFirstFamily, first.family, phrase);
    for (const { stem } of phrase.parts)
      tallyOf(this.meaningsByStem, stem).add(phrase.meaning, 1 / phrase.parts.length);
    this.associate(phrase.meaning, phrase, 1);
  }

  /** Its words mean nothing alone, so they are no evidence for `meaningsOf`. */
  addActivity(meaning: Meaning, objects: Wording[], verbs: Wording[]): void {
    for (const wording of [...objects, ...verbs]) this.associate(meaning, wording, 1 / 2);
    for (const { parts } of verbs)
      if (parts.length === 1) parts.forEach(({ family }) => this.verbFamilies.add(family));
    for (const object of objects) {
      const [first] = object.parts;
      if (!first) continue;
      if (verbs.length > 0) append(this.objectsByFirstFamily, first.family, { meaning, object, verbs });
      else append(this.byFirstFamily, first.family, { ...object, meaning, kind: 'thing' });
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
      ({ kind, parts }) => kind === 'name' && parts.length === 1 && parts[0]?.stem === stem,
    )?.meaning;
  }

  /** What the phrases with this stem mean, weighted by how much of each phrase it makes up. */
  meaningsOf(stem: string): Tally<Meaning> | undefined {
    return this.meaningsByStem.get(stem);
  }

  /** The same for a whole family of words, and with the activities. */
  associationsOf(stem: string): Tally<Meaning> | undefined {
    return this.meaningsByFamily.get(familyOf(stem));
  }

  isVerbOfActivity(stem: string): boolean {
    return this.verbFamilies.has(familyOf(stem));
  }

  private associate(meaning: Meaning, { parts }: Wording, weight: number): void {
    for (const { family } of parts)
      tallyOf(this.meaningsByFamily, family).add(meaning, weight / parts.length);
  }

  private startingWith(family: string): Phrase<Meaning>[] {
    return this.byFirstFamily.get(family) ?? [];
  }
}
