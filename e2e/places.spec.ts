import { applyTo, newEmployer, newSeeker, postJob } from '@/server/testing/people';
import { inspect } from './support/inspect';
import { expect, test } from './support/test';

test('an address field asks when the saved point, or the postcode, is not the town', async ({
  server,
  open,
}) => {
  const klagenfurt = { lat: 46.625, lng: 14.309 };
  const employer = await newEmployer(server, { address: 'Wien, 10. Bezirk', ...klagenfurt });
  const savedLabel = async () => (await employer.ok('GET /me')).company.placeLabel;
  const page = await open('/employer/company', { as: employer, locale: 'de-DE' });
  const save = () => page.getByRole('button', { name: 'Speichern' }).click();

  await expect(page.getByText('Der gespeicherte Ort passt nicht')).toBeVisible();
  await inspect(page, 'address-saved-elsewhere');
  await page.getByRole('radio', { name: '1100 Wien' }).click();
  await save();
  await expect.poll(savedLabel).toBe('1100 Wien (AT)');

  await page.getByRole('textbox', { name: 'Adresse' }).fill('Zeil 10, 06313 Frankfurt');
  await expect(page.getByText('Postleitzahl und Ort passen nicht zusammen')).toBeVisible();
  await inspect(page, 'address-mismatch');
  await page.getByRole('radio', { name: '60313 Frankfurt am Main' }).click();
  await save();
  await expect.poll(savedLabel).toBe('60313 Frankfurt am Main');
});

test('neither side reads "0 km" where only the town is known', async ({ server, open }) => {
  const employer = await newEmployer(server, { address: 'Berlin' });
  const { lat, lng, placeLabel } = employer.company;
  const [job, seeker] = await Promise.all([postJob(employer), newSeeker(server, { lat, lng, placeLabel })]);

  const discover = await open('/seeker/discover', { as: seeker, locale: 'de-DE' });
  await expect(discover.getByText('Gleiche Gegend · Berlin')).toBeVisible();
  await inspect(discover, 'card-same-area');

  await applyTo(seeker, job);
  const applicants = await open(`/employer/job/${job.id}/applicants`, { as: employer, locale: 'de-DE' });
  await expect(applicants.getByText('Gleiche Gegend')).toBeVisible();
  await inspect(applicants, 'applicant-same-area');
});
