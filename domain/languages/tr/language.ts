import type { Language } from '@/domain/recogniser/languages/language';
import { plainSpelling, wordList } from '@/domain/recogniser/spelling';
import { ANSWER_WORDS } from './answers';
import { baseForms, stem, withoutUmlauts } from './forms';
import { TOWNS } from './towns';
import {
  FAMILIES,
  GERMAN_ENDS,
  LISTED_MARKS,
  NOUNS_LIKE_VERBS,
  PERSONS,
  RELATIVES,
  ROLES,
  STEM_KINDS,
} from './words';

const anyOf = (words: string): string =>
  `(?:${wordList(plainSpelling(words.replace(/[öü]/g, '$&?'))).join('|')})`;
const everywhere = (pattern: string): RegExp => new RegExp(pattern, 'g');

/** ı, i, u or ü. */
const I = '(?:i|ue?)';
const PERSON = `(?:\\w{2,}c${I}|${anyOf(PERSONS)})`;
const OWN_VERB = `(?!${anyOf(NOUNS_LIKE_VERBS)}\\b)\\w+(?:[aeiouglmnrvyz]d|[cfhkpst]t|[aeiou]r)${I}m`;
const NEGATION = `(?:y?[ae])?m(?:${I}yor(?:d?um)?|[ae](?:z?dim|m|y[ae]c[ae]gim))`;

export const language: Language = {
  code: 'tr',
  stem,
  baseForms,
  activityOf: (person) => withoutUmlauts(person).replace(/c[iu](?:s[iu])?$/, ''),
  soundOf: (word) => withoutUmlauts(word).replace(/(.)\1/g, '$1'),
  putsVerbLast: true,
  rewrites: [
    // What others do, the speaker's name, and where they went.
    [everywhere(`(?:^|[.,] ?)(?:benim )?${anyOf(RELATIVES)} .*?(?=[.,;!?]|\\b(?:ben|ama)\\b|$)`), '. '],
    [
      /\b(?:adim|ismim) \w+|\b(?!temizlige|evlere)\w+[ae] (?:gittim|gidiyorum|gidecegim|geldim|geliyorum)\b/g,
      ',',
    ],
    [/\b(?:ben|bende|benim)\b|\b(?:calisma|oturum|oturma) izn\w+(?: var| yok)?/g, ''],
    [everywhere(`(${anyOf(GERMAN_ENDS)})(?:d[ae]n?|y?[iu]m?)\\b`), '$1'],
    [everywhere(`\\bbas(?=${anyOf(PERSONS)})`), 'bas '],
    [/\bmakina/g, 'makine'],
    [/\bacenta/g, 'acente'],
    [/\bsoe?f(?:oe|e)r/g, 'sofoer'],
    // The register of occupations names the machine, where people name only the work.
    [/\b(?!is )(\w+) (?:makine|tezgah|tesis)(?:s?i|l[ae]ri) (?=operat)/g, '$1 '],
    // A "chief" of nothing else is a chef.
    [/^sef(?:im)?$/, 'asci'],
    // A language counts only as it is listed, and "GOZ" is a German word.
    [/\b(tu(?=rkce)|ku(?=rtce)|go(?=z\b))/g, '$1e'],
    [/\b(almanca|ingilizce|tuerkce|kuertce|arapca|rusca|fransizca)m\b/g, '$1'],
    [
      /\b(?:az|biraz|cat pat) (?:da )?almanca\b|\balmanca (?:cok |pek )?(?:az|biraz|zayif|iyi degil)\b/g,
      'almanca temel',
    ],
    [/\bcok iyi almanca\b|\balmanca cok iyi\b/g, 'almanca akici'],
    // "Waiterhood" and "I am a waiter" are both the waiter.
    [everywhere(`\\b(${PERSON})l${I}(?:k(?:t[ae]n?|l[ae])?|g${I}m?)\\b`), '$1'],
    [everywhere(`\\b(${PERSON}(?:s?${I})?)(?:y?[dt]?${I}m)\\b`), '$1 ;'],
    // A negated verb becomes the plain verb with its subject and "değil", and every verb ends its clause.
    [everywhere(`\\b${OWN_VERB}\\b|\\b(?:var|yok|degil(?:im)?|ama|fakat)\\b`), '$& ;'],
    [everywhere(`\\b(?![th]amam)(\\w{2,}?)${NEGATION}\\b`), '$1iyorum ben degil ;'],
    // A wish is told last, and is looked for first.
    [/(^|[.,;!?])([^.,;!?]*) (?:istiyorum|isterim|ariyorum) ;/g, '$1 isterim $2 ;'],
  ],
  roles: ROLES,
  marks: {
    ...LISTED_MARKS,
    verb: new RegExp(`^${OWN_VERB}$`),
    action: new RegExp(`^${OWN_VERB}$|...m[ae](?:k|yi|si|sini|d[ae])?$`),
    person: new RegExp(`^${PERSON}(?:s?${I})?$`),
  },
  stemKinds: STEM_KINDS,
  families: FAMILIES,
  answers: ANSWER_WORDS,
  towns: TOWNS,
  townEnding: /(burg|berg|bach|dorf|heim|furt|gart|tmund)[dt][ae](?:n|y[ıi]m)?$/,
};
