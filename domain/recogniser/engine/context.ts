import { GOODS } from '../language/everyday-words';
import { BROAD_ACTIVITIES, FIGURATIVE_ACTIVITIES } from '../language/general-words';
import { isEnglishStem } from '../language/stems';
import { isPastForm } from '../language/verbs';
import type { Match } from './matches';
import { namesPerson } from './persons';
import type { Word } from './readings';
import { selectMatches, type Chosen } from './select';
import { isPast, statementAround } from './statements';

const PLURAL_NOUN = /(?:ung|ion|anlag|maschin|bank|dat|war|flaech|pflanz|kart|list|kund)en$/;
const VERB_FORM = /(?:en|[el][rl]n|iert|ing|ed)$|ge.{2,}t$|^(?:be|ver|ent).{3,}t$/;
const PURPOSE = /\b(?:fuers?|zu[mr]?|for)(?: (?:de[nmr]|die|das|the))?$/;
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
    .some((word) => word.role === 'content' && !words.includes(word) && isPastForm(word.text, 'de'));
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
  // Before a participle, "Markisen" is a plural and no infinitive.
  const isNoun = isPast(verb.word) ? !isPast(object) : !mayBeVerb(object);
  const namesSkill = matches.some((other) => other.words.includes(object) && !isOnlyGoods(other));
  return isNoun && (FIGURATIVE_ACTIVITIES.has(verb.stem) || (BROAD_ACTIVITIES.has(verb.stem) && namesSkill));
}

/** "Gemüse geschnitten und gewaschen" ends in no laundry, and "cleaned offices and toilets" in no toileting. */
function onlyEndsList({ pieces, isVerbatim }: Match<unknown>, matches: Match<unknown>[]): boolean {
  const [last] = pieces;
  if (!last || pieces.length > 1) return false;
  const isEnglishNoun = isEnglishStem(last.stem) && !isVerbatim && last.word.text.endsWith('s');
  return (
    (isEnglishNoun || FIGURATIVE_ACTIVITIES.has(last.stem)) &&
    matches.some(
      ({ spansList, phrase, words }) => (spansList || phrase.kind === 'pair') && words.at(-1) === last.word,
    )
  );
}

function namesSkillAlone(match: Match<unknown>): boolean {
  const isVague = match.pieces.every(
    ({ stem }) => BROAD_ACTIVITIES.has(stem) || FIGURATIVE_ACTIVITIES.has(stem),
  );
  return (
    match.words.length === 1 &&
    !match.isPartial &&
    !isVague &&
    !isOnlyGoods(match) &&
    !match.words.some(namesPerson)
  );
}

/** A word that names a skill as it stands is not read as a broader one: a Siebträgermaschine is more than some machine. */
function blursWord({ pieces, looseWords }: Match<unknown>, matches: Match<unknown>[]): boolean {
  const isBlurred = (word: Word): boolean =>
    looseWords.includes(word) || !pieces.some((piece) => piece.word === word && piece.indexInReading === 0);
  return pieces.some(
    ({ word }) =>
      isBlurred(word) && matches.some((other) => other.words[0] === word && namesSkillAlone(other)),
  );
}

/** "Termine für den Außendienst vereinbart" tells whom the work was for, not what it was. */
function isOnlyPurpose(
  { words: [word, ...more] }: Match<unknown>,
  matches: Match<unknown>[],
  text: Word[],
): boolean {
  if (!word || more.length > 0 || isPast(word)) return false;
  const before = text.slice(Math.max(0, word.position - 2), word.position).map((other) => other.text);
  if (!PURPOSE.test(before.join(' '))) return false;
  const verbs = statementAround([word], text).filter(isPast);
  return matches.some(({ words }) => words.length > 1 && verbs.some((verb) => words.includes(verb)));
}

/** Settles overlaps, leaving out the matches to which the words around them give another meaning. */
export function selectInContext<Meaning>(possible: Match<Meaning>[], text: Word[]): Chosen<Meaning>[] {
  const hasGoodsAsObject = possible.some(isOnlyGoods) && namesMoreThanGoods(possible, text);
  const chosen = selectMatches(
    possible.filter(
      (match) =>
        !(hasGoodsAsObject && isOnlyGoods(match)) &&
        !onlyEndsList(match, possible) &&
        !blursWord(match, possible),
    ),
  );
  return chosen.filter(
    (match) => !isRuledByObject(match, chosen, text) && !isOnlyPurpose(match, chosen, text),
  );
}
