import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { DEMO_EMPLOYER, DEMO_SEEKER } from '@/dev/demo/people';
import type { Role } from '@/domain/vocabulary';
import { createClient } from '@/lib/api/create-client';
import { onStage, type Stage } from './stage';

const PHONE = { width: 390, height: 844 };
const PICTURE_WIDTH = 585;

async function openAs({ url, codeFor, newPage }: Stage, email: string, role: Role): Promise<Page> {
  const api = createClient(url);
  await api('POST /auth/code', { body: { email, locale: 'de' } });
  const { token } = await api('POST /auth/verify', { body: { email, code: await codeFor(email), role } });
  const page = await newPage(token, 'de', PHONE);
  await page.goto('/');
  return page;
}

async function save(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  // Logos and icons come after the text, and nothing on the page says when.
  await page.waitForTimeout(1500);
  const file = `docs/screenshots/${name}.png`;
  await sharp(await page.screenshot())
    .resize(PICTURE_WIDTH)
    .png({ palette: true, dither: 0 })
    .toFile(file);
  console.log(file);
}

async function showOnboarding(stage: Stage): Promise<void> {
  const page = await openAs(stage, 'samira@kannwas.example', 'seeker');
  for (const answer of [
    'Samira',
    'Ich war drei Jahre im Lager, kann Stapler fahren, verpacken und spreche Arabisch',
  ]) {
    await page.getByRole('textbox').fill(answer);
    await page.keyboard.press('Enter');
  }
  await page.getByRole('button', { name: 'Weiter' }).waitFor();
  await save(page, 'onboarding');
}

async function showSeeker(stage: Stage): Promise<void> {
  const page = await openAs(stage, DEMO_SEEKER.email, 'seeker');
  await page.getByRole('button', { name: 'Überspringen' }).click();
  await save(page, 'discover');

  await page.getByRole('button', { name: 'Details' }).click();
  await save(page, 'job-detail');

  await page.goto('/seeker/chats');
  await page.getByRole('link', { name: DEMO_EMPLOYER.name }).click();
  await page.getByRole('radio').first().click();
  await save(page, 'chat');
}

async function showEmployer(stage: Stage): Promise<void> {
  const page = await openAs(stage, DEMO_EMPLOYER.email, 'employer');
  await page.getByRole('tab', { name: 'Bewerber' }).click();
  await page.getByRole('button', { name: 'annehmen' }).first().waitFor();
  await save(page, 'applicants');
}

onStage(process.argv[2] ?? 'dist', async (stage) => {
  for (const show of [showOnboarding, showSeeker, showEmployer]) await show(stage);
}).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
