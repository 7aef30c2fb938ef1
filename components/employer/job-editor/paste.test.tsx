import { screen } from 'expo-router/testing-library';
import { press, wait } from '@/components/testing/render-app';
import { ApiError } from '@/lib/api/api-error';
import { jobs, NEW, open, restart, save, type } from './testing/editor';

const AD = `Kellner (m/w/d)
Du bedienst unsere Gäste am Abend und nimmst Bestellungen auf.
Gehalt: 16,50 € pro Stunde
Arbeitsort: 06108 Halle

Ruf uns an: 0171 2345678`;
const OTHER_AD = 'Staplerfahrer (m/w/d)\nDu fährst Stapler in unserem neuen Lager.';

const paste = (ad) => type('Paste an ad', ad);

test('a pasted ad is published by the next tap, with a public page', async () => {
  await open(NEW);
  await paste(AD);
  await save();
  expect(jobs[1]).toMatchObject({
    title: 'Kellner (m/w/d)',
    area: 'hospitality',
    requiredSkills: expect.arrayContaining(['serving']),
    description: expect.not.stringContaining('0171'),
    payText: expect.stringContaining('16,50 €'),
    address: '06108 Halle',
    status: 'open',
    isPublic: true,
  });
});

test('it overwrites nothing that was typed or chosen, and says what it left out, also after a restart', async () => {
  await open(NEW);
  await type('Pay', '18 € pro Stunde');
  await press('Retail', 'radio');
  await press(/Public page/, 'switch');
  await paste(AD);
  await screen.findByText(/What you entered yourself stays: Area, Pay/);

  await restart(NEW);
  await press('Resume');
  expect(screen.getByLabelText('Left out')).toHaveTextContent(/Contact details.*0171 2345678/);
  await save();
  expect(jobs[1]).toMatchObject({
    title: 'Kellner (m/w/d)',
    payText: '18 € pro Stunde',
    area: 'retail',
    isPublic: false,
  });
});

test('a second ad leaves nothing of the first', async () => {
  await open(NEW);
  await paste(AD);
  await press('Paste another ad');
  await paste(OTHER_AD);
  await wait(2000);
  await save();
  expect(jobs[1]).toMatchObject({
    title: 'Staplerfahrer (m/w/d)',
    area: 'logistics',
    payText: null,
    address: null,
  });
});

test("a place that cannot be found gives way to the company's, and is named", async () => {
  await open(NEW, { 'POST /places/geocode': () => Promise.reject(new ApiError('place_not_found')) });
  await paste(AD);
  await screen.findByText(/your company’s address is used/);
  await save();
  expect(jobs[1].address).toBeNull();
});

test("the pay hint follows the job's country", async () => {
  await open(NEW, { 'POST /places/geocode': { items: [{ label: '1010 Wien (AT)', lat: 48.2, lng: 16.4 }] } });
  await screen.findByText(/Minimum wage in 2027: €14.60/);
  await type('Location', '1010 Wien');
  await wait(2000);
  expect(screen.getByText(/In Austria you must state/)).toBeTruthy();
});
