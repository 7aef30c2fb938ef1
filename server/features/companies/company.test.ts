import { expect, test } from 'vitest';
import { distanceKm } from '@/domain/geo';
import { aCompany, LEIPZIG, newEmployer } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

test('a company needs only a name and an address, which is geocoded, and keeps its id when edited', async () => {
  const employer = await newEmployer(server, { description: undefined });
  expect(employer.company).toMatchObject({ description: '', placeLabel: expect.stringContaining('Leipzig') });
  expect(distanceKm(employer.company, LEIPZIG)).toBeLessThan(3);

  await employer.ok('PUT /me/company', aCompany({ address: 'marienplatz 1, muenchen' }));
  expect((await employer.ok('GET /me')).company).toMatchObject({
    id: employer.company.id,
    placeLabel: expect.stringContaining('München'),
  });
});

test('an address that fits several places is saved once one is chosen', async () => {
  const employer = await newEmployer(server);
  const address = 'Neustadt';
  expect(await employer.call('PUT /me/company', aCompany({ address }))).toMatchObject({
    code: 'place_ambiguous',
  });
  const { label, ...point } = (await employer.ok('POST /places/geocode', { query: address })).items[1];
  expect(await employer.ok('PUT /me/company', aCompany({ address, ...point }))).toMatchObject({
    placeLabel: label,
    ...point,
  });
});

test.each([
  ['address', 'place_not_found', 'Xyzzyqq'],
  ['address', 'place_mismatch', 'Zeil 10, 06313 Frankfurt'],
  ['name', 'required', '\u3164\u3164\u3164'],
  ['name', 'too_short:2', 'A'],
  ['description', 'phone_number', 'Ruf an: 0341 1234567'],
  ['description', 'too_long:1000', 'x'.repeat(1001)],
  ['logoUrl', 'unknown_field', 'https://elsewhere.example/logo.png'],
])('%s is refused as %s, and the company stays as it was', async (field, problem, value) => {
  const employer = await newEmployer(server);
  const { body } = await employer.call('PUT /me/company', aCompany({ [field]: value }));
  expect(body.error.fields).toEqual({ [field]: problem });
  expect((await employer.ok('GET /me')).company).toEqual(employer.company);
});
