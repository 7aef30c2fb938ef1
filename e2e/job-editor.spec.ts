import { aPicture } from '@/server/testing/images';
import { newApplication, newEmployer, postJob } from '@/server/testing/people';
import { createCable } from './support/cable';
import { inspect } from './support/inspect';
import { signUpInBrowser } from './support/sign-in';
import { expect, LAPTOP, test } from './support/test';

const MY_JOBS = /\/employer\/jobs\/?$/;

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const jobsOf = async (employer) => (await employer.ok('GET /jobs')).items;

async function chooseLogo(page, mimeType, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose logo').click();
  await (await chooser).setFiles({ name: 'logo', mimeType, buffer });
}

async function describeJob(page) {
  await field(page, 'Title').fill('Forklift driver');
  await field(page, 'Description').fill('You drive a forklift in our warehouse.');
  await expect(page.getByRole('radio', { name: 'Warehouse & logistics' })).toBeChecked();
  await expect(button(page, 'Remove Forklift')).toBeVisible();
}

test('from sign-up to a first job at a real address, with a logo and the editor’s ticks', async ({
  server,
  open,
}) => {
  const page = await open('/');
  await signUpInBrowser(page, server, 'employer');
  await field(page, 'Company name').fill('Isarlager GmbH');
  await field(page, 'Address').fill('Xyzzyhausen');
  const question = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await Promise.all([question, page.evaluate(() => location.reload())]);
  await button(page, 'Continue').click();
  await expect(page.getByText('Place not found, try a postcode')).toBeVisible();
  await field(page, 'Address').fill('Marienplatz 8, 80331 Muenchen');
  await chooseLogo(page, 'image/png', Buffer.from('This is no picture.'));
  await expect(page.getByText('We cannot open this file as a picture.')).toBeVisible();
  // More pixels than the server takes.
  await chooseLogo(page, 'image/jpeg', await aPicture(6000, 4500).jpeg().toBuffer());
  await expect(button(page, 'Change logo')).toBeVisible({ timeout: 20_000 });
  await expect(button(page, 'Account')).toBeVisible();
  await inspect(page, 'company-onboarding');
  await button(page, 'Continue').click();

  await expect(page.getByText('Who are you looking for?')).toBeVisible();
  await inspect(page, 'my-jobs-empty');
  await page.getByRole('link', { name: 'Post your first job' }).click();
  await describeJob(page);
  await button(page, 'Add “(m/w/d)”').click();
  await expect(button(page, 'Add “(m/w/d)”')).toBeHidden();
  await expect(page.getByText('Many people only apply when they know the pay.')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Preview' })).toContainText(
    /Isarlager GmbH.*Forklift driver \(m\/w\/d\).*München.*forklift/i,
  );
  await button(page, 'Save').click();

  await expect(page).toHaveURL(MY_JOBS);
  await expect(page.getByRole('group', { name: 'Forklift driver (m/w/d)' })).toContainText(/Open.*München/);
  expect(await server.rows('select area, required_skills, address from jobs')).toEqual([
    { area: 'logistics', required_skills: expect.arrayContaining(['forklift']), address: null },
  ]);

  await page.goto('/employer/company');
  await expect(page.locator('img[src*="/logos/"]')).toHaveJSProperty('naturalWidth', 384);
  await inspect(page, 'company');
  await button(page, 'Remove logo').click();
  await field(page, 'Address').fill('Markt 1, 04109 Leipzig');
  await button(page, 'Save').click();
  await expect(page.getByText('Saved').first()).toBeVisible();
  expect(await server.rows('select from logos')).toEqual([]);
  expect(await server.rows('select place_label from jobs')).toEqual([
    { place_label: expect.stringContaining('Leipzig') },
  ]);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/employer/settings');
});

