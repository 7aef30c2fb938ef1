import { expect, test } from 'vitest';
import { SKILLS } from '@/domain/catalogue/skills';
import { aProfile, newSeeker, signIn } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

test("a profile is tidied, gets its defaults, and reaches the user's other devices", async () => {
  const seeker = await signIn(server, 'seeker');
  const socket = await seeker.connect();
  expect(await seeker.ok('GET /me')).toMatchObject({ profile: null });

  const typed = { firstName: '  Zoe\u0308   Marie ', skills: ['forklift', 'forklift'], radiusKm: undefined };
  const profile = await seeker.ok('PUT /me/profile', aProfile(typed));
  expect(profile).toMatchObject({
    firstName: 'Zoë Marie',
    skills: ['forklift'],
    radiusKm: 25,
    paused: false,
  });
  expect((await seeker.ok('GET /me')).profile).toEqual(profile);
  await expect.poll(() => socket.received('data:stale')).toEqual([{ topic: 'account' }]);
});

test.each([
  ['firstName', 'required', ' \u200B '],
  ['firstName', 'too_long:40', 'x'.repeat(41)],
  ['firstName', 'phone_number', 'Mira 0171 2345678'],
  ['skills', 'no_skill', []],
  ['skills', 'no_skill', undefined],
  ['skills', 'unknown_skill', ['time-travel']],
  ['skills', 'too_many:30', SKILLS.slice(0, 31).map(({ id }) => id)],
  ['areas', 'no_area', []],
  ['radiusKm', 'too_small:5', 4],
  ['radiusKm', 'too_big:100', 101],
  ['lat', 'too_big:90', 91],
])('%s is refused as %s, and the profile stays as it was', async (field, problem, value) => {
  const seeker = await newSeeker(server);
  const { body } = await seeker.call('PUT /me/profile', aProfile({ paused: true, [field]: value }));
  expect(body.error.fields).toEqual({ [field]: problem });
  expect((await seeker.ok('GET /me')).profile).toEqual(seeker.profile);
});

test('settings change one at a time, and role and address are none of them', async () => {
  const seeker = await signIn(server, 'seeker');
  await seeker.ok('PATCH /me', { notifyMessages: false });
  await seeker.ok('PATCH /me', { locale: 'de' });
  expect(await seeker.call('PATCH /me', { role: 'employer' })).toMatchObject({ status: 400 });
  expect(await seeker.call('PATCH /me', { email: 'other@kannwas.example' })).toMatchObject({ status: 400 });
  expect(await seeker.ok('PATCH /me', {})).toMatchObject({
    locale: 'de',
    notifyMessages: false,
    notifyApplications: true,
  });
});
