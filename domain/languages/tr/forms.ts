import { stemmer } from '@orama/stemmers/turkish';

const HARD: Record<string, string> = { b: 'p', d: 't', g: 'k' };

export const withoutUmlauts = (word: string): string => word.replace(/([ou])e/g, '$1');

/**
 * Cuts only what the catalogue's own phrases carry: plural, possessive and the verbal noun. Snowball needs the vowel
 * harmony that plain spelling loses, and gives "makine" and "makinesi" different stems, so it only proposes base forms.
 */
export function stem(word: string): string {
  return withoutUmlauts(word)
    .replace(/(..)l[ae]ri?$/, '$1')
    .replace(/(..[aeiou])s[iu]?$/, '$1')
    .replace(/(...)m[ae]k?$/, '$1')
    .replace(/(..)[iu]$/, '$1')
    .replace(/(...)([bdg])$/, (_, start: string, soft: string) => start + HARD[soft]);
}

const NOUN_SUFFIXES =
  /^(?:c[iu])?(?:l[ae]r)?(?:[iu]?m|s?[iu]n?)?(?:[dt][ae](?:n|ki)?|y?l[ae]|n?[iu]n|y?[aeiu])?(?:y?[iu]m|y?[dt][iu]m|[dt][iu]r)?$/;
const VERB_SUFFIXES =
  /^(?:y?[ae]bil)?(?:(?:[iu]?yor|[aeiu]?r|m[iu]s|y?[ae]c[ae][gk])[dt]?[iu]m|[dt][iu][mk]|y?[iu]p|y?[ae]r[ae]k|m[ae]kt[ae]n?|y?[iu]c[iu](?:s[iu])?)$/;
/** "-iyor" swallows the last vowel of its verb. */
const SWALLOWED = ['ama', 'eme', 'ima', 'uma'];

function verbalNouns(root: string, suffixes: string): string[] {
  if (!VERB_SUFFIXES.test(suffixes)) return [];
  return ['ma', 'me', ...(/^[iu]yor/.test(suffixes) ? SWALLOWED : [])].map((ending) => root + ending);
}

/** Every start of the word whose rest is a chain of suffixes. */
export function baseForms(word: string): string[] {
  const forms = [...word].flatMap((_, cut) => {
    const [root, suffixes] = [word.slice(0, cut), withoutUmlauts(word.slice(cut))];
    if (withoutUmlauts(root).length < 2) return [];
    return [...(NOUN_SUFFIXES.test(suffixes) ? [root] : []), ...verbalNouns(root, suffixes)];
  });
  // Without its dots, "traktör" would be read as the German word.
  if (word.endsWith('tor')) return [word.replace(/or$/, 'oer')];
  return forms.length > 0 ? forms.reverse() : [stemmer(word)].filter((form) => form.length > 3);
}
