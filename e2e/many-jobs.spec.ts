import { applyTo, newEmployer, newSeeker, postJob } from '@/server/testing/people';
import { topCard } from './support/deck';
import { inspect } from './support/inspect';
import { expect, LAPTOP, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('on a laptop, My Jobs is a table to search, filter, sort and change in bulk', async ({
  server,
  open,
}) => {
  const employer = await newEmployer(server);
  const cook = await postJob(employer, { title: 'Koch Frühdienst' });
  await applyTo(await newSeeker(server), cook);
  for (const title of ['Bäcker Frühdienst', 'Fahrer', 'Packer', 'Verkäufer'])
    await postJob(employer, { title });
  const page = await open('/employer/jobs', { as: employer, viewport: LAPTOP });
  const rows = page.getByRole('group').filter({ has: page.getByRole('checkbox') });
  const selectAll = () => page.getByRole('checkbox', { name: 'Select all jobs shown' }).click();

  await button(page, 'Sort by: Newest').click();
  await page.getByRole('radio', { name: 'Most waiting' }).click();
  await page.getByRole('textbox', { name: 'Search jobs' }).fill('FRUEH');
  await expect(rows).toHaveText([/Koch.*1 applicant waiting/, /Bäcker/]);
  await selectAll();
  await inspect(page, 'my-jobs-table');
  await button(page, 'Pause 2').click();
  await expect(rows).toHaveText([/Paused/, /Paused/]);

  await selectAll();
  await button(page, 'Close 2').click();
  await expect(page.getByRole('dialog')).toContainText(/end for good.*1 applicant is still waiting/);
  await button(page, 'Close jobs').click();
  await button(page, 'Clear the search').click();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(rows).toHaveText([/Closed/, /Closed/]);
  await selectAll();
  await button(page, 'Reopen 2').click();
  await button(page, 'Show all jobs').click();
  await expect(rows).toHaveText(Array(5).fill(/Open/));
});

test('a pasted ad goes to two saved branches, and its card keeps a skill with large text', async ({
  server,
  open,
}) => {
  const employer = await newEmployer(server);
  const page = await open('/employer/company', {
    as: employer,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, 'Several branches?').click();
  for (const [name, address] of [
    ['Altmarkt', '01067 Dresden'],
    ['Südvorstadt', '04275 Leipzig'],
  ]) {
    await button(page, 'Add a branch').click();
    await page.getByRole('textbox', { name: 'Name of the branch' }).fill(name);
    await page.getByRole('textbox', { name: 'Address of the branch' }).fill(address);
    await button(page, 'Save branch').click();
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await inspect(page, 'branches');

  await page.goto('/employer/job/new');
  await page
    .getByRole('textbox', { name: 'Paste an ad' })
    .fill(
      'Kommissionierer (m/w/d) in Teilzeit\nDu stellst die Ware für unsere Kunden zusammen.\nBewerbung an jobs@auenlager.example',
    );
  await expect(page.getByRole('group', { name: 'Left out' })).toContainText('jobs@auenlager.example');
  for (const name of ['Altmarkt', 'Südvorstadt']) await page.getByRole('checkbox', { name }).click();
  await inspect(page, 'job-pasted');
  await button(page, 'Save 2 jobs').click();
  await button(page.getByRole('group', { name: 'Your job is live' }), 'Share').click();
  await button(page, 'Copy the link').click();
  await inspect(page, 'job-share');
  const jobs = await employer.items('/jobs');
  expect(jobs).toMatchObject([{ branch: 'Südvorstadt' }, { branch: 'Altmarkt' }]);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${server.url}/j/${jobs[0].id}`);

  const skills = ['inventory-software'];
  await employer.ok(`PATCH /jobs/${jobs[0].id}`, {
    requiredSkills: skills,
    niceSkills: ['order-picking', 'stocktaking', 'english', 'excel'],
  });
  const seeker = await newSeeker(server, { skills });
  const deck = await open('/seeker/discover', { as: seeker, viewport: { width: 320, height: 640 } });
  await expect(topCard(deck)).toContainText(/You have all it needs.*Südvorstadt.*Part-time/);
  await deck.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  const firstSkill = topCard(deck).locator('[role=img][aria-label]').first();
  await expect(topCard(deck).getByTestId('more-chips')).toHaveCSS('opacity', '1');
  await expect(firstSkill.locator('..')).toHaveCSS('opacity', '1');
  const bottomOf = (part) => part.evaluate((element) => element.getBoundingClientRect().bottom);
  expect(await bottomOf(firstSkill)).toBeLessThan(await bottomOf(topCard(deck)));
});
