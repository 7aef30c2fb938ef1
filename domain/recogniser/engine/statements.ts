import type { Role } from '../language/grammar';
import { isPastForm } from '../language/verbs';
import { append } from './append';
import type { CatalogueIndex } from './catalogue-index';
import type { Word } from './readings';

const SEPARATORS: Role[] = ['stop', 'comma', 'and'];

export function isPast({ text, typed }: Word): boolean {
  return isPastForm(typed, 'de') || isPastForm(text, 'en');
}

export function isWorkVerb({ readings, looseReadings }: Word, { skills }: CatalogueIndex): boolean {
  return [...readings, ...looseReadings].some(([stem = '', head]) => !head && skills.isVerbOfActivity(stem));
}

/** A statement tells of one doing. A German participle ends one, and an English past tense begins one. */
export function startsStatement({ role, text }: Word, before: Word): boolean {
  const followsParticiple = before.role === 'content' && isPastForm(before.typed, 'de');
  return followsParticiple || SEPARATORS.includes(role) || isPastForm(text, 'en');
}

/** The content words of the statements that these words stand in. */
export function statementAround(words: Word[], text: Word[]): Word[] {
  return text.filter(
    ({ role, statement }) => role === 'content' && words.some((word) => word.statement === statement),
  );
}

/** The content words of each statement. */
export function statementsOf(text: Word[]): Word[][] {
  const statements = new Map<number, Word[]>();
  for (const word of text) if (word.role === 'content') append(statements, word.statement, word);
  return [...statements.values()];
}
