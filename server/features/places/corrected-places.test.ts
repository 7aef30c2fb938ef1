import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { distanceKm, snapToGrid } from '@/domain/geo';
import { applyTo, newEmployer, newSeeker, postJob } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();
const migration = readFileSync('server/db/migrations/0009_corrected_places.sql', 'utf8');

const ALL_OF_VIENNA = { lat: 48.208, lng: 16.372 };
const DONAUSTADT = { lat: 48.234, lng: 16.462 };
const LIESING = { lat: 48.142, lng: 16.295 };

test('what the first place table put at a wrong point moves, and a position of its own stays', async () => {
  const employer = await newEmployer(server, { address: '1230 Wien' });
  const job = await postJob(employer);
  for (const table of ['companies', 'jobs'])
    await server.rows(`update ${table} set lat = $1, lng = $2`, Object.values(ALL_OF_VIENNA));
  const typed = await newSeeker(server, { ...ALL_OF_VIENNA, placeLabel: '1220 Wien (AT)' });
  const located = await newSeeker(server, { lat: 48.22, lng: 16.5, placeLabel: '1220 Wien (AT)' });
  await applyTo(typed, job);

  await server.rows(migration);

  expect((await employer.ok('GET /me')).company).toMatchObject(LIESING);
  expect(await server.rows('select lat, lng from jobs')).toEqual([LIESING]);
  expect((await typed.ok('GET /me')).profile).toMatchObject(DONAUSTADT);
  expect((await located.ok('GET /me')).profile).toMatchObject({ lat: 48.22, lng: 16.5 });
  expect(await employer.items(`/jobs/${job.id}/applicants`)).toMatchObject([
    { distanceKm: Math.round(distanceKm(snapToGrid(DONAUSTADT), LIESING)) },
  ]);
});
