import type { Language } from '../languages/language';
import { wordList } from '../spelling';
import { Lexicon, type Stem } from './lexicon';
import { corrections } from './speller';

/** Phrases, filed under the family of their rarest stem: `{ "stapler": "12 stapler fahren|13 staplerschein" }`. */
export type Index = Record<string, string>;

/** The catalogue's words in one language, as `npm run catalogue:build` writes them. */
export interface CompiledWords {
  /** The stems, by how often they are used. */
  stems: Record<string, string>;
  /** A phrase's number is that of its skill or occupation in the outline. */
  skills: Index;
  titles: Index;
  /** The objects of activities. Their number is that of a line of `verbs`. */
  objects: Index;
  /** A skill's number, and the verbs that go with the objects. */
  verbs: string[];
}

export interface Phrase {
  /** A skill's name, a job title, an activity's object with one of its verbs, or a thing that goes with any verb. */
  kind: 'name' | 'title' | 'pair' | 'thing';
  /** The number of a skill in the outline, or for a title that of an occupation. */
  meaning: number;
  words: string[];
  /** Each stem with the position of its word. */
  parts: (Stem & { word: number })[];
}

/** Stands in a phrase for any "and", "or" or comma. */
export const AND = '&';

const LETTERS_TO_SCAN_FOR = 4;

function entriesIn(group = ''): [number, string][] {
  return (group.match(/[^|]+/g) ?? []).map((entry) => [parseInt(entry), entry.slice(entry.indexOf(' ') + 1)]);
}

/** Looks words and phrases up. A phrase is cut into stems only when a text comes near it, so loading costs little. */
export class Vocabulary {
  readonly lexicon: Lexicon;
  private readonly groups: Record<'name' | 'title' | 'thing', Map<string, string>>;
  private readonly listed: Set<string>;
  private readonly stemsByWord = new Map<string, Stem[]>([[AND, []]]);
  private readonly wordsByInitial = new Map<string, string[]>();

  constructor(
    readonly language: Language,
    private readonly compiled: CompiledWords,
  ) {
    const { stems, skills, titles, objects, verbs } = compiled;
    const uses = new Map<string, number>();
    for (const [count, list] of Object.entries(stems))
      for (const stem of wordList(list)) uses.set(stem, +count);
    this.lexicon = new Lexicon(language, uses);
    const mapOf = (index: Index): Map<string, string> => new Map(Object.entries(index));
    this.groups = { name: mapOf(skills), title: mapOf(titles), thing: mapOf(objects) };
    this.listed = new Set(
      [skills, titles, objects, verbs, [language.families]]
        .flatMap(Object.values)
        .join(' ')
        .split(/[\s|,]/),
    );
  }

  isListed(word: string): boolean {
    return this.listed.has(word);
  }

  /** Of several words the most used one: "kase" is Kasse rather than Käse. */
  correct(typed: string): string | undefined {
    const initial = typed.charAt(0);
    const words = this.wordsByInitial.get(initial) ?? [...this.listed].filter((word) => word[0] === initial);
    this.wordsByInitial.set(initial, words);
    const uses = (word: string): number => this.lexicon.stemsOf(word)[0]?.uses ?? 0;
    return corrections(typed, words, this.language.soundOf).sort((a, b) => uses(b) - uses(a))[0];
  }

  /** The phrases that need no other families than these. */
  phrasesWithin(families: ReadonlySet<string>): Phrase[] {
    const isWithin = (text: string): boolean =>
      text.split(' ').every((word) => this.stemsOf(word).every(({ family }) => families.has(family)));
    const filed = (kind: keyof typeof this.groups): Phrase[] =>
      [...families]
        .flatMap((family) => entriesIn(this.groups[kind].get(family)))
        .filter(([, text]) => isWithin(text))
        .map(([meaning, text]) => this.phrase(kind, meaning, text));
    const activities = filed('thing').flatMap((object) => this.activitiesOf(object, isWithin));
    return [...filed('name'), ...filed('title'), ...activities];
  }

  /** The names or titles in which a pattern occurs, each with its meaning. */
  scan(kind: 'name' | 'title', pattern: RegExp): [number, string][] {
    return [...this.groups[kind].values()]
      .filter((group) => pattern.test(group))
      .flatMap((group) => entriesIn(group))
      .filter(([, text]) => pattern.test(text));
  }

  phrasesWith(kind: 'name' | 'title', stem: Stem): Phrase[] {
    return this.scan(
      kind,
      new RegExp(stem.text.slice(0, Math.max(LETTERS_TO_SCAN_FOR, stem.text.length - 3))),
    )
      .map(([meaning, text]) => this.phrase(kind, meaning, text))
      .filter(({ parts }) => parts.some(({ text }) => text === stem.text));
  }

  private activitiesOf(object: Phrase, isWithin: (verb: string) => boolean): Phrase[] {
    const [skill, ...verbs] = this.compiled.verbs[object.meaning]?.split(',') ?? [];
    const meaning = Number(skill);
    if (verbs.length === 0) return [{ ...object, meaning }];
    return verbs.filter(isWithin).map((verb) => {
      const words = this.language.putsVerbLast ? [...object.words, verb] : [verb, ...object.words];
      return this.phrase('pair', meaning, words.join(' '));
    });
  }

  private phrase(kind: Phrase['kind'], meaning: number, text: string): Phrase {
    const words = text.split(' ');
    const parts = words.flatMap((listed, word) => this.stemsOf(listed).map((stem) => ({ ...stem, word })));
    return { kind, meaning, words, parts };
  }

  private stemsOf(listed: string): Stem[] {
    const stems = this.stemsByWord.get(listed) ?? this.lexicon.stemsOf(listed);
    this.stemsByWord.set(listed, stems);
    return stems;
  }
}
