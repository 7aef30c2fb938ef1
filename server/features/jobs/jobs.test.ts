import { describe, expect, test } from 'vitest';
import { JOB_FIELDS } from '@/domain/schemas/job';
import { pushKindsTo } from '@/server/testing/events';
import {
  aCompany,
  aJob,
  aProfile,
  applyTo,
  newApplication,
  newEmployer,
  newMatch,
  newSeeker,
  postJob,
  say,
  signIn,
  swipe,
} from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();
const PHONE = 'Call us on 0171 2345678 today';

describe('posting a job', () => {
  test('needs a company with a name and an address that can be found', async () => {
    const employer = await signIn(server, 'employer');
    for (const lacking of [{ name: '' }, { address: 'Nowhere at all' }]) {
      await employer.call('PUT /me/company', aCompany(lacking));
      expect(await employer.call('POST /jobs', aJob())).toMatchObject({
        status: 403,
        code: 'company_required',
      });
    }
    await employer.ok('PUT /me/company', aCompany());
    expect(await postJob(employer)).toMatchObject({ status: 'open' });
  });

  test.each([
    [{ requiredSkills: [] }, { requiredSkills: 'no_required_skill' }],
    [{ niceSkills: ['forklift'] }, { niceSkills: 'skills_overlap' }],
    ...['title', 'description', 'payText', 'hoursText'].map((field) => [
      { [field]: PHONE },
      { [field]: 'phone_number' },
    ]),
  ])('refuses %o, when new and when edited', async (fields, problems) => {
    const employer = await newEmployer(server);
    const job = await postJob(employer);
    expect((await employer.call('POST /jobs', aJob(fields))).body.error.fields).toEqual(problems);
    expect((await employer.call(`PATCH /jobs/${job.id}`, fields)).body.error.fields).toEqual(problems);
    expect(await employer.items('/jobs')).toEqual([job]);
  });

  test('takes pay ranges, shift times, dates and postcodes for what they are', async () => {
    const texts = {
      payText: '2.500-3.000 €',
      hoursText: '08:00-16:30',
      description: 'Ab 01.03.2027 in 01067 Dresden',
    };
    expect(await postJob(await newEmployer(server), texts)).toMatchObject(texts);
  });

  test('makes one job of retries with the same clientId', async () => {
    const employer = await newEmployer(server);
    const tries = await Promise.all([1, 2, 3].map(() => postJob(employer, { clientId: 'one form' })));
    expect(tries).toEqual(Array(3).fill(tries[0]));
    expect(await employer.items('/jobs')).toHaveLength(1);
    expect((await postJob(await newEmployer(server), { clientId: 'one form' })).id).not.toBe(tries[0].id);
  });
});

test('a company and a first name may hold no phone number either', async () => {
  const { seeker, employer } = await newApplication(server);
  const company = await employer.call('PUT /me/company', aCompany({ description: PHONE }));
  const profile = await seeker.call('PUT /me/profile', aProfile({ firstName: 'Mira 0171 2345678' }));
  expect(company.body.error.fields).toEqual({ description: 'phone_number' });
  expect(profile.body.error.fields).toEqual({ firstName: 'phone_number' });
});

test('a job moves with its company, and a copy at another address stays', async () => {
  const employer = await newEmployer(server);
  const atHome = await postJob(employer);
  const copy = await postJob(employer, { address: 'Altmarkt 2, 01067 Dresden' });
  expect(atHome).toMatchObject({ lat: employer.company.lat, lng: employer.company.lng, address: null });
  expect(copy.placeLabel).toContain('Dresden');

  const { lat, lng } = await employer.ok('PUT /me/company', aCompany({ address: '20095 Hamburg' }));

  expect(await employer.items('/jobs')).toMatchObject([copy, { id: atHome.id, lat, lng }]);
  expect(await employer.ok(`PATCH /jobs/${copy.id}`, { address: null })).toMatchObject({ lat, lng });
});

test('an edit changes only the fields that it names', async () => {
  const employer = await newEmployer(server);
  const job = await postJob(employer, {
    status: 'draft',
    niceSkills: ['packing'],
    payText: '15 €',
    address: 'Dresden',
  });
  expect(await employer.ok(`PATCH /jobs/${job.id}`, { title: 'Packer' })).toEqual({
    ...job,
    title: 'Packer',
  });
});

test('every declared field reaches those it is meant for, and nobody else', async () => {
  const hamburg = { lat: 53.55, lng: 10 };
  const seeker = await newSeeker(server, hamburg);
  const job = await postJob(await newEmployer(server), { address: 'Jungfernstieg 1, Hamburg', ...hamburg });
  const [card] = await seeker.items('/jobs/suggested');
  const detail = await seeker.ok(`GET /jobs/${job.id}/detail`);

  for (const [name, { reach }] of Object.entries(JOB_FIELDS)) {
    expect(job[name], name).toBeDefined();
    expect(card[name], name).toEqual(reach === 'card' ? job[name] : undefined);
    expect(detail[name], name).toEqual(reach === 'employer' ? undefined : job[name]);
  }
});

