import { expect, test } from 'vitest';
import { admin } from '@/server/features/moderation/testing/admin';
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
  expect([await card(), await saved()]).toEqual([
    undefined,
    [{ ...cardBefore, closed: false, paused: false }],
  ]);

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

test.each([
  ['paused', 'PATCH', { status: 'draft' }, true],
  ['closed', 'PATCH', { status: 'closed' }, false],
  ['deleted', 'DELETE', undefined, false],
])('a %s job stays on the list and says so, but cannot be read or saved', async (_, method, body, paused) => {
  const { seeker, employer, job, saved } = await newSavedJob();
  await employer.ok(`${method} /jobs/${job.id}`, body);
  expect(await saved()).toMatchObject([{ id: job.id, closed: true, paused }]);
  expect(await seeker.call(`GET /jobs/${job.id}/detail`)).toMatchObject({ status: 403 });
  expect(await seeker.call(`PUT /saved-jobs/${job.id}`)).toMatchObject({ status: 403, code: 'job_not_open' });
});

test.each(['draft', 'closed'])('edits to a %s job show only once it is open again', async (status) => {
  const { employer, job, cardBefore, saved } = await newSavedJob();
  const edits = { title: 'Not final', payText: '99 € an hour', requiredSkills: ['welding'] };
  await employer.ok(`PATCH /jobs/${job.id}`, { status, ...edits });
  expect(await saved()).toEqual([{ ...cardBefore, closed: true, paused: status === 'draft' }]);

  await employer.ok(`PATCH /jobs/${job.id}`, { status: 'open' });
  expect(await saved()).toMatchObject([{ ...edits, closed: false, paused: false }]);
});

test.each([
  ['a block', ({ seeker, job }) => seeker.ok('POST /blocks', { jobId: job.id })],
  ["its employer's account", ({ employer }) => employer.ok('DELETE /me')],
  ['a suspension', ({ employer }) => admin(server, 'suspend', employer.id, '--reason', 'Scam')],
  [
    'a takedown',
    async ({ job }, deleted) => {
      for (const { id } of [job, deleted]) await admin(server, 'take-down', id, '--reason', 'Scam');
    },
  ],
])('a job leaves the list with %s, even if it was deleted before', async (_, withdraw) => {
  const scene = await newSavedJob();
  const deleted = await postJob(scene.employer);
  await scene.seeker.ok(`PUT /saved-jobs/${deleted.id}`);
  await scene.employer.ok(`DELETE /jobs/${deleted.id}`);
  await withdraw(scene, deleted);
  expect(await scene.saved()).toEqual([]);
});
