import { beforeAll, describe, expect, it } from 'vitest';
import { jobChangeSchema } from '@/domain/schemas/job';
import { APPLICATION_STATUSES, JOB_STATUSES, TIMES, WORKLOADS } from '@/domain/vocabulary';
import { aProfile, signIn } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { CITIES } from './cities';
import { payText } from './pay';
import { DEMO_EMPLOYER, DEMO_SEEKER, FIRM_MEMBERS } from './people';
import { seedDemoData } from './seed';

const server = testServer();
const distinct = (items, field) => new Set(items.map((item) => item[field]));

beforeAll(() => seedDemoData(server.ctx));

describe('the demo data', () => {
  it('notifies nobody', async () => {
    expect(server.push.sent).toEqual([]);
    expect(await server.rows('select from notices')).toEqual([]);
  });

  it('is added once', async () => {
    const before = await server.rows('select count(*) from jobs');
    await seedDemoData(server.ctx);
    expect(await server.rows('select count(*) from jobs')).toEqual(before);
  });

  it('has pay that the job editor accepts, in francs in Switzerland', async () => {
    const texts = await server.rows('select distinct pay_text as "payText" from jobs');
    expect(texts.filter((change) => !jobChangeSchema.isValidSync(change))).toEqual([]);
    const pay = { euros: [15, 17.5], per: 'hour', plus: 'Trinkgeld' };
    expect(payText(pay, 'AT')).toBe('15,00–17,50 € pro Stunde + Trinkgeld');
    expect(payText(pay, 'CH')).toBe('CHF 25.00–29.00 pro Stunde + Trinkgeld');
  });

  it('has no application that is older than its job', async () => {
    expect(
      await server.rows(
        'select title from applications a join jobs j on j.id = job_id where a.created_at < j.created_at',
      ),
    ).toEqual([]);
  });

  it('offers every workload and time, apprenticeships and mornings among them', async () => {
    const offered = async (column) =>
      distinct(await server.rows(`select unnest(${column})::text as one from jobs`), 'one');
    expect(await offered('workloads')).toEqual(new Set(WORKLOADS));
    expect(await offered('times')).toEqual(new Set(TIMES));
  });

  it('shows reply speeds', async () => {
    const speeds = async () =>
      distinct(await server.rows('select reply_speed from companies'), 'reply_speed');
    await expect.poll(speeds).toEqual(new Set([null, 'day', 'three_days', 'week']));
  });

  it.each([
    ['forklift order-picking packing', 'logistics'],
    ['machine-operation assembly quality-control', 'manufacturing'],
    ['hand-tools painting driving-licence-b', 'trades'],
    ['cooking dishwashing serving', 'hospitality'],
    ['cash-register stocking-shelves customer-advice', 'retail'],
    ['excel word english', 'office'],
    ['cleaning', 'service'],
    ['driving-licence-b', 'logistics'],
  ])('deals different cards in every city for %s', async (skills, area) => {
    const seeker = await signIn(server, 'seeker');
    expect(CITIES).toHaveLength(26);
    for (const { name, lat, lng } of CITIES) {
      await seeker.ok('PUT /me/profile', aProfile({ skills: skills.split(' '), areas: [area], lat, lng }));
      const { items } = await seeker.ok('GET /jobs/suggested');
      expect(items.length, name).toBeGreaterThanOrEqual(4);
      expect(distinct(items, 'title').size, name).toBe(items.length);
    }
  });

  it('gives the seeker every status, cards, and an unread interview proposal', async () => {
    const mira = await signIn(server, undefined, DEMO_SEEKER.email);
    expect(distinct((await mira.ok('GET /applications')).items, 'status')).toEqual(
      new Set(APPLICATION_STATUSES),
    );
    expect((await mira.ok('GET /jobs/suggested')).items.length).toBeGreaterThan(10);
    const [chat] = (await mira.ok('GET /conversations')).items;
    const { items } = await mira.ok(`GET /conversations/${chat.id}/messages`);
    expect(items.at(-1)).toMatchObject({ readAt: null, interview: { step: 'proposal' } });
  });

  it('has a firm whose three recruiters share twelve branches and their applicants', async () => {
    const member = await signIn(server, undefined, FIRM_MEMBERS[0]);
    const jobs = await server.rows(
      'select id, branch, user_id from jobs left join job_assignments on job_id = id where branch is not null order by created_at desc',
    );
    expect([jobs.length, distinct(jobs, 'branch').size, distinct(jobs, 'user_id').size]).toEqual([84, 12, 3]);
    expect((await member.ok(`GET /jobs/${jobs[0].id}/applicants`)).items).toHaveLength(2);
  });

  it('gives the employer jobs in every status, one with a dozen applicants', async () => {
    const jonas = await signIn(server, undefined, DEMO_EMPLOYER.email);
    const { items } = await jonas.ok('GET /jobs');
    expect(distinct(items, 'status')).toEqual(new Set(JOB_STATUSES));
    const busiest = items.find(({ waitingApplicants }) => waitingApplicants > 5);
    expect((await jonas.ok(`GET /jobs/${busiest.id}/applicants`)).items).toHaveLength(12);
  });
});
