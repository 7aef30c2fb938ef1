/** The mark: a "k" that is also a person who steps forward and raises a hand. */
export const MARK = {
  size: 100,
  cornerRadius: 24,
  head: { cx: 35, cy: 26, r: 9 },
  body: 'M35 46V77M35 56C50 54 62 43 68 26M49 52L67 77',
  strokeWidth: 13,
} as const;

/** "kannwas", in one round stroke a letter. */
export const LETTERING = {
  width: 339,
  height: 66,
  letters: [
    'M5 6V60M5 44C18 42 28 35 32 24M19 41L34 60',
    'M82 42a18 18 0 1 0-36 0a18 18 0 1 0 36 0M82 24V60',
    'M99 60V24M99 40a16 16 0 0 1 32 0V60',
    'M148 60V24M148 40a16 16 0 0 1 32 0V60',
    'M194 24l12 36l13-33l13 33l12-36',
    'M291 42a18 18 0 1 0-36 0a18 18 0 1 0 36 0M291 24V60',
    'M331 28c-3-3-7-4-12-4c-7 0-12 3.5-12 9c0 12 26 6 26 18c0 5.5-5 9-13 9c-6 0-11-2-14-5',
  ].join(''),
  strokeWidth: 10,
} as const;
