import { beforeEach, expect, test } from 'vitest';
import { SKILLS } from '@/domain/catalogue/skills';
import { distanceKm, snapToGrid } from '@/domain/geo';
import {
  applyTo,
  aProfile,
  LEIPZIG,
  newEmployer,
  newSeeker,
  northOf,
  postJob,
} from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const SKILL_IDS = SKILLS.filter(({ implies }) => implies.length === 0).map(({ id }) => id);

const server = testServer();
let employer;

beforeEach(async () => {
  await server.rows(`update jobs set status = 'closed'`);
  employer = await newEmployer(server);
});

const deckOf = async (profile) => (await newSeeker(server, profile)).items('/jobs/suggested');

test("a card holds the job's texts as written, and splits its skills into matched and missing", async () => {
  const title = 'Lager "Süd" \\ <b>Früh</b> 📦';
  const job = await postJob(employer, {
    ...northOf(LEIPZIG, 12.34),
    title,
    requiredSkills: ['order-picking', 'hand-scanner', 'forklift'],
    niceSkills: ['shift-work', 'packing'],
    payText: '15 € pro Stunde',
  });
  expect(await deckOf({})).toEqual([
    {
      id: job.id,
      title,
      area: 'logistics',
      jobType: 'permanent',
      requiredSkills: job.requiredSkills,
      niceSkills: job.niceSkills,
      branch: null,
      workloads: [],
      times: [],
      matchedSkills: ['order-picking', 'forklift', 'packing'],
      missingSkills: ['hand-scanner', 'shift-work'],
      payText: '15 € pro Stunde',
      hoursText: null,
      placeLabel: job.placeLabel,
      createdAt: job.createdAt,
      companyId: employer.company.id,
      companyName: 'Auenlager GmbH',
      logoUrl: null,
      replySpeed: null,
      score: 62,
      distanceKm: 12.3,
    },
  ]);
});

test('1 of 3 required, 5 of 8 nice and 19 of 30 km is exactly 39.5, and so shown as 40', async () => {
  const skills = { requiredSkills: SKILL_IDS.slice(0, 3), niceSkills: SKILL_IDS.slice(3, 11) };
  const job = await postJob(employer, { ...skills, ...northOf(LEIPZIG, 19) });
  await postJob(employer, { ...skills, ...northOf(LEIPZIG, 19.001) });
  for (const held of skills.requiredSkills) {
    const deck = await deckOf({ skills: [held, ...SKILL_IDS.slice(3, 8)], radiusKm: 30 });
    expect(deck).toMatchObject([{ id: job.id, score: 40 }]);
  }
});

test.each([25, -25])(
  'a job %i km to the north is within a radius of 25 km, and one a metre further is not',
  async (km) => {
    const job = await postJob(employer, northOf(LEIPZIG, km));
    await postJob(employer, northOf(LEIPZIG, km + Math.sign(km) / 1000));
    expect(await deckOf({ radiusKm: 25 })).toMatchObject([{ id: job.id, score: 90, distanceKm: 25 }]);
  },
);

test.each([
  ['the date line', { lat: -16.8, lng: 179.95 }, { lat: -16.8, lng: -179.95 }],
  ['a pole', { lat: 89.95, lng: 10 }, { lat: 89.95, lng: -170 }],
])('the radius reaches across %s', async (_line, home, position) => {
  const job = await postJob(employer, position);
  expect(await deckOf(home)).toMatchObject([{ id: job.id }]);
});

test('a newer job that lacks skills takes the place of a full match with the same score', async () => {
  const requiredSkills = SKILL_IDS.slice(0, 7);
  for (let count = 0; count < 50; count++) {
    await postJob(employer, { requiredSkills: ['english'], niceSkills: ['selling'], ...LEIPZIG });
  }
  const newer = await postJob(employer, { requiredSkills, ...LEIPZIG });
  const byCode = requiredSkills.toSorted(
    (a, b) => server.ctx.skillCodes.get(a) - server.ctx.skillCodes.get(b),
  );

  const deck = await deckOf({ skills: ['english', ...byCode.slice(2)] });
  expect(deck.map(({ score }) => score)).toEqual(Array(50).fill(80));
  expect(deck[0].id).toBe(newer.id);
});

test('adding the skill or the area that is named brings the promised number of jobs', async () => {
  await postJob(employer, { requiredSkills: ['hand-scanner'] });
  await postJob(employer, { requiredSkills: ['hand-scanner', 'shift-work'] });
  await postJob(employer, { area: 'retail' });
  const seeker = await newSeeker(server);
  expect(await seeker.items('/jobs/suggested')).toEqual([]);
  expect(await seeker.ok('GET /me/opportunities')).toEqual({
    skills: [
      { skillId: 'hand-scanner', jobs: 2 },
      { skillId: 'shift-work', jobs: 1 },
    ],
    areas: [{ area: 'retail', jobs: 1 }],
  });

  expect(await deckOf({ skills: [...aProfile().skills, 'hand-scanner'] })).toHaveLength(2);
  expect(await deckOf({ areas: ['logistics', 'retail'] })).toHaveLength(1);
});

test("a job's detail explains its score in three parts", async () => {
  const job = await postJob(employer, {
    ...northOf(LEIPZIG, 10),
    requiredSkills: ['forklift', 'hand-scanner'],
    niceSkills: ['packing', 'shift-work', 'english', 'selling'],
  });
  const seeker = await newSeeker(server);
  const [card] = await seeker.items('/jobs/suggested');
  expect(await seeker.ok(`GET /jobs/${job.id}/detail`)).toMatchObject({
    ...card,
    score: 46,
    description: job.description,
    scoreParts: {
      required: { points: 35, outOf: 70 },
      nice: { points: 5, outOf: 20 },
      distance: { points: expect.closeTo(6), outOf: 10 },
    },
  });
});

test("a job's detail shows a snapped point, never the job's own", async () => {
  const position = northOf(LEIPZIG, 3.21);
  const job = await postJob(employer, position);
  const detail = await (await newSeeker(server)).ok(`GET /jobs/${job.id}/detail`);
  expect(detail.location).toEqual(snapToGrid(position));
  expect(distanceKm(detail.location, position)).toBeLessThan(1.5);
  expect(JSON.stringify(detail)).not.toContain(String(position.lat));
  expect(detail.nearbyTowns.map(({ label }) => label)).toContain('Leipzig');
});

test('an applicant still reads a closed job, and nobody else does', async () => {
  const job = await postJob(employer, northOf(LEIPZIG, 40));
  const [applicant, other] = [await newSeeker(server), await newSeeker(server)];
  const id = await applyTo(applicant, job);
  await employer.ok(`PATCH /jobs/${job.id}`, { status: 'closed' });

  expect(await applicant.ok(`GET /jobs/${job.id}/detail`)).toMatchObject({
    open: false,
    score: 90,
    application: { id, status: 'closed', conversationId: null },
  });
  expect((await other.call(`GET /jobs/${job.id}/detail`)).status).toBe(403);
});
