import { distance } from 'fastest-levenshtein';
import { findSkills, type Skill } from '@/domain/catalogue/skills';
import { Tally } from '@/domain/catalogue/tally';
import { completeIndex, nameIndex, type NameIndex } from './engine/catalogue-index';
import { skillEvidence } from './engine/guess-skill';
import { readWords } from './engine/sentence';
import { searchable } from './language/spelling';
import { recognise } from './recognise';

const SHORTEST_INSIDE_A_WORD = 4;
const SHORTEST_WITH_A_SLIP = 5;
const POPULARITY_WEIGHT = 0.001;

/** How well a skill's names hold the typed text; 0 if they don't. Each name stands between two line breaks. */
function rankOf(typed: string, words: string[], labels: string, names: string): number {
  if (!words.every((word) => names.includes(word))) return 0;
  if (names.includes(`\n ${typed}\n`)) return 6;
  if (labels.includes(`\n ${typed}`)) return 5;
  if (labels.includes(` ${typed}`)) return 4;
  if (names.includes(` ${typed}`)) return 3;
  if (typed.length < SHORTEST_INSIDE_A_WORD) return 0;
  if (labels.includes(typed)) return 2;
  return words.every((word) => word.length >= SHORTEST_INSIDE_A_WORD || names.includes(` ${word}`)) ? 1 : 0;
}

function byName(typed: string, { skillNames, occupationsBySkill }: NameIndex): string[] {
  const ranks = new Tally<string>();
  const words = typed.split(' ');
  for (const { id, labels, names } of skillNames) {
    const rank = rankOf(typed, words, labels, names);
    if (rank > 0) ranks.add(id, rank + (occupationsBySkill.get(id)?.length ?? 0) * POPULARITY_WEIGHT);
  }
  return ranks.ranked();
}

function byMistypedStart(typed: string, { skillNames }: NameIndex): string[] {
  if (typed.length < SHORTEST_WITH_A_SLIP) return [];
  const rest = typed.slice(2);
  const isClose = (name: string): boolean =>
    [-1, 0, 1].some((extra) => distance(rest, name.slice(0, rest.length + extra)) <= 1);
  return skillNames
    .filter(({ names }) =>
      names
        .split(`\n ${typed.slice(0, 2)}`)
        .slice(1)
        .some(isClose),
    )
    .map(({ id }) => id);
}

function byMeaning(query: string, typed: string): string[] {
  const index = completeIndex();
  const { skills, suggested } = recognise(query);
  const understood = [...skills, ...suggested].map(({ id }) => id);
  return [
    ...understood,
    ...byMistypedStart(typed, index),
    ...skillEvidence(readWords(query, index), index).ranked(),
  ];
}

/** Skills for a search field, best first: those whose names hold the text, or else what it means or comes close to. */
export function searchSkills(query: string, limit: number): Skill[] {
  const typed = searchable(query);
  if (!typed) return [];
  const named = byName(typed, nameIndex());
  return findSkills(named.length > 0 ? named : byMeaning(query, typed)).slice(0, limit);
}
