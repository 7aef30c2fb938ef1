import { expect } from '@playwright/test';
import { LEIPZIG, newEmployer, newSeeker, northOf, postJob } from '@/server/testing/people';

/** A seeker whose deck holds these jobs in this order, since each lies 5 km further away. */
export async function newDeck(server, titles) {
  const [seeker, employer] = await Promise.all([newSeeker(server), newEmployer(server)]);
  const jobs = await Promise.all(
    titles.map((title, index) => postJob(employer, { title, ...northOf(LEIPZIG, 5 * index) })),
  );
  return { seeker, employer, jobs };
}

export const topCard = (page) => page.getByRole('article');

export const expectTopCard = (page, title) => expect(topCard(page)).toHaveAccessibleName(title);

export const deckButton = (page, name) => page.getByRole('button', { name, exact: true });

async function middleOfCard(page) {
  await topCard(page).hover();
  const { x, y, width, height } = await topCard(page).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Pulls the top card sideways with the mouse, and does not let go. */
export async function pullCard(page, distance) {
  const { x, y } = await middleOfCard(page);
  await page.mouse.down();
  await page.mouse.move(x + distance, y + 10, { steps: 8 });
}

export async function dragCard(page, direction) {
  // The app takes no application for a card that has only just appeared.
  await page.waitForTimeout(500);
  await pullCard(page, direction === 'right' ? 140 : -140);
  await page.mouse.up();
}

export async function dragCardByTouch(page, distance) {
  const { x, y } = await middleOfCard(page);
  const screen = await page.context().newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= 6; step++) {
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x + (distance * step) / 6, y: y + step }],
    });
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export const appliedTitles = async (seeker) =>
  (await seeker.ok('GET /applications')).items.map(({ jobTitle }) => jobTitle).reverse();
