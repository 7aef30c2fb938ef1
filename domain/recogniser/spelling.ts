import { withWesternDigits } from '@/domain/digits';

const SPELLED_OUT: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ß: 'ss',
  ı: 'i',
  ł: 'l',
  ґ: 'г',
  ة: 'ه',
  ى: 'ي',
  '،': ',',
  '؟': '?',
  '؛': ';',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(SPELLED_OUT).join('')}]`, 'g');

/** Lower case, umlauts spelled out, accents, apostrophes and soft hyphens dropped: "Büfett-Café" → "buefett-cafe". */
export function plainSpelling(text: string): string {
  return withWesternDigits(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(SPECIAL_LETTER, (letter) => SPELLED_OUT[letter] ?? letter)
    .normalize('NFD')
    .replace(/ ?[\u0300-\u036f]|[\u064b-\u065f\u0670]|['’ʼ`\u00ad\u200b\u0640]/g, '');
}

export function wordList(words = ''): string[] {
  return words.match(/\S+/g) ?? [];
}

/** Reads groups like "go went gone, do did done" into a map from each word to its group's first. */
export function wordGroups(groups = '', keyOf = (word: string): string => word): Map<string, string> {
  return new Map(
    groups.split(',').flatMap((group) => {
      const keys = wordList(group).map(keyOf);
      return keys.map((key): [string, string] => [key, keys[0] ?? key]);
    }),
  );
}
