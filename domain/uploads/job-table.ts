export const UPLOAD_LIMITS = { megabytes: 10, jobs: 1000 } as const;

/** What a column of a file can hold. */
export const COLUMNS = [
  'reference',
  'title',
  'description',
  'street',
  'postcode',
  'town',
  'country',
  'pay',
  'hours',
  'contract',
  'area',
  'requiredSkills',
  'niceSkills',
] as const;
export type Column = (typeof COLUMNS)[number];

export interface TableRow {
  /** As a spreadsheet counts it. In a feed, the job's position. */
  number: number;
  cells: string[];
  /** A stray quotation mark or delimiter has shifted its cells, or has drawn further rows into it. */
  isBroken?: true;
}

/** A file of any format. Several columns can hold the same thing, and null marks one that is not used. */
export interface JobTable {
  headers: string[];
  columns: (Column | null)[];
  rows: TableRow[];
}

export type FileProblem = 'tooLarge' | 'tooManyJobs' | 'oldExcel' | 'unreadable' | 'noJobs';
