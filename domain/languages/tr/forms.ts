import { stemmer } from '@orama/stemmers/turkish';

const HARD: Record<string, string> = { b: 'p', d: 't', g: 'k' };
const IN_HARMONY: Record<string, string> = { a: 'e', o: 'ö', u: 'ü', g: 'ğ' };

export const withoutUmlauts = (word: string): string => word.replace(/([ou])e/g, '$1');

/**
 * Cuts only what the catalogue's own phrases carry: plural, possessive and the verbal noun. Snowball's stems cannot
 * file them, since it gives "makine" and "makinesi" different ones.
 */
export function stem(word: string): string {
  return withoutUmlauts(word)
    .replace(/(..)l[ae]ri?$/, '$1')
    .replace(/(..[aeiou])s[iu]?$/, '$1')
    .replace(/(...)m[ae]k?$/, '$1')
    .replace(/(..)[iu]$/, '$1')
    .replace(/(...)([bdg])$/, (_, start: string, soft: string) => start + HARD[soft]);
}

/** Snowball cuts only suffixes in vowel harmony, which plain spelling hides, so it gets the word in front vowels. */
function withoutNounSuffixes(word: string): string {
  return word.slice(0, stemmer(word.replace(/[aoug]/g, (letter) => IN_HARMONY[letter] ?? letter)).length);
}

/** Snowball leaves the suffixes of verbs on. */
const VERB_SUFFIXES =
  /^(?:y?[ae]bil)?(?:(?:[iu]?yor|[aeiu]?r|m[iu]s|y?[ae]c[ae][gk])[dt]?[iu]m|[dt][iu][mk]|y?[iu]p|y?[ae]r[ae]k|m[ae]kt[ae]n?|y?[iu]c[iu](?:s[iu])?)$/;
/** "-iyor" swallows the last vowel of its verb. */
const SWALLOWED = ['ama', 'eme', 'ima', 'uma'];

function verbalNouns(root: string, suffixes: string): string[] {
  if (!VERB_SUFFIXES.test(suffixes)) return [];
  return ['ma', 'me', ...(/^[iu]yor/.test(suffixes) ? SWALLOWED : [])].map((ending) => root + ending);
}

/** Snowball often cuts too far, so every start of the word from its stem on may be the noun. */
export function baseForms(word: string): string[] {
  // Without its dots, "traktör" would be read as the German word.
  if (word.endsWith('tor')) return [word.replace(/or$/, 'oer')];
  const snowballed = withoutNounSuffixes(withoutUmlauts(word));
  const forms = [...word].flatMap((_, cut) => {
    const [root, suffixes] = [word.slice(0, cut), withoutUmlauts(word.slice(cut))];
    const { length } = withoutUmlauts(root);
    if (length < 2) return [];
    // Snowball leaves the "-ci" of a person on, and "with" after a consonant.
    const isNoun = /^(?:c[iu]?s?)?$/.test(snowballed.slice(length)) || /^l[ae]$/.test(suffixes);
    return [...(isNoun ? [root] : []), ...verbalNouns(root, suffixes)];
  });
  return forms.reverse();
}
