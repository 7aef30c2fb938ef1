import { GOODS } from '../language/everyday-words';
import { BROAD_ACTIVITIES, FIGURATIVE_ACTIVITIES } from '../language/general-words';
import { isEnglishStem } from '../language/stems';
import type { Match } from './matches';
import type { Word } from './readings';
import { selectMatches, type Chosen } from './select';

const PLURAL_NOUN = /(?:ung|ion|anlag|maschin|bank|dat|war|flaech|pflanz|kart|list|kund)en$/;
const VERB_FORM = /(?:en|[el][rl]n|iert|ing|ed)$|ge.{2,}t$|^(?:be|ver|ent).{3,}t$/;
const PARTICIPLE = /^(?:ab|an|auf|aus|ein|um|zu)?ge.{3,}(?:t|en)$/;
const OPENS_CLAUSE = /^(?:ich|suche|brauche|arbeite|i|need|work)$/;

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

/** "Ich habe Kinder und suche Arbeit" is no work with children. */
function crossesClauses(words: Word[], text: Word[]): boolean {
  return text.slice(words[0]?.position, words.at(-1)?.position).some(({ role, position }) => {
    const next = text[position + 1];
    return role === 'and' && (next?.role === 'auxiliary' || OPENS_CLAUSE.test(next?.text ?? ''));
  });
}

/** A German participle ends its statement: in "Lkw gewogen die Scheine gedruckt" there is no Lkw-Schein. */
function jumpsParticiple(words: Word[], text: Word[]): boolean {
  const last = words.at(-1);
  if (!last || mayBeVerb(last)) return false;
  return text
    .slice(words[0]?.position, last.position)
    .some((word) => word.role === 'content' && !words.includes(word) && PARTICIPLE.test(word.text));
}

/** "Karten abgerissen und Popcorn verkauft" sells no tickets, while "Karten und Popcorn verkauft" does. */
export function mixesStatements({ spansList, words }: Match<unknown>, text: Word[]): boolean {
  if (jumpsParticiple(words, text)) return true;
  return (
    spansList && (crossesClauses(words, text) || words.every((word) => isInOwnStatement(word, words, text)))
  );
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

/** In "ich wasche bügle koche" nothing is an object. */
function isNextVerb(word: Word, verb: Word, matches: Match<unknown>[]): boolean {
  return (
    [word, verb].every(({ text }) => text.endsWith('e')) &&
    matches.some(({ words, isVerbatim }) => !isVerbatim && words.length === 1 && words[0] === word)
  );
}

/** In "Sanitärobjekte montieren" the verb adds no second skill, and "Kontakte pflegen" is no care work. */
function isRuledByObject({ pieces }: Match<unknown>, matches: Match<unknown>[], text: Word[]): boolean {
  const [verb] = pieces;
  if (!verb || pieces.length > 1) return false;
  const object = placeOfObject(verb.word, text);
  if (object?.role !== 'content' || isNextVerb(object, verb.word, matches)) return false;
  if (FIGURATIVE_ACTIVITIES.has(verb.stem)) return !mayBeVerb(object);
  // Before a participle, "Markisen" is a plural and no infinitive.
  const isPlural =
    verb.word.text.endsWith('t') && object.text.endsWith('en') && !PARTICIPLE.test(object.text);
  return (
    (isPlural || !mayBeVerb(object)) &&
    BROAD_ACTIVITIES.has(verb.stem) &&
    matches.some((other) => other.words.includes(object) && !isOnlyGoods(other))
  );
}

/** "Gemüse geschnitten und gewaschen" ends in no laundry, and "cleaned offices and toilets" in no toileting. */
function onlyEndsList({ pieces, isVerbatim }: Match<unknown>, matches: Match<unknown>[]): boolean {
  const [last] = pieces;
  if (!last || pieces.length > 1) return false;
  const isEnglishNoun = isEnglishStem(last.stem) && !isVerbatim && last.word.text.endsWith('s');
  return (
    (isEnglishNoun || FIGURATIVE_ACTIVITIES.has(last.stem)) &&
    matches.some(
      ({ spansList, phrase, words }) => (spansList || phrase.isPaired) && words.at(-1) === last.word,
    )
  );
}

/** Settles overlaps, leaving out the matches to which the words around them give another meaning. */
export function selectInContext<Meaning>(possible: Match<Meaning>[], text: Word[]): Chosen<Meaning>[] {
  const hasGoodsAsObject = possible.some(isOnlyGoods) && namesMoreThanGoods(possible, text);
  const chosen = selectMatches(
    possible.filter((match) => !(hasGoodsAsObject && isOnlyGoods(match)) && !onlyEndsList(match, possible)),
  );
  return chosen.filter((match) => !isRuledByObject(match, chosen, text));
}
