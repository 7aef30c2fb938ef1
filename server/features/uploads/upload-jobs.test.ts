import { expect, test } from 'vitest';
import { aJob, applyTo, newEmployer, newSeeker, postJob } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

const row = (reference, fields = {}) =>
  aJob({ title: `Packer ${reference}`, reference, clientId: reference, ...fields });
const upload = (employer, ...jobs) => employer.ok('POST /uploads/jobs', { jobs });

test('a reference makes one job for each company, however often and however quickly it is sent', async () => {
  const [employer, other] = await Promise.all([newEmployer(server), newEmployer(server)]);
  await postJob(employer);
  await Promise.all([employer, employer, other].map((sender) => upload(sender, row('A'))));
  await upload(employer, row('A', { title: 'Night packer', clientId: 'changed' }));

  expect(await employer.items('/uploads/jobs')).toMatchObject([
    { title: 'Night packer', clientId: 'changed' },
  ]);
  expect(await other.items('/uploads/jobs')).toMatchObject([{ title: 'Packer A' }]);
});

test('an update keeps applicants, a pause and the web switch; a closed or deleted job comes back', async () => {
  const employer = await newEmployer(server);
  await upload(employer, row('A', { isPublic: false }));
  const [job] = await employer.items('/jobs');
  await applyTo(await newSeeker(server), job);

  await employer.ok(`PATCH /jobs/${job.id}`, { status: 'draft' });
  await upload(employer, row('A', { isPublic: true, payText: '16 €' }));
  expect(await employer.items('/jobs')).toMatchObject([
    { id: job.id, status: 'draft', isPublic: false, payText: '16 €', waitingApplicants: 1 },
  ]);

  await employer.ok('POST /uploads/close', { references: ['A'] });
  await upload(employer, row('A'));
  expect(await employer.items('/jobs')).toMatchObject([{ id: job.id, status: 'open', waitingApplicants: 0 }]);

  await employer.ok(`DELETE /jobs/${job.id}`);
  await upload(employer, row('A'));
  expect(await employer.items('/jobs')).toMatchObject([
    { id: expect.not.stringMatching(job.id), status: 'open' },
  ]);
});

test('a refused job is named, and the rest of its batch is saved', async () => {
  const employer = await newEmployer(server);
  const { refused } = await upload(
    employer,
    row('A', { address: 'Xyzzyqq' }),
    row('B', { address: '4109 Leipzig' }),
  );
  expect(refused).toMatchObject([{ reference: 'A', error: { code: 'place_not_found' } }]);
  expect(await employer.items('/jobs')).toMatchObject([{ reference: 'B', placeLabel: '04109 Leipzig' }]);
});

test("another company's job cannot be closed", async () => {
  const [employer, stranger] = await Promise.all([newEmployer(server), newEmployer(server)]);
  await upload(employer, row('A'));
  await stranger.ok('POST /uploads/close', { references: ['A'] });
  expect(await employer.items('/jobs')).toMatchObject([{ status: 'open' }]);
});
