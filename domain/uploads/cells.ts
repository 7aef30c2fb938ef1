import type { Column, JobTable, TableRow } from './job-table';

export interface Cell {
  header: string;
  text: string;
}

/** What people and programs write where there is nothing to say. */
const PLACEHOLDER = /^(?:[^\p{L}\p{N}]*|n\/a|k\. ?a\.?|null|nan|#(?:nv|n\/a|name\?|div\/0!|\p{L}+!))$/iu;
const POSTCODE_IN_THOUSANDS = /^(\d\d?)[.,'’ ](\d{3})$/;

export function cellsOf({ headers, columns }: JobTable, { cells }: TableRow, column: Column): Cell[] {
  return cells.flatMap((text, at) =>
    columns[at] === column && !PLACEHOLDER.test(text) ? { header: headers[at] ?? '', text } : [],
  );
}

export const lineOf = (cells: Pick<Cell, 'text'>[]): string =>
  cells
    .map(({ text }) => text)
    .join(' ')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

/** One for each row. */
export function addressesOf(table: JobTable): string[] {
  const rows = table.rows.map((row) =>
    (['street', 'postcode', 'town', 'country'] as const).map((column) =>
      lineOf(cellsOf(table, row, column)).replace(POSTCODE_IN_THOUSANDS, '$1$2'),
    ),
  );
  const hasGermanPostcodes = rows.some(([, postcode = '']) => /^\d{5}$/.test(postcode));
  return rows.map(([street, postcode = '', town, country]) => {
    // With a town or a country, the geocoder tells a lost zero from an Austrian or Swiss postcode.
    const lostItsZero = !town && !country && /^\d{4}$/.test(postcode) && hasGermanPostcodes;
    const parts = [street, `${lostItsZero ? 0 : ''}${postcode} ${town}`.trim()].filter(Boolean);
    return (parts.length > 0 && country ? [...parts, country] : parts).join(', ');
  });
}
