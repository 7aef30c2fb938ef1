import { Tally } from '@/domain/catalogue/tally';
import type { Language } from '@/domain/recogniser/languages/language';
import { isOptional, joinsItems, tokeniser } from '@/domain/recogniser/stages/tokens';
import { Lexicon } from '@/domain/recogniser/vocabulary/lexicon';
import { AND, type CompiledWords, type Index } from '@/domain/recogniser/vocabulary/vocabulary';

/** A language's words for the catalogue. The lists are in the order of the outline. */
export interface Wordings {
  skills: string[][];
  titles: string[][];
  activities: { skill: number; objects: string[]; verbs: string[] }[];
}

function counted(stems: string[]): Map<string, number> {
  const uses = new Tally<string>();
  stems.forEach((stem) => uses.add(stem, 1));
  return new Map(stems.map((stem) => [stem, uses.of(stem)]));
}

function grouped(entries: [key: string, text: string][], separator: string): Record<string, string> {
  const groups = new Map<string, Set<string>>();
  for (const [key, text] of entries) groups.set(key, (groups.get(key) ?? new Set<string>()).add(text));
  return Object.fromEntries(
    [...groups.keys()].sort().map((key) => [key, [...(groups.get(key) ?? [])].join(separator)]),
  );
}

export function compileWords(language: Language, wordings: Wordings): CompiledWords {
  const tokenise = tokeniser([language]);

  /** Articles and prepositions are optional, unless a single word would be left: "check in" is not "check". */
  function neededWords(phrase: string): string[] {
    const tokens = tokenise(phrase).filter(({ text }) => !'.()'.includes(text));
    const needed = tokens.filter((token, at) => at === tokens.length - 1 || !isOptional(token));
    return (needed.length > 1 ? needed : tokens).map((token) => (joinsItems(token) ? AND : token.text));
  }

  const [skills, titles, objects, verbs] = [
    wordings.skills,
    wordings.titles,
    wordings.activities.map((activity) => activity.objects),
    wordings.activities.map((activity) => activity.verbs),
  ].map((lists) => lists.map((phrases) => phrases.map(neededWords))) as [
    string[][][],
    string[][][],
    string[][][],
    string[][][],
  ];

  // Compounds are cut into the words of names alone: the everyday words of activities would cut them by chance.
  const names = [skills, titles].flat(3);
  const withCompounds = new Lexicon(language, counted(names.map(language.stem)), true);
  const parts = [...names, ...[objects, verbs].flat(3)].flatMap((word) => withCompounds.stemsOf(word));
  // Rough counts are enough to choose a cut, and compress better.
  const uses = new Map(
    [...counted(parts.map(({ text }) => text))].map(([stem, count]) => [
      stem,
      2 ** Math.round(Math.log2(count)),
    ]),
  );
  const stems = grouped(
    [...uses].sort().map(([stem, count]) => [String(count), stem]),
    ' ',
  );
  const lexicon = new Lexicon(language, uses);

  const index = (lists: string[][][]): Index =>
    grouped(
      lists.flatMap((phrases, meaning) =>
        phrases.flatMap((words) => {
          const [rarest] = words
            .filter((word) => word !== AND)
            .flatMap((word) => lexicon.stemsOf(word))
            .sort((a, b) => a.uses - b.uses);
          return rarest ? [[rarest.family, `${meaning} ${words.join(' ')}`] as [string, string]] : [];
        }),
      ),
      '|',
    );

  return {
    stems,
    skills: index(skills),
    titles: index(titles),
    objects: index(objects),
    verbs: wordings.activities.map(({ skill }, line) =>
      [skill, ...(verbs[line] ?? []).map((words) => words.join(' '))].join(','),
    ),
  };
}
