import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { distanceKm, type FoundPlaces, KM_PER_DEGREE_LAT, type Place, type Point } from '@/domain/geo';

import { type Address, parseAddress } from './address';
import { regionName, STATE_NAMES } from './countries';
import { postcodeLabel, townLabel, withoutTinyNamesakes } from './labels';
import { nameKey, shortName } from './place-names';
import { findPostcodes, mistypedAs, townsAgainst } from './postcode-search';
import { prefer } from './prefer';
import { postcodes, postcodesOf, towns } from './table';
import type { Postcode, Town } from './table-format';
import { besidePostcode, findMentions, likeliestTowns } from './town-search';

const MAX_KM_TO_NEAREST = 30;
const MAX_KM_INSIDE_POSTCODE = 18;
const TOWNS_FOR_A_STATE = 5;

const place = (label: string, { lat, lng }: Point): Place => ({ label, lat, lng });
const townPlace = (town: Town): Place => place(townLabel(town), town);

function postcodePlace(postcode: Postcode, mentioned: Town[]): Place {
  const named = mentioned.find((town) => postcode.towns.includes(town));
  // A village lies where it lies, and not in the middle of the postcode that it shares with a bigger one.
  const isVillage =
    named && named !== postcode.towns[0] && distanceKm(named, postcode) <= MAX_KM_INSIDE_POSTCODE;
  return place(postcodeLabel(postcode.code, named ?? postcode.towns[0]), isVillage ? named : postcode);
}

/** A company's own postcode is in no table, but its first digits still tell namesakes apart. */
function sharesPostalZone(town: Town, { tokens }: Address): boolean {
  return tokens.some(
    ({ kind, text }) =>
      kind === 'postcode' &&
      postcodesOf(town).some(({ code }) => code.length === text.length && code.startsWith(text.slice(0, 2))),
  );
}

/** The town, under the postcode that was meant if that is clear. */
function correctedPlace(typed: Postcode, town: Town): Place {
  const [meant, another] = mistypedAs(typed.code, town);
  return meant && !another ? postcodePlace(meant, [town]) : townPlace(town);
}

/** A state is too big to be a place, so its biggest towns are offered, unless the biggest bears its name. */
const townsOfState = new Map(
  STATE_NAMES.map((state) => {
    const biggest = towns
      .filter((town) => !town.isDistrict && regionName(town) === state)
      .slice(0, TOWNS_FOR_A_STATE);
    return [nameKey(state), biggest[0]?.name === state ? [] : biggest];
  }),
);

export function searchPlaces(query: string): FoundPlaces {
  const address = parseAddress(query);
  const { tokens } = address;
  const mentions = findMentions(address);
  const likeliest = likeliestTowns(mentions, tokens);
  const mentioned = [...likeliest, ...mentions.map(({ town }) => town)];

  const byPostcode = findPostcodes(address, mentioned, likeliest.length > 0);
  const [typed] = byPostcode;
  if (typed) {
    const named = likeliestTowns(besidePostcode(mentions, tokens), tokens);
    const others = withoutTinyNamesakes(townsAgainst(typed, named, mentioned, tokens));
    const items = [
      ...others.map((town) => correctedPlace(typed, town)),
      ...byPostcode.map((postcode) => postcodePlace(postcode, mentioned)),
    ];
    return others.length > 0 ? { items, mismatch: true } : { items };
  }

  const namesakes = withoutTinyNamesakes(prefer(likeliest, (town) => sharesPostalZone(town, address)));
  const inState = townsOfState.get(tokens.map(({ text }) => text).join('')) ?? [];
  const items = [...new Set([...inState, ...namesakes])].map(townPlace);
  if (inState.length > 0) return { items };
  // A label that was chosen once means that place, even where its words fit others too.
  return { items: prefer(items, ({ label }) => label.toLowerCase() === query.trim().toLowerCase()) };
}

/** The places that a postcode, a town or a whole address can mean, best first. A single one is unambiguous. */
export function geocode(query: string): Place[] {
  return searchPlaces(query).items;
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
