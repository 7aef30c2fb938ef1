import { describe, expect, it } from 'vitest';

import { assembleTable } from './assemble-table';
import { locateAreas } from './locate-areas';
import { matchNames } from './match-names';

const settlement = (name, lat, more = {}) => ({
  name,
  lat,
  lng: 11,
  otherNames: [],
  country: 'DE',
  region: '02',
  municipality: `${name}${lat}`,
  population: 3000,
  isSection: false,
  ...more,
});
const area = (code, name, stationLats = []) => ({
  code,
  country: 'DE',
  localities: [{ name }],
  landmarks: stationLats.map((lat) => ({ lat, lng: 11 })),
});

function build(areas, settlements, stops = []) {
  const table = assembleTable(locateAreas(matchNames(areas, settlements, stops)), settlements);
  return { ...table, latOf: (code) => table.postcodes.find((postcode) => postcode.code === code).lat };
}

describe('building the place table', () => {
  const villages = [settlement('Aham', 48), settlement('Beham', 48.05)];
  const villageAreas = [area('85001', 'Aham'), area('85002', 'Beham')];

  it('chooses the namesake that lies by the neighbouring postcodes, however small', () => {
    const namesakes = [settlement('Neustadt', 53, { population: 50_000 }), settlement('Neustadt', 48.1)];
    expect(
      build([...villageAreas, area('85003', 'Neustadt')], [...villages, ...namesakes]).latOf('85003'),
    ).toBeCloseTo(48.1);
  });

  it('places a town without coordinates by its neighbours', () => {
    const table = build([...villageAreas, area('85003', 'Ceham')], villages);
    expect(table.latOf('85003')).toBeCloseTo(48.025, 1);
    expect(table.towns.map(({ name }) => name)).toContain('Ceham');
  });

  it('places a town by its bus stops, rather than at a namesake farther from the neighbours', () => {
    const stops = [48.11, 48.12, 48.13].map((lat) => ({
      name: 'Kirche, Ceham (Niederbayern)',
      lat,
      lng: 11,
    }));
    const table = build(
      [...villageAreas, area('85003', 'Ceham')],
      [...villages, settlement('Ceham', 47.8)],
      stops,
    );
    expect(table.latOf('85003')).toBeCloseTo(48.12);
  });

  it('places an Austrian village between the next postcodes of its valley', () => {
    const areas = [
      area('9640', 'Fern'),
      area('9641', 'Ferner'),
      area('9651', 'Aham'),
      area('9652', 'Ceham'),
      area('9653', 'Beham'),
    ];
    const table = build(
      areas.map((one) => ({ ...one, country: 'AT' })),
      [...villages, settlement('Fern', 48.2), settlement('Ferner', 48.21)],
    );
    expect(table.latOf('9652')).toBeCloseTo(48.025);
  });

  it("separates a city's postcodes by their stations, but for one far outside", () => {
    const areas = [area('80001', 'Aham', [48.08]), area('80002', 'Aham'), area('80040', 'Aham', [47.94, 52])];
    const { latOf } = build(areas, villages);
    expect(latOf('80001')).toBeCloseTo(48.08);
    expect(latOf('80040')).toBeCloseTo(47.94);
    expect(latOf('80002')).toBeGreaterThan(48.04);
  });

  it('names a city and its districts in German', () => {
    const city = settlement('Munich', 48, { otherNames: ['München'], municipality: '1', population: 1e6 });
    const district = settlement('Pasing', 48.02, { municipality: '1', isSection: true });
    const { towns } = build([area('80331', 'München')], [city, district]);
    expect(towns.map(({ name, aliases }) => [name, ...aliases])).toEqual([
      ['München', 'Munich'],
      ['München-Pasing', 'Pasing'],
    ]);
  });
});
