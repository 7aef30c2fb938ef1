import { withBroaderSkills } from '@/domain/catalogue/broader-skills';
import { occupationsUsing, SKILL_OUTLINES } from '@/domain/catalogue/outline';
import { isGeneral, type Stem } from '../vocabulary/lexicon';
import { findMatches, type Match, type Piece, skillOf } from './matches';
import { mixesStatements, withoutBystanders } from './statements';
import { withoutStrays } from './strays';
import type { Title } from './titles';
import { activityReadings, hasShape, type Word } from './words';

export interface NamedSkill {
  id: string;
  words: Word[];
  /** It would hardly stand in a text that is not about work. */
  isSure: boolean;
}

const SHORTEST_HEAD = 4;
const SHORTEST_SURE_CORRECTION = 9;
const RIVAL_MARGIN = 0.3;

function standsAsVerb({ position }: Word, text: Word[]): boolean {
  const before = text[position - 1];
  return (
    !before || !['link', 'place', 'filler'].includes(before.role) || text[position + 1]?.role === 'subject'
  );
}

/** Goods stand for selling them only in a text that names nothing else: "Bücher", not "Bücher verpackt". */
function isOnlyGoods({ pieces }: Match, text: Word[]): boolean {
  const isGoods = ({ kinds }: Stem): boolean => kinds.includes('goods');
  const namesMore = ({ role, readings }: Word): boolean =>
    role === 'content' && !readings.some(({ stems }) => stems.some(isGoods));
  return pieces.every(isGoods) && text.some(namesMore);
}

/** A single word may only happen to share its stem with a phrase: "Mist" and "misten", "a ship" and "shipping". */
function isChance(match: Match, text: Word[]): boolean {
  const { words, pieces, phrase, vocabulary, isVerbatim, isPartial } = match;
  const [[word], [piece]] = [words, pieces];
  const kind = SKILL_OUTLINES[phrase.meaning]?.kind;
  if (words.every(({ role }) => role !== 'content') || isOnlyGoods(match, text)) return true;
  if ((isPartial || match.isLoose) && kind === 'licence' && words.length > 1) return true;
  if (!word || !piece || words.length > 1 || isVerbatim) return false;
  // An "italienisches Restaurant" says nothing of the language.
  if (word.is.everyday || (kind === 'language' && piece.reading.stems.length === 1)) return true;
  if (pieces.length > 1) return false;
  const { compoundJoint } = vocabulary.language;
  if (isPartial)
    return !compoundJoint || word.is.past || piece.text.length < SHORTEST_HEAD || isGeneral(piece);
  const namesAction = hasShape(phrase.words.join(''), 'action', vocabulary);
  if (namesAction) return !word.is.action && !standsAsVerb(word, text);
  // "Gebucht" reaches "Bücher" only through its infinitive.
  return Boolean(word.is.past) && piece.text !== vocabulary.language.stem(word.text);
}

/** A thing of a trade names its skill only if it is called by its own name and something is done with it. */
function isIdleThing({ phrase, pieces, words, isPartial }: Match, text: Word[]): boolean {
  if (phrase.kind !== 'thing') return false;
  const isNamed =
    !isPartial &&
    pieces.every((piece, at) => piece.text === phrase.parts[at]?.text) &&
    words.length <= phrase.words.length;
  return !isNamed || !text.some((word) => !words.includes(word) && (word.is.verb || word.role === 'subject'));
}

/** "Gemüse geschnitten und gewaschen" ends in no laundry. */
function onlyEndsList({ pieces: [verb, ...more] }: Match, matches: Match[]): boolean {
  if (!verb?.kinds.includes('figurative') || more.length > 0) return false;
  return matches.some(({ words }) => words.length > 1 && words.at(-1) === verb.word);
}

/** In "Lkw und Busse repariert" the lorries belong to the verb too. */
function isSharedObject({ words: [noun, ...more], vocabulary }: Match, matches: Match[]): boolean {
  if (!noun || more.length > 0 || noun.is.action || !vocabulary.language.putsVerbLast) return false;
  return matches
    .filter(({ spansList, words, phrase }) => spansList && words.includes(noun) && phrase.words.length > 1)
    .filter(({ between }) => between.some(({ role }) => role === 'and') && !between.some(({ is }) => is.past))
    .some(({ isLoose, isPartial }) => !isLoose && !isPartial);
}

/** A noun that names a skill as it stands is not read as a vaguer one: a Spritzgussmaschine is more than a machine. */
function blursNoun({ words, pieces }: Match, matches: Match[]): boolean {
  const readsWhole = ({ word, reading, at }: Piece): boolean => {
    const isTranslated = word.readings.every(({ vocabulary }) => vocabulary !== reading.vocabulary);
    return at === 0 && (isTranslated || word.readings.includes(reading));
  };
  const namesSkill = (noun: Word): boolean =>
    matches.some((other) => other.words.every((word) => word === noun) && other.pieces.some(readsWhole));
  return words
    .filter(({ is }) => !is.person && !is.past)
    .some((noun) => !pieces.some((piece) => piece.word === noun && readsWhole(piece)) && namesSkill(noun));
}

