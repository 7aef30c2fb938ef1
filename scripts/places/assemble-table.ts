import { distanceKm } from '@/domain/geo';
import { indexBy } from '@/server/features/places/index-by';
import { nameKey, shortName } from '@/server/features/places/place-names';
import { biggestFirst, type Postcode, type Table, type Town } from '@/server/features/places/table-format';

import type { LocatedArea } from './locate-areas';
import { PENALTY_KM } from './match-names';
import { nameTowns } from './name-towns';
import { minBy } from './points';
import type { Settlement } from './sources';

type Locality = LocatedArea['localities'][number];

const SAME_TOWN_KM = 15;

/** Of the postal names that point to a settlement, the one that fits best. It is German, unlike "Munich". */
function postalNames(areas: LocatedArea[]): Map<Settlement, string> {
  const bestLast = areas
    .flatMap(({ localities }) => localities)
    .flatMap(({ name, match }) =>
      match && match.penaltyKm < PENALTY_KM.partOfName ? { name, ...match } : [],
    )
    .sort((a, b) => b.penaltyKm - a.penaltyKm);
  return new Map(bestLast.map(({ settlement, name }) => [settlement, name]));
}

/** Some languages call Wien "Wieden" and Freiberg "Freiburg", but those are the names of other towns. */
export function dropMisleadingAliases(towns: Town[]): void {
  const ownTowns = towns.filter(({ isDistrict }) => !isDistrict);
  const names = new Set(
    ownTowns.filter(({ population }) => population > 0).map(({ name }) => nameKey(shortName(name))),
  );
  for (const town of ownTowns) town.aliases = town.aliases.filter((alias) => !names.has(nameKey(alias)));
}

/** One country's table. A locality that GeoNames lacks becomes a town at the centre of its postcode. */
export function assembleTable(areas: LocatedArea[], settlements: Settlement[]): Table {
  const names = postalNames(areas);
  const known = nameTowns(settlements, names);
  const townsByName = indexBy([...known.values()], ({ name }) => [nameKey(name)]);

  function townOf({ name, position, match }: Locality, { centre, country }: LocatedArea): Town {
    const matched = match && known.get(match.settlement);
    if (matched && (match.penaltyKm === PENALTY_KM.sameName || names.get(match.settlement) === name))
      return matched;

    const { lat, lng } = position ?? match?.settlement ?? centre;
    const namesakes = townsByName.get(nameKey(name)) ?? [];
    const added = namesakes.find((town) => distanceKm(town, { lat, lng }) <= SAME_TOWN_KM);
    if (added) return added;

    const region = minBy(settlements, (settlement) => distanceKm(settlement, { lat, lng }))?.region ?? '';
    const town = { name, country, region, lat, lng, population: 0, isDistrict: false, aliases: [] };
    townsByName.set(nameKey(name), [...namesakes, town]);
    return town;
  }

  const postcodes = areas.flatMap((area): Postcode[] => {
    const [biggest, ...others] = [...new Set(area.localities.map((locality) => townOf(locality, area)))].sort(
      biggestFirst,
    );
    return biggest ? [{ ...area.centre, code: area.code, towns: [biggest, ...others] }] : [];
  });
  return { towns: [...townsByName.values()].flat(), postcodes };
}
