/** How many jobs a company may have open, so that none can fill a seeker's deck by itself. */
export const OPEN_JOBS = { perCompany: 1000, perTitleAndPlace: 5 } as const;

const SPELLED_OUT: Record<string, string> = { Ä: 'AE', Ö: 'OE', Ü: 'UE', ẞ: 'SS' };

export function lettersOf(title: string): string {
  return title
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]|\p{Default_Ignorable_Code_Point}|[ÄÖÜẞ]/gu, (sign) => SPELLED_OUT[sign] ?? '');
}

/** However they are cased, spaced or punctuated. */
export function isSameTitle(one: string, other: string): boolean {
  return lettersOf(one) === lettersOf(other);
}
