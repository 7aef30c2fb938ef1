import { newEmployer, postJob } from '@/server/testing/people';
import { inspect } from './support/inspect';
import { enterAddressAndCode } from './support/sign-in';
import { expect, test } from './support/test';

const tap = (within, name) => within.getByRole('button', { name, exact: true }).click();

test('a colleague joins from the mail, takes the company over and removes its old owner', async ({
  server,
  open,
}) => {
  const email = 'kim@auenlager.example';
  const founder = await newEmployer(server);
  await postJob(founder);
  const owner = await open('/employer/settings', { as: founder });
  await owner.getByRole('link', { name: 'Team' }).click();
  await owner.getByRole('textbox').fill(email);
  await tap(owner, 'Invite');
  await expect(owner.getByText('Valid until')).toBeVisible();
  await inspect(owner, 'team');

  const invitation = () => server.inbox.mails.find(({ to }) => to === email);
  await expect.poll(invitation).toBeDefined();
  const kim = await open(/http\S+/.exec(invitation().text)[0]);
  await kim.getByRole('button', { name: "I'm hiring" }).click();
  await enterAddressAndCode(kim, server, email);
  await expect(kim.getByText('Auenlager GmbH invites you')).toBeVisible();
  await inspect(kim, 'invitation');
  await tap(kim, 'Accept invitation');
  await expect(kim.getByText('Warehouse worker')).toBeVisible();
  await expect(owner.getByText('Valid until')).toBeHidden();

  await tap(owner, 'Back');
  await tap(owner, 'Delete account');
  await tap(owner, 'Hand over first');
  await tap(owner, `Options for ${email}`);
  await tap(owner, 'Make owner');
  await tap(owner, 'Hand over');
  await expect(owner.getByText('Member (you)')).toBeVisible();

  await kim.goto('/account/team');
  await tap(kim, `Options for ${founder.email}`);
  await tap(kim, 'Remove from the team');
  await tap(kim, 'Remove');
  await expect(owner).toHaveURL('/welcome');
  await expect.poll(() => owner.evaluate(() => JSON.stringify(localStorage))).not.toContain('Auenlager');
});
