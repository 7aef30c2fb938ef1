import { GOODS } from '../language/everyday-words';
import { BROAD_ACTIVITIES, FIGURATIVE_ACTIVITIES } from '../language/general-words';
import type { Match } from './matches';
import type { Word } from './readings';
import { selectMatches, type Chosen } from './select';

const PLURAL_NOUN = /(?:ung|ion|anlag|maschin|bank|dat|war|flaech|pflanz|kart|list|kund)en$/;
const VERB_FORM = /(?:en|[el][rl]n|iert|ing|ed)$|ge.{2,}t$|^(?:be|ver|ent).{3,}t$/;

function mayBeVerb({ text }: Word): boolean {
  return VERB_FORM.test(text) && !PLURAL_NOUN.test(text);
}

/** Whether a word and its neighbour look like a verb with its object. */
function isInOwnStatement(word: Word, others: Word[], text: Word[]): boolean {
  const neighbours = text
    .slice(Math.max(0, word.position - 1), word.position + 2)
    .filter((other) => other.role === 'content' && !others.includes(other));
  return neighbours.length > 0 && [word, ...neighbours].some(mayBeVerb);
}

/** "Karten abgerissen und Popcorn verkauft" sells no tickets, while "Karten und Popcorn verkauft" does. */
export function mixesStatements({ spansList, words }: Match<unknown>, text: Word[]): boolean {
  return spansList && words.every((word) => isInOwnStatement(word, words, text));
}

function isOnlyGoods({ phrase }: Match<unknown>): boolean {
  return phrase.words.every((word) => GOODS.includes(word));
}

function namesMoreThanGoods(matches: Match<unknown>[], text: Word[]): boolean {
  const meanings = matches.filter(isOnlyGoods).map(({ phrase }) => phrase.meaning);
  const namesTheSame = (word: Word): boolean =>
    matches.some(
      (match) => match.words.includes(word) && !isOnlyGoods(match) && meanings.includes(match.phrase.meaning),
    );
  return text
    .filter(({ role }) => role === 'content' || role === 'subject')
    .some((word) => !GOODS.some((goods) => word.text.endsWith(goods)) && !namesTheSame(word));
}

function placeOfObject(verb: Word, text: Word[]): Word | undefined {
  const before = text[verb.position - 1];
  if (before?.role === 'subject') return text[verb.position + 1];
  return mayBeVerb(verb) ? before : undefined;
}

/** In "Sanitärobjekte montieren" the verb adds no second skill, and "Kontakte pflegen" is no care work. */
function isRuledByObject({ pieces }: Match<unknown>, matches: Match<unknown>[], text: Word[]): boolean {
  const [verb] = pieces;
  if (!verb || pieces.length > 1) return false;
  const object = placeOfObject(verb.word, text);
  if (object?.role !== 'content' || mayBeVerb(object)) return false;
  if (FIGURATIVE_ACTIVITIES.has(verb.stem)) return true;
  return (
    BROAD_ACTIVITIES.has(verb.stem) &&
    matches.some((other) => other.words.includes(object) && !isOnlyGoods(other))
  );
}

/** Settles overlaps, leaving out the matches to which the words around them give another meaning. */
export function selectInContext<Meaning>(possible: Match<Meaning>[], text: Word[]): Chosen<Meaning>[] {
  const hasGoodsAsObject = possible.some(isOnlyGoods) && namesMoreThanGoods(possible, text);
  const chosen = selectMatches(hasGoodsAsObject ? possible.filter((match) => !isOnlyGoods(match)) : possible);
  return chosen.filter((match) => !isRuledByObject(match, chosen, text));
}
