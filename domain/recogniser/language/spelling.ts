const SPELLED_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };
const BLURRED: Record<string, string> = { p: 'b', t: 'd', k: 'g', z: 's', w: 'f', a: 'e' };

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
    .replace(/xc|chs|c?ks/g, 'x')
    .replace(/sch/g, 'sh')
    .replace(/c(?!h)/g, 'k')
    .replace(/tz|t(?=ion)/g, 'z')
    .replace(/y/g, 'i')
    .replace(/(.)\1/g, '$1');
}

/** Also blurs what learners and dialects mix up: b and p, d and t, g and k, s and z, ä and e, ü and i. */
export function roughSoundOf(word: string): string {
  return soundOf(
    word
      .replace(/aeu|oe?i/g, 'eu')
      .replace(/^ch/, 'k')
      .replace(/[ao]e/g, 'e')
      .replace(/ue/g, 'i')
      .replace(/pf/g, 'f')
      .replace(/[ao]u/g, 'u'),
  )
    .replace(/e([lnr])$/, '$1')
    .replace(/[ptkzwa]/g, (letter) => BLURRED[letter] ?? letter)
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

/** Reads pairs of lists like "rohr = pipe tube, tour route = route". */
export function wordPairs(pairs: string): [string[], string[]][] {
  return pairs.split(',').map((pair) => {
    const [left = [], right = []] = pair.split('=').map(wordList);
    return [left, right];
  });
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
