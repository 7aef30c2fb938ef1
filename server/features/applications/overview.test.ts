import { expect, test } from 'vitest';
import { PAGE_SIZE } from '@/domain/limits';
import { applyTo, newApplication, newEmployer, newSeeker, postJob } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

test('the jobs that wait are found beyond the first page of jobs, the most urgent first', async () => {
  const { seeker, employer, job: seen, applicationId } = await newApplication(server);
  const applicationIds = [applicationId, await applyTo(await newSeeker(server), seen)];
  await employer.ok(`POST /jobs/${seen.id}/applicants/seen`, { applicationIds });
  const unseen = await postJob(employer);
  await applyTo(seeker, unseen);
  for (let count = 0; count < PAGE_SIZE; count++) await postJob(employer, { status: 'draft' });

  expect(await employer.ok('GET /me/waiting-jobs')).toMatchObject({
    newApplicants: 1,
    items: [
      { id: unseen.id, newApplicants: 1, waitingApplicants: 1 },
      { id: seen.id, newApplicants: 0, waitingApplicants: 2 },
    ],
  });
  expect(await (await newEmployer(server)).ok('GET /me/waiting-jobs')).toEqual({
    items: [],
    newApplicants: 0,
  });
});

test("a job's totals count whom its lists show", async () => {
  const { employer, job } = await newApplication(server);
  for (const verb of ['accept', 'accept', 'decline', 'withdraw', 'block']) {
    const seeker = await newSeeker(server);
    const id = await applyTo(seeker, job);
    if (verb === 'block') await employer.ok('POST /blocks', { targetUserId: seeker.id });
    else await (verb === 'withdraw' ? seeker : employer).ok(`POST /applications/${id}/${verb}`);
  }
  expect(await employer.ok(`GET /jobs/${job.id}/applicants/totals`)).toEqual({
    pending: 1,
    matched: 2,
    declined: 1,
  });
});

test('the applicants of all jobs page from the longest waiting on, and only own ones can be answered', async () => {
  const [employer, seeker, stranger] = [
    await newEmployer(server),
    await newSeeker(server),
    await newApplication(server),
  ];
  const ids = [];
  for (let count = 0; count < PAGE_SIZE + 2; count++) {
    ids.push(await applyTo(seeker, await postJob(employer, { title: `Job ${count}` })));
    server.advance({ seconds: 2 });
  }
  const first = await employer.ok('GET /applicants?status=pending');
  const rest = await employer.items(`/applicants?status=pending&cursor=${first.nextCursor}`);
  expect([...first.items, ...rest].map(({ id }) => id)).toEqual(ids);
  expect(first.items[0].job).toMatchObject({ title: 'Job 0' });

  const applicationIds = [ids[0], ids[1], stranger.applicationId];
  await employer.ok('POST /applicants/seen', { applicationIds });
  expect((await employer.ok('POST /applicants/decline', { applicationIds })).items).toHaveLength(2);
  await employer.ok(`DELETE /jobs/${rest[0].jobId}`);
  expect(await employer.ok('GET /applicants/totals')).toEqual({ pending: PAGE_SIZE - 1, declined: 2 });
  expect(await stranger.seeker.items('/applications')).toMatchObject([{ status: 'pending', seenAt: null }]);
});
