import { readFileSync } from 'node:fs';
import { windows1252fromString } from '@exodus/bytes/single-byte.js';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { readJobFile } from './read-job-file';

const SHEET = [
  ['Offene Stellen, Stand Januar'],
  [],
  ['Kennziffer', 'Stellenbezeichnung', 'Beschreibung', 'PLZ', 'Ort', 'Vergütung'],
  [
    '17',
    'Bäcker (m/w/d)',
    'Du backst Brot; auch "süße" Teile.\nStart ist um 4 Uhr.',
    '4109',
    'Leipzig',
    '16,50 €',
  ],
  ['', '', ''],
  ['18', 'Verkäufer', 'Du bedienst unsere Kunden.', '80331', 'München', '15 €'],
  ['Stand: 4. Januar'],
];
const csv = (delimiter) => Papa.unparse(SHEET, { delimiter });
const read = (text) => readJobFile(Buffer.from(text));
const firstJob = ({ columns, rows }) =>
  Object.fromEntries(columns.map((column, at) => [column, rows[0].cells[at]]));

it.each([
  ['commas', Buffer.from(csv(','))],
  ['a byte order mark', Buffer.from(`\ufeff${csv(';')}`)],
  ['Windows-1252', windows1252fromString(csv(';'))],
  ['tabs in UTF-16', Buffer.from(`\ufeff${csv('\t')}`, 'utf16le')],
  ['a million empty rows', Buffer.from(csv(';') + '\r\n;;;;;'.repeat(1_000_000))],
  ['UTF-8 with a damaged character', Buffer.from(`\ufffd${csv(';')}`)],
  ["Excel's second sheet", readFileSync('domain/uploads/testing/jobs.xlsx')],
])('finds the same table under its title in %s', async (_, bytes) => {
  expect(await readJobFile(bytes)).toEqual({
    headers: SHEET[2],
    columns: ['reference', 'title', 'description', 'postcode', 'town', 'pay'],
    rows: [
      { number: 4, cells: SHEET[3] },
      { number: 6, cells: SHEET[5] },
    ],
  });
});

it('knows English headers, and takes neither a row count nor a contact for something else', async () => {
  const { columns } = await read(
    'No.,Name,JOB TITLE,Job description,Zip code,Salary (gross)\n1,Ann,Cook,You cook.,10115,15',
  );
  expect(columns).toEqual([null, null, 'title', 'description', 'postcode', 'pay']);
});

it('uses no column that is meant for the firm alone', async () => {
  const { columns } = await read(
    'Titel (intern);Titel;Interne Beschreibung;Gehaltsband_intern;Lohnkosten;Tätigkeitsort\na;b;c;d;e;f',
  );
  expect(columns).toEqual([null, 'title', null, null, null, 'town']);
});

it('keeps the order of words in HTML that a feed has not escaped', async () => {
  const html = '<p>Du kochst <b>keine</b> Fertigware &amp; backst.</p><ul><li>Brot</li></ul><p>Ende</p>';
  for (const written of [
    html,
    `<![CDATA[${html}]]>`,
    html.replaceAll('&', '&amp;').replaceAll('<', '&lt;'),
  ]) {
    const feed = await read(
      `<source><job><title>Koch</title><description>${written}</description></job></source>`,
    );
    expect(firstJob(feed).description).toBe(html);
  }
});

it("reads Personio's and Indeed's XML", async () => {
  const personio = await read(`<?xml version="1.0"?><workzag-jobs><position><id>007</id><office>Köln</office>
    <name>Koch &amp; Bäcker</name><jobDescriptions><jobDescription><name>Aufgaben</name>
    <value><![CDATA[<p>Kochen</p>]]></value></jobDescription></jobDescriptions>
    <salaryInformation><min>15.00</min><max>16.50</max><currencyCode>EUR</currencyCode><type>hourly</type></salaryInformation>
    <employmentType>permanent</employmentType><schedule>part-time</schedule></position></workzag-jobs>`);
  expect(firstJob(personio)).toEqual({
    reference: '007',
    town: 'Köln',
    title: 'Koch & Bäcker',
    description: '<h3>Aufgaben</h3><p>Kochen</p>',
    contract: 'permanent',
    hours: 'part-time',
    pay: '15–16.50 EUR / h',
  });

  const indeed = await read(`<source><publisher>X</publisher><job><title><![CDATA[Koch]]></title>
    <referencenumber>A1</referencenumber><postalcode>01067</postalcode><salary>15 €</salary></job></source>`);
  expect(firstJob(indeed)).toEqual({ title: 'Koch', reference: 'A1', postcode: '01067', pay: '15 €' });
});

it.each([
  ['noJobs', Buffer.from('')],
  ['noJobs', Buffer.from('Titel;Ort\n;\n')],
  ['unreadable', Buffer.from('<source><job><title>Cut off')],
  ['unreadable', Buffer.from('%PDF-1.7\nabc')],
  ['unreadable', zipSync({ 'word/document.xml': Buffer.from('<w/>') })],
  ['oldExcel', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['tooManyJobs', Buffer.from(`Titel;Ort${'\nKoch;Köln'.repeat(1001)}`)],
  ['tooLarge', Buffer.alloc(11_000_000)],
  ['tooLarge', zipSync({ 'xl/worksheets/sheet1.xml': Buffer.alloc(32_000_000) }, { level: 1 })],
])('refuses file %# as %s', async (problem, bytes) => expect(await readJobFile(bytes)).toBe(problem));
