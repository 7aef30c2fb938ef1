import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { distanceKm } from '@/domain/geo';

import { parseAddress } from './address';
import { geocode, nearestPlace, searchPlaces, townsAround } from './geocoder';

const marienplatz = { lat: 48.1374, lng: 11.5755 };
const labelsOf = (places) => places.map(({ label }) => label);
const labelsFor = (query) => labelsOf(geocode(query));

const WAYS_TO_WRITE = {
  '80331 München': [
    '80331',
    ' 80 331 ',
    'D-80331',
    'd80331',
    '80331münchen',
    'Hauptstr. 5, 80331 München',
    'Hauptstr. 5 a\n80331 München\nDeutschland',
    'Postfach 1010, 80331 München',
  ],
  München: [
    'München',
    '  MÜNCHEN ',
    'Mu\u0308nchen',
    'Muenchen',
    'Munchen',
    'Munich',
    'Marienplatz 8 muenchen',
    'Marienplatz München',
    'Petuelring 130, 80788 München',
    'München Schwabing',
    'München, Altstadt',
    'Nähe München',
  ],
  Hamburg: ['Berliner Straße 12 Hamburg', 'Hamburg Berliner Straße 12', 'Hamburg, Am Berg 3'],
  Berlin: ['Unter den Linden, Berlin', 'Berlin, Germany', 'Raum Berlin'],
  Köln: ['koeln', 'Cologne', 'Aachener Str. 1010, Köln', 'Aachener Straße 1010 Köln'],
  Essen: ['Essen'],
  Cottbus: ['Cottbus', 'Chóśebuz'],
  Haar: ['Haar bei München'],
  'Berlin-Neukölln': ['Berlin-Neukölln', 'berlin neukoelln', 'Neukölln', 'Neukölln, Berlin'],
  'Frankfurt am Main': ['Frankfurt a. M.', 'Frankfurt/Main', 'frankfurt am main', '60256 Frankfurt'],
  'Frankfurt (Oder)': ['Frankfurt/Oder', 'Frankfurt/O.', 'Frankfurt an der Oder'],
  'Halle (Saale)': ['Halle (Saale)', 'halle saale'],
  'Münster (Nordrhein-Westfalen)': ['Münster (Westf.)', 'Münster NRW'],
  'Münster (Hessen)': ['Münster, Hessen'],
  'Rothenburg ob der Tauber': ['Rothenburg o.d.T.'],
  'Garmisch-Partenkirchen': ['Garmisch'],
  'Wien (AT)': ['Wien', 'Vienna', 'Wien, Österreich'],
  '1010 Wien (AT)': ['A-1010', 'AT 1010', '1010, A', '1010, AUT', 'Stephansplatz 3/12, 1010 Wien'],
  '8001 Zürich (CH)': ['CH-8001', 'Bahnhofstrasse 1, 8001 Zürich', 'bahnhofstrasse 1 a 8001 zuerich'],
  '8010 Graz (AT)': ['Herrengasse 16, 8010 Graz'],
  '1100 Wien (AT)': [
    'Wien, 10. Bezirk',
    '10. Bezirk Wien',
    'Wien 10',
    'wien 10. bez.',
    'Vienna, 10th district',
  ],
  'Wien-Leopoldstadt (AT)': ['Leopoldstadt', 'Wien Leopoldstadt'],
  'Graz (AT)': ['Graz 3. Bezirk', 'Wiener Straße 5, Graz, 4. Bezirk'],
  '7222 Mittellunden (CH)': ['7222 Lunden', 'Dorfstrasse 3, 7222 Lunden', 'Lunden 7222'],
  '04109 Leipzig': [
    '4109 Leipzig',
    '4109, Deutschland',
    'Markt 1, 4109, Deutschland',
    '4109, DEU',
    'Hotel Stadt Hamburg, 04109 Leipzig',
    'Hotel Stadt Hamburg, Markt 1, 04109',
  ],
  '9494 Schaan (LI)': [
    '9494 Schaan',
    'FL-9494',
    'CH-9494 Schaan',
    'Landstrasse 1, 9494 Schaan, Liechtenstein',
  ],
  'Vaduz (LI)': ['Vaduz', 'Vaduz, Liechtenstein'],
  'St. Gallen (CH)': ['St. Gallen', 'Sankt Gallen', 'st.gallen'],
  'Genf (CH)': ['Genf', 'Genève', 'Geneva'],
};

