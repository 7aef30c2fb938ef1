import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { distanceKm, KM_PER_DEGREE_LAT, type Place, type Point } from '@/domain/geo';

import { type Address, endsStreetName, parseAddress } from './address';
import type { Country } from './countries';
import { postcodeLabel, townLabel, withoutTinyNamesakes } from './labels';
import { shortName } from './place-names';
import { codesOf, postcodes, postcodesWithCode, towns } from './table';
import { biggestFirst, type Postcode, type Town } from './table-format';
import { findMentions, isNearby, likeliestTowns } from './town-search';

const MAX_KM_TO_NEAREST = 30;

const place = (label: string, { lat, lng }: Point): Place => ({ label, lat, lng });

/** The items that pass, or all of them if none does. */
function prefer<Item>(items: Item[], passes: (item: Item) => boolean): Item[] {
  return items.some(passes) ? items.filter(passes) : items;
}

const countryOf = (postcode: Postcode): Country => postcode.towns[0].country;

function findPostcodes({ tokens, country }: Address, mentioned: Town[], namesTown: boolean): Postcode[] {
  const liesByMentioned = (postcode: Postcode): boolean =>
    mentioned.some((town) => town.country === countryOf(postcode) && isNearby(town, postcode));

  const found = tokens.flatMap(({ text, startsPhrase }, at) => {
    // Four digits may be a house number, so a town in the address has the last word on them.
    const inDoubt = namesTown || (!startsPhrase && endsStreetName(tokens[at - 1]));
    return postcodesWithCode(text).filter(
      (postcode) =>
        countryOf(postcode) === 'DE' ||
        ((!country || countryOf(postcode) === country) && (!inDoubt || liesByMentioned(postcode))),
    );
  });
  const surest = prefer([...new Set(found)], (postcode) => countryOf(postcode) === 'DE');
  return prefer(surest, (postcode) => postcode.towns.some((town) => mentioned.includes(town))).sort((a, b) =>
    biggestFirst(a.towns[0], b.towns[0]),
  );
}

function postcodePlace(postcode: Postcode, mentioned: Town[]): Place {
  const named = mentioned.find((town) => postcode.towns.includes(town));
  // A village lies where it lies, and not in the middle of the postcode that it shares with a bigger one.
  const position = named && named !== postcode.towns[0] ? named : postcode;
  return place(postcodeLabel(postcode.code, named ?? postcode.towns[0]), position);
}

/** A company's own postcode is in no table, but its first digits still tell namesakes apart. */
function sharesPostalZone(town: Town, { tokens }: Address): boolean {
  return tokens.some(
    ({ kind, text }) =>
      kind === 'postcode' &&
      codesOf(town).some((code) => code.length === text.length && code.startsWith(text.slice(0, 2))),
  );
}

/** The places that a postcode, a town or a whole address can mean, best first. A single one is unambiguous. */
export function geocode(query: string): Place[] {
  const address = parseAddress(query);
  const mentions = findMentions(address);
  const likeliest = likeliestTowns(mentions, address.tokens);
  const mentioned = [...likeliest, ...mentions.map(({ town }) => town)];

  const byPostcode = findPostcodes(address, mentioned, likeliest.length > 0);
  if (byPostcode.length > 0) return byPostcode.map((postcode) => postcodePlace(postcode, mentioned));

  const namesakes = prefer(likeliest, (town) => sharesPostalZone(town, address));
  const places = withoutTinyNamesakes(namesakes).map((town) => place(townLabel(town), town));
  // A label that was chosen once means that place, even where its words fit others too.
  return prefer(places, ({ label }) => label.toLowerCase() === query.trim().toLowerCase());
}

const populatedTowns = towns.filter(({ population }) => population > 0);
// A city's postcodes stand for its outskirts, which lie closer to the next village than to its centre.
const spots = [...populatedTowns, ...postcodes];
const spotIndex = new KDBush(spots.length);
for (const { lat, lng } of spots) spotIndex.add(lng, lat);
spotIndex.finish();

export function nearestPlace({ lat, lng }: Point): Place | undefined {
  const [nearest] = around(spotIndex, lng, lat, 1, MAX_KM_TO_NEAREST).map((id) => spots[id]);
  // A suburb without coordinates of its own lies on its town's, and the town comes first among the spots.
  const spot = nearest && spots[Math.min(...spotIndex.within(nearest.lng, nearest.lat, 0))];
  return spot && place(townLabel('towns' in spot ? spot.towns[0] : spot), spot);
}

const townsThenDistricts = [...populatedTowns].sort((a, b) => Number(a.isDistrict) - Number(b.isDistrict));

const plainName = ({ name, isDistrict, aliases }: Town): string =>
  shortName((isDistrict && aliases[0]) || name);

/** The biggest towns in the circle, far enough apart for their names to fit on a map. Districts fill the gaps. */
export function townsAround(center: Point, radiusKm: number, limit: number): Place[] {
  const gapKm = radiusKm / Math.sqrt(limit);
  const radiusInDegrees = radiusKm / KM_PER_DEGREE_LAT;
  const chosen: Town[] = [];
  for (const town of townsThenDistricts) {
    if (chosen.length >= limit) break;
    if (Math.abs(town.lat - center.lat) > radiusInDegrees || distanceKm(town, center) > radiusKm) continue;
    if (chosen.every((other) => distanceKm(town, other) >= gapKm)) chosen.push(town);
  }
  return chosen.map((town) => place(plainName(town), town));
}
