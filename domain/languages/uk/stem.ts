import { stemmer as snowball } from '@orama/stemmers/russian';
import { plainSpelling, wordGroups } from '@/domain/recogniser/spelling';
import { IRREGULAR_FORMS, SAME_ROOTS } from './forms';

/** One spelling for both keyboards: "електрик" and "электрик", "каса" and "касса". */
function inSharedLetters(word: string): string {
  return word
    .replace(/[іы]/g, 'и')
    .replace(/[єэ]/g, 'е')
    .replace(/(....)с[яь]$/, '$1')
    .replace(/[ьъ]/g, '')
    .replace(/([а-я])\1/g, '$1');
}

/** Endings that would leave a verb with a second stem: "обслуговую", "сканирую", "тягнула". */
const LONG_ENDING = /(...)(?:ир|ов)ую$|(..н)у(?:ти?|л[аи]?)$/;

/** What Snowball leaves of Ukrainian verbs, verbal nouns and cases. */
const SUFFIX = /^(.{3,}?)(?:(?:ир)?[еиоую]в)?(?:[аия][влнт]|ен|[аеиоуюя]+)?$/;

/** Snowball's Russian stemmer serves both languages. The Ukrainian one needs й and ї, which plain spelling lacks. */
function rootOf(word: string): string {
  return (
    snowball(inSharedLetters(word).replace(LONG_ENDING, '$1$2ати'))
      .replace(SUFFIX, '$1')
      // A vowel that only one form has, and a softened к: посилок, продавець, фабриці, прибиральниця.
      .replace(/(...)(?:ок|ец)$/, '$1к')
      .replace(/ц$/, 'к')
      // The feminine of a job: офіціантка, кухарка.
      .replace(/(..(?:ист|тел|[ае]нт|[аеио]р))к$/, '$1')
  );
}

const irregularForms = wordGroups(plainSpelling(IRREGULAR_FORMS), inSharedLetters);
const sameRoots = wordGroups(plainSpelling(SAME_ROOTS), rootOf);

export function stem(word: string): string {
  const root = rootOf(word);
  return irregularForms.get(inSharedLetters(word)) ?? sameRoots.get(root) ?? root;
}
