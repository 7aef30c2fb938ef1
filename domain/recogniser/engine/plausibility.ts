import {
  AMBIGUOUS_WORDS,
  CHAT_CUES,
  EVERYDAY_WORDS,
  PRIVATE_THINGS,
  WORK_CUES,
} from '../language/everyday-words';
import { GENERAL_ACTIVITIES } from '../language/general-words';
import type { Role } from '../language/grammar';
import { isEnglishStem } from '../language/stems';
import type { CatalogueIndex } from './catalogue-index';
import type { Match } from './matches';
import type { Word } from './readings';
import { isPast, isWorkVerb, statementAround } from './statements';

export interface Finding {
  words: Word[];
  /** It would hardly stand in a text that is not about work. */
  isSure: boolean;
}

const SHORTEST_HEAD = 4;
const SHORTEST_SURE_CORRECTION = 9;
const ACTIVITY = /(?:en|[el][rl]n|ung|ing|ion)$/;
const PLAIN_VERB_FORM =
  /(?:[ebdfgkpstxz]n|chn|[el][rl]n|ung|ing|ion|ed|iert|irn|te|[sz]t|elt)$|ge.{2,}t$|^(?:nach|vor|zu|auf|ab|um)?(?:be|ver|ent|er|zer|ueber|unter|g|je).{3,}t$/;
const NO_PROGRAM = /^(?:an?|the|one|my|home|post|doctors|dental|law) (?:office|word|outlook)$|^i excel$/;
const OTHER_SENSE = /^packe?n? (?:das|es)$|^office (?:furniture|buildings?|chairs|equipment|jobs?)$/;
const DOING = /^(?:ge)?mach(?!in)/;
const SKILL_AS_VERB = /^(?:naehe|type)$/;
const BEFORE_A_VERB: Role[] = ['subject', 'auxiliary', 'and', 'comma', 'stop', 'not'];
const QUESTION_TO_THE_APP =
  /\b(?:(?:bist|kannst|sprichst|verstehst|magst|hast) du|(?:are|can|do) you|(?:auf|in) \w+ (?:bitte|please))\b|^(?:wie|was|how|what) (?:ist|sind|is|are)\b|^(?:(?:darf|soll) ich|(?:can|may|should) i)\b/;
const OWN_ERRAND = /^(?:ich (?:muss|brauche?)|i (?:need|have to|must)|let me)\b/;
const WORK_DESPITE_CUE =
  /\b(?:(?:jedem|und) wetter|gehe (?:putzen|kellnern)|(?:fix|repair)\w* broken|was kaputt)\b/;
const ONE_OR_OWN = /^(?:m?ein(?:en?)?|an?|my)$/;
const LONGEST_CHAT = 14;

function standsAsVerb(word: Word, text: Word[]): boolean {
  const before = text[word.position - 1];
  if (!before || BEFORE_A_VERB.includes(before.role) || /^(?:to|also|auch)$/.test(before.text)) return true;
  // Dictation drops the commas of "ich putze, koche, wasche".
  const continuesList =
    before.role === 'content' &&
    word.text.endsWith('e') &&
    text.slice(0, word.position).some((other) => other.text === 'ich');
  return continuesList || text[word.position + 1]?.role === 'subject';
}

/** "Machen" is no "Produktion": neither in "meine Arbeit war sauber machen", nor as the start of a compound. */
function restsOnDoing({ pieces, phrase }: Match<unknown>): boolean {
  const at = pieces.findIndex(({ word }) => DOING.test(word.text));
  if (at < 0 || phrase.kind === 'pair') return false;
  const startsCompound = phrase.parts[at]?.word === phrase.parts[at + 1]?.word;
  return startsCompound || pieces.every(({ stem }) => GENERAL_ACTIVITIES.has(stem));
}

/** Whether a single word only happens to share its stem with a phrase: "Mist" and "misten", "a ship" and "shipping". */
export function isChanceMatch(match: Match<unknown>, text: Word[]): boolean {
  const { words, pieces, phrase, isVerbatim, isPartial } = match;
  const [word] = words;
  if (words.every(({ role }) => role !== 'content')) return !word?.inCapitals;
  if (!word) return false;
  if (words.length > 1) return restsOnDoing(match);
  if (NO_PROGRAM.test(`${text[word.position - 1]?.text} ${word.text}`)) return true;
  if (OTHER_SENSE.test(`${word.text} ${text[word.position + 1]?.text}`)) return true;
  if (word.text === 'mag') return !word.inCapitals;
  if (isVerbatim) return false;
  if (EVERYDAY_WORDS.has(word.text)) return !(SKILL_AS_VERB.test(word.text) && standsAsVerb(word, text));
  // An "italienisches Restaurant" says nothing of the language.
  if (phrase.words.join('').endsWith('isch')) return !text[word.position + 1]?.text.startsWith('sprach');
  if (pieces.length > 1) return false;
  if (isPartial)
    return pieces.some(
      ({ stem }) => stem.length < SHORTEST_HEAD || isEnglishStem(stem) || GENERAL_ACTIVITIES.has(stem),
    );
  return (
    ACTIVITY.test(phrase.words.join('')) && !PLAIN_VERB_FORM.test(word.text) && !standsAsVerb(word, text)
  );
}

/** A thing names its skill only if it is called by its own name and something is done with it. */
export function isIdleThing(
  { phrase, pieces, words, isVerbatim, isPartial }: Match<unknown>,
  text: Word[],
  index: CatalogueIndex,
): boolean {
  if (phrase.kind !== 'thing') return false;
  const isInflected =
    !isPartial &&
    words.length === phrase.words.length &&
    pieces.every(({ stem, word }, at) => stem === phrase.parts[at]?.stem && !isPast(word));
  const neighbours = statementAround(words, text).filter((word) => !words.includes(word));
  return !(isVerbatim || isInflected) || !neighbours.some((word) => isPast(word) || isWorkVerb(word, index));
}

export function isSureMatch({ words, isPartial }: Match<unknown>): boolean {
  const isDoubtful = ({ text, inCapitals, isCorrected }: Word): boolean =>
    (AMBIGUOUS_WORDS.has(text) && !inCapitals) || (isCorrected && text.length < SHORTEST_SURE_CORRECTION);
  return words.length > 1 || !(isPartial || words.some(isDoubtful));
}

function namesPrivateThing(text: Word[]): boolean {
  return text.some((word, at) => PRIVATE_THINGS.has(word.text) && ONE_OR_OWN.test(text[at - 1]?.text ?? ''));
}

/** Tells "Computer und Kasse" from "mein Computer ist kaputt". */
export function isAboutWork(text: Word[], findings: Finding[]): boolean {
  const isShort = text.length <= LONGEST_CHAT;
  const line = text.map((word) => word.text).join(' ');
  if (isShort && QUESTION_TO_THE_APP.test(line)) return false;
  if (text.some((word) => WORK_CUES.has(word.text)) || WORK_DESPITE_CUE.test(line)) return true;
  if (new Set(findings.map(({ words }) => words[words.length - 1])).size > 1) return true;
  const explained = new Set(findings.flatMap(({ words }) => words));
  const rest = text.filter((word) => word.role === 'content' && !explained.has(word));
  const isChat =
    OWN_ERRAND.test(line) || namesPrivateThing(text) || rest.some((word) => CHAT_CUES.has(word.text));
  if (isShort && isChat) return false;
  return rest.length === 0 || findings.some(({ isSure }) => isSure);
}
