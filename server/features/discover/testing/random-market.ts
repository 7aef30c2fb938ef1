import { randomUUID } from 'node:crypto';
import { milliseconds } from 'date-fns/milliseconds';
import fc from 'fast-check';
import { beforeAll } from 'vitest';
import { skillsInArea } from '@/domain/catalogue/skills';
import { JOB_TYPE_PREFERENCES, JOB_TYPES, TIMES, WORKLOADS } from '@/domain/vocabulary';
import { jobs, swipes } from '@/server/db/schema/jobs';
import { blocks } from '@/server/db/schema/safety';
import { encodeSkills } from '@/server/features/skills/skill-codes';
import { aJob, aProfile, newEmployer, newSeeker, northOf } from '@/server/testing/people';

export const SKILL_IDS = skillsInArea('logistics')
  .slice(0, 18)
  .map(({ id }) => id);

const JOB_COUNT = 1200;
const EMPLOYERS = [0, 1, 2, 3, 4];
const MARKET_AREAS = ['logistics', 'retail', 'office'];
// On the edge between two latitude bands.
const CENTRE = { lat: 51.25, lng: 12.375 };

const mostly = (usual, rare) => fc.oneof({ arbitrary: usual, weight: 9 }, { arbitrary: rare, weight: 1 });
const rarely = mostly(fc.constant(false), fc.constant(true));
const someSkills = (minLength, maxLength) => fc.shuffledSubarray(SKILL_IDS, { minLength, maxLength });
const someOf = (values, weight) => fc.oneof({ arbitrary: fc.constant([]), weight }, fc.subarray([...values]));
const upTo = (limit) => fc.integer({ min: -limit, max: limit });

// Whole kilometres along one meridian give tied scores, exact halves and jobs right on the radius.
const position = fc.oneof(
  upTo(30).map((km) => northOf(CENTRE, km)),
  upTo(3).map((bands) => ({ ...CENTRE, lat: CENTRE.lat + bands / 4 })),
  fc
    .tuple(upTo(600), upTo(900))
    .map(([north, east]) => ({ lat: CENTRE.lat + north / 1000, lng: CENTRE.lng + east / 1000 })),
);

const posting = fc.record({
  id: fc.uuid(),
  employer: fc.constantFrom(...EMPLOYERS),
  position,
  area: fc.constantFrom(...MARKET_AREAS),
  jobType: fc.constantFrom(...JOB_TYPES),
  workloads: someOf(WORKLOADS, 1),
  times: someOf(TIMES, 1),
  requiredSkills: fc.oneof(someSkills(1, 4), someSkills(1, 15)),
  wished: fc.oneof(someSkills(0, 1), someSkills(0, 8)),
  status: mostly(fc.constant('open'), fc.constantFrom('draft', 'closed')),
  suspended: rarely,
  createdAt: fc.constantFrom(
    '2026-01-01T08:00:00.000Z',
    '2026-01-01T08:00:00.001Z',
    '2026-02-01T08:00:00.000Z',
  ),
});

export const situations = fc.noBias(
  fc.record({
    position,
    wishes: fc.record({
      skills: someSkills(1, 16),
      areas: fc.subarray(MARKET_AREAS, { minLength: 1 }),
      jobType: fc.constantFrom(...JOB_TYPE_PREFERENCES),
      radiusKm: fc.constantFrom(5, 10, 20, 25, 30, 50, 100),
      workloads: someOf(WORKLOADS, 2),
      times: someOf(TIMES, 2),
      paused: rarely,
    }),
    swiped: fc.array(
      fc.tuple(
        fc.nat(JOB_COUNT - 1),
        fc.constantFrom('right', 'left', 'undone'),
        fc.constantFrom({ hours: 1 }, { days: 30, minutes: -1 }, { days: 30 }, { days: 90 }),
      ),
      { maxLength: 400, size: 'max' },
    ),
    blocked: fc.subarray(EMPLOYERS, { maxLength: 2 }),
  }),
);

/** Seeded jobs around one town, and a seeker who can be put into any of the `situations`. */
export function randomMarket(server) {
  let employers;

  const market = {
    jobs: [],
    seeker: undefined,

    /** Gives what the brute-force scorer needs to know. */
    async enter({ position, wishes, swiped, blocked }) {
      const { db } = server.ctx;
      const seekerId = market.seeker.id;
      const swipeRows = swiped.map(([index, kind, age]) => ({
        seekerId,
        jobId: market.jobs[index].id,
        clientId: randomUUID(),
        direction: kind === 'right' ? 'right' : 'left',
        undone: kind === 'undone',
        ageMs: milliseconds(age),
        createdAt: new Date(server.now() - milliseconds(age)).toISOString(),
      }));
      await Promise.all([db.delete(swipes), db.delete(blocks)]);
      if (swipeRows.length > 0) await db.insert(swipes).values(swipeRows);
      for (const index of blocked) {
        const employerUserId = employers[index].id;
        const blockerId = index % 2 ? seekerId : employerUserId;
        await db.insert(blocks).values({
          blockerId,
          seekerId,
          employerUserId,
          name: 'Someone',
          createdAt: server.now().toISOString(),
        });
      }
      return {
        profile: await market.seeker.ok('PUT /me/profile', aProfile({ ...position, ...wishes })),
        swipes: swipeRows,
        blockedCompanyIds: blocked.map((index) => employers[index].company.id),
      };
    },
  };

  beforeAll(async () => {
    employers = await Promise.all(EMPLOYERS.map(() => newEmployer(server)));
    market.seeker = await newSeeker(server);
    market.jobs = fc
      .sample(fc.noBias(posting), { seed: 1, numRuns: JOB_COUNT })
      .map(({ employer, position, wished, ...fields }) => {
        const niceSkills = wished.filter((skill) => !fields.requiredSkills.includes(skill));
        return aJob({
          ...fields,
          ...position,
          niceSkills,
          companyId: employers[employer].company.id,
          placeLabel: 'Leipzig',
          requiredCodes: encodeSkills(server.ctx.skillCodes, fields.requiredSkills, 'requiredSkills'),
          niceCodes: encodeSkills(server.ctx.skillCodes, niceSkills, 'niceSkills'),
        });
      });
    await server.ctx.db.insert(jobs).values(market.jobs);
  });

  return market;
}
