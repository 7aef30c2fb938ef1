import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { distanceKm, EARTH_RADIUS_KM, snapToGrid } from './geo';

const berlin = { lat: 52.52, lng: 13.405 };
const munich = { lat: 48.1372, lng: 11.5755 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

describe('distanceKm', () => {
  it('measures Berlin to Munich alike in both directions', () => {
    expect(distanceKm(berlin, munich)).toBeCloseTo(504.3, 0);
    expect(distanceKm(munich, berlin)).toBe(distanceKm(berlin, munich));
  });

  it('reaches from zero to half the globe', () => {
    expect(distanceKm(berlin, berlin)).toBe(0);
    expect(distanceKm(berlin, { lat: -52.52, lng: -166.595 })).toBeCloseTo(Math.PI * EARTH_RADIUS_KM, 2);
  });
});

describe('snapToGrid', () => {
  it('moves any point by at most half a cell diagonal, to valid coordinates', () => {
    fc.assert(
      fc.property(between(-90, 90), between(-180, 180), (lat, lng) => {
        const snapped = snapToGrid({ lat, lng });
        expect(distanceKm({ lat, lng }, snapped)).toBeLessThan(Math.abs(lat) < 80 ? 1.42 : 1.5);
        expect(Math.abs(snapped.lat)).toBeLessThan(90);
        expect(Math.abs(snapped.lng)).toBeLessThan(180);
      }),
      { seed: 1 },
    );
  });

  it('gives exactly the same point from anywhere in a cell', () => {
    const offset = fc.record({ lat: between(-0.0085, 0.0085), lng: between(-0.012, 0.012) });
    fc.assert(
      fc.property(between(45.8, 55.1), between(5.8, 17.2), offset, (lat, lng, by) => {
        const centre = snapToGrid({ lat, lng });
        expect(snapToGrid({ lat: centre.lat + by.lat, lng: centre.lng + by.lng })).toEqual(centre);
      }),
      { seed: 1 },
    );
  });

  it('carries nothing else over from a place', () => {
    expect(Object.keys(snapToGrid({ ...munich, label: '80331 München' }))).toEqual(['lat', 'lng']);
  });
});
