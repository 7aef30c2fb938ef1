import { expect, test, vi } from 'vitest';
import { aProfile, newMatch, say } from './testing/people';
import { testServer } from './testing/test-server';

const server = testServer();

test('failures are logged by kind and place, without address, position, token or text', async () => {
  const { seeker, conversationId } = await newMatch(server);
  await server.rows('alter table messages add constraint no_messages check (false) not valid');
  await server.rows('alter table seeker_profiles add constraint no_profiles check (false) not valid');
  vi.spyOn(server.mail, 'send').mockImplementation(async ({ to }) => {
    const error = new Error(`550 Unknown user\n550 <${to}>`);
    // nodemailer adds to an error's message after its stack is taken.
    throw Object.assign(error, { stack: error.stack, message: `${error.message}: refused`, rejected: [to] });
  });

  const answers = [
    await say(seeker, conversationId, 'Confidential words'),
    (await seeker.call('PUT /me/profile', aProfile({ firstName: 'Quirin', lat: 51.3456789 }))).body,
    (await seeker.call('POST /auth/code', { email: seeker.email })).body,
    (await seeker.call('POST /places/geocode', '{"query": "Lindenweg')).body,
  ];
  expect(answers.map(({ error }) => error.code)).toEqual([
    'internal',
    'internal',
    'mail_unavailable',
    'invalid_input',
  ]);
  await seeker.ok('POST /reports', { conversationId, reason: 'spam' });

  const log = () => server.logLines.join('');
  await expect.poll(log).toContain('mail_report_receipt');
  expect(log()).toMatch(
    /"constraint":"no_messages".*"constraint":"no_profiles".*log\.test\.ts.*sign-in code not sent/s,
  );
  for (const secret of [
    seeker.email,
    seeker.token,
    'Confidential',
    'Quirin',
    '51.3456789',
    'Lindenweg',
    '127.0.0.1',
  ])
    expect(log() + JSON.stringify(answers)).not.toContain(secret);
});
