import { stemmer } from '@orama/stemmers/arabic';
import type { Language } from '@/domain/recogniser/languages/language';
import { plainSpelling, wordGroups, wordList } from '@/domain/recogniser/spelling';
import { ANSWER_WORDS } from './answers';
import { JOB_PLURALS, OWN_AL, OWN_ENDING, OWN_WAW, VARIANTS, VERBS } from './forms';
import { TOWNS } from './towns';
import { FAMILIES, LISTED_MARKS, MACHINES, PERSONS, RELATIVES, ROLES, STEM_KINDS, WORKPLACES } from './words';

const anyOf = (words: string): string => `(?:${wordList(plainSpelling(words)).join('|')})`;
const END = '(?![ء-ي])';
/** Its first group is what stands before the word. */
const wordStart = (pattern: string): RegExp => new RegExp(`(^|[^ء-ي])${pattern}`, 'g');
const wholeWords = (pattern: string): RegExp => wordStart(`(?:${pattern})${END}`);
const beforeContent = (pattern: string): RegExp =>
  wholeWords(`(?:${pattern})(?= (?!${anyOf(Object.values(ROLES).join(' '))}${END})[ء-ي])`);

const unstemmed = new Set(wordList(plainSpelling(OWN_ENDING)));
const verbalNouns = wordGroups(plainSpelling(VERBS));

const JOBS_IN_SINGULAR = [...wordGroups(plainSpelling(JOB_PLURALS))]
  .filter(([plural, singular]) => plural !== singular)
  .map(([plural, singular]): Language['rewrites'][number] => [wholeWords(plural), `$1${singular}`]);

const SHORTEST_STEM = 4;

function masculineSingular(word: string): string {
  return unstemmed.has(word) ? word : word.replace(/(...)(?:ات|ه)$|(....)ين$/, '$1$2');
}

const standardWords = wordGroups(plainSpelling(VARIANTS), masculineSingular);

function stem(typed: string): string {
  const singular = masculineSingular(typed);
  const word = standardWords.get(singular) ?? singular;
  if (unstemmed.has(word) || !/^[ء-ي]{5}/.test(word)) return word;
  // Only behind an article does Snowball leave a word's start alone: it would cut the ف off فندقي.
  const cut = stemmer(`ال${word}`);
  // Three letters are a root, which unrelated words share.
  return cut.length < SHORTEST_STEM ? word : cut;
}

const VERB_PREFIXES = ['', ...wordList('ا ن ب با بن كن كان تن دا')];

/** A verb's verbal noun, and a noun without its preposition, its "my" or its plural ending. */
function baseForms(word: string): string[] {
  const verbs = VERB_PREFIXES.filter((prefix) => word.startsWith(prefix))
    .map((prefix) => word.slice(prefix.length))
    .flatMap((rest) => [rest, rest.replace(/(?:ت|نا|ت?ها|ت?ه[من])$/, '')])
    .flatMap((core) => verbalNouns.get(core) ?? []);
  return [
    ...verbs,
    word.replace(/^[بكل](?=....)/, ''),
    word.replace(/(...)تي$/, '$1ه'),
    word.replace(/(...)و$/, '$1'),
  ];
}

export const language: Language = {
  code: 'ar',
  stem,
  baseForms,
  soundOf: (word) => word.replace(/ظ/g, 'ض').replace(/ذ/g, 'د').replace(/ث/g, 'ت').replace(/اء?$/, 'ه'),
  rewrites: [
    [/[گڭ]/g, 'ك'],
    [/[ڤڨ]/g, 'ف'],
    [/پ/g, 'ب'],
    [/چ/g, 'ج'],
    // A surname has the article, and is often a trade.
    [wholeWords('و?اسمي \\S+(?: ال[ء-ي]+)?'), '$1,'],
    // "And", "in", "for" and "the" are written as one with the next word, also with a German one.
    [/([ء-ي])(?=[a-z\d])|([a-z\d])(?=[ء-ي])/g, '$1$2 '],
    [wordStart(`(?!${anyOf(OWN_WAW)})و(?=[ء-ي]{2})`), '$1و '],
    [wordStart(`(?!(?:بالي(?:ت|تات|ه|ات)?|عالي[ها]?|عالم(?:يه?)?|عالجت?)${END})[بفع]ال`), '$1في ال'],
    [wordStart('لل'), '$1ل ال'],
    [wordStart(`(?!${anyOf(OWN_AL)}(?:ه|ا|ات)?${END})ال`), '$1'],
    ...JOBS_IN_SINGULAR,
    // Egyptian and Maghrebi wrap a verb in its negation.
    [
      wholeWords('(?:ما? ?)((?:با?|ا|ن|كن)?(?:عرف|قدر|حب|سوق|شتغلت?|خدمت?|تكلم)|عندي|معي|معاي?|بغيت)ش'),
      '$1ما $2',
    ],
    [wholeWords('(?:ليس|مش|مو) (?:فقط|بس)|لا باس'), '$1'],
    [wholeWords('ما عدا|ماعدا|من ?غير|(?:من|ب) ?دون'), '$1بدون'],
    [wholeWords('(?:ا|ب|با|ن|كن|دا)(?:بحث|دور|قلب|حوس|فتش) (?:عن|علي|ع)'), '$1اريد'],
    [wholeWords('[اب]حمل (رخصه|شهاده)'), '$1عندي $2'],
    // Without an object these are virtues: honest, loyal, tidy.
    [wholeWords('(?:امين|مخلص|منظم)ه?(?=$|[.,]| و | في | جدا)'), '$1'],
    // A goalkeeper is no guard.
    [wholeWords('حارسه? مرمي'), '$1'],
    // What others do, the way to work, and a firm's nationality.
    [wholeWords(`(?:^|و |[.,] )${anyOf(RELATIVES)} .*?(?=[.,;!?]| (?:انا|لكن|بس) |$)`), '$1.'],
    [wholeWords('(?:اروح|بروح|اجي|بجي|اذهب|اتي|جيت|رحت) في (?:باص|قطار|تاكسي|سياره)'), '$1'],
    [
      wholeWords('(مطعم|شركه|محل|مخبز|ماركت|مقهي) (?:عربي|تركي|الماني|ايطالي|صيني|يوناني|هندي|فرنسي)ه?'),
      '$1$2',
    ],
    [wholeWords(`[بف](${anyOf(WORKPLACES)})`), '$1في $2'],
    // Many trades operate machines or fit things, so the next word names the trade.
    [beforeContent(`(?:عامل|فني)ه? تشغيل|عامله? ${anyOf(MACHINES)}`), '$1مشغل'],
    [beforeContent(`(مشغله?) ${anyOf(MACHINES)}`), '$1$2'],
    [beforeContent('(?:عامل|فني)ه? تركيب'), '$1مركب'],
    // Arabic has no "am", and without it a job after "I" would be read as a verb.
    [wholeWords('انا|اني'), '$1انا اكون'],
  ],
  roles: ROLES,
  marks: { ...LISTED_MARKS, person: new RegExp(`^ك?${anyOf(PERSONS)}(?:ه|ين|ون?|ات)?$`) },
  stemKinds: STEM_KINDS,
  families: FAMILIES,
  answers: ANSWER_WORDS,
  towns: TOWNS,
};
