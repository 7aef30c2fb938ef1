import { newEmployer } from '@/server/testing/people';
import { inspect } from './support/inspect';
import { expect, test } from './support/test';
import { chooseJobFile, HEADER, jobLines } from './support/upload';

const counts = async (server) =>
  Object.fromEntries(
    (await server.rows('select status, count(*)::int from jobs group by 1')).map(Object.values),
  );

test('80 jobs uploaded twice are 80, also after a failure halfway, and a missing one can be closed', async ({
  server,
  open,
}) => {
  const page = await open('/employer/jobs', { as: await newEmployer(server), locale: 'de-DE' });
  const press = (name) => page.getByRole('button', { name }).click();
  const upload = async (lines) => {
    await page.goto('/employer/job/upload');
    await chooseJobFile(page, [HEADER, ...lines]);
  };
  const lines = jobLines(80);

  let batches = 0;
  await page.route('/uploads/jobs', (route) =>
    route.request().method() === 'POST' && ++batches === 2
      ? route.fetch().then(() => route.abort())
      : route.continue(),
  );
  await upload(lines);
  await press('80 Jobs veröffentlichen');
  await press('40 Jobs veröffentlichen');
  await expect(page).toHaveURL('/employer/jobs');
  expect(await counts(server)).toEqual({ open: 80 });

  await upload(lines.map((line) => line.replace('16 EUR', '17 EUR')));
  await press('80 Jobs veröffentlichen');
  await expect(page).toHaveURL('/employer/jobs');
  expect(await counts(server)).toEqual({ open: 80 });
  expect(await server.rows('select distinct pay_text from jobs')).toEqual([
    { pay_text: '17 EUR pro Stunde' },
  ]);

  await upload(lines.slice(1));
  await press('Ansehen und schließen');
  await inspect(page, 'upload-gone');
  await press('Einen Job schließen');
  await expect.poll(() => counts(server)).toEqual({ open: 79, closed: 1 });
});

test('the employer corrects a column and a row, and then uploads an Excel file', async ({ server, open }) => {
  const page = await open('/employer/job/upload', { as: await newEmployer(server), locale: 'de-DE' });
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  await expect(page.getByText('Viele Jobs auf einmal')).toBeVisible();
  await inspect(page, 'upload-start');

  const lines = jobLines(3).map((line) => line.replace(/\d{5};\p{L}+/u, ';Zentrale'));
  await chooseJobFile(page, [HEADER.replace('Stellenbezeichnung', 'Gesucht'), ...lines]);
  await press('Spalten');
  await press('Gesucht: Nicht nutzen');
  await inspect(page, 'upload-columns');
  await page.getByRole('radio', { name: 'Titel' }).click();
  await press('Übernehmen');

  await expect(page.getByRole('group', { name: 'Zeile 5' })).toContainText('Ort nicht gefunden');
  await inspect(page, 'upload-preview');
  await press('Bearbeiten: Zeile 5');
  await page.getByRole('textbox', { name: 'Arbeitsort' }).fill('06108 Halle');
  await inspect(page, 'upload-row');
  await press('Übernehmen');
  await press('3 Jobs veröffentlichen');
  await expect(page).toHaveURL('/employer/jobs');
  expect(await server.rows("select from jobs where place_label like '06108%'")).toHaveLength(2);

  await page.goto('/employer/job/upload');
  const chooser = page.waitForEvent('filechooser');
  await press('Datei wählen');
  await (await chooser).setFiles('domain/uploads/testing/jobs.xlsx');
  await press('2 Jobs veröffentlichen');
  await expect.poll(() => counts(server)).toEqual({ open: 5 });
});
