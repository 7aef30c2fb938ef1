import {
  applyTo,
  LEIPZIG,
  newApplication,
  newEmployer,
  newSeeker,
  northOf,
  postJob,
} from '@/server/testing/people';
import { createCable } from './support/cable';
import { inspect } from './support/inspect';
import { expect, LAPTOP, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const row = (page, name) => page.getByRole('group', { name, exact: true });

test('an employer gets through 60 applicants: sorts, filters, declines many with a reason, accepts one', async ({
  server,
  open,
}) => {
  const employer = await newEmployer(server);
  const job = await postJob(employer, { niceSkills: ['packing'] });
  await postJob(employer, { title: 'Quiet job' });
  const apply = async (firstName, skills, km = 10) => {
    const seeker = await newSeeker(server, { firstName, skills, ...northOf(LEIPZIG, km) });
    await applyTo(seeker, job);
    return seeker;
  };
  const nora = await apply('Nora', ['forklift'], 0);
  await apply('Bea', [...job.requiredSkills, 'packing'], 20);
  await Promise.all(
    Array.from({ length: 57 }, (_, index) =>
      index < 20 ? apply('Lars', ['forklift']) : apply('Gül', job.requiredSkills),
    ),
  );

  const page = await open('/employer/applicants', { as: employer });
  const first = page.getByRole('heading', { level: 2 }).first();
  const sortBy = async (order) => {
    await page.getByRole('button', { name: 'Sort by' }).click();
    await page.getByRole('radio', { name: order }).click();
  };
  const select = async (group) => {
    await button(page, 'Select several').click();
    await button(page, group).click();
  };
  const countSeen = async () =>
    (await server.rows('select from applications where seen_at is not null')).length;

  await expect(first).toHaveText('Bea');
  await expect.poll(countSeen).toBeGreaterThan(0);
  await inspect(page, 'applicants');
  expect(await countSeen()).toBeLessThan(5);
  await expect(row(page, 'Bea')).toContainText(/New.*2 of 2 required.*km/);

  await sortBy('Date');
  await apply('Luca', job.requiredSkills, 5);
  await expect(first).toHaveText('Luca');
  await expect(page.getByRole('tab', { name: 'Pending 60' })).toBeVisible();
  await sortBy('Distance');
  await expect(first).toHaveText('Nora');
  await expect(row(page, 'Nora').getByRole('img', { name: 'Order picking: missing' })).toBeVisible();
  await select('Select all');
  await expect(button(page, 'Decline 60')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Has all required' }).click();
  await expect(first).toHaveText('Luca');
  await expect(button(page, 'Clear selection')).toBeHidden();

  await select('Everyone missing a required skill');
  await button(page, 'Decline 21').click();
  await page.getByRole('radio', { name: 'Some skills for this job are missing' }).click();
  await inspect(page, 'applicants-decline');
  await button(page, 'Decline').click();
  await expect(page.getByRole('tab', { name: 'Pending 39' })).toBeVisible();
  const hers = await open('/seeker/applications', { as: nora });
  await expect(hers.getByText('Some skills for this job are missing')).toBeVisible();

  await button(page, 'Accept Luca').click();
  await expect(page).toHaveURL(/\/chat\//);
  await page.goBack();
  await page.getByRole('tab', { name: 'Accepted 1' }).click();
  await expect(page.getByRole('link', { name: 'Open chat with Luca' })).toBeVisible();
  await page.getByRole('tab', { name: 'Declined 21' }).click();
  await expect(row(page, 'Lars').first()).toHaveText(/^Lars\W*Declined\W*$/);

  await page.getByRole('button', { name: 'Switch job' }).click();
  await inspect(page, 'applicants-switch-job');
  await page.getByRole('radio', { name: 'Quiet job' }).click();
  await expect(page.getByText('38 people are waiting for “Warehouse worker”.')).toBeVisible();
  await button(page, 'Continue there').click();
  await expect(page.getByRole('tab', { name: 'Pending 38', selected: true })).toBeVisible();
});

test('job, order and selection outlast another tab and an accept on a laptop', async ({ server, open }) => {
  const { employer, job } = await newApplication(server);
  for (const firstName of ['Omar', 'Bea', 'Luca']) await applyTo(await newSeeker(server, { firstName }), job);
  const other = await postJob(employer, { title: 'Packer' });
  await applyTo(await newSeeker(server, { firstName: 'Nora' }), other);

  for (const [path, name] of [
    ['/employer/applicants', 'Luca'],
    [`/employer/job/${job.id}/applicants`, 'Bea'],
  ]) {
    const page = await open(path, { as: employer, viewport: LAPTOP });
    const expectPlaceKept = async () => {
      await expect(button(page, 'Sort by: Date')).toBeVisible();
      await expect(page.getByRole('checkbox', { name: 'Select Omar' })).toBeChecked();
    };
    await page.getByRole('button', { name: 'Sort by' }).click();
    await page.getByRole('radio', { name: 'Date' }).click();
    for (const each of ['Omar', name]) await page.getByRole('checkbox', { name: `Select ${each}` }).click();
    for (const tab of [/^Declined/, /^Pending/]) await page.getByRole('tab', { name: tab }).click();
    await expectPlaceKept();

    await row(page, name).getByRole('button').click();
    await button(page, `Accept ${name}`).click();
    await expect(page.getByText('You have matched')).toBeVisible();
    await expectPlaceKept();
    await expect(button(page, 'Decline 1')).toBeVisible();

    if (path.includes(job.id)) continue;
    for (const tab of [/^Settings/, /^Applicants/]) await page.getByRole('tab', { name: tab }).click();
    await expectPlaceKept();
  }
});

test('an answer that comes too late is explained, one made offline keeps its reason, and an applicant can be blocked', async ({
  server,
  open,
}) => {
  const { seeker, employer, job, applicationId } = await newApplication(server);
  for (const firstName of ['Omar', 'Spam']) await applyTo(await newSeeker(server, { firstName }), job);
  const cable = createCable();
  const page = await open(`/employer/job/${job.id}/applicants`, {
    as: employer,
    viewport: LAPTOP,
    prepare: cable.prepare,
  });
  await row(page, 'Mira').getByRole('button').click();
  await inspect(page, 'applicants-laptop');

  await page.route('**/accept', async (route) => {
    await seeker.ok(`POST /applications/${applicationId}/withdraw`);
    await route.fallback();
  });
  await button(page, 'Accept Mira').click();
  await expect(page.getByText('The application from Mira was withdrawn').first()).toBeVisible();
  await expect(row(page, 'Mira')).toBeHidden();

  await row(page, 'Spam').getByRole('button').click();
  await button(page, 'More about Spam').click();
  await button(page, 'Block').click();
  await button(page, 'Block').last().click();
  await expect(row(page, 'Spam')).toBeHidden();

  await cable.cut();
  await row(page, 'Omar').getByRole('button').click();
  await button(page, 'Decline Omar').click();
  await page.getByRole('radio', { name: 'The position has been filled' }).click();
  await button(page, 'Decline').click();
  await expect(page.getByRole('dialog')).toContainText('This needs a connection.');
  cable.restore();
  await button(page, 'Decline').click();
  await expect(page.getByText('Nobody is waiting for an answer')).toBeVisible();
  expect((await employer.ok(`GET /jobs/${job.id}/applicants`)).items).toMatchObject([
    { firstName: 'Omar', declineReason: 'position_filled' },
  ]);
});
