import { describe, expect, test } from 'vitest';
import { pushesTo } from '@/server/testing/events';
import { newEmployer, newSeeker, postJob, swipe } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

async function newCard() {
  const [seeker, employer] = await Promise.all([newSeeker(server), newEmployer(server)]);
  const job = await postJob(employer);
  return {
    seeker,
    employer,
    job,
    isSuggested: async () => (await seeker.items('/jobs/suggested')).some(({ id }) => id === job.id),
    applicants: () => employer.items(`/jobs/${job.id}/applicants`),
    close: () => employer.ok(`PATCH /jobs/${job.id}`, { status: 'closed' }),
    undo: (swipeClientId) => seeker.ok('POST /swipes/undo', { swipeClientId }),
  };
}

describe('a right swipe', () => {
  test('makes a pending application and hides the job for good', async () => {
    const { seeker, job, isSuggested, applicants } = await newCard();
    const { body } = await swipe(seeker, job, 'right');
    expect(await applicants()).toMatchObject([
      { id: body.applicationId, seekerId: seeker.id, status: 'pending' },
    ]);

    await seeker.ok(`POST /applications/${body.applicationId}/withdraw`);
    server.advance({ days: 31 });
    expect(await isSuggested()).toBe(false);
  });

  test('makes one application of replays and of a second device, all at once', async () => {
    const { seeker, job, applicants } = await newCard();
    const answers = await Promise.all(
      ['a', 'a', 'a', 'b'].map((clientId) => swipe(seeker, job, 'right', clientId)),
    );

    const [only, ...others] = await applicants();
    expect(others).toEqual([]);
    expect(answers.map(({ body }) => body.applicationId)).toEqual(Array(4).fill(only.id));
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(2);
  });

  test('is refused on a job that has closed, where a left swipe succeeds', async () => {
    const { seeker, job, close } = await newCard();
    await close();
    expect(await swipe(seeker, job, 'right')).toMatchObject({ status: 403, code: 'job_not_open' });
    expect(await swipe(seeker, job, 'left')).toMatchObject({ status: 200 });
    expect(await seeker.items('/applications')).toEqual([]);
  });
});

describe('a duplicate', () => {
  test('gets the first result, though the job has closed or the content differs', async () => {
    const { seeker, employer, job, close } = await newCard();
    const first = await swipe(seeker, job, 'right', 'once');
    await close();
    expect((await swipe(seeker, job, 'right', 'once')).body).toEqual(first.body);
    expect((await swipe(seeker, await postJob(employer), 'left', 'once')).body).toEqual(first.body);
  });

  test("is not another user's swipe with the same clientId", async () => {
    const { seeker, job, applicants } = await newCard();
    const other = await newSeeker(server);
    await swipe(seeker, job, 'right', '1');
    expect((await swipe(other, job, 'right', '1')).body).toMatchObject({ seekerId: other.id });
    expect(await applicants()).toHaveLength(2);
  });
});

describe('a left swipe', () => {
  test('hides the job, and the employer learns nothing', async () => {
    const { seeker, employer, job, isSuggested, applicants } = await newCard();
    expect(await isSuggested()).toBe(true);
    await swipe(seeker, job, 'left');

    expect(await isSuggested()).toBe(false);
    expect(await applicants()).toEqual([]);
    expect(pushesTo(server, employer)).toEqual([]);
    expect(await employer.call(`GET /seekers/${seeker.id}`)).toMatchObject({ status: 403 });
  });

  test('lasts 30 days from its receipt; a replay does not extend them, a new skip does', async () => {
    const { seeker, job, isSuggested } = await newCard();
    await swipe(seeker, job, 'left', 'skip');
    server.advance({ days: 29, hours: 23, minutes: 59 });
    await swipe(seeker, job, 'left', 'skip');
    expect(await isSuggested()).toBe(false);

    server.advance({ minutes: 1 });
    expect(await isSuggested()).toBe(true);
    await swipe(seeker, job, 'left');
    expect(await isSuggested()).toBe(false);
  });

  test('can be undone, and a late replay does not hide the job again', async () => {
    const { seeker, job, isSuggested, undo } = await newCard();
    await swipe(seeker, job, 'left', 'skip');
    await undo('skip');
    await swipe(seeker, job, 'left', 'skip');
    expect(await isSuggested()).toBe(true);
  });

  test("is not undone by the replay of an earlier undo, or by someone else's", async () => {
    const { seeker, job, isSuggested, undo } = await newCard();
    await swipe(seeker, job, 'left', 'first');
    await undo('first');
    await swipe(seeker, job, 'left', 'second');
    await undo('first');
    await (await newCard()).undo('second');
    expect(await isSuggested()).toBe(false);
  });
});

test('undo takes no application back, and succeeds for a skip that never arrived', async () => {
  const { seeker, job, isSuggested, applicants, undo } = await newCard();
  await swipe(seeker, job, 'right', 'apply');
  await undo('apply');
  await undo('never sent');
  expect(await isSuggested()).toBe(false);
  expect(await applicants()).toMatchObject([{ status: 'pending' }]);
});