test('a draft is posted on the day it is published, and no pause or reopening makes it new again', async () => {
  const munich = { lat: 48.14, lng: 11.58 };
  const [seeker, employer] = await Promise.all([newSeeker(server, munich), newEmployer(server)]);
  const setStatus = (job, status) => employer.ok(`PATCH /jobs/${job.id}`, { status });
  const draft = await postJob(employer, { ...munich, status: 'draft' });
  const older = await postJob(employer, munich);
  await server.rows(`update jobs set created_at = created_at - interval '21 days' where id = $1`, [draft.id]);
  expect(draft.wasPublished).toBe(false);

  const published = await setStatus(draft, 'open');
  expect(published.createdAt > older.createdAt).toBe(true);
  expect(await setStatus(older, 'draft')).toMatchObject({ wasPublished: true });
  for (const status of ['open', 'closed', 'open']) await setStatus(older, status);

  expect(await seeker.items('/jobs/suggested')).toMatchObject(
    [published, older].map(({ id, createdAt }) => ({ id, createdAt })),
  );
});

test('pausing a job keeps its applications pending, and takes no new ones', async () => {
  const { employer, job, applicationId } = await newApplication(server);
  expect(await employer.ok(`PATCH /jobs/${job.id}`, { status: 'draft' })).toMatchObject({
    waitingApplicants: 1,
  });
  expect(await swipe(await newSeeker(server), job, 'right')).toMatchObject({ status: 403 });
  expect(await employer.ok(`POST /applications/${applicationId}/accept`)).toMatchObject({
    status: 'matched',
  });
});

test('a draft cannot be read or applied to', async () => {
  const draft = await postJob(await newEmployer(server), { status: 'draft' });
  const seeker = await newSeeker(server);
  expect(await seeker.call(`GET /jobs/${draft.id}/detail`)).toMatchObject({ status: 403 });
  expect(await swipe(seeker, draft, 'right')).toMatchObject({ status: 403 });
});

describe.each([
  ['closing', (employer, job) => employer.ok(`PATCH /jobs/${job.id}`, { status: 'closed' })],
  ['deleting', (employer, job) => employer.ok(`DELETE /jobs/${job.id}`)],
])('%s a job', (_name, finish) => {
  test('closes its pending applications, tells those waiting, and touches no others', async () => {
    const { seeker: waiting, employer, job } = await newApplication(server);
    const elsewhere = await applyTo(waiting, await postJob(employer));
    const declined = await newSeeker(server);
    await employer.ok(`POST /applications/${await applyTo(declined, job)}/decline`);
    expect(await employer.ok(`GET /jobs/${job.id}`)).toMatchObject({ waitingApplicants: 1 });

    expect(await finish(employer, job)).toMatchObject({ status: 'closed', waitingApplicants: 0 });

    expect(await waiting.items('/applications')).toMatchObject([
      { jobId: job.id, status: 'closed', hasNews: true, jobTitle: job.title },
      { id: elsewhere, status: 'pending' },
    ]);
    expect(await declined.items('/applications')).toMatchObject([{ status: 'declined' }]);
    expect(pushKindsTo(server, waiting)).toEqual(['job_closed']);
    expect(pushKindsTo(server, declined)).toEqual(['decline']);
  });

  test('leaves its matched chats running', async () => {
    const { seeker, employer, job, conversationId } = await newMatch(server);
    await finish(employer, job);
    expect(await say(seeker, conversationId, 'Still there?')).toMatchObject({ message: { seq: 1 } });
    expect(await employer.items('/conversations')).toMatchObject([{ active: true, jobTitle: job.title }]);
    expect(await seeker.items('/applications')).toMatchObject([{ status: 'matched' }]);
  });
});

test('reopening a job revives no application and allows no second one', async () => {
  const { seeker, employer, job, applicationId } = await newApplication(server);
  await employer.ok(`PATCH /jobs/${job.id}`, { status: 'closed' });
  await employer.ok(`PATCH /jobs/${job.id}`, { status: 'open' });

  expect(await applyTo(seeker, job)).toBe(applicationId);
  expect(await seeker.items('/applications')).toMatchObject([{ status: 'closed' }]);
  expect(await swipe(await newSeeker(server), job, 'right')).toMatchObject({ status: 200 });
});

test('a deleted job is gone for both sides and cannot be reopened', async () => {
  const { seeker, employer, job } = await newApplication(server);
  await employer.ok(`DELETE /jobs/${job.id}`);

  expect(await employer.items('/jobs')).toEqual([]);
  expect(await employer.call(`PATCH /jobs/${job.id}`, { status: 'open' })).toMatchObject({ status: 403 });
  expect(await seeker.call(`GET /jobs/${job.id}/detail`)).toMatchObject({ status: 403 });
  expect(await seeker.items('/applications')).toMatchObject([{ jobViewable: false }]);
});
