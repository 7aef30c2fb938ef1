import { expect, test } from 'vitest';
import { newEmployer, newSeeker, postJob, swipe } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

async function newSavedJob() {
  const [seeker, employer] = await Promise.all([newSeeker(server), newEmployer(server)]);
  const job = await postJob(employer);
  const card = async (viewer = seeker) =>
    (await viewer.items('/jobs/suggested')).find(({ id }) => id === job.id);
  const cardBefore = await card();
  await seeker.ok(`PUT /saved-jobs/${job.id}`);
  return { seeker, employer, job, card, cardBefore, saved: () => seeker.items('/saved-jobs') };
}

test("a saved job moves from this seeker's deck to their list and back, however often that is sent", async () => {
  const { seeker, job, card, cardBefore, saved } = await newSavedJob();
  await seeker.ok(`PUT /saved-jobs/${job.id}`);
  expect([await card(), await saved()]).toEqual([undefined, [{ ...cardBefore, closed: false }]]);

  const other = await newSeeker(server);
  await other.ok(`DELETE /saved-jobs/${job.id}`);
  expect([await card(other), await other.items('/saved-jobs')]).toEqual([cardBefore, []]);
  expect(await saved()).toHaveLength(1);

  for (let round = 0; round < 2; round++) await seeker.ok(`DELETE /saved-jobs/${job.id}`);
  expect([await card(), await saved()]).toEqual([cardBefore, []]);
});

test('the employer learns nothing', async () => {
  const { seeker, employer, job } = await newSavedJob();
  expect(await employer.ok(`GET /jobs/${job.id}`)).toEqual(job);
  expect(await employer.items(`/jobs/${job.id}/applicants`)).toEqual([]);
  expect(await employer.call(`GET /seekers/${seeker.id}`)).toMatchObject({ status: 403 });
  expect(server.push.sent.filter(({ userId }) => userId === employer.id)).toEqual([]);
});

test.each(['left', 'right'])('a swipe to the %s takes it off the list', async (direction) => {
  const { seeker, job, saved } = await newSavedJob();
  await swipe(seeker, job, direction);
  expect(await saved()).toEqual([]);
});

test('a late repeat does not list a job that the seeker has applied to', async () => {
  const { seeker, job, saved } = await newSavedJob();
  await swipe(seeker, job, 'right');
  await seeker.ok(`PUT /saved-jobs/${job.id}`);
  expect(await saved()).toEqual([]);
});

test('a closed job stays on the list and says so, until it is deleted', async () => {
  const { employer, job, saved } = await newSavedJob();
  await employer.ok(`PATCH /jobs/${job.id}`, { status: 'closed' });
  expect(await saved()).toMatchObject([{ id: job.id, closed: true }]);
  await employer.ok(`DELETE /jobs/${job.id}`);
  expect(await saved()).toEqual([]);
});

test('a job is neither listed nor saved while it is paused or blocked', async () => {
  const { seeker, employer, job, saved } = await newSavedJob();
  await employer.ok(`PATCH /jobs/${job.id}`, { status: 'draft' });
  expect(await saved()).toEqual([]);
  expect(await seeker.call(`PUT /saved-jobs/${job.id}`)).toMatchObject({ status: 403, code: 'job_not_open' });

  await employer.ok(`PATCH /jobs/${job.id}`, { status: 'open' });
  expect(await saved()).toHaveLength(1);
  await seeker.ok('POST /blocks', { jobId: job.id });
  expect(await saved()).toEqual([]);
});
