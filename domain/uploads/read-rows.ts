import { readAd } from '@/domain/ads/read-ad';
import { LIMITS } from '@/domain/limits';
import type { Recogniser } from '@/domain/recogniser/recogniser';
import type { JobInput } from '@/domain/schemas/job';
import type { Column, JobTable, TableRow } from './job-table';

export interface UploadRow {
  number: number;
  /** Its `clientId` is a fingerprint of the row, which tells the next upload whether the row has changed. */
  job: Partial<JobInput> & { reference: string; clientId: string };
  /** The passages of the description that are not published. */
  leftOut: string[];
}

interface Cell {
  header: string;
  text: string;
}

const REFERENCE_LENGTH = 100;
/** A card shows these as `workloads`, in the seeker's language. */
const WORKLOAD_CODES = /^(?:(?:full|part)-time\W*)+$/;
const BARE_NUMBER = /^[\d.,' –-]+$/;

/** Two rounds of FNV-1a. */
function fingerprint(text: string): string {
  const hashFrom = (seed: number): number =>
    [...text].reduce((hash, sign) => Math.imul(hash ^ sign.charCodeAt(0), 0x01000193) >>> 0, seed);
  return [0x811c9dc5, text.length].map((seed) => hashFrom(seed).toString(36)).join('-');
}

function cellsOf({ headers, columns }: JobTable, { cells }: TableRow, column: Column): Cell[] {
  return cells.flatMap((text, at) =>
    text && columns[at] === column ? { header: headers[at] ?? '', text } : [],
  );
}

const lineOf = (cells: Cell[]): string =>
  cells
    .map(({ text }) => text)
    .join(' ')
    .replace(/\s+/g, ' ')
    .normalize();

/** A bare number means nothing without its header: "Stundenlohn: 15". */
const statementOf = (cells: Cell[]): string =>
  cells
    .map((cell) => (BARE_NUMBER.test(cell.text) ? `${cell.header}: ${cell.text}` : lineOf([cell])))
    .join(', ');

const hasGermanPostcodes = (table: JobTable): boolean =>
  table.rows.some((row) => /^\d{5}$/.test(lineOf(cellsOf(table, row, 'postcode'))));

function addressOf(table: JobTable, row: TableRow): string {
  const [street, postcode, town, country] = (['street', 'postcode', 'town', 'country'] as const).map(
    (column) => lineOf(cellsOf(table, row, column)),
  );
  // With a town or a country, the geocoder tells a lost zero from an Austrian or Swiss postcode.
  const lostItsZero = !town && !country && /^\d{4}$/.test(postcode ?? '') && hasGermanPostcodes(table);
  const parts = [street, `${lostItsZero ? 0 : ''}${postcode} ${town}`.trim()].filter(Boolean);
  return (parts.length > 0 && country ? [...parts, country] : parts).join(', ');
}

/** Feeds write "fulltime" and "full-or-part-time". */
const inWords = (text: string): string =>
  text.replace(/full-or-part-time/i, 'full-time, part-time').replace(/\b(full|part)[_ ]?time/gi, '$1-time');

function readJob(
  table: JobTable,
  row: TableRow,
  recogniser: Recogniser,
): { job: Partial<JobInput>; leftOut: string[] } {
  const cells = (column: Column): Cell[] => cellsOf(table, row, column);
  const title = lineOf(cells('title'));
  const parts = cells('description');
  const description = parts
    .map(({ header, text }, at) => (at > 0 ? `${header}:\n${text}` : text))
    .join('\n\n');
  const { fields, leftOut } = readAd(description, recogniser, { title: title || undefined });

  const [pay, hours] = [statementOf(cells('pay')), inWords(statementOf(cells('hours')))];
  const facts = Object.entries({
    Gehalt: pay,
    Arbeitszeit: hours,
    Anstellungsart: inWords(lineOf(cells('contract'))),
  })
    .flatMap(([label, text]) => (text ? `${label}: ${text}` : []))
    .join('\n');
  const stated = facts ? readAd(facts, recogniser, { title }).fields : {};
  const skillsIn = (column: 'requiredSkills' | 'niceSkills'): string[] => {
    const named = cells(column).flatMap(({ text }) => recogniser.recognise(text).stated);
    return named.length > 0 ? named.slice(0, LIMITS[column].max) : (fields[column] ?? []);
  };
  const textFor = (name: 'payText' | 'hoursText', text: string): string | null =>
    (text.length > LIMITS[name].max ? stated[name] : text) || fields[name] || null;
  const requiredSkills = skillsIn('requiredSkills');
  const statesJobType = cells('contract').length > 0 || stated.jobType === 'flexible';

  const job = {
    ...fields,
    area: cells('area').flatMap(({ text }) => recogniser.readAreas(text, []))[0] ?? fields.area,
    jobType: (statesJobType ? stated.jobType : fields.jobType) ?? 'permanent',
    requiredSkills,
    niceSkills: skillsIn('niceSkills').filter((skill) => !requiredSkills.includes(skill)),
    payText: textFor('payText', pay),
    hoursText: textFor('hoursText', WORKLOAD_CODES.test(hours) ? '' : hours),
    workloads: stated.workloads?.length ? stated.workloads : (fields.workloads ?? []),
    times: stated.times?.length ? stated.times : (fields.times ?? []),
    address: addressOf(table, row) || fields.address || null,
  } satisfies Partial<JobInput>;
  return { job, leftOut: leftOut.map(({ text }) => text) };
}

/**
 * What the next upload knows each row by. Without a reference that is its title and place, and feeds repeat one
 * reference for each place of a job.
 */
function referencesOf(table: JobTable): string[] {
  const given = table.rows.map((row) => lineOf(cellsOf(table, row, 'reference')));
  const versions = new Map<string, string[]>();
  return table.rows.map((row, at) => {
    const own = given[at] ?? '';
    const isUnique = own && given.indexOf(own) === given.lastIndexOf(own);
    const name = isUnique
      ? own
      : [own || lineOf(cellsOf(table, row, 'title')), addressOf(table, row)].filter(Boolean).join(' · ');
    const known = [...new Set([...(versions.get(name) ?? []), row.cells.join()])];
    versions.set(name, known);
    const version = own ? 1 : known.indexOf(row.cells.join()) + 1;
    const reference = version > 1 || !name ? `${name} (${version})`.trim() : name;
    return reference.length > REFERENCE_LENGTH ? fingerprint(reference) : reference;
  });
}

/** One job for each row. It reads a row only when asked, so that a caller can show progress. */
export function* readRows(table: JobTable, recogniser: Recogniser): Generator<UploadRow> {
  const references = referencesOf(table);
  for (const [at, row] of table.rows.entries()) {
    const reference = references[at] ?? '';
    const used = table.columns.flatMap((column, index) =>
      column && row.cells[index] ? [column, row.cells[index]] : [],
    );
    const clientId = `upload:${fingerprint([reference, ...used].join('\n'))}`;
    const { job, leftOut } = readJob(table, row, recogniser);
    yield { number: row.number, job: { ...job, reference, clientId }, leftOut };
  }
}
