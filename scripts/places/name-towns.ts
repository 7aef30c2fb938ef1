import { indexBy } from '@/server/features/places/index-by';
import { nameKey, shortName } from '@/server/features/places/place-names';
import type { Town } from '@/server/features/places/table-format';

import { minBy } from './points';
import type { Settlement } from './sources';

/** The Swiss post uses the local language. Other such towns go by their local name in German too. */
const GERMAN_NAMES: Record<string, string> = {
  Genève: 'Genf',
  Fribourg: 'Freiburg im Üechtland',
  Neuchâtel: 'Neuenburg',
};
const MIN_POPULATION = { foreignNames: 25_000, nicknames: 10_000, swissSection: 5_000 };

/** What people also call a bigger town: "Cologne", "Garmisch", "Kreuznach". */
function otherNamesOf(name: string, { population, otherNames }: Settlement): string[] {
  const nickname = shortName(name).replace(/^(?:Bad|Lutherstadt) |(?<=.{5})-.*/g, '');
  return [
    ...(population >= MIN_POPULATION.nicknames ? [nickname] : []),
    ...(population >= MIN_POPULATION.foreignNames ? otherNames : []),
  ];
}

function toTown(settlement: Settlement, name: string, otherNames: string[]): Town {
  const aliases = new Map(otherNames.map((alias) => [nameKey(alias), alias]));
  for (const own of [name, shortName(name)]) aliases.delete(nameKey(own));
  const { country, region, lat, lng, population } = settlement;
  return { name, country, region, lat, lng, population, isDistrict: false, aliases: [...aliases.values()] };
}

function toOwnTown(settlement: Settlement, postalName = settlement.name): Town {
  // The Austrian post shortens "Braunau am Inn" to "Braunau".
  const isShortened = settlement.country === 'AT' && shortName(settlement.name) === postalName;
  const name = isShortened ? settlement.name : (GERMAN_NAMES[postalName] ?? postalName);
  return toTown(settlement, name, [settlement.name, postalName, ...otherNamesOf(name, settlement)]);
}

function toDistrict(settlement: Settlement, parent: Town): Town | undefined {
  const parentName = shortName(parent.name);
  // GeoNames has "Zürich (Kreis 11) / Oerlikon" and "Berlin Köpenick" beside plain "Neukölln".
  const plainName = settlement.name.replace(/^.* \/ | \(Kreis \d+\)/g, '');
  const ownName = plainName.replace(`${parentName} `, '').replace(`${parentName}-`, '');
  if (nameKey(shortName(plainName)) === nameKey(parentName)) return undefined;
  const name = parentName.split('-').includes(ownName) ? ownName : `${parentName}-${ownName}`;
  // Some districts carry the whole city's figure.
  const population = settlement.population < 0.9 * parent.population ? settlement.population : 0;
  return { ...toTown(settlement, name, [ownName]), population, isDistrict: true };
}

/** Names each settlement. One without a postcode of its own name is a district of its municipality. */
export function nameTowns(
  settlements: Settlement[],
  postalNames: Map<Settlement, string>,
): Map<Settlement, Town> {
  const towns = new Map(
    [...postalNames].map(([settlement, name]) => [settlement, toOwnTown(settlement, name)]),
  );
  const byMunicipality = indexBy([...towns], ([{ municipality }]) => [municipality]);
  const taken = new Set([...towns].map(([{ region }, { name }]) => region + nameKey(name)));

  for (const settlement of settlements) {
    const { country, isSection, municipality, population } = settlement;
    const isSwissBlock = country === 'CH' && isSection && population < MIN_POPULATION.swissSection;
    if (towns.has(settlement) || isSwissBlock) continue;
    const [, parent] = minBy(byMunicipality.get(municipality) ?? [], ([, town]) => -town.population) ?? [];
    const town = parent
      ? toDistrict(settlement, parent)
      : { ...toOwnTown(settlement), isDistrict: isSection };
    if (!town || taken.has(town.region + nameKey(town.name))) continue;
    taken.add(town.region + nameKey(town.name));
    towns.set(settlement, town);
  }
  return towns;
}
