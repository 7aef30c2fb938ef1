import { describe, expect, test } from 'vitest';
import { aJob, newEmployer, northOf, postJob } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { setOpenJobLimit } from './open-limits';

const server = testServer();
const TITLE = 'Verkäufer im Außendienst';
const SAME = { status: 409, code: 'too_many_same_jobs' };
const FULL = { status: 409, code: 'too_many_open_jobs' };

const post = (employer, fields) => employer.call('POST /jobs', aJob({ title: TITLE, ...fields }));
const change = (employer, job, fields) => employer.call(`PATCH /jobs/${job.id}`, fields);
const accepted = (answers) => answers.filter(({ status }) => status === 200);

/** Stored past the limits, as an earlier release allowed. */
async function employerWith(count) {
  const employer = await newEmployer(server);
  const job = await postJob(employer, { title: TITLE, clientId: 'first' });
  const columns = `company_id, title, area, job_type, required_skills, nice_skills, required_codes, nice_codes,
    description, place_label, lat, lng, status, created_at`;
  await server.rows(
    `insert into jobs (${columns}) select ${columns} from jobs, generate_series(2, $2) where id = $1`,
    [job.id, count],
  );
  return { employer, job };
}

describe('five open jobs with one title at one place', () => {
  test.each([
    TITLE,
    'VERKÄUFER IM AUSSENDIENST',
    ' verkäufer   im außen dienst ',
    'Verkaeufer im Außen-Dienst!',
    'Verka\u0308ufer\u00a0im Außen\u00addienst',
  ])('leave no room for %j', async (title) => {
    const { employer, job } = await employerWith(5);
    expect(await post(employer, { title })).toMatchObject(SAME);
    expect(await post(employer, { title, ...northOf(job, 0.1) })).toMatchObject(SAME);
  });

  test('leave room for another title, place or company, for a draft, and for a retry', async () => {
    const { employer, job } = await employerWith(5);
    for (const fields of [
      { title: 'Verkäufer' },
      northOf(job, 1),
      { status: 'draft' },
      { clientId: 'first' },
    ])
      expect(await post(employer, fields)).toMatchObject({ status: 200 });
    expect(await post(await newEmployer(server))).toMatchObject({ status: 200 });
  });

  test.each([
    ['publishing', { status: 'draft' }, { status: 'open' }],
    ['reopening', { status: 'closed' }, { status: 'open' }],
    ['renaming', { title: 'Packer' }, { title: TITLE }],
    ['moving', { address: 'Dresden' }, { address: null }],
  ])('get no sixth by %s, until one is paused', async (_name, start, joining) => {
    const { employer, job } = await employerWith(5);
    const { body: sixth } = await post(employer, start);
    expect(await change(employer, sixth, joining)).toMatchObject(SAME);
    expect(await employer.ok(`GET /jobs/${sixth.id}`)).toEqual(sixth);

    await change(employer, job, { status: 'draft' });
    expect(await change(employer, sixth, joining)).toMatchObject({ status: 200 });
  });

  test('are all that get through a race', async () => {
    const { employer } = await employerWith(3);
    const drafts = await Promise.all([1, 2, 3, 4, 5, 6].map(() => post(employer, { status: 'draft' })));
    const answers = await Promise.all([
      ...drafts.map(({ body }) => change(employer, body, { status: 'open' })),
      ...drafts.map(() => post(employer)),
    ]);
    expect(accepted(answers)).toHaveLength(2);
  });
});

test('a company has 1,000 open jobs at most, until the operator allows more', async () => {
  const { employer } = await employerWith(999);
  const { body: draft } = await post(employer, { title: 'Cook', status: 'draft' });
  const answers = await Promise.all(['Baker', 'Driver', 'Packer'].map((title) => post(employer, { title })));
  expect(accepted(answers)).toHaveLength(1);
  const refusal = await change(employer, draft, { status: 'open' });
  expect(refusal).toMatchObject(FULL);
  expect(refusal.body.error.message).toContain('1000 open jobs');

  await setOpenJobLimit(server.ctx.db, employer.id, 1001);
  expect(await change(employer, draft, { status: 'open' })).toMatchObject({ status: 200 });
  expect(await post(employer, { title: 'Welder' })).toMatchObject(FULL);
});

test('jobs that were stored past both limits stay open and can be edited', async () => {
  const { employer, job } = await employerWith(1100);
  for (const fields of [
    aJob({ title: TITLE.toLowerCase(), payText: '16 €', address: null }),
    { title: 'Packer' },
  ])
    expect((await change(employer, job, fields)).body).toMatchObject({ ...fields, status: 'open' });
});
