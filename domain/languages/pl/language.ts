import type { Language } from '@/domain/recogniser/languages/language';
import { plainSpelling, wordList } from '@/domain/recogniser/spelling';
import { ANSWER_WORDS } from './answers';
import { PERSON } from './persons';
import { stem } from './stem';
import { TOWNS } from './towns';
import { FAMILIES, LISTED_MARKS, RELATIVES, ROLES, STEM_KINDS } from './words';

const RELATIVE = wordList(plainSpelling(RELATIVES)).join('|');

/** The masculine of a job, a verb without the prefix of its aspect, and a German word without its Polish ending. */
function baseForms(word: string): string[] {
  return [
    word.replace(/^(?!druk|kopar|tokar)(...+)ark[aei]$/, '$1arz'),
    word.replace(/^(?:po|wy|za|na|u|z|s)(?=.{3,}[aiy](?:c|l[ae]m)$)/, ''),
    word.replace(/(...(?:er|ung|schein))(?:ze|em|ie|ow|ach|[auy])$/, '$1'),
    // Job ads avoid the gender: "osoba pakująca".
    word.replace(/ujac[ay]$/, 'owanie').replace(/ajac[ay]$/, 'anie'),
    // Nasal vowels written by ear: "sprzontam".
    word.replace(/o[mn](?=[^aeiouy])/, 'a').replace(/e[mn](?=[^aeiouy])/, 'e'),
  ];
}

export const language: Language = {
  code: 'pl',
  stem,
  baseForms,
  activityOf: (person) => person.replace(/acz(?:k[aei]|em|a)?$/, 'anie'),
  soundOf: (word) => word.replace(/rz/g, 'z').replace(/ch/g, 'h').replace(/u/g, 'o'),
  rewrites: [
    [/\b(?:np|m\. ?in|itp|itd)\./g, ','],
    [/\b(kat|ds)\./g, '$1 '],
    [/\b([bc]) ?\+ ?e\b/g, '$1e'],
    [/\b(?:nie tylko|(?:oprocz|poza) (?:tego|tym)|nie mam nic przeciwko)\b/g, ','],
    [/[:?](?= ?(?:nie|brak) ?(?:[.,!]|$))/g, ' '],
    // A plumber, not the German word for hydraulics.
    [/\bhydraulik\b/g, 'instalator sanitarny'],
    // A wheelchair is no forklift.
    [/\bwoze?k\w* (?=inwalidzk|dzieciec)/g, ''],
    // Every operator runs machines, so the word after them names the trade.
    [/\b(operator\w*) (?:maszyn i )?(?:maszyny?|urzadzen(?:ia)?) (?=do |\w+(?:[iy]ch|ej)\b)/g, '$1 '],
    // What others do, the speaker's name and home, the way to work, and a firm's nationality.
    [
      new RegExp(
        `\\b(?:${RELATIVE}) (?:jest|sa|to|byla?|ma|umie|jezdzi|robi|pracuj[ea]|pracowala?)\\b.*?(?=[.,;!?]|\\b(?:ja|a|ale)\\b|$)`,
        'g',
      ),
      '.',
    ],
    [/\b(?:nazywam sie \w+(?: \w{3,}(?= i |[.,]|$))?|na imie \w+|z polski|dojezdzam \w+)/g, ','],
    [
      /\b(?:polsk|niemieck|wlosk|tureck|greck|chinsk|holendersk)\w+ (?=firm|restaurac|sklep|rodzin|agenc)/g,
      '',
    ],
  ],
  roles: ROLES,
  marks: {
    ...LISTED_MARKS,
    verb: /(?:[aiy]c|uje|l[ae]m|...am)$/,
    action: /(?:[aiy]c|uje|l[ae]m|...am|[ae]ni(?:[aeu]|em)|[au]jac[ay])$/,
    past: /..[aeiy]l[ae]m$/,
    person: PERSON,
  },
  stemKinds: STEM_KINDS,
  families: FAMILIES,
  answers: ANSWER_WORDS,
  towns: TOWNS,
  townEnding: /(burg|berg|bach|dorf)(?:u|a|iem?)$/,
};
