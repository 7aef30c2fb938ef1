const SPELLED_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

/** Lower case, umlauts spelled out, accents, apostrophes and soft hyphens dropped: "Büfett-Café" → "buefett-cafe". */
export function plainSpelling(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[äöüß]/g, (letter) => SPELLED_OUT[letter] ?? letter)
    .normalize('NFD')
    .replace(/ ?[\u0300-\u036f]|['’`\u00ad\u200b]/g, '');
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
