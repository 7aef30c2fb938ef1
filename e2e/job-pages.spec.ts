import { uploadLogo } from '@/server/testing/images';
import { newEmployer, postJob } from '@/server/testing/people';
import { inspect } from './support/inspect';
import { scanPoster } from './support/qr-code';
import { expect, SMALL_PHONE, test } from './support/test';

async function publish(server, fields = {}) {
  const employer = await newEmployer(server, {
    name: 'Gasthaus zur Linde',
    description: 'Sächsische Küche seit 1987.',
  });
  await uploadLogo(employer);
  const job = {
    isPublic: true,
    area: 'hospitality',
    payText: '15,50 € pro Stunde',
    workloads: ['part_time'],
  };
  await postJob(employer, { ...job, title: 'Spülkraft (m/w/d)' });
  return postJob(employer, {
    ...job,
    title: 'Küchenhilfe (m/w/d)',
    times: ['evening', 'weekend'],
    ...fields,
  });
}

test('a visitor without JavaScript reads a job, browses its company and reports it', async ({
  server,
  open,
}) => {
  const job = await publish(server);
  const page = await open(`/j/${job.id}`, { javaScriptEnabled: false, locale: 'de-AT' });
  await expect(page.getByRole('link', { name: 'Bewerben' })).toBeInViewport();
  await page.getByRole('link', { name: 'Alle Jobs dieser Firma' }).click();
  await page.getByRole('link', { name: job.title }).click();
  await page.getByRole('link', { name: 'Diesen Job melden' }).click();
  await page.getByText('Fälschung oder Betrug').click();
  await page.getByRole('button', { name: 'Meldung senden' }).click();
  await expect(page.getByRole('heading', { name: 'Danke für deine Meldung' })).toBeVisible();
  expect(await server.rows('select job_id, reason from reports')).toEqual([
    { job_id: job.id, reason: 'fake' },
  ]);
});

test('the pages are accessible on a small phone', async ({ server, open }) => {
  const job = await publish(server);
  const page = await open(`/j/${job.id}`, { viewport: SMALL_PHONE, locale: 'de-DE' });
  await inspect(page, 'job-page');
  for (const [name, path] of Object.entries({
    'company-page': `/c/${job.companyId}`,
    'report-page': `/j/${job.id}/report`,
    poster: `/j/${job.id}/poster`,
    'missing-page': '/j/none',
  })) {
    await page.goto(path);
    await inspect(page, name);
  }
});

test('the fullest poster is one A4 sheet, whose QR code leads to the job', async ({ server, open }) => {
  const longest = (length) => 'Warenannahme und Wochenendmitarbeit '.repeat(3).slice(0, length).trim();
  const job = await publish(server, {
    title: longest(80),
    payText: longest(60),
    hoursText: longest(60),
    workloads: ['full_time', 'part_time', 'mini_job', 'apprenticeship'],
    times: ['morning', 'day', 'afternoon', 'evening', 'night', 'weekend', 'rotating'],
  });
  const page = await open(`/j/${job.id}/poster`, { locale: 'de-DE', deviceScaleFactor: 2 });
  await expect(page.getByRole('button', { name: /Drucken/ })).toBeVisible();
  expect(await scanPoster(page)).toBe(`${server.url}/j/${job.id}`);
  expect(await page.getByRole('main').evaluate((sheet) => sheet.scrollHeight - sheet.clientHeight)).toBe(0);
  expect(String(await page.pdf({ preferCSSPageSize: true })).match(/\/Type \/Page\b/g)).toHaveLength(1);
});
