import { legacyHookDecode } from '@exodus/bytes/encoding-browser.js';
import { unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/universal';
import { guessColumns } from './guess-columns';
import { type FileProblem, type JobTable, UPLOAD_LIMITS } from './job-table';
import { readFeed } from './read-feed';

type Grid = string[][];

const MAX_BYTES = UPLOAD_LIMITS.megabytes * 1024 * 1024;
const MAX_UNPACKED_BYTES = 3 * MAX_BYTES;
const MAX_COLUMNS = 100;
const ROWS_ABOVE_THE_HEADER = 20;
const DELIMITERS = [';', ',', '\t', '|'];

const startsWith = (bytes: Uint8Array, ...signature: number[]): boolean =>
  signature.every((byte, at) => bytes[at] === byte);

async function readSheets(bytes: Uint8Array): Promise<Grid[] | FileProblem> {
  let unpacked = 0;
  const entries = unzipSync(bytes, {
    filter: ({ originalSize }) => (unpacked += originalSize) <= MAX_UNPACKED_BYTES,
  });
  if (unpacked > MAX_UNPACKED_BYTES) return 'tooLarge';
  // Handed over uncompressed: the library inflates big entries in a worker, which phones don't have.
  const sheets = await readExcelFile(zipSync(entries, { level: 0 }));
  return sheets.map(({ data }) =>
    data.map((row) =>
      row.map((cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''))),
    ),
  );
}

/** Each way to read the file: its sheets, or its text under each delimiter. */
async function readGrids(bytes: Uint8Array): Promise<Grid[] | FileProblem> {
  if (startsWith(bytes, 0x50, 0x4b, 3, 4)) return readSheets(bytes);
  if (startsWith(bytes, 0xd0, 0xcf, 0x11, 0xe0)) return 'oldExcel';

  const asUnicode = legacyHookDecode(bytes);
  const text = asUnicode.includes('\ufffd') ? legacyHookDecode(bytes, 'windows-1252') : asUnicode;
  if (/\0\0|^%PDF/.test(text)) return 'unreadable';
  if (/^\s*</.test(text)) return [readFeed(text.trim())];
  // Papa guesses the delimiter from the first lines, which a title above the header misleads.
  return DELIMITERS.map(
    (delimiter) => Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter }).data,
  );
}

const knownColumns = (cells: string[]): number => new Set(guessColumns(cells).filter(Boolean)).size;

/** Known names count most. Without any, the first row that is filled widest is the header. */
const headerScore = (cells: string[]): number =>
  MAX_COLUMNS * Math.max(0, knownColumns(cells) - 1) + cells.filter(Boolean).length;

function best<Item>(items: Item[], scoreOf: (item: Item) => number): Item | undefined {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
}

function toTable(grid: Grid): JobTable {
  const filled = grid
    .map((cells, at) => ({ number: at + 1, cells: cells.slice(0, MAX_COLUMNS).map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some(Boolean));
  const { number = 0, cells: headers = [] } =
    best(filled.slice(0, ROWS_ABOVE_THE_HEADER), ({ cells }) => headerScore(cells)) ?? {};
  const columns = guessColumns(headers);
  // A note under the table fills one cell, and printed lists repeat their header.
  const isJob = (cells: string[]): boolean =>
    cells.join() !== headers.join() &&
    (cells.filter(Boolean).length >= Math.min(2, headers.length) || Boolean(cells[columns.indexOf('title')]));
  return { headers, columns, rows: filled.filter((row) => row.number > number && isJob(row.cells)) };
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
