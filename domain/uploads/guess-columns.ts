import type { Column } from './job-table';

/** The first that fits wins. Headers are compared in lower case, with "ä" and "ae" as "a", and letters only. */
const HEADERS: [Column, RegExp][] = [
  [
    'reference',
    /^(?:(?:job|stellen?|anzeigen?|requisition)?(?:id|nr|nummer|number|no)|ref(?:erenz|erence)?(?:nr|nummer|number|no|code|id)?|(?:stellen)?kenn(?:ziffer|ung|zahl|nummer))$/,
  ],
  [
    'title',
    /^(?:(?:job|stellen|berufs|positions?)?(?:titel|title|bezeichnung)|stelle|position|job|(?:job|stellen)name|beruf|funktion|role|vakanz)$/,
  ],
  [
    'description',
    /beschreibung|description|^(?:anzeigen?|stellen)?text$|^(?:stellen)?anzeige$|aufgaben|tatigkeit(?!sort)|anforderung|voraussetzung|profil|wirbieten|bietenwir|benefits|tasks|requirements|responsibilities/,
  ],
  ['street', /^(?:strasse|str(?:nr)?$|street|adresse|address|anschrift|haus(?:nr|nummer))/],
  ['postcode', /^(?:plz|postleitzahl|post(?:al)?code|zip)/],
  ['town', /^(?:(?:arbeits|einsatz|stand|dienst|tatigkeits)?ort|stadt|city|town|(?:job)?location|office)$/],
  ['country', /^(?:land|country)$/],
  ['pay', /gehalt|lohn|vergutung|bezahlung|entgelt|verdienst|salar|wage|^pay/],
  ['hours', /arbeitszeit|stunden|schicht|pensum|umfang|hours|schedule|shift|workload/],
  [
    'contract',
    /^(?:(?:anstellung|beschaftigung|vertrag)s?(?:art|form|verhaltnis)?|artde(?:sjobs|rstelle|ranstellung)|(?:job|stellen)?(?:art|typ)|(?:job|employment|contract)?type|contract)$/,
  ],
  ['area', /^(?:bereich|branche|berufsfeld|area|sector)$/],
  ['niceSkills', /vonvorteil|wunschenswert|nicetohave|niceskills/],
  ['requiredSkills', /fahigkeit|kenntnis|qualifi[ck]ation|skills/],
];

function lettersOf(header: string): string {
  return header
    .normalize('NFKD')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/\(.*\)|[^a-z]/g, '')
    .replace(/([aou])e/g, '$1');
}

const MAX_HEADER_LENGTH = 50;
/** These hold a known word, but are not for seekers to read unless the employer says so. */
const PRIVATE = /\bintern(?:e[rs]?|al)?\b|vertraulich|confidential|notiz|kosten|budget|payroll|profilbild/i;

function columnOf(header: string, name: string): Column | null {
  const column = HEADERS.find(([, pattern]) => pattern.test(name))?.[0] ?? null;
  return column === 'reference' || !PRIVATE.test(header.replaceAll('_', ' ')) ? column : null;
}

export function guessColumns(headers: string[]): (Column | null)[] {
  const names = headers.map((header) => (header.length > MAX_HEADER_LENGTH ? '' : lettersOf(header)));
  const columns = headers.map((header, at) => columnOf(header, names[at] ?? ''));
  // "Name" may be a contact's, and a plain "Nr." may only count the rows: as a reference it would overwrite other jobs.
  if (!columns.includes('title') && names.includes('name')) columns[names.indexOf('name')] = 'title';
  const reference = columns.findIndex(
    (column, at) => column === 'reference' && !/^n[or]$/.test(names[at] ?? ''),
  );
  return columns.map((column, at) => {
    if (column === 'title') return at === columns.indexOf('title') ? column : null;
    return column === 'reference' && at !== reference ? null : column;
  });
}
