import { skillsInArea } from '@/domain/catalogue/skills';
import { newEmployer, newSeeker, postJob } from '@/server/testing/people';
import { inspect } from './support/inspect';
import { expect, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const expectSaved = (seeker, fields) =>
  expect.poll(async () => (await seeker.ok('GET /me')).profile).toMatchObject(fields);

test('every part of the profile can be edited, and a failed save keeps the edits', async ({
  server,
  open,
}) => {
  const seeker = await newSeeker(server, { skills: ['forklift'] });
  const page = await open('/seeker/profile', { as: seeker });
  const skills = page.getByRole('textbox', { name: 'Skills' });

  await button(page, 'Remove Forklift').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Add at least one skill')).toBeVisible();
  await expect(skills).toBeFocused();

  await skills.fill('Excel and MAG welding but no forklift');
  await skills.press('Enter');
  await expect(button(page, /^Remove /)).toHaveText([/Excel/, /MAG welding/]);
  await skills.fill('xyzzy');
  await expect(page.getByText('Nothing found for that')).toBeVisible();
  await skills.fill('engl');
  await button(page, 'Add English').click();
  await skills.fill('I was a waiter');
  await expect(
    page.getByRole('group', { name: 'Do these fit too?' }).getByRole('checkbox').nth(5),
  ).toBeVisible();
  await inspect(page, 'profile');

  await button(page, 'Browse by area').click();
  await button(page, 'Show more').click();
  await checkbox(page.getByRole('dialog'), 'Packing').click();
  await inspect(page, 'profile-browse');
  await button(page, 'Done').click();

  await page.getByRole('textbox', { name: 'First name' }).fill(' Mirjam ');
  await checkbox(page, 'Manufacturing').click();
  await page.getByRole('radio', { name: 'Permanent' }).click();
  await page.getByRole('radio', { name: '50 km' }).click();
  await button(page, /^Change location/).click();
  await page.getByRole('textbox', { name: 'Town or postcode' }).fill('80331');
  await expect(button(page, /^80331 München/)).toBeVisible();
  await inspect(page, 'profile-place');
  await button(page, /^80331 München/).click();

  await page.route('**/me/profile', (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: /connection/i })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Saved').first()).toBeVisible();
  await expectSaved(seeker, {
    firstName: 'Mirjam',
    skills: expect.arrayContaining(['excel', 'mag-welding', 'english', 'packing', 'serving']),
    areas: ['logistics', 'manufacturing'],
    jobType: 'permanent',
    placeLabel: '80331 München',
    lat: expect.closeTo(48.14, 1),
    radiusKm: 50,
  });
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/seeker\/(settings|discover)/);
});

test('an opportunity and the pause act at once, and leave unsaved edits alone', async ({ server, open }) => {
  await postJob(await newEmployer(server), { requiredSkills: ['forklift'] });
  const seeker = await newSeeker(server, { skills: ['packing', 'excel'] });
  const page = await open('/seeker/profile', { as: seeker });
  const suggestions = async () => (await seeker.ok('GET /jobs/suggested')).items;

  await button(page, 'Remove Excel').click();
  await button(page, /Forklift: 1 more job/).click();
  await expectSaved(seeker, { skills: ['packing', 'excel', 'forklift'] });
  expect(await suggestions()).toHaveLength(1);

  await page.getByRole('switch', { name: 'Pause profile' }).click();
  await expectSaved(seeker, { paused: true });
  expect(await suggestions()).toEqual([]);

  await expect(button(page, /^Remove /)).toHaveText([/Packing/, /Forklift/]);
  await button(page, 'Save').click();
  await expectSaved(seeker, { skills: ['packing', 'forklift'], paused: true });
});

test('at 30 skills the picker says why it takes no more', async ({ server, open }) => {
  const skills = skillsInArea('trades')
    .slice(0, 29)
    .map(({ id }) => id);
  const page = await open('/seeker/profile', { as: await newSeeker(server, { skills }) });

  await page.getByRole('textbox', { name: 'Skills' }).fill('Excel and Word');
  await button(page, 'Add all 2').click();
  await expect(page.getByText('30 skills is the limit')).toBeVisible();
  await expect(page.getByText('Not added: Word.').first()).toBeVisible();
  await button(page, 'Remove Excel').click();
  await button(page, 'Add Word').click();
  await expect(button(page, 'Remove Word')).toBeVisible();
});
