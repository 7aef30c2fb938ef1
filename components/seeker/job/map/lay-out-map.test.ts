import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceKm } from '@/domain/geo';
import { HOME_SIZE, layOutMap, LEGEND_HEIGHT, PIN_SIZE } from './lay-out-map';
import { MAP_HEIGHT } from './map-props';

const near = (degrees) => fc.integer({ min: -300, max: 300 }).map((offset) => degrees + offset / 1000);
const place = fc.record({
  lat: near(51.3),
  lng: near(12.4),
  label: fc.string({ minLength: 2, maxLength: 40 }),
});

const apart = (a, b) =>
  a.left + a.width <= b.left ||
  b.left + b.width <= a.left ||
  a.top + a.height <= b.top ||
  b.top + b.height <= a.top;

test('labels stay on the map and off each other, and the scale is true', () => {
  const places = fc.record({ job: place, home: place, towns: fc.array(place, { minLength: 14 }) });
  fc.assert(
    fc.property(places, fc.integer({ min: 240, max: 700 }), (given, width) => {
      const { job, home, towns, scale } = layOutMap(given, width, 'You');
      const boxes = [job, home, ...towns].map(({ labelBox }) => labelBox);
      boxes.forEach((box, index) => {
        expect(Math.min(box.left, box.top)).toBeGreaterThanOrEqual(0);
        expect(box.left + box.width).toBeLessThanOrEqual(width);
        expect(box.top + box.height).toBeLessThanOrEqual(MAP_HEIGHT - LEGEND_HEIGHT);
        expect(boxes.slice(0, index).every((other) => apart(box, other))).toBe(true);
      });
      const kmOnMap = (Math.hypot(job.x - home.x, job.y - home.y) / scale.width) * scale.km;
      expect(Math.max(kmOnMap, 2)).toBeCloseTo(Math.max(distanceKm(given.job, given.home), 2), 1);
    }),
    { seed: 1 },
  );
});

test('of two towns on one spot the first is named, with north up and east to the right', () => {
  const home = { lat: 51.34, lng: 12.37 };
  const towns = ['Taucha', 'Dewitz'].map((label) => ({ lat: 51.38, lng: 12.49, label }));
  const layout = layOutMap({ job: { ...home, label: 'Leipzig' }, home, towns }, 360, 'You');
  expect(layout.towns.map(({ label }) => label)).toEqual(['Taucha']);
  expect(layout.towns[0].x).toBeGreaterThan(layout.home.x);
  expect(layout.towns[0].y).toBeLessThan(layout.home.y);
});

test('the line to the job crosses no name', () => {
  const towns = [
    { lat: 51.4, lng: 12.36, label: 'Breitenfeld' },
    { lat: 51.38, lng: 12.49, label: 'Taucha' },
  ];
  const places = {
    job: { lat: 51.45, lng: 12.37, label: 'Rackwitz' },
    home: { lat: 51.34, lng: 12.37 },
    towns,
  };
  expect(layOutMap(places, 360, 'You').towns.map(({ label }) => label)).toEqual(['Taucha']);
});

test.each([0, 0.004, -0.01])('the two pins do not touch when they are %d° apart', (degrees) => {
  const point = { lat: 51.34, lng: 12.37 };
  const { job, home } = layOutMap(
    { job: { ...point, lat: point.lat + degrees, label: 'Leipzig' }, home: point, towns: [] },
    360,
    'You',
  );
  expect(Math.hypot(job.x - home.x, job.y - home.y)).toBeGreaterThan((PIN_SIZE + HOME_SIZE) / 2);
});
