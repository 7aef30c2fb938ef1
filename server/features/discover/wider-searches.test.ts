import { expect, test } from 'vitest';
import { LEIPZIG, newEmployer, newSeeker, northOf, postJob } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

test('a wider search is the smallest that gives cards, and gives as many as it says', async () => {
  const employer = await newEmployer(server);
  const seeker = await newSeeker(server, { jobType: 'flexible', radiusKm: 15 });
  expect(await seeker.items('/me/wider-searches')).toEqual([]);

  await postJob(employer, { jobType: 'flexible', requiredSkills: ['welding'], ...northOf(LEIPZIG, 20) });
  for (const km of [60, 90]) await postJob(employer, { jobType: 'flexible', ...northOf(LEIPZIG, km) });
  await postJob(employer, { jobType: 'permanent', ...northOf(LEIPZIG, 3) });
  const searches = await seeker.items('/me/wider-searches');
  expect(searches).toEqual([
    { radiusKm: 15, jobType: 'both', jobs: 1 },
    { radiusKm: 100, jobType: 'flexible', jobs: 2 },
  ]);
  for (const { jobs, ...wider } of searches) {
    await seeker.ok('PATCH /me/profile', wider);
    expect(await seeker.items('/jobs/suggested')).toHaveLength(jobs);
  }
});
