/** The small words of "Frankfurt an der Oder" and "Neumarkt i.d.OPf.", which people shorten or leave out. */
const LINKING_WORDS = new Set(
  'a am an auf b bei beim d dem den der i im in ob und unter v vor vorm'.split(' '),
);
const ADDITION = /\s*[(/,].*| (?:am|an|auf|beim?|im|in|ob|unter|vorm?) .*| [abiov]\..*/;

/** One spelling for "München", "MUENCHEN" and "Munchen", and for "Sankt" and "St". */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u00ad]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e+/g, '$1')
    .replace(/\b(?:sankt|saint)\b/g, 'st')
    .replace(/\bo\. ?d\./g, 'ob der ');
}

export function isLinkingWord(word: string): boolean {
  return LINKING_WORDS.has(word);
}

export function nameWords(name: string): string[] {
  return (fold(name).match(/\p{L}+/gu) ?? []).filter((word) => !isLinkingWord(word));
}

export function nameKey(name: string): string {
  return nameWords(name).join('');
}

/** "Halle" for "Halle (Saale)", "Frankfurt" for "Frankfurt am Main". */
export function shortName(name: string): string {
  return name.replace(ADDITION, '');
}
