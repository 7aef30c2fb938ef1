import { beforeAll, describe, expect, test } from 'vitest';
import { JOB_SORTS } from '@/domain/job-state';
import { applyTo, newApplication, newEmployer, newSeeker, postJob } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

describe('My Jobs', () => {
  let employer;
  const titles = async (query) =>
    (await employer.items(`/jobs?${new URLSearchParams(query)}`)).map(({ title }) => title);

  beforeAll(async () => {
    employer = await newEmployer(server);
    await postJob(employer, { title: 'Küchenhilfe 100%', branch: 'Süd', address: '01067 Dresden' });
    await applyTo(
      await newSeeker(server),
      await postJob(employer, { title: 'Schweißer', reference: 'R-17' }),
    );
    await postJob(employer, { title: 'Änderungsschneider', status: 'draft' });
    await postJob(employer, { title: 'koch', status: 'closed' });
    await employer.ok(`PATCH /jobs/${(await postJob(employer, { title: 'Packer' })).id}`, {
      status: 'draft',
    });
    await postJob(await newEmployer(server), { title: 'Küchenhilfe' });
  });

  test.each([
    ...['küchen', 'KUECHEN', 'KÜCHEN', 'kuchen', ' dresden   hilfe ', 'sued', '01067', '%'].map((search) => [
      search,
      ['Küchenhilfe 100%'],
    ]),
    ['schweisser', ['Schweißer']],
    ['r-17', ['Schweißer']],
    ['küchen leipzig', []],
    ["_'", []],
  ])('a search for %j finds %j', async (search, found) => {
    expect(await titles({ search })).toEqual(found);
  });

  test.each([
    [{ state: 'open' }, ['Schweißer', 'Küchenhilfe 100%']],
    [{ state: 'paused' }, ['Packer']],
    [{ state: 'draft' }, ['Änderungsschneider']],
    [{ state: 'closed' }, ['koch']],
    [{ state: 'open', sort: 'oldest' }, ['Küchenhilfe 100%', 'Schweißer']],
    [{ sort: 'title' }, ['Änderungsschneider', 'koch', 'Küchenhilfe 100%', 'Packer', 'Schweißer']],
    [{ sort: 'waiting' }, ['Schweißer', 'Packer', 'koch', 'Änderungsschneider', 'Küchenhilfe 100%']],
  ])('%j gives %j', async (query, expected) => {
    expect(await titles(query)).toEqual(expected);
  });

  test('each order pages through every job once', async () => {
    const large = await newEmployer(server);
    await Promise.all(Array.from({ length: 53 }, () => postJob(large)));
    for (const sort of JOB_SORTS) {
      const first = await large.ok(`GET /jobs?sort=${sort}`);
      const last = await large.ok(`GET /jobs?sort=${sort}&cursor=${first.nextCursor}`);
      expect(last).toMatchObject({ items: { length: 3 }, nextCursor: null });
      expect(new Set([...first.items, ...last.items].map(({ id }) => id)).size, sort).toBe(53);
    }
  });
});

describe('changing many jobs at once', () => {
  test('pausing keeps their applications, and closing ends them', async () => {
    const { seeker, employer, job } = await newApplication(server);
    const jobIds = [job.id, (await postJob(employer)).id];
    for (const [status, application] of [
      ['draft', 'pending'],
      ['closed', 'closed'],
      ['open', 'closed'],
    ]) {
      expect((await employer.ok('PATCH /jobs', { jobIds, status })).items).toMatchObject([
        { status },
        { status },
      ]);
      expect(await seeker.items('/applications')).toMatchObject([{ status: application }]);
    }
  });

  test('changes none if one is refused', async () => {
    const employer = await newEmployer(server);
    const drafts = await Promise.all(
      [1, 2, 3, 4, 5, 6].map(() => postJob(employer, { title: 'Packer', status: 'draft' })),
    );
    const foreign = await postJob(await newEmployer(server));
    for (const [chosen, code] of [
      [drafts, 'too_many_same_jobs'],
      [[drafts[0], foreign], 'forbidden'],
    ]) {
      const jobIds = chosen.map(({ id }) => id);
      expect(await employer.call('PATCH /jobs', { jobIds, status: 'open' })).toMatchObject({ code });
    }
    expect(await employer.items('/jobs?state=open')).toEqual([]);
  });
});

describe('branches', () => {
  const NORTH = { name: 'Nord', address: 'Hafen 1, 20095 Hamburg' };

  test('a card names its branch, and jobs follow when it is renamed or moves', async () => {
    const employer = await newEmployer(server);
    const [{ id, name, address, lat, lng }] = (await employer.ok('POST /me/company/branches', NORTH))
      .branches;
    const seeker = await newSeeker(server, { lat, lng });
    const elsewhere = await postJob(employer);
    await postJob(employer, { branch: name, address, lat, lng });
    expect(await seeker.items('/jobs/suggested')).toMatchObject([{ branch: 'Nord' }]);

    await employer.ok(`PUT /me/company/branches/${id}`, { name: 'Süd', address: '80331 München' });
    expect(await seeker.items('/jobs/suggested')).toEqual([]);

    expect(await employer.ok(`DELETE /me/company/branches/${id}`)).toMatchObject({ branches: [] });
    expect(await employer.items('/jobs')).toMatchObject([
      { branch: 'Süd', placeLabel: '80331 München' },
      elsewhere,
    ]);
  });

  test('a job that takes another address no longer names its branch', async () => {
    const employer = await newEmployer(server);
    const { id } = await postJob(employer, { branch: NORTH.name, address: NORTH.address });
    const moveTo = (address) => employer.ok(`PATCH /jobs/${id}`, { address });
    expect(await moveTo(NORTH.address)).toMatchObject({ branch: 'Nord' });
    expect(await moveTo('80331 München')).toMatchObject({ branch: null });
  });

  test('moving a branch or the company piles up no more than five jobs of one title', async () => {
    const employer = await newEmployer(server);
    const [{ id }] = (await employer.ok('POST /me/company/branches', NORTH)).branches;
    for (const place of [{}, { branch: NORTH.name, address: NORTH.address }])
      for (let count = 0; count < 3; count++) await postJob(employer, { title: 'Packer', ...place });
    const { name, description, address } = employer.company;
    const changeBranch = (change) => employer.call(`PUT /me/company/branches/${id}`, { ...NORTH, ...change });

    const REFUSED = { code: 'too_many_same_jobs' };
    expect(await changeBranch({ address })).toMatchObject(REFUSED);
    expect(
      await employer.call('PUT /me/company', { name, description, address: NORTH.address }),
    ).toMatchObject(REFUSED);
    expect(await changeBranch({ address: '80331 München' })).toMatchObject({ status: 200 });
  });

  test.each([
    [{ name: ' NORD ' }, { name: 'taken' }],
    [{ name: 'Ruf an: 0171 2345678' }, { name: 'phone_number' }],
    [{ name: 'Ost', address: 'Xyzzyhausen' }, { address: 'place_not_found' }],
  ])('%j is refused', async (fields, problems) => {
    const employer = await newEmployer(server);
    await employer.ok('POST /me/company/branches', NORTH);
    expect(
      (await employer.call('POST /me/company/branches', { ...NORTH, ...fields })).body.error.fields,
    ).toEqual(problems);
    expect((await employer.ok('GET /me')).company.branches).toMatchObject([NORTH]);
  });
});
