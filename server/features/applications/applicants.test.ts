import { beforeAll, describe, expect, test } from 'vitest';
import { pushKindsTo } from '@/server/testing/events';
import {
  aProfile,
  applyTo,
  LEIPZIG,
  newApplication,
  newEmployer,
  newMatch,
  newSeeker,
  northOf,
  postJob,
} from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

describe('sixty applicants', () => {
  const BEST_FIT_FIRST = [
    ['forklift', 'order-picking', 'packing'],
    ['forklift', 'order-picking'],
    ['forklift', 'packing'],
    ['forklift'],
  ];
  const fitRank = ({ skills }) => BEST_FIT_FIRST.map(String).indexOf(String(skills));
  let employer;
  let job;

  async function pages(query, cursor?) {
    const page = await employer.ok(
      `GET /jobs/${job.id}/applicants?${query}${cursor ? `&cursor=${cursor}` : ''}`,
    );
    return [page.items, ...(page.nextCursor ? await pages(query, page.nextCursor) : [])];
  }

  beforeAll(async () => {
    employer = await newEmployer(server);
    job = await postJob(employer, { ...LEIPZIG, niceSkills: ['packing'] });
    const profiles = Array.from({ length: 60 }, (_, index) => ({
      skills: BEST_FIT_FIRST[index % 4],
      ...northOf(LEIPZIG, (index % 7) * 3),
    }));
    await Promise.all(profiles.map(async (profile) => applyTo(await newSeeker(server, profile), job)));
  });

  test.each([
    ['fit', (a, b) => fitRank(a) - fitRank(b) || a.distanceKm - b.distanceKm],
    ['distance', (a, b) => a.distanceKm - b.distanceKm],
    ['date', (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)],
  ])('are sorted by %s, each once across the pages', async (sort, compare) => {
    const paged = await pages(`sort=${sort}`);
    const all = paged.flat();
    expect(paged.map((page) => page.length)).toEqual([50, 10]);
    expect(new Set(all.map(({ id }) => id)).size).toBe(60);
    expect(all).toEqual(all.toSorted(compare));
  });

  test('are filtered to those with all required skills', async () => {
    const [page] = await pages('skills=all_required');
    expect(page.map(fitRank)).toEqual([...Array(15).fill(0), ...Array(15).fill(1)]);
  });

  test('are filtered by status, and declining on the first page skips nobody on the second', async () => {
    const [, second] = await pages('status=pending');
    const { items, nextCursor } = await employer.ok(`GET /jobs/${job.id}/applicants?status=pending`);
    const applicationIds = items.slice(30).map(({ id }) => id);
    await employer.ok(`POST /jobs/${job.id}/applicants/decline`, { applicationIds });

    expect(await pages('status=pending', nextCursor)).toEqual([second]);
    expect((await pages('status=pending')).flat()).toHaveLength(40);
    const [declined] = await pages('status=declined');
    expect(declined.map(({ id }) => id).sort()).toEqual(applicationIds.sort());
    expect((await pages('sort=fit')).flat()).toHaveLength(60);
  });
});

test("the order by fit follows a change to the seeker's or the job's skills", async () => {
  const { seeker, employer, job } = await newApplication(server, { profile: { skills: ['forklift'] } });
  await employer.ok(`PATCH /jobs/${job.id}`, { niceSkills: ['packing'] });
  await applyTo(await newSeeker(server, { firstName: 'Jan', skills: ['forklift', 'packing'] }), job);
  const names = async () =>
    (await employer.items(`/jobs/${job.id}/applicants`)).map(({ firstName }) => firstName);
  expect(await names()).toEqual(['Jan', 'Mira']);

  await seeker.ok('PUT /me/profile', aProfile({ skills: ['forklift', 'order-picking'] }));
  expect(await names()).toEqual(['Mira', 'Jan']);

  await employer.ok(`PATCH /jobs/${job.id}`, { requiredSkills: ['packing'], niceSkills: [] });
  expect(await names()).toEqual(['Jan', 'Mira']);
});

test("declining several tells each once, with the reason, and spares the matched and other employers' applicants", async () => {
  const { seeker: matched, employer, job, applicationId } = await newMatch(server);
  const foreign = await newApplication(server);
  const waiting = await Promise.all([newSeeker(server), newSeeker(server)]);
  const waitingIds = await Promise.all(waiting.map((seeker) => applyTo(seeker, job)));
  const applicationIds = [...waitingIds, applicationId, foreign.applicationId];

  for (const reason of ['position_filled', 'too_far']) {
    const { items } = await employer.ok(`POST /jobs/${job.id}/applicants/decline`, {
      applicationIds,
      reason,
    });
    expect(items.map(({ id }) => id).sort()).toEqual(waitingIds.sort());
  }

  for (const seeker of waiting) {
    expect(await seeker.items('/applications')).toMatchObject([
      { status: 'declined', declineReason: 'position_filled' },
    ]);
    expect(pushKindsTo(server, seeker)).toEqual(['decline']);
  }
  expect(await matched.items('/applications')).toMatchObject([{ status: 'matched' }]);
  expect(await foreign.seeker.items('/applications')).toMatchObject([{ status: 'pending' }]);
});
