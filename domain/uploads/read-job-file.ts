import { legacyHookDecode } from '@exodus/bytes/encoding-browser.js';
import { unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/universal';
import { guessColumns } from './guess-columns';
import { type FileProblem, type JobTable, type TableRow, UPLOAD_LIMITS } from './job-table';
import { readFeed } from './read-feed';

/** The rows that are not empty. */
type Grid = (TableRow & { hasStrayQuote?: boolean })[];

const MAX_BYTES = UPLOAD_LIMITS.megabytes * 1024 * 1024;
const MAX_UNPACKED_BYTES = 3 * MAX_BYTES;
const MAX_COLUMNS = 100;
const ROWS_ABOVE_THE_HEADER = 20;
const CHARACTERS_UP_TO_THE_HEADER = 100_000;
const DELIMITERS = [';', ',', '\t', '|'];

const startsWith = (bytes: Uint8Array, ...signature: number[]): boolean =>
  signature.every((byte, at) => bytes[at] === byte);

const knownColumns = (cells: string[]): number => new Set(guessColumns(cells).filter(Boolean)).size;

/** Known names count most. Without any, the first row that is filled widest is the header. */
const headerScore = (cells: string[]): number =>
  MAX_COLUMNS * Math.max(0, knownColumns(cells) - 1) + cells.filter(Boolean).length;

function best<Item>(items: Item[], scoreOf: (item: Item) => number): Item | undefined {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
}

const headerOf = (grid: Grid): TableRow =>
  best(grid.slice(0, ROWS_ABOVE_THE_HEADER), ({ cells }) => headerScore(cells)) ?? { number: 0, cells: [] };

function filledRow(cells: string[], at: number): Grid {
  const trimmed = cells.slice(0, MAX_COLUMNS).map((cell) => cell.trim());
  return trimmed.some(Boolean) ? [{ number: at + 1, cells: trimmed }] : [];
}

async function readSheets(bytes: Uint8Array): Promise<Grid[] | FileProblem> {
  let unpacked = 0;
  const entries = unzipSync(bytes, {
    filter: ({ originalSize }) => (unpacked += originalSize) <= MAX_UNPACKED_BYTES,
  });
  if (unpacked > MAX_UNPACKED_BYTES) return 'tooLarge';
  // Handed over uncompressed: the library inflates big entries in a worker, which phones don't have.
  const sheets = await readExcelFile(zipSync(entries, { level: 0 }));
  return sheets.map(({ data }) =>
    data
      .map((row) =>
        row.map((cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''))),
      )
      .flatMap(filledRow),
  );
}

function splitCsv(text: string, delimiter: string | undefined): Grid {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const withStrayQuote = new Set(errors.map(({ row }) => row));
  return data
    .flatMap(filledRow)
    .map((row) => ({ ...row, hasStrayQuote: withStrayQuote.has(row.number - 1) }));
}

/** Excel saves a million empty rows where whole columns were formatted. */
function withoutEmptyEnd(text: string): string {
  const filler = new Set([...DELIMITERS, '\r', '\n']);
  let end = text.length;
  while (filler.has(text.charAt(end - 1))) end--;
  // The last row keeps its empty cells.
  return text.slice(0, end + MAX_COLUMNS);
}

function readCsv(file: string): Grid {
  const text = withoutEmptyEnd(file).replace(/\r\n?/g, '\n');
  // Papa guesses the delimiter from the first lines, which a title above the header misleads.
  const start = text.slice(0, CHARACTERS_UP_TO_THE_HEADER);
  return splitCsv(
    text,
    best(DELIMITERS, (delimiter) => headerScore(headerOf(splitCsv(start, delimiter)).cells)),
  );
}

async function readGrids(bytes: Uint8Array): Promise<Grid[] | FileProblem> {
  if (startsWith(bytes, 0x50, 0x4b, 3, 4)) return readSheets(bytes);
  if (startsWith(bytes, 0xd0, 0xcf, 0x11, 0xe0)) return 'oldExcel';

  const asUnicode = legacyHookDecode(bytes);
  // One damaged character among sound umlauts does not make a file Windows-1252.
  const isLegacy = asUnicode.includes('\ufffd') && !/[À-ÿ€]/.test(asUnicode);
  const text = isLegacy ? legacyHookDecode(bytes, 'windows-1252') : asUnicode;
  if (/\0\0|^%PDF/.test(text)) return 'unreadable';
  if (/^\s*</.test(text)) return [readFeed(text.trim()).flatMap(filledRow)];
  return [readCsv(text)];
}

function toTable(grid: Grid): JobTable {
  const { number: headerNumber, cells: headers } = headerOf(grid);
  const columns = guessColumns(headers);
  // A note under the table fills one cell, and printed lists repeat their header.
  const isJob = (cells: string[]): boolean =>
    cells.join() !== headers.join() &&
    (cells.filter(Boolean).length >= Math.min(2, headers.length) || Boolean(cells[columns.indexOf('title')]));
  const rows = grid.flatMap(({ number, cells, hasStrayQuote }): TableRow[] => {
    if (number <= headerNumber) return [];
    const ranOn = hasStrayQuote && (cells.length < headers.length || cells.join().includes('\n'));
    if (ranOn || cells.slice(headers.length).some(Boolean)) return [{ number, cells, isBroken: true }];
    return isJob(cells) ? [{ number, cells }] : [];
  });
  return { headers, columns, rows };
}

/** Reads CSV, Excel, or Personio's or Indeed's XML, whatever the file is called. */
export async function readJobFile(bytes: Uint8Array): Promise<JobTable | FileProblem> {
  if (bytes.length > MAX_BYTES) return 'tooLarge';
  const grids = await readGrids(bytes).catch(() => 'unreadable' as const);
  if (typeof grids === 'string') return grids;

  const table = best(grids.map(toTable), ({ headers }) => headerScore(headers));
  if (!table?.rows.length) return 'noJobs';
  return table.rows.length > UPLOAD_LIMITS.jobs ? 'tooManyJobs' : table;
}
