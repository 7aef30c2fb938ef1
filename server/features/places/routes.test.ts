import { expect, test } from 'vitest';
import { distanceKm } from '@/domain/geo';
import { LEIPZIG, newEmployer, newSeeker, postJob } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();
const NOT_FOUND = {
  status: 404,
  body: { error: { code: 'place_not_found', message: 'Place not found, try a postcode' } },
};

test.each(['80331', 'D-80331', ' MUENCHEN ', 'Munich'])('"%s" is found in Munich', async (query) => {
  const [best] = (await server.nobody.ok('POST /places/geocode', { query })).items;
  expect(best.label).toContain('München');
  expect(distanceKm(best, { lat: 48.137, lng: 11.575 })).toBeLessThan(3);
});

test('an unknown place is a 404 that says what to try', async () => {
  expect(await server.nobody.call('POST /places/geocode', { query: 'Xyzzyqq' })).toMatchObject(NOT_FOUND);
});

test('a position is labelled with the nearest place, unless none is near', async () => {
  expect((await server.nobody.ok('POST /places/nearest', LEIPZIG)).label).toContain('Leipzig');
  expect(await server.nobody.call('POST /places/nearest', { lat: 0, lng: 0 })).toMatchObject(NOT_FOUND);
});

test('a job across Vienna is outside a radius of 5 km', async () => {
  const [{ label, ...home }] = (await server.nobody.ok('POST /places/geocode', { query: '1220 Wien' })).items;
  const seeker = await newSeeker(server, { ...home, placeLabel: label, radiusKm: 5 });
  const employer = await newEmployer(server, { address: 'Perfektastraße 1, 1230 Wien' });
  await postJob(employer);
  const near = await postJob(employer, { address: 'Wagramer Straße 94, 1220 Wien' });
  expect((await seeker.ok('GET /jobs/suggested')).items).toMatchObject([{ id: near.id }]);
});
