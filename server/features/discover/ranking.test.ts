import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AREAS } from '@/domain/vocabulary';
import { testServer } from '@/server/testing/test-server';
import { bruteForce } from './testing/brute-force';
import { randomMarket, situations, SKILL_IDS } from './testing/random-market';

const server = testServer();
const market = randomMarket(server);

const ranks = (jobs) => jobs.map(({ id, score }) => ({ id, score }));

function inSituations(numRuns, check) {
  const property = fc.asyncProperty(situations, async (situation) => check(await market.enter(situation)));
  return fc.assert(property, { seed: 7, numRuns, endOnFailure: true });
}

test('Discover gives the jobs, scores and order of a brute-force scorer', async () => {
  const sizes = [];
  await inSituations(100, async (seeker) => {
    const expected = bruteForce(market.jobs, seeker);
    sizes.push(expected.length);
    expect(ranks(await market.seeker.items('/jobs/suggested'))).toEqual(ranks(expected.slice(0, 50)));
  });
  expect(sizes.filter((size) => size > 50).length).toBeGreaterThan(20);
  expect(sizes.filter((size) => size > 0 && size < 50).length).toBeGreaterThan(20);
});

test('an opportunity counts exactly the jobs that its skill or area would add', async () => {
  await inSituations(30, async (seeker) => {
    const { profile } = seeker;
    const countWith = (change) =>
      bruteForce(market.jobs, { ...seeker, profile: { ...profile, ...change } }).length;
    const now = countWith({});
    const mostFirst = (options) => options.filter(({ jobs }) => jobs > 0).sort((a, b) => b.jobs - a.jobs);

    const mostAsked = mostFirst(
      SKILL_IDS.toSorted().map((skillId) => ({ skillId, jobs: countWith({ bareSkill: skillId }) - now })),
    ).slice(0, 5);
    expect(await market.seeker.ok('GET /me/opportunities')).toEqual({
      skills: mostFirst(
        mostAsked.map(({ skillId }) => ({
          skillId,
          jobs: countWith({ skills: [...profile.skills, skillId] }) - now,
        })),
      ),
      areas: mostFirst(
        AREAS.map((area) => ({ area, jobs: countWith({ areas: [...profile.areas, area] }) - now })),
      ),
    });
  });
});

test("a job's detail lists the five best other jobs of its company that Discover would show", async () => {
  await inSituations(20, async (seeker) => {
    const [top, ...others] = bruteForce(market.jobs, seeker);
    fc.pre(top !== undefined);
    const { score, otherJobs } = await market.seeker.ok(`GET /jobs/${top.id}/detail`);
    expect(score).toBe(top.score);
    expect(ranks(otherJobs)).toEqual(
      ranks(others.filter(({ companyId }) => companyId === top.companyId).slice(0, 5)),
    );
  });
});

test('the jobs that wishes for hours hide are counted exactly', async () => {
  const counts = [];
  await inSituations(30, async (seeker) => {
    const withoutWishes = { ...seeker, profile: { ...seeker.profile, workloads: [], times: [] } };
    const jobs = bruteForce(market.jobs, withoutWishes).length - bruteForce(market.jobs, seeker).length;
    counts.push(jobs);
    expect(await market.seeker.ok('GET /me/hidden-by-hours')).toEqual({ jobs });
  });
  expect(counts.filter(Boolean).length).toBeGreaterThan(5);
});