describe('geocode', () => {
  const cases = Object.entries(WAYS_TO_WRITE).flatMap(([label, queries]) =>
    queries.map((query) => [query, label]),
  );

  it.each(cases)('reads %j as %s alone', (query, label) => {
    expect(labelsFor(query)).toEqual([label]);
  });

  it.each([
    ['80331', marienplatz],
    ['13597', { lat: 52.535, lng: 13.205 }],
    ['27472', { lat: 53.865, lng: 8.7 }],
    ['27498', { lat: 54.182, lng: 7.886 }],
    ['84174', { lat: 48.48, lng: 12.05 }],
    ['6456 Obergurgl', { lat: 46.87, lng: 11.03 }],
    ['9655 Maria Luggau', { lat: 46.7, lng: 12.73 }],
    ['6992 Hirschegg', { lat: 47.35, lng: 10.17 }],
    ['A-6020', { lat: 47.268, lng: 11.393 }],
    ['CH-3011', { lat: 46.948, lng: 7.447 }],
  ])('puts %s where it is', (query, centre) => {
    expect(distanceKm(geocode(query)[0], centre)).toBeLessThan(3);
  });

  it.each([
    ['1220 Wien', '1230 Wien', 17],
    ['8045 Graz', '8055 Graz', 9],
    ['4030 Linz', '4040 Linz', 8],
  ])('puts %s and %s about %i km apart', (one, other, km) => {
    expect(Math.abs(distanceKm(geocode(one)[0], geocode(other)[0]) - km)).toBeLessThan(1.5);
  });

  it.each([
    ['Zeil 10, 06313 Frankfurt', ['60313 Frankfurt am Main', '06313 Ahlsdorf']],
    ['80331 Hamburg', ['Hamburg', '80331 München']],
    ['Hamburg 80331', ['Hamburg', '80331 München']],
    ['8001 Bern', ['3001 Bern (CH)', '8001 Zürich (CH)']],
  ])('says that postcode and town disagree in %j, and offers both', (query, labels) => {
    expect(searchPlaces(query)).toMatchObject({ mismatch: true, items: labels.map((label) => ({ label })) });
  });

  it('offers the towns of a state, unless the state is a city', () => {
    expect(labelsFor('Sachsen')).toEqual(
      expect.arrayContaining(['Leipzig', 'Dresden', 'Sachsen bei Ansbach']),
    );
    expect(labelsFor('Bremen')).toEqual(['Bremen']);
  });

  it('offers namesakes, biggest first, under labels that tell them apart', () => {
    expect(labelsFor('Frankfurt')).toEqual(['Frankfurt am Main', 'Frankfurt (Oder)']);
    expect(labelsFor('Münster')[0]).toBe('Münster (Nordrhein-Westfalen)');
    expect(labelsFor('Münster')).toEqual(expect.arrayContaining(['Münster (Hessen)', 'Münster (Tirol, AT)']));
  });

  it('offers both countries for four digits that exist in both', () => {
    expect(labelsFor('1010')).toEqual(['1010 Wien (AT)', '1010 Lausanne (CH)']);
  });

  it('takes the named village among those that share a postcode', () => {
    expect(labelsFor('03172')).toEqual(['03172 Guben']);
    expect(labelsFor('03172 Jaenschwalde')).toEqual(['03172 Jänschwalde']);
  });

  it.each([
    '',
    '  ',
    '?!',
    'asdf qwer',
    'keine Ahnung',
    'in der Nähe',
    'in der nahe',
    'im Norden',
    'am Bodensee',
    '3. Bezirk',
    'New York',
    '00000',
    '99999',
    '803311',
    '803',
    'D-1010',
    'Hauptstraße 5',
    'Am Berg 5',
    'Aachener Str. 1010',
    'constructor',
  ])('finds nothing for %j', (query) => {
    expect(geocode(query)).toEqual([]);
  });

  it('looks at no more words than were typed, although one character can fold into four', () => {
    expect(parseAddress('\ufdfa'.repeat(200)).tokens.length).toBeLessThan(200);
  });

  it('finds a postcode whatever follows it', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (rest) => {
        expect(labelsFor(`80331, ${rest}`)).toContain('80331 München');
      }),
      { seed: 1 },
    );
  });
});

describe('nearestPlace', () => {
  it.each([
    ['München', marienplatz],
    ['München', { lat: 48.15, lng: 11.46 }],
    ['Berlin-Neukölln', { lat: 52.478, lng: 13.431 }],
    ['Graz (AT)', { lat: 47.067, lng: 15.45 }],
  ])('says %s at %j', (label, point) => {
    expect(nearestPlace(point).label).toBe(label);
    expect(distanceKm(nearestPlace(point), point)).toBeLessThan(2);
  });

  it.each([
    { lat: 48.857, lng: 2.352 },
    { lat: 50.075, lng: 14.438 },
    { lat: 0, lng: 0 },
    { lat: -90, lng: 180 },
  ])('knows nothing abroad at %j', (point) => {
    expect(nearestPlace(point)).toBeUndefined();
  });
});

describe('townsAround', () => {
  it('gives the biggest towns under their plain names', () => {
    expect(labelsOf(townsAround({ lat: 51.4, lng: 12.2 }, 30, 2))).toEqual(['Leipzig', 'Halle']);
  });

  it('stays inside the circle and keeps the towns apart', () => {
    const towns = townsAround(marienplatz, 25, 8);
    const gaps = towns.flatMap((town, at) => towns.slice(0, at).map((other) => distanceKm(town, other)));

    expect(towns).toHaveLength(8);
    expect(Math.max(...towns.map((town) => distanceKm(town, marienplatz)))).toBeLessThanOrEqual(25);
    expect(Math.min(...gaps)).toBeGreaterThan(8);
  });

  it('names districts inside a city', () => {
    expect(labelsOf(townsAround({ lat: 52.48, lng: 13.43 }, 4, 6))).toEqual(
      expect.arrayContaining(['Neukölln', 'Kreuzberg']),
    );
  });

  it('is empty at sea', () => {
    expect(townsAround({ lat: 55, lng: 5 }, 25, 8)).toEqual([]);
  });
});