test('acceptance 3: a job without required skills is not saved', async ({ server, open }) => {
  const employer = await newEmployer(server);
  const page = await open('/employer/job/new', { as: employer });
  await field(page, 'Title').fill('New colleague');
  await field(page, 'Description').fill('Just call us on 0171 2345678 today.');
  await field(page, 'Pay').fill('€16 an hour');
  await button(page, 'Save').click();
  await expect(page.getByText('looks like a phone number')).toBeInViewport();
  await expect(field(page, 'Description')).toBeFocused();
  await expect(page.getByRole('alert').last()).toContainText('Please check: Description');

  await field(page, 'Description').fill('We look forward to meeting you.');
  await button(page, 'Save').click();
  await expect(page.getByText('Choose an area')).toBeInViewport();
  await page.getByRole('radio', { name: 'Warehouse & logistics' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Add at least one required skill')).toBeInViewport();
  await inspect(page, 'job-editor');
  expect(await jobsOf(employer)).toEqual([]);
});

test('an unfinished job outlives a lost connection, a lost answer and a restart, and is posted once', async ({
  server,
  open,
}) => {
  const employer = await newEmployer(server);
  const cable = createCable();
  const page = await open('/employer/job/new', { as: employer, prepare: cable.prepare });
  await describeJob(page);
  await cable.cut();
  await button(page, 'Save').click();
  await expect(page.getByText('This needs a connection.').last()).toBeInViewport();
  await expect(field(page, 'Title')).toHaveValue('Forklift driver');

  cable.restore();
  await page.route('/jobs', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Save').click();
  await expect.poll(() => jobsOf(employer)).toHaveLength(1);
  await field(page, 'Pay').fill('€17 an hour');

  await page.reload();
  await expect(page.getByRole('dialog')).toContainText('Forklift driver');
  await inspect(page, 'job-resume');
  await button(page, 'Resume').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('“Forklift driver” is already saved');
  await button(page, 'Change the job').click();
  await expect(page).toHaveURL(MY_JOBS);
  expect(await jobsOf(employer)).toMatchObject([{ payText: '€17 an hour' }]);

  const add = page.getByRole('link', { name: 'Add a job' });
  await add.click();
  await expect(field(page, 'Title')).toBeEmpty();
  await field(page, 'Title').fill('Cook');
  await button(page, 'Back').click();
  await expect(page.getByRole('group', { name: 'Unfinished: Cook' })).toBeVisible();
  await inspect(page, 'my-jobs-unfinished');
});

test('a draft that is open in two tabs becomes two jobs, and overwrites none', async ({ server, open }) => {
  const employer = await newEmployer(server);
  const first = await open('/employer/job/new', { as: employer });
  await describeJob(first);
  const second = await first.context().newPage();
  await second.goto('/employer/job/new');
  await button(second, 'Resume').click();
  await button(first, 'Save').click();
  await expect(first).toHaveURL(MY_JOBS);
  const [live] = await jobsOf(employer);

  await field(second, 'Title').fill('Waiter');
  await field(second, 'Description').fill('You serve our guests in the evening.');
  await button(second, 'Save').click();
  await button(second, 'Add a second job').click();
  await expect(second).toHaveURL(MY_JOBS);
  expect(await jobsOf(employer)).toEqual([
    expect.objectContaining({ title: 'Waiter', area: 'hospitality' }),
    live,
  ]);
});

test('a job is duplicated to another address, and moved back to the company’s', async ({ server, open }) => {
  const employer = await newEmployer(server);
  const original = await postJob(employer, { hoursText: 'Mon–Fri' });
  const page = await open('/employer/jobs', { as: employer, viewport: LAPTOP });
  await button(page, `More: ${original.title}`).click();
  await button(page, 'Duplicate').click();
  await expect(field(page, 'Location')).toHaveValue(employer.company.address);
  await field(page, 'Location').fill('Hauptstraße 5, Frankfurt');
  await button(page, 'Save').click();
  await expect(page.getByText('Several places match.')).toBeInViewport();
  await page.getByRole('radio', { name: /Oder/ }).click();
  await expect(page.getByRole('region', { name: 'Preview' }).getByText(/Oder/)).toBeInViewport();
  await inspect(page, 'job-editor-laptop');
  await button(page, 'Save').click();
  await expect(page).toHaveURL(MY_JOBS);
  expect(await jobsOf(employer)).toMatchObject([
    { title: original.title, hoursText: 'Mon–Fri', placeLabel: expect.stringContaining('Oder') },
    original,
  ]);

  await page.getByRole('link', { name: 'Edit' }).first().click();
  await button(page, 'Use the company address').click();
  await button(page, 'Back').click();
  await page.getByRole('link', { name: 'Resume' }).click();
  await button(page, 'Save').click();
  await expect(page).toHaveURL(MY_JOBS);
  expect((await jobsOf(employer))[0]).toMatchObject({ address: null, lat: original.lat });
});

test('closing or deleting a job says how many are waiting, and tells them', async ({ server, open }) => {
  const { employer, seeker, job } = await newApplication(server);
  const page = await open('/employer/jobs', { as: employer });
  const card = page.getByRole('group', { name: job.title });
  const dialog = page.getByRole('dialog');
  await expect(card).toContainText(/1 applicant waiting.*1 new/);
  await inspect(page, 'my-jobs');
  await card.getByRole('button', { name: 'More' }).click();
  await button(page, 'Delete').click();
  await expect(dialog).toContainText('1 applicant is still waiting. We will tell them');
  await inspect(page, 'job-delete');
  await button(page, 'Cancel').click();

  await card.getByRole('link', { name: 'Edit' }).click();
  await button(page, 'Back').click();
  await card.getByRole('link', { name: 'Edit' }).click();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await employer.ok(`PATCH /jobs/${job.id}`, { payText: 'Set on another device' });
  await expect(field(page, 'Pay')).toHaveValue('Set on another device');
  await button(page, 'Save').click();
  await expect(dialog).toContainText('1 applicant is still waiting.');
  await button(page, 'Close job').click();
  await expect(card).toContainText(/Closed.*Nobody waiting/);
  expect((await seeker.ok('GET /applications')).items).toMatchObject([{ status: 'closed' }]);

  await card.getByRole('button', { name: 'Reopen' }).click();
  await card.getByRole('button', { name: 'Close' }).click();
  await button(page, 'Close job').click();
  await expect(card).toContainText('Closed');
  await card.getByRole('button', { name: 'More' }).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete job').click();
  await expect(page.getByText('Who are you looking for?')).toBeVisible();
});
