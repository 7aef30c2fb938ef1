import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { snapToGrid } from '@/domain/geo';
import { allDelivered } from '@/server/testing/events';
import {
  aCompany,
  aProfile,
  applyTo,
  LEIPZIG,
  newApplication,
  newEmployer,
  newSeeker,
  northOf,
  postJob,
  say,
} from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();
const FACTS = { workloads: ['part_time'], times: ['morning'], start: 'now', experience: 'beginner' };

test('acceptance 7: without an application, an employer is refused a profile as if nobody had its id', async () => {
  const { seeker } = await newApplication(server);
  const { employer: stranger } = await newApplication(server);

  const refused = await stranger.call(`GET /seekers/${seeker.id}`);

  expect(refused).toMatchObject({ status: 403, code: 'forbidden' });
  expect(await stranger.call(`GET /seekers/${randomUUID()}`)).toMatchObject({
    status: 403,
    body: refused.body,
  });
});

test('an application shows the first name, skills, job type, distance, hours, start and experience', async () => {
  const { seeker, employer } = await newApplication(server, { profile: FACTS });
  expect(await employer.ok(`GET /seekers/${seeker.id}`)).toEqual({
    userId: seeker.id,
    firstName: 'Mira',
    skills: seeker.profile.skills,
    jobType: 'both',
    ...FACTS,
    distanceKm: expect.any(Number),
  });
});

test('no answer or event tells an employer the address, position, place, radius or score, and no log does', async () => {
  const employer = await newEmployer(server);
  const job = await postJob(employer);
  await employer.ok('PUT /push-tokens', { token: 'installation', platform: 'web' });
  const told = [];
  const socket = (await employer.connect()).onAny((_name, payload) => told.push(payload));
  const seeker = await newSeeker(server, { lat: 51.312345, lng: 12.387654, placeLabel: 'Connewitz' });

  const applicationId = await applyTo(seeker, job);
  const accepted = await employer.ok(`POST /applications/${applicationId}/accept`);
  await say(seeker, accepted.conversationId, 'A private matter');
  const chat = `/conversations/${accepted.conversationId}`;
  for (const path of [
    `/jobs/${job.id}/applicants`,
    `/seekers/${seeker.id}`,
    '/conversations',
    chat,
    `${chat}/messages`,
  ]) {
    told.push(await employer.ok(`GET ${path}`));
  }
  await allDelivered(server, socket);

  const personal = `${seeker.email}|51\\.3123|12\\.3876|Connewitz`;
  expect(JSON.stringify([accepted, told])).not.toMatch(
    new RegExp(`${personal}|"(lat|lng|radiusKm|score|areas)"`),
  );
  expect(server.logLines.join()).not.toMatch(new RegExp(`${personal}|private matter`));
});

describe("an employer's access", () => {
  const endMatch = async ({ seeker, employer, applicationId }) => {
    const { conversationId } = await employer.ok(`POST /applications/${applicationId}/accept`);
    await employer.ok(`GET /seekers/${seeker.id}`);
    await seeker.ok(`POST /conversations/${conversationId}/end`);
  };

  test.each([
    [
      'a decline',
      'declined',
      ({ employer, applicationId }) => employer.ok(`POST /applications/${applicationId}/decline`),
    ],
    [
      "the job's closing",
      'closed',
      ({ employer, job }) => employer.ok(`PATCH /jobs/${job.id}`, { status: 'closed' }),
    ],
    ['the end of the match', 'matched', endMatch],
  ])('ends with %s, and the row keeps just the first name and status', async (_name, status, finish) => {
    const application = await newApplication(server);
    const { seeker, employer, job } = application;
    await finish(application);
    await seeker.ok('PUT /me/profile', aProfile());

    const [row] = await employer.items(`/jobs/${job.id}/applicants`);
    expect(row).toMatchObject({ firstName: 'Mira', status });
    for (const field of ['skills', 'jobType', 'distanceKm', ...Object.keys(FACTS)])
      expect(row).not.toHaveProperty(field);
    expect(await employer.items(`/jobs/${job.id}/applicants?skills=all_required`)).toEqual([]);
    expect(await employer.call(`GET /seekers/${seeker.id}`)).toMatchObject({ status: 403 });
  });

  test('lasts while any application is pending, and a withdrawn applicant leaves the list', async () => {
    const { seeker, employer, job, applicationId } = await newApplication(server);
    const second = await applyTo(seeker, await postJob(employer));

    await seeker.ok(`POST /applications/${applicationId}/withdraw`);
    expect(await employer.items(`/jobs/${job.id}/applicants`)).toEqual([]);
    expect(await employer.call(`GET /seekers/${seeker.id}`)).toMatchObject({ status: 200 });

    await seeker.ok(`POST /applications/${second}/withdraw`);
    expect(await employer.call(`GET /seekers/${seeker.id}`)).toMatchObject({ status: 403 });
  });
});

describe("the employer's distance", () => {
  const cell = snapToGrid(LEIPZIG);

  test('is the same whole number for all homes in one 2 km cell', async () => {
    const employer = await newEmployer(server);
    const job = await postJob(employer, northOf(cell, 10.2));
    for (const km of [-0.9, 0, 0.9]) await applyTo(await newSeeker(server, northOf(cell, km)), job);

    const applicants = await employer.items(`/jobs/${job.id}/applicants`);
    expect(applicants.map(({ distanceKm }) => distanceKm)).toEqual([10, 10, 10]);
  });

  test('stays as it was on applying when the seeker moves', async () => {
    const { seeker, employer, job } = await newApplication(server, { profile: cell, job: northOf(cell, 7) });
    await seeker.ok('PUT /me/profile', aProfile(northOf(cell, -30)));
    await applyTo(seeker, job);

    expect(await employer.ok(`GET /seekers/${seeker.id}`)).toMatchObject({ distanceKm: 7 });
    expect(await employer.items(`/jobs/${job.id}/applicants`)).toMatchObject([{ distanceKm: 7 }]);
  });

  test('becomes a range when the job moves, which is the same in whichever direction a home lies', async () => {
    const employer = await newEmployer(server);
    const job = await postJob(employer, cell);
    for (const km of [4, -4]) await applyTo(await newSeeker(server, northOf(cell, km)), job);
    const distances = async () =>
      (await employer.items(`/jobs/${job.id}/applicants?sort=distance`)).map(
        ({ distanceKm, distanceMarginKm = 0 }) => `${distanceKm} ± ${distanceMarginKm}`,
      );

    await employer.ok(`PATCH /jobs/${job.id}`, northOf(cell, 100));
    await applyTo(await newSeeker(server, northOf(cell, 120)), job);
    expect(await distances()).toEqual(['20 ± 0', '100 ± 4', '100 ± 4']);

    await employer.ok(`PATCH /jobs/${job.id}`, cell);
    expect(await distances()).toEqual(['4 ± 0', '4 ± 0', '100 ± 20']);
  });

  test('follows a job that moves with its company', async () => {
    const { seeker, employer } = await newApplication(server, { profile: northOf(cell, 4), company: cell });
    await employer.ok('PUT /me/company', aCompany(northOf(cell, 100)));
    expect(await employer.ok(`GET /seekers/${seeker.id}`)).toMatchObject({
      distanceKm: 100,
      distanceMarginKm: 4,
    });
  });
});
