import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { median } from 'd3-array';

import { distanceKm, type Point } from '@/domain/geo';
import type { Country } from '@/server/features/places/countries';
import { indexBy } from '@/server/features/places/index-by';
import { nameKey, nameWords, shortName } from '@/server/features/places/place-names';

/** A stop of a bus, tram or train. */
export interface Stop extends Point {
  name: string;
}

/** The middle of the stops that one town gives its name to. */
export interface ServedTown extends Point {
  stopCount: number;
}

const SAME_TOWN_KM = 15;

export function readStops(): Stop[] {
  const file = createRequire(__filename).resolve('db-hafas-stations/full.ndjson');
  return readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .flatMap((line) => {
      const { name, location }: { name?: string; location?: { latitude: number; longitude: number } } =
        JSON.parse(line);
      return name && location ? { name, lat: location.latitude, lng: location.longitude } : [];
    });
}

/** German stops end in their municipality, "Kurpark, Waldbronn". Austrian ones begin with their town. */
function townKeys({ name }: Stop, country: Country): string[] {
  const [, ownName = name, municipality] = /^(.*), (.*)$/.exec(name) ?? [];
  if (municipality && municipality !== 'Österreich')
    return country === 'DE' ? [nameKey(shortName(municipality))] : [];
  return country === 'AT'
    ? nameWords(ownName).map((_, last, words) => words.slice(0, last + 1).join(''))
    : [];
}

function townsAmong(stops: Stop[]): ServedTown[] {
  const [first] = stops;
  if (!first) return [];
  const middleOf = (group: Point[]): Point => ({
    lat: median(group, ({ lat }) => lat) ?? first.lat,
    lng: median(group, ({ lng }) => lng) ?? first.lng,
  });
  const middle = middleOf(stops.filter((stop) => distanceKm(stop, first) <= SAME_TOWN_KM));
  const own = new Set([first, ...stops.filter((stop) => distanceKm(stop, middle) <= SAME_TOWN_KM)]);
  return [
    { ...middleOf([...own]), stopCount: own.size },
    ...townsAmong(stops.filter((stop) => !own.has(stop))),
  ];
}

/** Finds the towns of a name by their stops. GeoNames lacks most municipalities that were merged from villages. */
export function servedTownFinder(stops: Stop[], country: Country): (name: string) => ServedTown[] {
  const byTown = indexBy(stops, (stop) => townKeys(stop, country));
  const towns = new Map([...byTown].map(([key, named]) => [key, townsAmong(named)]));
  return (name) => towns.get(nameKey(country === 'DE' ? shortName(name) : name)) ?? [];
}
