import { describe, expect, it } from 'vitest';

import { geocode } from './geocoder';
import { postcodeLabel, townLabel } from './labels';
import { postcodes, towns } from './table';

const findsOnlyItself = (label) =>
  geocode(label)
    .map((place) => place.label)
    .join('|') === label;

describe('the place table', () => {
  it.each([
    ['DE', 8100],
    ['AT', 2500],
    ['CH', 3400],
    ['LI', 12],
  ])('holds the postcodes of %s', (country, atLeast) => {
    expect(postcodes.filter((postcode) => postcode.towns[0].country === country).length).toBeGreaterThan(
      atLeast,
    );
  });

  it('puts nothing outside the four countries', () => {
    const isInside = ({ lat, lng }) => lat > 45.8 && lat < 55.1 && lng > 5.8 && lng < 17.2;
    expect([...towns, ...postcodes].filter((point) => !isInside(point))).toEqual([]);
  });

  it('finds every postcode again by its label', () => {
    const labels = postcodes.flatMap((postcode) =>
      postcode.towns.map((town) => postcodeLabel(postcode.code, town)),
    );
    expect(labels.filter((label) => !findsOnlyItself(label))).toEqual([]);
  });

  it('finds every town of 20,000 people again by its label', () => {
    const labels = towns.filter(({ population }) => population >= 20_000).map(townLabel);
    expect(labels.filter((label) => !findsOnlyItself(label))).toEqual([]);
  });
});
