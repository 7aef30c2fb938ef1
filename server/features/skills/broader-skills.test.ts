import { beforeEach, expect, test } from 'vitest';
import { applyTo, LEIPZIG, newEmployer, newSeeker, postJob } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { followImplications } from './broader-skills';

const server = testServer();
const OFFICE_CLEANER = { skills: ['commercial-cleaning'], areas: ['service'] };
let employer;
let job;

beforeEach(async () => {
  await server.rows(`update jobs set status = 'closed'`);
  employer = await newEmployer(server);
  job = await postJob(employer, { area: 'service', requiredSkills: ['cleaning'], ...LEIPZIG });
});

const withAllSkills = () => employer.items(`/jobs/${job.id}/applicants?skills=all_required`);

test('a narrower skill counts for the score, the card and the applicants, and adds no chip', async () => {
  const seeker = await newSeeker(server, OFFICE_CLEANER);
  expect(seeker.profile.skills).toEqual(['commercial-cleaning']);
  const fit = { score: 100, matchedSkills: ['cleaning'], missingSkills: [] };
  expect(await seeker.items('/jobs/suggested')).toMatchObject([fit]);
  expect(await seeker.ok(`GET /jobs/${job.id}/detail`)).toMatchObject(fit);
  await applyTo(seeker, job);
  expect(await withAllSkills()).toMatchObject([{ skills: ['commercial-cleaning'] }]);
});

test('a broader skill does not count for a narrower one', async () => {
  await employer.ok(`PATCH /jobs/${job.id}`, { requiredSkills: ['commercial-cleaning'] });
  const seeker = await newSeeker(server, { ...OFFICE_CLEANER, skills: ['cleaning'] });
  expect(await seeker.items('/jobs/suggested')).toEqual([]);
});

test('an opportunity counts the jobs of the broader skills too', async () => {
  await postJob(employer, { area: 'service', requiredSkills: ['commercial-cleaning'] });
  const seeker = await newSeeker(server, { areas: ['service'] });
  expect((await seeker.ok('GET /me/opportunities')).skills).toEqual([
    { skillId: 'commercial-cleaning', jobs: 2 },
    { skillId: 'cleaning', jobs: 1 },
  ]);
});

test('profiles and applications that were stored before an implication follow it', async () => {
  const [seeker, applicant] = [
    await newSeeker(server, OFFICE_CLEANER),
    await newSeeker(server, OFFICE_CLEANER),
  ];
  const ownCode = [[server.ctx.skillCodes.get('commercial-cleaning')]];
  await server.rows(`update skill_closures set codes = $1 where skill_id = 'commercial-cleaning'`, ownCode);
  await server.rows(
    `update seeker_profiles set skill_codes = $1 where skills = '{commercial-cleaning}'`,
    ownCode,
  );
  await applyTo(applicant, job);
  expect([await seeker.items('/jobs/suggested'), await withAllSkills()]).toEqual([[], []]);

  await followImplications(server.ctx.db);
  expect(await seeker.items('/jobs/suggested')).toMatchObject([{ id: job.id }]);
  expect(await withAllSkills()).toHaveLength(1);
});
