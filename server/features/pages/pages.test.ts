import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { admin } from '@/server/features/moderation/testing/admin';
import { aJob, applyTo, fromOwnNetwork, newEmployer, newSeeker, postJob } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const SITE = 'https://kannwas.example';
const server = testServer({ PUBLIC_URL: SITE });

async function open(path, headers = {}) {
  const answer = await server.nobody.call(`GET ${path}`, undefined, headers);
  return { ...answer, text: String(answer.body) };
}

async function publish(fields = {}, company = {}) {
  const employer = await newEmployer(server, company);
  const job = await postJob(employer, { isPublic: true, ...fields });
  return { employer, job, path: `/j/${job.id}` };
}

const postingIn = (text) => JSON.parse(/<script type="application\/ld\+json">(.*?)<\/script>/.exec(text)[1]);
const tagIn = (text, name) => new RegExp(`property="og:${name}"\\s+content="(.*?)"`).exec(text)[1];
const statusesOf = (paths) => Promise.all(paths.map(async (path) => (await open(path)).status));
const pagesOf = (id) => ['', '/preview.png', '/poster', '/report'].map((part) => `/j/${id}${part}`);

/** Copies of a job, past the limits that the API sets. */
async function multiply(job, copies) {
  const [{ columns }] = await server.rows(`select string_agg(quote_ident(column_name), ',') as columns
    from information_schema.columns where table_schema = 'public' and table_name = 'jobs'
    and is_generated = 'NEVER' and column_name <> 'id'`);
  await server.rows(
    `insert into jobs (${columns}) select ${columns} from jobs, generate_series(1, $2) where id = $1`,
    [job.id, copies],
  );
}

test('a page shows the job and its company in German, and nothing of a seeker, the street or the recruiter', async () => {
  const fields = { payText: '16 € pro Stunde', workloads: ['part_time', 'mini_job'], times: ['evening'] };
  const { employer, job, path } = await publish(fields);
  const seeker = await newSeeker(server);
  await applyTo(seeker, job);

  const { status, text } = await open(`${path}?fbclid=1`);
  expect(status).toBe(200);
  for (const shown of [
    job.title,
    job.description,
    job.payText,
    'Teilzeit',
    'Abends',
    'A family-run warehouse.',
  ])
    expect(text).toContain(shown);
  expect(text).toContain(`href="${SITE}/apply/${job.id}"`);

  const json = JSON.stringify(await server.nobody.ok(`GET /jobs/${job.id}/public`));
  for (const hidden of ['Mira', seeker.id, employer.id, employer.email, 'Markt 1', `${job.lng}}`])
    expect(text + json).not.toContain(hidden);
  expect((await open(path, { 'accept-language': 'fr, en;q=0.5' })).text).toContain('Part-time');
});

test.each([
  ['Markt 1, 04109 Leipzig', { addressLocality: 'Leipzig', addressCountry: 'DE' }],
  ['Hauptplatz 1, 8010 Graz', { addressLocality: 'Graz', addressCountry: 'AT' }],
])('search engines get a JobPosting at %s', async (address, expected) => {
  const { job, path } = await publish({ workloads: ['full_time'] }, { address });
  expect(postingIn((await open(path)).text)).toMatchObject({
    '@type': 'JobPosting',
    title: job.title,
    description: job.description,
    datePosted: job.createdAt,
    employmentType: ['FULL_TIME'],
    hiringOrganization: { name: 'Auenlager GmbH' },
    jobLocation: { address: expected },
  });
});

test('a link has a preview image, which follows an edit', async () => {
  const { employer, job, path } = await publish();
  const imageOf = async (page) =>
    (await open(tagIn((await open(page)).text, 'image').replace(SITE, ''))).body;
  const first = await imageOf(path);
  for (const image of [first, await imageOf(`/c/${job.companyId}`)])
    expect(await sharp(image).metadata()).toMatchObject({ format: 'png', width: 1200, height: 630 });

  await employer.ok(`PATCH /jobs/${job.id}`, { title: 'Köchin 👩‍🍳 مطبخ' });
  expect((await imageOf(path)).equals(first)).toBe(false);
});

test("an employer's text stays text, and the longest keeps a page under 50 KB", async () => {
  const markup = `</script><i a='&"'>`;
  const { job, path } = await publish(
    { title: markup, payText: markup, hoursText: markup, description: markup.repeat(200).slice(0, 3000) },
    { name: markup, description: markup.repeat(60).slice(0, 1000) },
  );
  for (const page of [...pagesOf(job.id), `/c/${job.companyId}`]) {
    const { status, text } = await open(page);
    expect([status, text.includes('<i a=')], page).toEqual([200, false]);
  }
  const { body, text } = await open(path);
  expect(postingIn(text).title).toBe(markup);
  expect(body.length).toBeLessThan(50_000);
});

