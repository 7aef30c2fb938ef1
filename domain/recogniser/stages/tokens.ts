import type { Language, Role } from '../languages/language';
import { plainSpelling, wordList } from '../spelling';

export interface Token {
  text: string;
  position: number;
  role: Role;
  /** As "-überwachung" in "Terminplanung, -überwachung". */
  lacksStart: boolean;
  /** As "Kassen-" in "Kassen- und Rechnungswesen". */
  lacksEnd: boolean;
}

const PUNCTUATION: Language['roles'] = { stop: '. ! ? ; :', comma: ', ( ) • | –', and: '& +', or: '/' };
const PIECE = /\d+[.,]\d+|( -)?([a-z0-9\u00df-\u1fff]+)(-(?=[ ,/]))?|[.!?;:,()•|–&+/]/g;

export function joinsItems({ role }: Pick<Token, 'role'>): boolean {
  return role === 'and' || role === 'or' || role === 'comma';
}

/** Articles and prepositions, which the catalogue's phrases are filed without. */
export function isOptional({ role }: Token): boolean {
  return role === 'link' || role === 'place';
}

/** Cuts a text into words and punctuation. Where languages disagree about a word, the first one decides. */
export function tokeniser(languages: Language[]): (text: string) => Token[] {
  const roles = new Map(
    [PUNCTUATION, ...languages.map((language) => language.roles)]
      .reverse()
      .flatMap((lists) => Object.entries(lists) as [Role, string][])
      .flatMap(([role, words]) => wordList(words).map((word): [string, Role] => [word, role])),
  );
  const rewrites = languages.flatMap((language) => language.rewrites);

  return (typed) => {
    const plain = plainSpelling(typed)
      .trim()
      .replace(/\s*\n\s*/g, ' . ')
      .replace(/\s+/g, ' ')
      .replace(/ - /g, ' – ');
    const rewritten = rewrites.reduce((text, [pattern, plainer]) => text.replace(pattern, plainer), plain);
    return [...rewritten.matchAll(PIECE)].map(([piece, start, text = piece, end], position) => ({
      text,
      position,
      role: roles.get(text) ?? (/^\d+$/.test(text) ? 'filler' : 'content'),
      lacksStart: Boolean(start),
      lacksEnd: Boolean(end),
    }));
  };
}
