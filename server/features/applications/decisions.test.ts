import { expect, test } from 'vitest';
import { applyTo, newApplication } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

const DECISIONS = {
  matched: ({ employer, applicationId }) => employer.call(`POST /applications/${applicationId}/accept`),
  declined: ({ employer, applicationId }) => employer.call(`POST /applications/${applicationId}/decline`),
  withdrawn: ({ seeker, applicationId }) => seeker.call(`POST /applications/${applicationId}/withdraw`),
};
const OUTCOMES = {
  ...DECISIONS,
  closed: ({ employer, job }) => employer.call(`PATCH /jobs/${job.id}`, { status: 'closed' }),
};

test.each(Object.keys(OUTCOMES))(
  'once %s, repeating that succeeds and any other decision is a conflict',
  async (status) => {
    const application = await newApplication(server);
    const { body } = await OUTCOMES[status](application);

    expect(await OUTCOMES[status](application)).toMatchObject({ status: 200, body });
    for (const other of Object.keys(DECISIONS).filter((decision) => decision !== status)) {
      expect(await DECISIONS[other](application)).toMatchObject({ status: 409, code: 'already_decided' });
    }
    expect(await application.seeker.items('/applications')).toMatchObject([{ status }]);
    expect(await application.seeker.items('/conversations')).toHaveLength(status === 'matched' ? 1 : 0);
  },
);

test('accepting opens one active chat between the two', async () => {
  const { seeker, employer, job, applicationId } = await newApplication(server);
  const { conversationId } = await employer.ok(`POST /applications/${applicationId}/accept`);

  const chat = {
    id: conversationId,
    applicationId,
    seekerId: seeker.id,
    employerUserId: employer.id,
    active: true,
  };
  expect(await seeker.items('/conversations')).toMatchObject([
    { ...chat, counterpart: { name: 'Auenlager GmbH' } },
  ]);
  expect(await employer.items('/conversations')).toMatchObject([{ ...chat, counterpart: { name: 'Mira' } }]);
  expect(await employer.items(`/jobs/${job.id}/applicants`)).toMatchObject([
    { status: 'matched', conversationId },
  ]);
});

test.each(['withdrawn', 'declined'])(
  'a %s application is the only one for its job, for good',
  async (status) => {
    const application = await newApplication(server);
    await DECISIONS[status](application);
    expect(await applyTo(application.seeker, application.job)).toBe(application.applicationId);
    expect(await application.seeker.items('/applications')).toMatchObject([{ status }]);
  },
);

test('a seeker sees when the employer first saw the application, and the counts of new ones fall', async () => {
  const { seeker, employer, job, applicationId } = await newApplication(server);
  const see = () => employer.ok(`POST /jobs/${job.id}/applicants/seen`, { applicationIds: [applicationId] });
  expect(await seeker.items('/applications')).toMatchObject([{ seenAt: null }]);
  expect(await employer.ok('GET /me/badges')).toMatchObject({ applications: 1 });

  await see();
  const [{ seenAt }] = await seeker.items('/applications');
  server.advance({ hours: 1 });
  await see();

  expect(seenAt).toEqual(expect.any(String));
  expect(await seeker.items('/applications')).toMatchObject([{ seenAt, status: 'pending', hasNews: false }]);
  expect(await employer.items('/jobs')).toMatchObject([{ waitingApplicants: 1, newApplicants: 0 }]);
  expect(await employer.ok('GET /me/badges')).toMatchObject({ applications: 0 });
});

test('a decline and its reason are news until the seeker has looked', async () => {
  const { seeker, employer, applicationId } = await newApplication(server);
  await employer.ok(`POST /applications/${applicationId}/decline`, { reason: 'too_far' });
  expect(await seeker.items('/applications')).toMatchObject([{ declineReason: 'too_far', hasNews: true }]);
  expect(await seeker.ok('GET /me/badges')).toMatchObject({ applications: 1 });

  await seeker.ok('POST /applications/seen');
  expect(await seeker.ok('GET /me/badges')).toMatchObject({ applications: 0 });
});
