import { expect, test } from 'vitest';
import { applyTo, newEmployer, newSeeker, postJob, signIn } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { newBusyMatch } from './testing/busy-match';

const server = testServer();

test.each(['seeker', 'employer'])("the %s's export holds all that they have entered", async (role) => {
  const match = await newBusyMatch(server);
  const response = await fetch(`${server.url}/me/export`, {
    headers: { authorization: `Bearer ${match[role].token}` },
  });
  const file = await response.text();
  expect(response.headers.get('content-disposition')).toBe('attachment; filename=kannwas-data.json');
  expect(file).toMatch(/^\{\n {2}"user": \{\n/);
  for (const trace of match.traces[role]) expect(file).toContain(String(trace));
  expect(JSON.parse(file)).toMatchObject({
    conversations: [{ messages: [{ body: match.question }, { body: match.answer }] }],
    sessions: [{}],
    passkeys: [{ name: 'My phone' }],
  });
  expect(file).not.toMatch(/publicKey|credentialId|challenge|sessionId|Hash/);
});

test("an employer's export holds the logo, and no seeker's address, position, skills or score", async () => {
  const { employer, seeker, logoUrl } = await newBusyMatch(server);
  const { logo, ...data } = await employer.ok('GET /me/export');
  expect(logo).toBe(
    `data:image/webp;base64,${(await server.nobody.ok(`GET ${logoUrl}`)).toString('base64')}`,
  );
  expect(data.applications).toHaveLength(2);
  const { lat, placeLabel } = seeker.profile;
  for (const hidden of [seeker.email, lat, placeLabel, 'packing', 'score', 'radiusKm'])
    expect(JSON.stringify(data)).not.toContain(String(hidden));
});

test("a report and a block are in their maker's export, and leave no sign in the other side's", async () => {
  const { employer, seeker, conversationId } = await newBusyMatch(server);
  await seeker.ok('POST /reports', { conversationId, reason: 'abuse', note: 'Rude' });
  await seeker.ok('POST /blocks', { conversationId });
  expect(await seeker.ok('GET /me/export')).toMatchObject({
    reports: [{ reason: 'abuse', note: 'Rude' }],
    blocks: [{ name: employer.company.name }],
  });
  expect(await employer.ok('GET /me/export')).toMatchObject({ reports: [], blocks: [], operatorActions: [] });
});

test('an export is not cut off at a page', async () => {
  const [seeker, employer] = [await newSeeker(server), await newEmployer(server)];
  await Promise.all(Array.from({ length: 51 }, async () => applyTo(seeker, await postJob(employer))));
  expect((await seeker.ok('GET /me/export')).applications).toHaveLength(51);
});

test.each(['seeker', 'employer'])('the %s can export and delete before onboarding', async (role) => {
  const user = await signIn(server, role);
  expect(await user.ok('GET /me/export')).toMatchObject({ user: { email: user.email }, applications: [] });
  expect(await user.call('DELETE /me')).toMatchObject({ status: 204 });
});
