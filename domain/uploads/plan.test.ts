import { describe, expect, it } from 'vitest';
import { recogniser } from '@/domain/recogniser/recogniser';
import { planUpload, review } from './plan';
import { readJobFile } from './read-job-file';
import { readRows } from './read-rows';

const TEXT = 'Du kochst für unsere Gäste in der Küche.';
const rowsOf = async (...lines) =>
  [...readRows(await readJobFile(Buffer.from(lines.join('\n'))), recogniser)].map(review);
const stored = ({ job }, more = {}) => ({
  reference: job.reference,
  clientId: job.clientId,
  status: 'open',
  ...more,
});

it('fills a job from its columns, and leaves contact details out', async () => {
  const [row] = await rowsOf(
    'Titel;Beschreibung;PLZ;Stundenlohn;Arbeitszeit;Anstellungsart;Fähigkeiten',
    `Lagerhelfer;"Du hilfst in unserem Lager mit.\n\nRuf an: 0341 1234567";4103;15;Nachtschicht;Minijob;Verpacken`,
    `Koch;${TEXT};80331`,
  );
  expect(row.checked.valid).toMatchObject({
    title: 'Lagerhelfer',
    description: 'Du hilfst in unserem Lager mit.',
    address: '04103',
    area: 'logistics',
    jobType: 'flexible',
    payText: 'Stundenlohn: 15',
    workloads: ['mini_job'],
    times: ['night'],
    requiredSkills: ['packing'],
  });
  expect(row.leftOut.join()).toContain('0341 1234567');
});

it.each([
  ['Stundenlohn', 13.9 * 1.1, { payText: 'Stundenlohn: 15.29' }],
  ['Gehalt', '2.500', { payText: 'Gehalt: 2.500' }],
  ...['-', 'k.A.', 'n/a', 'NULL', '#NV', '#DIV/0!', '0,00 €'].map((cell) => [
    'Gehalt',
    cell,
    { payText: null },
  ]),
  ['Benefits', '–', { description: TEXT }],
  ['PLZ', '50.667', { address: '50667' }],
  ['Ort', '-', { address: null }],
  ['Ort', 'Köln\u001a', { address: 'Köln' }],
  ['Pensum', 0.6, { hoursText: '60 %', workloads: ['part_time'] }],
  ['Pensum', 100, { hoursText: '100 %', workloads: ['full_time'] }],
  ['Wochenstunden', '38,5', { hoursText: 'Wochenstunden: 38,5', workloads: ['full_time'] }],
  ['Stunden im Monat', 40, { workloads: [] }],
  ['Arbeitszeit', 'TZ', { workloads: ['part_time'] }],
  ['Arbeitszeit', 'FULL_TIME', { hoursText: null, workloads: ['full_time'] }],
  ['Anstellungsart', 'Ausbildung', { workloads: ['apprenticeship'] }],
  ...['Flexibel', 'intern', 'working_student', 'temporaer'].map((cell) => [
    'Job type',
    cell,
    { jobType: 'flexible' },
  ]),
])('reads %s: %j', async (header, cell, fields) => {
  const [row] = await rowsOf(`Titel;Beschreibung;${header}`, `Koch;${TEXT};${cell}`);
  expect(row.checked.valid).toMatchObject(fields);
});

