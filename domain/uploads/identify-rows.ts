import { lettersOf, OPEN_JOBS } from '@/domain/open-jobs';
import { cellsOf, lineOf } from './cells';
import { COLUMNS, type JobTable, type TableRow } from './job-table';

export interface RowIdentity {
  reference: string;
  /** A fingerprint of the row, which tells the next upload whether it has changed. */
  clientId: string;
  /** What else an earlier upload may have saved the row under. */
  earlier: {
    /** Rows of one name come and go beside it, and that changes its own. */
    references: string[];
    /** Of these and its own, see `spellingOf`. */
    spellings: string[];
    /** The file gives it no reference, so its own is no surer than these. */
    isNumbered: boolean;
  };
}

const REFERENCE_LENGTH = 100;
const LIKELY_VERSIONS = Array.from({ length: 2 * OPEN_JOBS.perTitleAndPlace }, (_, at) => at + 1);

/** Two rounds of FNV-1a. */
function fingerprint(text: string): string {
  const hashFrom = (seed: number): number =>
    [...text].reduce((hash, sign) => Math.imul(hash ^ sign.charCodeAt(0), 0x01000193) >>> 0, seed);
  return [0x811c9dc5, text.length].map((seed) => hashFrom(seed).toString(36)).join('-');
}

const clientIdOf = (parts: string[]): string => `upload:${fingerprint(parts.join('\n'))}`;

function referenceOf(name: string, version = 1): string {
  const reference = version > 1 || !name ? `${name} (${version})`.trim() : name;
  return reference.length > REFERENCE_LENGTH ? fingerprint(reference) : reference;
}

/** However it is cased or spaced, and with or without the leading zeros that spreadsheets drop. */
export const spellingOf = (reference: string): string =>
  reference
    .split(/(\d+)/)
    .map((part) => lettersOf(part).replace(/^0+(?=\d)/, ''))
    .join(' ');

/** Numbers the differing rows of each name, from 1. */
function versionCounter(): (name: string, row: TableRow) => number {
  const versions = new Map<string, Map<string, number>>();
  return (name, { cells }) => {
    const known = versions.get(name) ?? new Map<string, number>();
    const version = known.get(cells.join()) ?? known.size + 1;
    versions.set(name, known.set(cells.join(), version));
    return version;
  };
}

/**
 * What the next upload knows each row by. Without a reference that is its title and place, and feeds repeat one
 * reference for each place of a job. Rows are to be handed in in their order.
 */
export function rowIdentifier(table: JobTable): (row: TableRow, address: string) => RowIdentity {
  const givenIn = (row: TableRow): string => lineOf(cellsOf(table, row, 'reference'));
  const allGiven = table.rows.map(givenIn);
  const [versionOfName, versionOfContent] = [versionCounter(), versionCounter()];

  return (row, address) => {
    const given = givenIn(row);
    const atItsPlace = (name: string): string => [name, address].filter(Boolean).join(' · ');
    const name = atItsPlace(lineOf(cellsOf(table, row, 'title')));
    const isUnique = allGiven.indexOf(given) === allGiven.lastIndexOf(given);
    const reference = given
      ? referenceOf(isUnique ? given : atItsPlace(given))
      : referenceOf(name, versionOfName(name, row));
    const references = given
      ? [isUnique ? atItsPlace(given) : given, name].map((other) => referenceOf(other))
      : LIKELY_VERSIONS.map((version) => referenceOf(name, version));

    const used = table.columns.flatMap((column, at) =>
      column && row.cells[at] ? [[column, row.cells[at]]] : [],
    );
    const content = COLUMNS.flatMap((column) => used.filter(([own]) => own === column).flat()).join('\n');
    return {
      reference,
      clientId: clientIdOf([content, String(versionOfContent(content, row))]),
      earlier: { references, spellings: [reference, ...references].map(spellingOf), isNumbered: !given },
    };
  };
}
