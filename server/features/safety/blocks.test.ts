import { expect, test } from 'vitest';
import {
  applyTo,
  newApplication,
  newEmployer,
  newMatch,
  newSeeker,
  postJob,
  say,
  swipe,
} from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

const suggestedIds = async (seeker) => (await seeker.items('/jobs/suggested')).map(({ id }) => id);

test.each([
  ['seeker', 'employer', 'Auenlager GmbH', 'withdrawn'],
  ['employer', 'seeker', 'Mira', 'declined'],
])(
  'the %s who blocks the %s ends all between them, and is not given away',
  async (role, otherRole, name, status) => {
    const match = await newMatch(server);
    const { seeker, employer, conversationId, [role]: blocker, [otherRole]: blocked } = match;
    const pendingId = await applyTo(seeker, await postJob(employer));
    const openJob = await postJob(employer);
    const socket = await blocked.connect();

    const block = await blocker.ok('POST /blocks', { conversationId });
    expect(await blocker.items('/blocks')).toEqual([{ ...block, name }]);
    expect(await blocker.ok('POST /blocks', { targetUserId: blocked.id })).toEqual(block);

    expect(await say(blocked, conversationId, 'Hello?')).toMatchObject({
      error: { code: 'conversation_ended' },
    });
    expect(await employer.call(`GET /seekers/${seeker.id}`)).toMatchObject({ status: 403 });
    expect(await suggestedIds(seeker)).not.toContain(openJob.id);
    expect(await swipe(seeker, openJob, 'right')).toMatchObject({ code: 'job_not_open' });

    expect(await blocked.items('/blocks')).toEqual([]);
    await expect.poll(() => socket.received('conversation:ended')).toEqual([{ conversationId }]);
    expect(socket.received('application:update')).toMatchObject([
      { id: pendingId, status, declineReason: null },
    ]);
    expect(socket.received('data:stale')).toEqual([]);

    await blocker.ok(`DELETE /blocks/${block.id}`);
    expect(await suggestedIds(seeker)).toContain(openJob.id);
    expect(await seeker.ok(`GET /conversations/${conversationId}`)).toMatchObject({ active: false });
  },
);

test('a seeker can block a company from its job, for themselves alone', async () => {
  const [seeker, bystander] = [await newSeeker(server), await newSeeker(server)];
  const job = await postJob(await newEmployer(server));
  const block = await seeker.ok('POST /blocks', { jobId: job.id });
  expect(await seeker.ok('POST /blocks', { jobId: job.id })).toEqual(block);
  expect(await suggestedIds(seeker)).not.toContain(job.id);
  expect(await suggestedIds(bystander)).toContain(job.id);
});

test("a blocked applicant leaves the list, and lifting one's own block leaves the other side's", async () => {
  const { seeker, employer, job } = await newApplication(server);
  const bystanderApplication = await applyTo(await newSeeker(server), job);
  await employer.ok('POST /blocks', { targetUserId: seeker.id });
  expect(await employer.items(`/jobs/${job.id}/applicants`)).toMatchObject([
    { id: bystanderApplication, status: 'pending' },
  ]);

  const own = await seeker.ok('POST /blocks', { jobId: job.id });
  await seeker.ok(`DELETE /blocks/${own.id}`);
  expect(await swipe(seeker, await postJob(employer), 'right')).toMatchObject({ status: 403 });
});

test('no application or match slips past a block that it races', async () => {
  for (let round = 0; round < 4; round++) {
    const { seeker, employer, job, applicationId } = await newApplication(server);
    const nextJob = await postJob(employer);
    await Promise.all([
      round % 2
        ? seeker.ok('POST /blocks', { jobId: job.id })
        : employer.ok('POST /blocks', { targetUserId: seeker.id }),
      swipe(seeker, nextJob, 'right'),
      employer.call(`POST /applications/${applicationId}/accept`),
    ]);
    expect(await employer.call(`GET /seekers/${seeker.id}`)).toMatchObject({ status: 403 });
  }
});