describe('a second upload finds each job again', () => {
  const line = (reference, place, more = '', title = 'Koch') =>
    `${reference};${title};${TEXT}${more};${place}`;
  const [early, late, night] = [' Früh.', ' Spät.', ' Nachts.'].map((shift) => line('', 'Köln', shift));
  const [earlyMore, lateMore] = [' Früh.', ' Spät.'].map((shift) => line('', 'Köln', `${shift} Neu.`));
  const LABELS = { Köln: 'Köln', KOELN: 'Köln', Bonn: 'Bonn', '04109 Leipzig': 'L', '4109 Leipzig': 'L' };
  const places = new Map(Object.entries(LABELS).map(([address, label]) => [address, { items: [{ label }] }]));
  const file = (lines) => rowsOf('Ref;Titel;Beschreibung;Ort', ...lines);

  it.each([
    ['rows of one title and place are sorted', [early, late], [late, early], ['unchanged', 'unchanged'], []],
    ['the first of them is gone', [early, late], [late], ['unchanged'], [0]],
    ['another comes before them', [early], [night, early], ['create', 'unchanged'], []],
    ['one of them moves up and changes', [early, late], [night, early], ['update 1', 'unchanged'], []],
    ['they are sorted and both change', [early, late], [lateMore, earlyMore], ['update 1', 'update 0'], []],
    ['one is gone and the other changes', [early, late], [lateMore], ['update 1'], [0]],
    ['another comes before one that changes', [early], [night, earlyMore], ['create', 'update 0'], []],
    [
      'a job loses a place',
      [line('R', 'Bonn'), line('R', 'Köln')],
      [line('R', 'Köln', '!')],
      ['update 1'],
      [0],
    ],
    [
      'a job gains a place',
      [line('R', 'Köln')],
      [line('R', 'Bonn', '!'), line('R', 'Köln', '!')],
      ['create', 'update 0'],
      [],
    ],
    ['a job gets a reference', [line('', 'Köln')], [line('R', 'Köln')], ['update 0'], []],
    ['a job moves', [line('R', 'Köln')], [line('R', 'Bonn')], ['update 0'], []],
    [
      'Excel drops zeros',
      [line('007', 'Bonn'), line('', '04109 Leipzig')],
      [line('7', 'Bonn'), line('', '4109 Leipzig')],
      ['update 0', 'update 1'],
      [],
    ],
    ['its spelling changes', [line('', 'Köln')], [line('', 'KOELN', '', 'koch')], ['update 0'], []],
    ['another has a similar reference', [line('1-11', 'Köln')], [line('11-1', 'Köln')], ['create'], [0]],
  ])('when %s', async (_, before, after, steps, gone) => {
    const jobs = planUpload(await file(before), [], places).rows.map(({ send, placeLabel }) => ({
      ...send,
      placeLabel,
    }));
    const plan = planUpload(await file(after), jobs, places);
    const overwritten = (send) => [...jobs.keys()].filter((at) => jobs[at].reference === send?.reference);

    expect(plan.rows.map(({ step, send }) => [step, ...overwritten(send)].join(' '))).toEqual(steps);
    expect(plan.gone).toEqual(gone.map((at) => jobs[at]));
  });

  it('when its columns have moved', async () => {
    const [first] = await rowsOf('Titel;Beschreibung;Ort', `Koch;${TEXT};Köln`);
    const rows = await rowsOf('Ort;Titel;Beschreibung', `Köln;Koch;${TEXT}`);
    expect(planUpload(rows, [stored(first)], places).rows).toMatchObject([{ step: 'unchanged' }]);
  });
});

it.each([
  ['a quotation mark that is not closed', `A;Koch;"${TEXT}`],
  ['a quoted name at the start of a cell', `A;Koch;"Zum Löwen" sucht dich. ${TEXT}`],
  ['a delimiter in its text', `A;Koch;${TEXT} Du backst; du planst.`],
])('sends no row with %s, and offers to close no job', async (_, broken) => {
  const rows = await rowsOf(
    'Ref;Titel;Beschreibung',
    `C;Koch;"Das "Lamm" sucht. ${TEXT}"`,
    broken,
    `B;Koch;${TEXT}`,
  );
  const plan = planUpload(rows, [{ reference: 'B', status: 'open' }], new Map());
  expect(plan.rows.slice(0, 2)).toMatchObject([
    { step: 'create' },
    { number: 3, problem: { isBroken: true } },
  ]);
  expect(plan.gone).toEqual([]);
});

it('knows a row without a reference again, wherever it stands', async () => {
  const lines = [`Koch;${TEXT};Köln`, `Koch;${TEXT};Bonn`];
  const first = await rowsOf('Titel;Beschreibung;Ort', ...lines);
  const second = await rowsOf('Titel;Beschreibung;Ort', ...lines.reverse());
  expect(
    planUpload(
      second,
      first.map((row) => stored(row)),
      new Map(),
    ),
  ).toMatchObject({
    rows: [{ step: 'unchanged' }, { step: 'unchanged' }],
    gone: [],
  });
});

it('tells new, changed, closed and missing jobs apart, and sends no closed one unasked', async () => {
  const rows = await rowsOf(
    'Ref;Titel;Beschreibung',
    ...['A', 'B', 'C'].map((name) => `${name};Koch ${name};${TEXT}`),
  );
  const missing = { reference: 'D', status: 'open' };
  const plan = planUpload(
    rows,
    [stored(rows[1], { clientId: 'older' }), stored(rows[2], { status: 'closed' }), missing],
    new Map(),
  );
  expect(plan.rows.map(({ step, send }) => [step, Boolean(send)])).toEqual([
    ['create', true],
    ['update', true],
    ['reopen', false],
  ]);
  expect(plan.gone).toEqual([missing]);
});

it('says why a row cannot be used', async () => {
  const rows = await rowsOf(
    'Ref;Titel;Beschreibung;Ort',
    `A;Koch;${TEXT};Zentrale`,
    `A;Koch;${TEXT};Zentrale`,
    'B;Koch;;',
    ...[...'CDEFGH'].map((name) => `${name};Koch;${TEXT};`),
  );
  const plan = planUpload(rows, [], new Map([['Zentrale', { items: [] }]]));
  expect(plan.rows.flatMap(({ number, problem }) => (problem ? { number, ...problem } : []))).toEqual([
    { number: 2, field: 'address', problem: 'place_not_found' },
    { number: 3, sameAsRow: 2 },
    { number: 4, field: 'description', problem: 'required' },
    { number: 10, code: 'too_many_same_jobs' },
  ]);
});
