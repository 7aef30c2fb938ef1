import { readAd } from '@/domain/ads/read-ad';
import { LIMITS } from '@/domain/limits';
import type { Recogniser } from '@/domain/recogniser/recogniser';
import type { JobInput } from '@/domain/schemas/job';
import { addressesOf, type Cell, cellsOf, lineOf } from './cells';
import { rowIdentifier, type RowIdentity } from './identify-rows';
import type { Column, JobTable, TableRow } from './job-table';

export interface UploadRow extends Omit<TableRow, 'cells'>, Pick<RowIdentity, 'earlier'> {
  job: Partial<JobInput> & Pick<RowIdentity, 'reference' | 'clientId'>;
  /** The passages of the description that are not published. */
  leftOut: string[];
}

/** A card shows these as `workloads`, in the seeker's language. */
const WORKLOAD_CODES = /^(?:(?:full|part)-time\W*)+$/i;
const BARE_NUMBER = /^[\d.,'’ –-]+$/;
const ZERO = /^[0.,€\s]+$/;
const SHARE_OF_FULL_TIME = /pensum|workload|%/i;
const WEEKLY_HOURS = /^(?!.*(?:monat|month|tag|day)).*(?:stunden|hours|woche)/i;

/** A bare number means nothing without its header: "Stundenlohn: 15". A formula's result comes unrounded. */
const statementOf = ({ header, text }: Cell): string =>
  BARE_NUMBER.test(text)
    ? `${header}: ${text.replace(/^\d+\.\d{4,}$/, (exact) => Number(exact).toFixed(2))}`
    : lineOf([{ text }]);

const statementsOf = (cells: Cell[]): string =>
  cells
    .filter(({ text }) => !ZERO.test(text))
    .map(statementOf)
    .join(', ');

/** Excel stores 80 % as 0.8. */
function withPercentSign(cell: Cell): Cell {
  const share = Number(cell.text.replace(',', '.'));
  if (!share || !SHARE_OF_FULL_TIME.test(cell.header) || WEEKLY_HOURS.test(cell.header)) return cell;
  return { ...cell, text: `${Math.round(share <= 1 ? share * 100 : share)} %` };
}

const withHoursUnit = (cell: Cell): Cell =>
  /^[\d.,]+$/.test(cell.text) && WEEKLY_HOURS.test(cell.header)
    ? { ...cell, text: `${cell.text} Wochenstunden` }
    : cell;

/** The codes of feeds and the short forms of tables, as an ad would say them. */
const inWords = (text: string): string =>
  text
    .replace(/full-or-part-time/i, 'full-time, part-time')
    .replace(/\b(full|part)[_ ]?time/gi, '$1-time')
    .replace(/\bVZ\b/, 'Vollzeit')
    .replace(/\bTZ\b/, 'Teilzeit')
    .replace(/^intern$/i, 'internship')
    .replace(/^(?:working[_ -]student|fixed[_ -]term)$/i, 'temporary');

function readJob(
  cells: (column: Column) => Cell[],
  address: string,
  recogniser: Recogniser,
): { job: Partial<JobInput>; leftOut: string[] } {
  const title = lineOf(cells('title'));
  const parts = cells('description');
  const description = parts
    .map(({ header, text }, at) => (at > 0 ? `${header}:\n${text}` : text))
    .join('\n\n');
  const { fields, leftOut } = readAd(description, recogniser, { title: title || undefined });

  const hourCells = cells('hours').map(withPercentSign);
  const [pay, hours] = [statementsOf(cells('pay')), inWords(statementsOf(hourCells))];
  const facts = Object.entries({
    Gehalt: pay,
    Arbeitszeit: inWords(statementsOf(hourCells.map(withHoursUnit))),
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
    address: address || fields.address || null,
  } satisfies Partial<JobInput>;
  return { job, leftOut: leftOut.map(({ text }) => text) };
}

/** One job for each row. It reads a row only when asked, so that a caller can show progress. */
export function* readRows(table: JobTable, recogniser: Recogniser): Generator<UploadRow> {
  const addresses = addressesOf(table);
  const identify = rowIdentifier(table);
  for (const [at, row] of table.rows.entries()) {
    const address = addresses[at] ?? '';
    const { earlier, ...identity } = identify(row, address);
    const { job, leftOut } = readJob((column) => cellsOf(table, row, column), address, recogniser);
    yield { number: row.number, isBroken: row.isBroken, job: { ...job, ...identity }, earlier, leftOut };
  }
}
