import { plainSpelling } from '../spelling';
import type { Language } from './language';

/** German writes "ö" as "oe", and Turkish as "o". */
function inBothSpellings(words: string, separator: string): string {
  const bare = words.replace(/ö/g, 'o').replace(/ü/g, 'u');
  return [...new Set([words, bare])].map(plainSpelling).join(separator);
}

function respelled<Lists extends object>(lists: Lists, separator: string): Lists {
  const entries = Object.entries(lists).map(([key, words]) => [
    key,
    typeof words === 'string' ? inBothSpellings(words, separator) : words,
  ]);
  return Object.fromEntries(entries) as Lists;
}

/** A pack's word lists are written as the language spells them. Its patterns and its stemmer meet plain spelling. */
export function spelledPlainly(language: Language): Language {
  return {
    ...language,
    roles: respelled(language.roles, ' '),
    marks: respelled(language.marks, ' '),
    stemKinds: respelled(language.stemKinds, ' '),
    answers: respelled(language.answers, ','),
    families: inBothSpellings(language.families ?? '', ','),
  };
}
