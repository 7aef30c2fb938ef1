import { expect, test } from 'vitest';
import { purgeExpired } from '@/server/features/privacy/purge';
import { letTimePass } from '@/server/testing/background';
import { tablesHolding } from '@/server/testing/database-dump';
import { aCompany, newAddress, newEmployer, newSeeker, postJob, signIn } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { newMember } from '@/server/features/members/testing/new-member';
import { invite } from './testing/invite';

const server = testServer();
const FORBIDDEN = { status: 403, code: 'forbidden' };

const accept = (user, { id }) => user.call(`POST /invitations/${id}/accept`);

test('an invited address gets one mail, signs up as usual, accepts and sees the jobs', async () => {
  const owner = await newEmployer(server);
  const job = await postJob(owner);
  const sent = await invite(owner, { email: ' Kim@XN--MLLER-KVA.example ' });
  expect(await invite(owner, { email: 'kim@müller.example' })).toEqual(sent);
  await letTimePass(server, { seconds: 1 });
  expect(server.mail.sent.filter(({ to }) => to === sent.email)).toMatchObject([
    { text: expect.stringMatching(/Auenlager GmbH.*\/account\/invitations/s) },
  ]);

  const kim = await signIn(server, 'employer', sent.email);
  expect(await kim.items('/me/invitations')).toMatchObject([{ id: sent.id, companyName: 'Auenlager GmbH' }]);
  expect(await kim.call(`GET /jobs/${job.id}`)).toMatchObject(FORBIDDEN);
  expect(await accept(await signIn(server, 'employer'), sent)).toMatchObject(FORBIDDEN);
  expect((await accept(kim, sent)).body.company).toMatchObject({
    id: owner.company.id,
    ownerUserId: owner.id,
  });
  expect(await kim.items('/jobs')).toMatchObject([{ id: job.id }]);
  expect(await owner.items('/me/company/invitations')).toEqual([]);
});

test('a seeker and an employer with a company are told why not, and the owner learns nothing', async () => {
  const [owner, seeker, rival] = [
    await newEmployer(server),
    await newSeeker(server),
    await newEmployer(server),
  ];
  const sent = [
    await invite(owner, seeker),
    await invite(owner, rival),
    await invite(owner, { email: newAddress() }),
  ];
  expect(sent.map(Object.keys)).toEqual(Array(3).fill(['id', 'email', 'expiresAt']));
  expect(await accept(seeker, sent[0])).toMatchObject({ status: 403, code: 'employers_only' });
  expect(await accept(rival, sent[1])).toMatchObject({ status: 409, code: 'has_company' });
  expect(await owner.items('/me/company/invitations')).toEqual(sent);
});

test('an invitation can be taken back, lasts a week, and then leaves no address behind', async () => {
  const [owner, late] = [await newEmployer(server), await signIn(server, 'employer')];
  const takenBack = await invite(owner, late);
  await owner.ok(`DELETE /me/company/invitations/${takenBack.id}`);
  expect(await accept(late, takenBack)).toMatchObject(FORBIDDEN);

  const [old, unknown] = [await invite(owner, late), await invite(owner, { email: newAddress() })];
  server.advance({ days: 6, hours: 23 });
  expect(await late.items('/me/invitations')).toHaveLength(1);
  server.advance({ hours: 1 });
  expect(await accept(late, old)).toMatchObject(FORBIDDEN);
  expect(await accept(late, await invite(owner, late))).toMatchObject({ status: 200 });
  await purgeExpired(server.ctx);
  expect(await tablesHolding(server, unknown.email)).toEqual([]);
});

test('only the owner invites, twenty times a day', async () => {
  const owner = await newEmployer(server);
  const inviteSomeone = (user) => user.call('POST /me/company/invitations', { email: newAddress() });
  expect(await inviteSomeone(await newMember(server, owner))).toMatchObject(FORBIDDEN);
  for (let count = 0; count < 20; count++) expect(await inviteSomeone(owner)).toMatchObject({ status: 200 });
  expect(await inviteSomeone(owner)).toMatchObject({ status: 429 });
});

test('of two invitations and a company of their own at once, a user gets one', async () => {
  const user = await signIn(server, 'employer');
  const sent = [await invite(await newEmployer(server), user), await invite(await newEmployer(server), user)];
  const answers = await Promise.all([
    ...sent.map((each) => accept(user, each)),
    user.call('PUT /me/company', aCompany()),
  ]);
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
});
