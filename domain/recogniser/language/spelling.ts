const SPELLED_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

/** Lower case, umlauts spelled out, accents and apostrophes dropped: "Büfett-Café" → "buefett-cafe". */
export function plainSpelling(text: string): string {
  const lower = text.toLowerCase();
  if (/^[a-z0-9 -]*$/.test(lower)) return lower;
  return lower
    .normalize('NFC')
    .replace(/[äöüß]/g, (letter) => SPELLED_OUT[letter] ?? letter)
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’`´]/g, '');
}

/** The same for spellings that sound alike: "kommisionieren", "komissioniren", "spulen" for "spuelen". */
export function soundOf(word: string): string {
  return word
    .replace(/([aoui])e/g, '$1')
    .replace(/([aeiout])h/g, '$1')
    .replace(/ph|v/g, 'f')
    .replace(/\Bbl/g, 'pl')
    .replace(/xc|chs|cks/g, 'x')
    .replace(/sch/g, 'sh')
    .replace(/c(?!h)/g, 'k')
    .replace(/tz|t(?=ion)/g, 'z')
    .replace(/y/g, 'i')
    .replace(/(.)\1/g, '$1');
}

/** For comparing with half-typed text, where "Küche", "kueche" and "kuche" are all the same. */
export function searchable(text: string): string {
  return plainSpelling(text)
    .replace(/([aou])e/g, '$1')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

export function wordList(words: string): string[] {
  return words.trim().split(/\s+/);
}

/** Reads groups like "go went gone, do did done" into a map from each word to its group's first. */
export function wordGroups(groups: string, keyOf = (word: string): string => word): Map<string, string> {
  return new Map(
    groups.split(',').flatMap((group) => {
      const keys = wordList(group).map(keyOf);
      return keys.map((key): [string, string] => [key, keys[0] ?? key]);
    }),
  );
}
