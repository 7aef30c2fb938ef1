import { writeFileSync } from 'node:fs';

import { biggestFirst, toRows } from '@/server/features/places/table-format';

import { assembleTable, dropMisleadingAliases } from './assemble-table';
import { locateAreas } from './locate-areas';
import { matchNames } from './match-names';
import { readPostalAreas, readSettlements } from './sources';
import { readStops } from './stops';

const TARGET = 'server/features/places/places.json';
const CREDITS =
  'Open Database Licence 1.0. © OpenStreetMap contributors, GeoNames (CC BY), Deutsche Bahn (CC BY 4.0), ' +
  'Österreichische Post, Swiss Post. See docs/data-credits.md.';

const allSettlements = readSettlements();
const stops = readStops();
const countries = readPostalAreas().map((areas) => {
  const settlements = allSettlements.filter(({ country }) => country === areas[0]?.country);
  return assembleTable(locateAreas(matchNames(areas, settlements, stops)), settlements);
});
const towns = countries.flatMap((country) => country.towns).sort(biggestFirst);
dropMisleadingAliases(towns);
const rows = toRows({ towns, postcodes: countries.flatMap(({ postcodes }) => postcodes) });

const oneRowPerLine = JSON.stringify({ credits: CREDITS, ...rows }, null, 1).replace(/^ +/gm, '');
writeFileSync(TARGET, `${oneRowPerLine}\n`);
console.log(`Wrote ${rows.towns.length} towns and ${rows.postcodes.length} postcodes to ${TARGET}.`);
