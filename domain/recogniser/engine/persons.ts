import { EVERYDAY_WORDS } from '../language/everyday-words';
import { GENERAL_PERSONS } from '../language/general-words';
import { wordList } from '../language/spelling';
import { genderless } from '../language/stems';
import type { Word } from './readings';

const endingIn = (endings: string): RegExp => new RegExp(`(?:${wordList(endings).join('|')})s?$`);

const PERSON = endingIn(`..[^i]er [hzrlt]ier .[stdly]or .ist ista ..ant [^m]ent eur euse oer oese ian ess aer
  ary koch koechin bote wirt wart schmied loge graf eut nom clerk cook chef mason guard smith wright mechanic host
  maid nurse mann frau man person kraft hilfe`);
const THING = endingIn(`lager center zimmer wasser fenster theater computer container kinder buecher gueter
  schilder daecher baeder haeuser glaeser kleider raeder loecher
  bilder steuer muster leder filter papier roboter ^stapler scanner water paper counter order plant restaurant
  ^press process business motor number rubber leather power`);
const NO_PERSON = /(?:ung|en|ing|ed|ion|ment)$/;
const BEFORE_SOMEONE_ELSE = /^(?:zu[mr]|beim?|vom|de[mn]|die|the)$/;
const INTRODUCES_TITLE = /^(?:als|bin|war|beruf|gelernter?|ausgebildeter?|as|was|am|been)$/;

export function namesPerson({ text, role, readings }: Word): boolean {
  const word = genderless(text);
  if (role !== 'content' || EVERYDAY_WORDS.has(text) || NO_PERSON.test(word)) return false;
  return (
    (PERSON.test(word) && !THING.test(word)) ||
    readings.some((stems) => GENERAL_PERSONS.has(stems.at(-1) ?? ''))
  );
}

function introducesTitle(word: Word, text: Word[]): boolean {
  if (/^zu[mr]$/.test(word.text))
    return /^(?:ausbildung|lehre|umschulung)$/.test(text[word.position - 1]?.text ?? '');
  return word.role !== 'place' && INTRODUCES_TITLE.test(word.text);
}

/** Whether these words follow "als", "ich war", "I am a" and the like. */
export function isIntroduced([first]: Word[], text: Word[]): boolean {
  for (let at = (first?.position ?? 0) - 1; at >= 0; at--) {
    const word = text[at];
    if (!word) break;
    if (introducesTitle(word, text)) return true;
    if (word.role !== 'link' && word.role !== 'filler' && word.role !== 'subject') break;
  }
  return false;
}

/** "Ich gehe zum Friseur" and "Belege für den Steuerberater" name no job of one's own. */
export function isSomeoneElse(words: Word[], text: Word[]): boolean {
  const before = text[(words[0]?.position ?? 0) - 1]?.text ?? '';
  return BEFORE_SOMEONE_ELSE.test(before) && !isIntroduced(words, text);
}

/** The stretches of a text that could each be one title: no pronoun, auxiliary or punctuation inside. */
export function nounGroups(text: Word[]): Word[][] {
  const groups: Word[][] = [];
  let group: Word[] = [];
  for (const word of text) {
    const joins = ['and', 'link', 'place'].includes(word.role) && group.length > 0;
    if ((word.role !== 'content' && !joins) || introducesTitle(word, text)) group = [];
    else if (group.push(word) === 1) groups.push(group);
  }
  return groups;
}
