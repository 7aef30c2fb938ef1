/** Snowball also cuts endings that change the meaning here: a printer is not printing. They are put back. */
export function stemKeeping(word: string, stem: string, meaningful: RegExp): string {
  return word.startsWith(stem) ? stem + (meaningful.exec(word.slice(stem.length))?.[0] ?? '') : stem;
}
