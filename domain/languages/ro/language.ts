import { stemmer } from '@orama/stemmers/romanian';
import type { Language } from '@/domain/recogniser/languages/language';
import { plainSpelling, wordGroups, wordList } from '@/domain/recogniser/spelling';
import { ANSWER_WORDS } from './answers';
import { TOWNS } from './towns';
import {
  FAMILIES,
  IRREGULAR_FORMS,
  LISTED_MARKS,
  NUMBERS,
  PERSONS,
  ROLES,
  STEM_KINDS,
  THINGS,
} from './words';

const anyOf = (words: string): string => `(?:${wordList(plainSpelling(words)).join('|')})`;
/** "-oare" is the feminine of a person and the plural of a thing. */
const THING = anyOf(THINGS).replace(/or\b/g, 'o(?:r|are)');
const irregularStems = wordGroups(plainSpelling(IRREGULAR_FORMS));

/** Snowball would make one word of a baker (brutar) and a bakery (brutărie), and of a welder and welding. */
const MEANINGFUL_ENDINGS: [RegExp, string][] = [
  [/^(.{3,})oare(?:a|i|le|lor)?$/, '$1or'],
  [/^(.{2,}[^l]or)i(?:i|lor)?$/, '$1'],
  [/^(?!.*[ei]lor$)(.{2,}(?:[aeo]r|ist|ant))(?:a|ul|ului|ita|easa)?$/, '$1'],
  [/^(.{3,}[aeo]r)i(?:[ae]|ei)$/, '$1ie'],
];
/** Snowball knows these only with their diacritics, or leaves them on a short word. */
const ENDING =
  /^(.{3,}?)(?:ez|eaza|eze|esc|este|easca|[ei]?am|[aiu]t(?:ul|a|e)?|erea?|[ai]r(?:ea?|ii?|ile|ilor)|ur(?:a|i|ile|ilor)|ul(?:ui)?|[ei]le|[ei]lor|e[ai]|[aei])$/;

function stem(word: string): string {
  const irregular = irregularStems.get(word);
  if (irregular) return irregular;
  const meaningful = MEANINGFUL_ENDINGS.find(([ending]) => ending.test(word));
  if (meaningful) return word.replace(...meaningful);
  const [bare, snowballed] = [word.replace(ENDING, '$1'), stemmer(word)];
  return (snowballed.length < bare.length ? snowballed : bare).replace(/([eo])a/g, '$1');
}

export const language: Language = {
  code: 'ro',
  stem,
  activityOf: (person) => stem(person).replace(/([aiu]t)or$/, '$1'),
  soundOf: (word) =>
    word.replace(/sh/g, 's').replace(/tz/g, 't').replace(/k|ch/g, 'c').replace(/(.)\1/g, '$1'),
  rewrites: [
    [/\bn-?(am|as)\b/g, 'nu $1'],
    // A German or English word with a Romanian article.
    [/-ul(?:ui)?\b|-uri(?:le)?\b/g, ''],
    [/(lager|stapler|schein|wagen|bagger|scanner)ul(?:ui)?\b/g, '$1'],
    // "CE" is also "what", and the till is "the house".
    [/\b(categori(?:a|ile)|permis|cat\.?|[bc](?:,| si)?) (?:ce|c(?:,| si)? e)\b/g, '$1 categoria c+e'],
    [/\b((?:categori\w+|permis) b)(?:,| si)? ([cd])\b/g, '$1, categoria $2'],
    [/\b(?:la|pe) casa\b(?! (?:de|mea|noastra|lor|unui|unei)\b)/g, 'la casa de marcat'],
    [
      /\b(?:putina?|ceva|un pic(?: de)?) (?:limba |si )?germana\b|\bgermana,? (?:doar |foarte |mai )?(?:putina?|un pic)\b/g,
      'germana de baza',
    ],
    [/\bgermana foarte bine\b|\bfoarte bine (?:limba )?germana\b/g, 'germana fluent'],
    [/\bnu (?:doar|numai|ma deranjeaza)\b|\bpermis(?:ul)? de (?:munca|sedere)\b/g, ''],
    [/\bnu (\w+) decat\b/g, '$1'],
    [/\bin afara de\b|\bcu exceptia\b/g, 'fara'],
    // The register of occupations spells out what people leave unsaid.
    [/\bconducator auto\b/g, 'sofer'],
    [/\bnecalificata?(?= (?:in |la |constructi|demol|depozit|agricultur|ambal))/g, ''],
    [/\b(operator|masinist) (?:la |pe |de )?(?:masin|instalati)\w+ (?:de|pentru) (?=\w)/g, '$1 '],
    // An "assistant" of nothing else is a nurse.
    [/(?:^|\b(?:ca|sunt|fost|eram) )asistenta(?= ?(?:$|[.,;]|si\b|(?:de )?\d))/g, '$& medicala'],
    [/\b(ajutor (?:in|la|de)) kue?che\b/g, '$1 bucatarie'],
    // Without diacritics, "over" is also "fish".
    [new RegExp(`\\bpeste (?=\\d|${anyOf(NUMBERS)}\\b|tot\\b|noapte\\b)`, 'g'), ''],
    [/\bpentru ca\b/g, 'deoarece'],
    // What others do, the speaker's name and nationality, and the way to work.
    [
      /(?:^|[.,] ?|\b(?:si|iar) )(?:sotul|sotia|fratele|sora|tatal?|mama|fiul|fiica|prietenul|prietena|varul|unchiul|seful)(?: me[ua])? (?:e|este|era|a|are|stie|face|lucreaza)\b.*?(?=[.,;!?]|\b(?:eu|dar|iar)\b|$)/g,
      '. ',
    ],
    [/\b(?:ma numesc|ma cheama|numele meu e(?:ste)?) \w+|\bsunt roman(?:ca)?\b/g, ','],
    [/\b(?:vin|merg|ajung|venit) cu (?:autobuzul|trenul|taxiul|masina)\b/g, ','],
    [/\b(restaurant|firma|familie|magazin) (?:italian|german|roman|grec|turc|chinez)\w*/g, '$1'],
  ],
  roles: ROLES,
  marks: {
    ...LISTED_MARKS,
    verb: /...(?:ez|esc|[aiu]t|[ei]?am)$/,
    action: /...(?:ez|esc|[aiu]t|[ei]?am|[^o]area?|irea?)$/,
    person: new RegExp(
      `^(?!${THING}(?:ul|a)?$|.*[ei]lor$)(?:.{2,}(?:[aeo]r|oare|ist|cian|giu)|${anyOf(PERSONS)})(?:a|ul|ita|easa)?$`,
    ),
  },
  stemKinds: STEM_KINDS,
  families: FAMILIES,
  answers: ANSWER_WORDS,
  towns: TOWNS,
};
