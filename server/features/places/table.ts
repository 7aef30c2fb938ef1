import { indexBy } from './index-by';
import { nameKey, shortName } from './place-names';
import rows from './places.json';
import { fromRows, type Postcode, type Town } from './table-format';

/** Towns come biggest first. */
export const { towns, postcodes } = fromRows(rows);

const townsByKey = indexBy(towns, ({ name, aliases }) =>
  [...new Set([name, shortName(name), ...aliases])].map(nameKey),
);
const postcodesByCode = indexBy(postcodes, ({ code }) => [code]);
const postcodesByTown = indexBy(postcodes, (postcode) => postcode.towns);

export function townsWithKey(key: string): Town[] {
  return townsByKey.get(key) ?? [];
}

/** Four digits can be both an Austrian and a Swiss postcode. */
export function postcodesWithCode(code: string): Postcode[] {
  return postcodesByCode.get(code) ?? [];
}

export function postcodesOf(town: Town): Postcode[] {
  return postcodesByTown.get(town) ?? [];
}
