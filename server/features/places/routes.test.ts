import { expect, test } from 'vitest';
import { distanceKm } from '@/domain/geo';
import { LEIPZIG } from '@/server/testing/people';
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
