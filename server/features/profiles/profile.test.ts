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

test('a field that the caller leaves out stays as it is', async () => {
  const seeker = await newSeeker(server, { radiusKm: 70, paused: true });
  const kept = { ...seeker.profile, updatedAt: expect.any(String) };
  expect(await seeker.ok('PUT /me/profile', aProfile({ radiusKm: undefined }))).toEqual(kept);
  expect(await seeker.ok('PATCH /me/profile', { firstName: 'Mia' })).toEqual({ ...kept, firstName: 'Mia' });
});

test('two devices that change different fields at once lose nothing', async () => {
  const seeker = await newSeeker(server);
  const changes = [{ radiusKm: 15 }, { paused: true }, { skills: ['excel'] }];
  await Promise.all(changes.map((change) => seeker.ok('PATCH /me/profile', change)));
  expect((await seeker.ok('GET /me')).profile).toMatchObject(Object.assign({}, ...changes));
});

test('only a profile that exists can be changed', async () => {
  const seeker = await signIn(server, 'seeker');
  expect(await seeker.call('PATCH /me/profile', { paused: true })).toMatchObject({
    code: 'profile_required',
  });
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