test('a private job and a draft look like one that never was', async () => {
  const employer = await newEmployer(server);
  const { isPublic, ...withoutTheSwitch } = aJob();
  const hidden = [
    await employer.ok('POST /jobs', withoutTheSwitch),
    await postJob(employer, { isPublic: true, status: 'draft' }),
  ];
  const unknown = await open(`/j/${randomUUID()}`);
  for (const { id } of [...hidden, { id: 'no-id' }]) {
    expect(await statusesOf(pagesOf(id))).toEqual([404, 404, 404, 404]);
    expect((await open(`/j/${id}`)).text).toBe(unknown.text);
    expect((await open('/sitemap.xml')).text).not.toContain(id);
  }
  expect(await statusesOf([`/c/${employer.company.id}`, `/jobs/${hidden[0].id}/public`])).toEqual([404, 404]);
});

test.each([
  ['closed', ({ employer, job }) => employer.ok(`PATCH /jobs/${job.id}`, { status: 'closed' })],
  ['deleted', ({ employer, job }) => employer.ok(`DELETE /jobs/${job.id}`)],
  ['taken down', ({ job }) => admin(server, 'take-down', job.id, '--reason', 'Fraud')],
  ['of a suspended account', ({ employer }) => admin(server, 'suspend', employer.id, '--reason', 'Fraud')],
  ['of a deleted account', ({ employer }) => employer.ok('DELETE /me')],
])('a job that is %s is gone, also from the sitemap', async (_how, end) => {
  const published = await publish();
  const { job, path } = published;
  expect((await open('/sitemap.xml')).text).toContain(`<loc>${SITE}${path}</loc>`);
  await end(published);

  expect(await statusesOf([...pagesOf(job.id), `/c/${job.companyId}`])).toEqual([410, 410, 410, 410, 404]);
  expect((await open(path)).text).not.toContain(job.title);
  expect((await open('/sitemap.xml')).text).not.toContain(job.id);
});

describe("a visitor's report", () => {
  const report = (path, fields) =>
    server.nobody.call(`POST ${path}/report`, String(new URLSearchParams(fields)), {
      'content-type': 'application/x-www-form-urlencoded',
      ...fromOwnNetwork(),
    });
  const reportsOn = (job) => server.rows('select id from reports where job_id = $1', [job.id]);

  test('reaches the operator once, with the text of the job', async () => {
    const { job, path } = await publish();
    const fields = { reason: 'fake', note: 'Die wollen Geld.\r\nVorab!' };
    expect([await report(path, fields), await report(path, fields)]).toMatchObject([
      { status: 200 },
      { status: 200 },
    ]);
    expect(await report(path, { note: '' })).toMatchObject({ status: 400 });

    const [{ id }, ...others] = await reportsOn(job);
    expect(others).toEqual([]);
    expect(await admin(server, 'report', id)).toMatch(/a visitor.*Die wollen Geld.*You pick orders/s);
    await expect
      .poll(() => server.mail.sent.find(({ text }) => text.includes(id))?.text)
      .toContain('a visitor');
  });

  test('adds nothing while ten about the job are open', async () => {
    const { job, path } = await publish();
    for (let count = 0; count < 12; count++) await report(path, { reason: 'spam', note: 'x'.repeat(count) });
    expect(await reportsOn(job)).toHaveLength(10);
  });
});

test("a company's page lists its public jobs, fifty at a time", async () => {
  const { employer, job } = await publish();
  await postJob(employer, { title: 'Secret role', isPublic: false });
  await multiply(job, 52);
  const first = (await open(`/c/${job.companyId}?utm_source=x`)).text;
  const second = (await open(/rel="next"\s+href="(.*?)"/.exec(first)[1])).text;
  expect([first, second].map((text) => text.match(/href="\/j\//g).length)).toEqual([50, 3]);
  expect(first + second).not.toContain('Secret role');
  expect(first.length).toBeLessThan(50_000);
});

test('the sitemap that robots.txt names splits into parts past 10,000 jobs', async () => {
  expect((await open('/robots.txt')).text).toContain(`Sitemap: ${SITE}/sitemap.xml`);
  await multiply((await publish()).job, 10_000);
  const parts = (await open('/sitemap.xml')).text.match(/\/sitemap.xml\?part=\d/g);
  const listed = await Promise.all(parts.map(async (part) => (await open(part)).text.match(/\/j\/[\w-]+/g)));
  const [{ count }] = await server.rows(
    `select count(*)::int from jobs where is_public and status = 'open' and not suspended`,
  );
  expect([parts.length, new Set(listed.flat()).size]).toEqual([2, count]);
});
