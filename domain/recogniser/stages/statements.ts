import { withBroaderSkills } from '@/domain/catalogue/broader-skills';
import type { StemKind } from '../languages/language';
import { isPlace, type Match, skillOf } from './matches';
import { joinsItems } from './tokens';
import type { Word } from './words';

const endsStatement = ({ is, readings }: Word): boolean =>
  Boolean(is.past) && readings.some(({ vocabulary }) => vocabulary.language.putsVerbLast);

/** The words that tell of one piece of work with this one. Dictation has no commas, but a German participle ends it. */
function statementAround({ position }: Word, text: Word[]): Word[] {
  const belongs = (word?: Word): word is Word => Boolean(word && word.role !== 'stop' && !joinsItems(word));
  const goesOn = (word?: Word, next?: Word): boolean =>
    belongs(word) && belongs(next) && !endsStatement(word);
  let [first, last] = [position, position];
  while (goesOn(text[first - 1], text[first])) first--;
  while (goesOn(text[last], text[last + 1])) last++;
  return text.slice(first, last + 1);
}

function isSurelyVerb({ is, position }: Word, text: Word[]): boolean {
  const [before, subject, after] = [-2, -1, 1].map((step) => text[position + step]?.role);
  return Boolean(is.past) || (subject === 'subject' && before !== 'auxiliary') || after === 'subject';
}

/** "Karten abgerissen und Popcorn verkauft" sells no tickets, while "Karten und Popcorn verkauft" does. */
export function mixesStatements({ words, spansList, vocabulary }: Match, text: Word[]): boolean {
  const isOther = (word: Word): boolean =>
    word.role === 'content' && !word.is.everyday && !isPlace(word, text) && !words.includes(word);
  const hasOwnPartner = (word: Word): boolean =>
    statementAround(word, text)
      .filter(isOther)
      .some((other) => isSurelyVerb(word, text) || isSurelyVerb(other, text));
  return spansList && Boolean(vocabulary.language.putsVerbLast) && words.every(hasOwnPartner);
}

/** What a lone verb of this kind is done to: the noun before a German participle, or after any other verb. */
function objectOf({ pieces: [piece, ...more] }: Match, kind: StemKind, text: Word[]): Word | undefined {
  if (!piece?.kinds.includes(kind) || more.length > 0 || !isSurelyVerb(piece.word, text)) return undefined;
  const { position } = piece.word;
  const looksBack = endsStatement(piece.word) || text[position + 1]?.role === 'subject';
  const side = looksBack ? text.slice(0, position).reverse() : text.slice(position + 1);
  const noun = side.find(({ role }) => role !== 'filler' && (looksBack || role !== 'link'));
  return noun?.role === 'content' && !isSurelyVerb(noun, text) ? noun : undefined;
}

/** "Kartons gepresst" is no metal pressing, and "Einbauküchen montiert" names one skill. */
function yieldsToObject(verb: Match, others: Match[], text: Word[]): boolean {
  const namesSkill = (noun?: Word): boolean => others.some(({ words }) => noun && words.includes(noun));
  const object = objectOf(verb, 'figurative', text);
  // In "ich wasche bügle koche" nothing is an object.
  if (object) return verb.words.some(({ is }) => is.past) || !namesSkill(object);
  return namesSkill(objectOf(verb, 'broad', text));
}

/** Whoever sold tiles laid none. */
function isOnlyHandled(thing: Match, others: Match[], text: Word[]): boolean {
  return others
    .filter((verb) => thing.words.some((word) => word === objectOf(verb, 'handling', text)))
    .some((verb) => !withBroaderSkills([skillOf(thing)]).includes(skillOf(verb)));
}

/** "Termine für den Außendienst vereinbart" tells whom the work was for, not what it was. */
function isAside({ words }: Match, others: Match[], text: Word[]): boolean {
  const [first] = words;
  if (!first || words.some(({ is }) => is.past)) return false;
  const statement = statementAround(first, text);
  const before = statement.slice(0, statement.indexOf(first)).reverse();
  const opener = before.find(({ role, is }) => is.beforeAside || (role !== 'link' && role !== 'filler'));
  const isItsVerb = (word: Word): boolean => statement.includes(word) && isSurelyVerb(word, text);
  return Boolean(opener?.is.beforeAside) && others.some((other) => other.words.some(isItsVerb));
}

/** Leaves out the matches to which the rest of their statement gives another meaning. */
export function withoutBystanders(matches: Match[], text: Word[]): Match[] {
  return matches.filter((match) => {
    const others = matches.filter((other) => skillOf(other) !== skillOf(match));
    return ![yieldsToObject, isOnlyHandled, isAside].some((test) => test(match, others, text));
  });
}
