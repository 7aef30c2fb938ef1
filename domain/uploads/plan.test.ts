import { expect, it } from 'vitest';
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
