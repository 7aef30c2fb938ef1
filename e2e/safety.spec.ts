import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { localEnvironment } from '@/dev/environment';
import { newEmployer, newMatch, newSeeker, postJob } from '@/server/testing/people';
import { BUILD_FOLDER } from './support/build';
import { chooseFromMenu, input } from './support/chat';
import { inspect } from './support/inspect';
import { expect, test } from './support/test';

async function admin(server, ...command) {
  const env = { ...process.env, ...localEnvironment(server.databaseUrl, server.url), ...server.env };
  const program = `${BUILD_FOLDER}/server/admin.mjs`;
  return (await promisify(execFile)(process.execPath, [program, ...command], { env })).stdout;
}

async function mailAbout(server, subject) {
  const find = () => server.inbox.mails.find((mail) => mail.subject === subject);
  await expect.poll(find).toBeDefined();
  return find();
}

test('a block ends the chat and hides the jobs until it is lifted', async ({ server, open }) => {
  const { seeker, employer, conversationId } = await newMatch(server);
  await postJob(employer, { title: 'Night shift packer' });
  const page = await open(`/chat/${conversationId}`, { as: seeker });

  await chooseFromMenu(page, 'Block');
  await inspect(page, 'block');
  await page
    .getByRole('dialog', { name: 'Block Auenlager GmbH?' })
    .getByRole('button', { name: 'Block' })
    .click();
  await expect(input(page)).toBeDisabled();
  expect(await seeker.items('/jobs/suggested')).toEqual([]);

  await chooseFromMenu(page, 'Report');
  await page.getByRole('radio', { name: 'Abuse or harassment' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await server.rows('select reason from reports where target_user_id = $1', [employer.id])).toEqual([
    { reason: 'abuse' },
  ]);

  await page.goto('/account/blocks');
  await expect(page.getByText('Auenlager GmbH')).toBeVisible();
  await inspect(page, 'blocks');
  await page.getByRole('button', { name: 'Unblock Auenlager GmbH' }).click();
  await expect(page.getByText('You have not blocked anyone')).toBeVisible();
  expect(await seeker.items('/jobs/suggested')).toMatchObject([{ title: 'Night shift packer' }]);
});

test('a fake job goes from report to takedown, and everyone is told', async ({ server, open }) => {
  const [seeker, employer] = await Promise.all([newSeeker(server), newEmployer(server)]);
  const job = await postJob(employer, { description: 'Get our starter kit and earn a fortune from home.' });
  const page = await open(`/seeker/job/${job.id}`, { as: seeker });

  await page.getByRole('button', { name: 'Report job' }).click();
  await page.getByRole('radio', { name: 'Fake or fraud' }).click();
  await page.getByRole('textbox', { name: 'What happened?' }).fill('They want money first.');
  await page.route('/reports', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('dialog').getByText(/This needs a connection/)).toBeVisible();
  await inspect(page, 'report');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const reports = await server.rows('select id from reports where job_id = $1', [job.id]);
  expect(reports).toHaveLength(1);
  const [{ id }] = reports;
  expect((await mailAbout(server, 'We have received your report')).to).toBe(seeker.email);
  expect((await mailAbout(server, 'New report: fake')).text).toContain(id);

  const report = await admin(server, 'report', id);
  for (const evidence of ['They want money first.', 'starter kit', job.id])
    expect(report).toContain(evidence);
  await admin(server, 'take-down', job.id, '--reason', 'Jobs may not ask for money.');
  await admin(server, 'resolve', id, 'upheld');

  const takedown = await mailAbout(server, 'We have taken your job down');
  expect(takedown).toMatchObject({
    to: employer.email,
    text: expect.stringContaining('Jobs may not ask for money.'),
  });
  expect(takedown.text).not.toMatch(new RegExp(`Mira|${seeker.email}`));
  expect((await mailAbout(server, 'Your report was upheld')).to).toBe(seeker.email);
  await page.goto('/seeker/discover');
  await expect(page.getByRole('main').getByText('No new jobs in your area right now')).toBeVisible();
});
