import { stem as snowball } from 'porter2';
import { wordGroups } from '../../spelling';
import type { Language } from '../language';
import { stemKeeping } from '../stem-keeping';
import { AD_WORDS } from './ads';
import { ANSWER_WORDS } from './answers';
import { STAND_INS } from './stand-ins';
import { FAMILIES, IRREGULAR_VERBS, LISTED_MARKS, ROLES, STEM_KINDS } from './words';

const SOMEONE_ELSE =
  '\\b(?:my (?:\\w+ )?\\w*(?:husband|wife|brother|sister|father|mother|parents|dad|m[ou]m|son|daughter|uncle|aunt|cousin|friend|partner|neighbou?r|boss|mate|colleague)|a (?:friend|mate|colleague)(?: of mine)?)';

const infinitives = wordGroups(IRREGULAR_VERBS);

function stem(word: string): string {
  const american = word
    .replace(/(..[^v])is(e|ed|ing|ation)$/, '$1iz$2')
    .replace(/(wo)?m[ae]n$|person$/, 'man');
  return stemKeeping(american, snowball(american), /^(?:(?:at|iz|l)?[eo]r|ant)/);
}

export const english: Language = {
  code: 'en',
  stem,
  baseForms: (word) => [infinitives.get(word) ?? word],
  activityOf: (person) => person.replace(/[eo]r$/, 'ing'),
  rewrites: [
    [/\be\. ?g\./g, ','],
    [/\b(?:senior|junior)\b(?! (?:care|citizen|living|home))/g, ''],
    [/\bno-/g, 'no'],
    // The room, not the program.
    [/\b(an|the|im|das) office\b(?![ -](?:suite|software|pa[ck]))/g, '$1 offices'],
    // In German, "am", "im" and "will" mean other things.
    [/\bi (?:am|will)\b|\bim(?= (?:an?|good|not)\b)/g, 'i was'],
    [/\bid(?= (?:like|love|rather))|\blooking for(?= (?:\w+ ){0,2}(?:job|work|apprenticeship))/g, 'want'],
    [/[:?](?= ?no ?(?:[.,!]|$))/g, ' '],
    [/\b(anything|everything|anywhere|all) but\b|\b(?:apart from|other than)\b/g, '$1 except'],
    [/\b(?:not (?:only|just|bad)|(?:dont|not) mind|nothing (?:except|but)|i excel)\b/g, 'i'],
    // What others do, and the speaker's name.
    [new RegExp(`${SOMEONE_ELSE} (?:taught|showed) me(?: how)?(?: to)?`, 'g'), 'i can'],
    [new RegExp(`${SOMEONE_ELSE} (?:are|can|worked|\\w+s)\\b.*?(?=[.;!?]|\\b(?:i|but)\\b|$)`, 'g'), '.'],
    [/\bname is \w+|\b(?:by|take the|took the) (?:bus|train|taxi)\b/g, 'the'],
  ],
  smallTalk: /^(?:(?:can|do|are) you|(?:can|do|should) i|i (?:need|have) to|let me)\b/,
  roles: ROLES,
  marks: {
    ...LISTED_MARKS,
    verb: /(?:ing|ed)$/,
    action: /(?:ing|ion|ed)$/,
    past: /...ed$/,
    person:
      /^(?!.*(?:water|paper|counter|order|plant|restaurant|^press|process|business|motor|number|rubber|leather|power|ment|center|computer|container|scanner)s?$).*(?:...er|.[stdly]or|.ist|ista|..[ae]nt|ian|ess|ary|clerk|cook|chef|mason|guard|smith|wright|mechanic|host|maid|nurse|man|person)s?$/,
  },
  stemKinds: STEM_KINDS,
  families: FAMILIES,
  standIns: STAND_INS,
  answers: ANSWER_WORDS,
  ads: AD_WORDS,
};
