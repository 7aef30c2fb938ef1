import type { Language } from '@/domain/recogniser/languages/language';
import { plainSpelling, wordList } from '@/domain/recogniser/spelling';
import { ANSWER_WORDS } from './answers';
import { PERSON } from './persons';
import { stem } from './stem';
import { TOWNS } from './towns';
import { FAMILIES, LISTED_MARKS, RELATIVES, ROLES, STEM_KINDS } from './words';

const RELATIVE = wordList(plainSpelling(RELATIVES)).join('|');

/** Its first group is what stands before the words. */
const wholeWords = (pattern: string): RegExp => new RegExp(`(^|[^а-яіє])(?:${pattern})(?![а-яіє])`, 'g');

/** Licence classes and language levels are typed in the Cyrillic letters that look or sound like them. */
const LATIN_CLASSES = Object.entries({ се: 'ce', ве: 'be', а: 'a', в: 'b', б: 'b', с: 'c', д: 'd' }).flatMap(
  ([cyrillic, latin]): Language['rewrites'] => [
    [
      wholeWords(
        `((?:кат(?:егор\\S+)?|права(?= \\S{1,2}(?:[,.]|$| [іи] | та ))) (?:\\S{1,2},? (?:[іи] |та )?)*?)${cyrillic}(?! (?:укра|німеч|герман|польщ|польш))`,
      ),
      `$1$2${latin}`,
    ],
    [wholeWords(`${cyrillic}([12])`), `$1${latin}$2`],
  ],
);

export const language: Language = {
  code: 'uk',
  stem,
  // A verb without the prefix of its aspect, and an unstressed и written by ear.
  baseForms: (word) => [
    word.replace(/^(?:по|при|про|пере|за|на|ви|від|з|с)(?=.{3,}(?:ти|ть|[аи][вл]|ла)$)/, ''),
    word.replace(/е(?=...)/, 'и'),
  ],
  activityOf: (person) =>
    person
      .replace(/ир(?:ом|ка|кою|ша|шеи)?$/, 'а')
      .replace(/в(?:ець?|ц[ео]м|чиня|чинею)$/, 'вати')
      .replace(/альни(?:к|ком|ця|цею)$/, 'ання')
      .replace(/щи(?:к|ком|ц[ая]|це[ию])$/, 'ка'),
  soundOf: (word) => word.replace(/[іыеєэ]/g, 'и').replace(/о/g, 'а'),
  rewrites: [
    [/(^| )кат\. ?/g, '$1категорія '],
    [wholeWords('с ?[+,] ?е'), '$1се'],
    ...LATIN_CLASSES,
    // The stemmer drops "-ся", and helping someone wash is not helping to wash up.
    [wholeWords('(?:по)?м[иы]т[иь]с[яь]'), '$1купатися'],
    // The kind of machine or vehicle does not change these jobs, and must not part the two words of their title.
    [
      wholeWords(
        '(механік|ремонтник)(?:ом)? (\\S+(?:их|ого)) (машин|установок|автоматів|агрегатів|обладнання|устаткування)',
      ),
      '$1$2 $4 $3',
    ],
    [
      wholeWords(
        '(оператор|машиніст|воді)(ом|єм|и)? (\\S+о(?:го|і)) (крана|навантажувача|підиомника|екскаватора|вантажівки)',
      ),
      '$1$2$3 $5 $4',
    ],
    [wholeWords('технічн(?:ого|е|им) обслуговуванням?'), '$1техобслуговування'],
    [/чек[- ](?=[іи]н|аут)/g, 'чек'],
    // In Surzhyk "робив на" also means "worked at".
    [wholeWords('(роб(?:ив|ила|лю)) (на|в|у|з|зі)'), '$1$2 працював $3'],
    // A German word with a Ukrainian ending: "Staplerом".
    [/([a-z]{3})-?[а-яіє]{1,3}(?![а-яіє])/g, '$1'],
    [wholeWords('не (?:лише|тільки|только|проти|против)|(?:крім|кроме) того'), '$1,'],
    [/[:?–](?= ?(?:ні|нет|немає?) ?(?:[.,!]|$))/g, ' '],
    // What others do, the speaker's name, and a firm's nationality.
    [
      wholeWords(
        `(?:(?:міи|моя|мои) (?:${RELATIVE})|(?:${RELATIVE}) (?:працю|работа)\\S+) .*?(?=[.,;!?]| (?:я|а|але|но) |$)`,
      ),
      '$1.',
    ],
    [wholeWords('(?:мене звати|мене звуть|меня зовут) [а-яіє]+(?: [а-яіє]{3,}(?=[.,]|$))?'), '$1,'],
    [
      wholeWords('\\S+[сц]ь?к(?:ому?|іи|ои) (ресторан[іе]|кафе|ф[іи]рм[іе]|компан[іи]+|готелі|отеле)'),
      '$1$2',
    ],
    [wholeWords('(?:курс\\S*|вчу|вивчаю|учу) (?:німецьк|немецк)[а-яіє]+'), '$1трохи німецька'],
    // Ukrainian has no "am", and without it a job after "I" would be read as a verb.
    [wholeWords('я'), '$1я є'],
  ],
  roles: ROLES,
  marks: {
    ...LISTED_MARKS,
    verb: /(?:т[иь]|[аую]ю|[аия](?:в|ла?))(?:с[яь])?$/,
    action: /(?:т[иь]|[аую]ю|[аия](?:в|ла?)|нн[яі]м?|ни[еяи]м?)(?:с[яь])?$/,
    past: /..[аия](?:в|ла?)(?:с[яь])?$/,
    person: PERSON,
  },
  stemKinds: STEM_KINDS,
  families: FAMILIES,
  answers: ANSWER_WORDS,
  towns: TOWNS,
};
