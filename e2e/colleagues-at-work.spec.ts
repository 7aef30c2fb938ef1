import { newMember } from '@/server/features/members/testing/new-member';
import { applyTo, newEmployer, newSeeker, postJob } from '@/server/testing/people';
import { chooseFromMenu, input, message, write } from './support/chat';
import { inspect } from './support/inspect';
import { expect, LAPTOP, test } from './support/test';

const NAMES = ['Ada', 'Ben', 'Cem', 'Dana', 'Eli', 'Finn'];
const FACTS = { workloads: ['part_time'], times: ['morning'], start: 'now', experience: '2_to_5_years' };

const list = (page) => page.getByRole('region', { name: 'List' });
const shown = (page) => page.getByRole('region', { name: 'Application' });
const expectShown = (page, name) => expect(shown(page).getByRole('heading')).toHaveText(name);

test('three recruiters work one pile at once, and one is removed in the middle of a chat', async ({
  server,
  open,
}) => {
  test.slow();
  const owner = await newEmployer(server);
  const team = [
    owner,
    await newMember(server, owner, 'jo@auenlager.example'),
    await newMember(server, owner, 'kim@auenlager.example'),
  ];
  const seekers = {};
  for (const [index, firstName] of NAMES.entries()) {
    seekers[firstName] = await newSeeker(server, { firstName, ...FACTS });
    await applyTo(seekers[firstName], await postJob(team[index % 3], { title: `Packer ${firstName}burg` }));
  }
  const pages = await Promise.all(team.map((as) => open('/employer/applicants', { as, viewport: LAPTOP })));
  const [owners, jos, kims] = pages;
  const expectCounts = async (...tabs) => {
    for (const page of pages)
      for (const name of tabs) await expect(page.getByRole('tab', { name, exact: true })).toBeVisible();
  };

  await expectCounts('Pending 1');
  await jos.getByRole('button', { name: 'Switch job' }).click();
  await jos.getByLabel('Search job or place').fill('finnb');
  await expect(jos.getByRole('radio')).toHaveCount(1);
  await jos.getByRole('radio').click();
  await expect(jos.getByRole('button', { name: 'Responsible: kim@auenlager.example' })).toBeVisible();
  await inspect(jos, 'desk-one-job');
  for (const page of pages) {
    await page.getByRole('button', { name: 'Switch job' }).click();
    await page.getByRole('radio', { name: 'All jobs' }).click();
    await expectShown(page, 'Ada');
  }
  await expectCounts('Pending 6', 'Applicants');

  // Jo is quicker. Kim's key then decides on nobody.
  await list(jos).press('y');
  await expect(kims.getByText('Choose an applicant')).toBeVisible();
  await list(kims).press('y');
  await kims.keyboard.press('ArrowDown');
  await expectShown(kims, 'Ben');
  await expect(shown(kims)).toContainText(/Part.time · Morning.*Right away.*2 to 5 years/);
  await expect(owners.getByText('Choose an applicant')).toBeVisible();
  for (const key of ['ArrowDown', 'ArrowDown', 'n']) await list(owners).press(key);
  await Promise.all([
    kims.keyboard.press('y'),
    owners.getByRole('button', { name: 'Decline', exact: true }).press('Enter'),
  ]);
  await expectShown(owners, 'Dana');
  await expect(list(owners)).toBeFocused();
  await expectCounts('Pending 3', 'Accepted 2', 'Declined 1');

  await chooseFromMenu(kims, 'Hand over chat');
  await kims.getByRole('radio', { name: 'jo@' }).click();
  await kims.getByRole('button', { name: 'Hand over', exact: true }).click();
  await expect(input(kims)).toBeHidden();
  await expect(jos.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();

  await write(jos, 'Hello, this is Jo.');
  const adas = await open('/seeker/chats', { as: seekers.Ada });
  await adas.getByRole('link', { name: /this is Jo/ }).click();
  await write(adas, 'Hello Jo!');
  await expect(message(jos, 'Hello Jo!')).toBeVisible();
  await inspect(jos, 'desk');

  await owner.ok(`DELETE /me/company/members/${team[1].id}`);
  await expect(jos.getByText(/Ada|Hello Jo/)).toHaveCount(0);
  await expect(
    adas.getByRole('main').getByText('Someone else at the company has taken over this chat.'),
  ).toBeVisible();
  await expect(message(adas, 'this is Jo')).toHaveAccessibleName('Auenlager GmbH');
  await write(adas, 'Who is there?');
  await owners.getByRole('tab', { name: 'Accepted 2' }).click();
  await list(owners).getByRole('button', { name: /^Ada/ }).click();
  await expect(message(owners, 'Who is there?')).toBeVisible();
  await expect(message(owners, 'this is Jo')).toBeVisible();
});