/** Words inside a title name a skill only if that job has it, as in "data entry clerk". */
function isOnlyPartOfTitle(match: Match, titles: Title[]): boolean {
  const title = titles.find(({ words }) => match.words.every((word) => words.includes(word)));
  if (!title || title.isGuessed || (match.isVerbatim && match.words.length === title.words.length))
    return false;
  return !withBroaderSkills(title.occupation.skills).includes(skillOf(match));
}

/**
 * Resolves overlaps, best match first. In a second round a match may share words, as long as it explains one more:
 * "putze" serves twice in "ich putze Büros und Fenster".
 */
function withoutOverlaps(matches: Match[], text: Word[]): Match[] {
  const taken = new Set<Word>();
  const chosen: Match[] = [];
  const isFree = (word: Word): boolean => !taken.has(word);
  const take = (match: Match): void => {
    chosen.push(match);
    match.words.forEach((word) => taken.add(word));
  };
  for (const match of matches) if (!match.spansList && match.words.every(isFree)) take(match);
  for (const match of matches) {
    const { pieces, words, isVerbatim, spansList, vocabulary } = match;
    if (!pieces.some((piece) => isFree(piece.word) && piece.word.role === 'content' && !isGeneral(piece)))
      continue;
    // German dictation drops the commas of a list, but English nouns in a row are one thing.
    const isFurtherObject = spansList || (vocabulary.language.putsVerbLast && !match.isLoose);
    const repeatsCompound = pieces.some(({ word, at }) => match.isPartial && at > 0 && !isFree(word));
    // "Ich binde Sträuße und berate Kunden" tells of no Kundenbindung.
    const coinsCompound = words.length > match.phrase.words.length && !words.some(({ is }) => is.past);
    if (words.every(isFree) || isVerbatim || (isFurtherObject && !repeatsCompound && !coinsCompound))
      take(match);
  }
  return chosen;
}

/** Where two trades use the same words, the jobs and skills in the rest of the text decide. */
function likeliestId(match: Match, matches: Match[], chosen: Match[], titles: Title[]): string {
  const rivals = matches.filter(
    ({ words, score }) =>
      score >= match.score - RIVAL_MARGIN &&
      words.length === match.words.length &&
      words.every((word) => match.words.includes(word)),
  );
  const others = chosen.filter((other) => other !== match).map(skillOf);
  const named = titles.filter(({ words }) => !words.some((word) => match.words.includes(word)));
  const support = (id: string): number =>
    named.filter(({ occupation }) => occupation.skills.includes(id)).length +
    others.filter(
      (other) => other !== id && occupationsUsing(other).some(({ skills }) => skills.includes(id)),
    ).length;
  return [match, ...rivals].map(skillOf).sort((a, b) => support(b) - support(a))[0] ?? skillOf(match);
}

/** A Schweißer can weld: the skill that a title names when its person is read as an activity. */
export function skillInTitle({ words, occupation }: Title): NamedSkill[] {
  const asActivity = words.map((word, position) => ({
    ...word,
    position,
    readings: [...activityReadings(word), ...word.readings],
  }));
  const vocabularies = new Set(words.flatMap(({ readings }) => readings.map(({ vocabulary }) => vocabulary)));
  const match = findMatches(asActivity, [...vocabularies]).find(
    (found) => found.phrase.kind !== 'title' && occupation.core.includes(skillOf(found)),
  );
  return match ? [{ id: skillOf(match), words, isSure: false }] : [];
}

/** The skills that a text names, in its order. */
export function findSkills(matches: Match[], titles: Title[], text: Word[]): NamedSkill[] {
  const plausible = matches.filter(
    (match) =>
      match.phrase.kind !== 'title' &&
      !isChance(match, text) &&
      !isIdleThing(match, text) &&
      !mixesStatements(match, text) &&
      !isOnlyPartOfTitle(match, titles),
  );
  const possible = plausible.filter(
    (match) => ![onlyEndsList, blursNoun, isSharedObject].some((yields) => yields(match, plausible)),
  );
  const chosen = withoutStrays(withoutBystanders(withoutOverlaps(possible, text), text), titles, text);
  return chosen
    .sort((a, b) => (a.words[0]?.position ?? 0) - (b.words[0]?.position ?? 0))
    .map((match) => {
      const { words, isPartial } = match;
      const isDoubtful = ({ is, isCorrected, text: typed }: Word): boolean =>
        Boolean(is.ambiguous) || (isCorrected && typed.length < SHORTEST_SURE_CORRECTION);
      return {
        id: likeliestId(match, possible, chosen, titles),
        words,
        isSure: words.length > 1 || !(isPartial || words.some(isDoubtful)),
      };
    });
}
