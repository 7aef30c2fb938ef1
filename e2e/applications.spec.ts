import { applyTo } from '@/server/testing/people';
import { expectTopCard, newDeck, pullCard } from './support/deck';
import { inspect } from './support/inspect';
import { expect, test } from './support/test';

test('My Applications follows each answer live, and a pending one can be withdrawn', async ({
  server,
  open,
}) => {
  const { seeker, employer, jobs } = await newDeck(server, ['Packer', 'Loader', 'Sorter']);
  const [packer, loader] = await Promise.all(jobs.map((job) => applyTo(seeker, job)));
  const page = await open('/seeker/applications', { as: seeker });
  const row = (name) => page.getByRole('article', { name });
  await expect(row('Packer')).toContainText(/Pending.*Not seen yet/);

  await employer.ok(`POST /jobs/${jobs[0].id}/applicants/seen`, { applicationIds: [packer] });
  await employer.ok(`POST /applications/${loader}/decline`, { reason: 'position_filled' });
  await employer.ok(`DELETE /jobs/${jobs[2].id}`);
  await expect(row('Packer')).toContainText('Seen by the employer just now');
  await expect(row('Loader')).toContainText(/DeclinedNew.*The position has been filled/);
  await expect(row('Sorter')).toContainText('ClosedNew');
  await expect(row('Sorter').getByRole('link')).toBeHidden();
  await expect.poll(async () => (await seeker.ok('GET /me/badges')).applications).toBe(0);
  await inspect(page, 'applications');

  await page.getByRole('button', { name: 'Withdraw' }).click();
  await inspect(page, 'withdraw');
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(row('Packer')).toContainText('Withdrawn');
  await expect(page.getByRole('button', { name: 'Withdraw' })).toHaveCount(0);
  expect((await employer.ok(`GET /jobs/${jobs[0].id}/applicants`)).items).toEqual([]);

  await row('Loader').getByRole('link', { name: 'View job' }).click();
  await expect(page.getByRole('main')).toContainText(/Your application.*Declined/);
  await page.goBack();
  await expect(row('Loader')).not.toContainText('New');
});

test('a match is celebrated without ending a swipe, and leads to the chat', async ({ server, open }) => {
  const { seeker, employer, jobs } = await newDeck(server, ['Packer', 'Loader', 'Sorter']);
  const applicationId = await applyTo(seeker, jobs[0]);
  const page = await open('/seeker/discover', { as: seeker });
  await pullCard(page, 140);

  const { conversationId } = await employer.ok(`POST /applications/${applicationId}/accept`);
  const celebration = page.getByRole('link', { name: /It’s a match!.*Auenlager GmbH/ });
  await expect(celebration).toBeVisible();
  await page.mouse.up();
  await expectTopCard(page, 'Sorter');
  await celebration.focus();
  await inspect(page, 'match');

  await celebration.click();
  await expect(page).toHaveURL(`/chat/${conversationId}`);
});
