import { greatest, range, shuffler, sum } from 'd3-array';
import { distanceKm, type Place, type Point } from '@/domain/geo';
import { DEFAULT_RADIUS_KM } from '@/domain/radius';
import type { Country } from '@/server/features/places/countries';
import { geocode } from '@/server/features/places/geocoder';
import { postcodeLabel } from '@/server/features/places/labels';
import { postcodes } from '@/server/features/places/table';

const CITY_NAMES: Partial<Record<Country, string[]>> = {
  DE: [
    'Berlin',
    'Hamburg',
    'München',
    'Köln',
    'Frankfurt am Main',
    'Stuttgart',
    'Düsseldorf',
    'Leipzig',
    'Dortmund',
    'Essen',
    'Bremen',
    'Dresden',
    'Hannover',
    'Nürnberg',
    'Duisburg',
    'Bochum',
    'Wuppertal',
    'Bielefeld',
    'Bonn',
    'Münster',
  ],
  AT: ['Wien', 'Graz', 'Linz'],
  CH: ['Zürich', 'Basel', 'Bern'],
};

export const CITIES = Object.entries(CITY_NAMES).flatMap(([country, names]) =>
  names.flatMap((name) =>
    geocode(name)
      .slice(0, 1)
      .map(({ lat, lng }) => ({ name, country, lat, lng })),
  ),
);

interface Site extends Place {
  country: Country;
  /** The names of the cities whose seekers see a job here. */
  seenFrom: string[];
}

const OUTSKIRTS_KM = 15;
const OFF_CENTRE_KM = 3;
const DRAWS = 8;

function citiesWithin(km: number, point: Point): string[] {
  return CITIES.filter((city) => distanceKm(city, point) <= km).map(({ name }) => name);
}

const SITES: Site[] = CITIES.flatMap((city) =>
  postcodes.filter(
    (postcode) => postcode.towns[0].country === city.country && distanceKm(postcode, city) <= OUTSKIRTS_KM,
  ),
)
  .map(({ code, towns: [town], lat, lng }) => ({
    label: postcodeLabel(code, town),
    lat,
    lng,
    country: town.country,
    seenFrom: citiesWithin(DEFAULT_RADIUS_KM, { lat, lng }),
  }))
  // Just outside a city's radius, some of its seekers would still see the job.
  .filter((site) => citiesWithin(DEFAULT_RADIUS_KM + OFF_CENTRE_KM, site).length === site.seenFrom.length);

function drawSites(random: () => number): Site[] {
  const served = new Set<string>();
  return shuffler(random)([...SITES]).filter(({ seenFrom }) => {
    if (seenFrom.some((city) => served.has(city))) return false;
    for (const city of seenFrom) served.add(city);
    return true;
  });
}

/**
 * Where one ad is posted. Neighbours such as Essen and Bochum share a site, or their seekers would get the ad
 * twice. That can leave a city between them without one, so the draw that serves the most cities wins.
 */
export function pickSites(random: () => number): Site[] {
  const draws = range(DRAWS).map(() => drawSites(random));
  return greatest(draws, (sites) => sum(sites, ({ seenFrom }) => seenFrom.length)) ?? [];
}
