import { distanceKm, type Point } from '@/domain/geo';

import { type MatchedArea, neighboursOf } from './match-names';
import { centreOf, medoidOf } from './points';
import type { Settlement } from './sources';

export interface LocatedArea extends MatchedArea {
  centre: Point;
}

/** A station farther from the town has a wrong postcode in its address. */
const MAX_STATION_KM = 25;
/** A city's centre pulls like a neighbouring postcode whose number is this far off. */
const CITY_CENTRE_CODE_GAP = 6;

const settlementsOf = ({ localities }: MatchedArea): Settlement[] =>
  localities.flatMap(({ match }) => match?.settlement ?? []);

const townNames = ({ localities }: MatchedArea): string => localities.map(({ name }) => name).join();

function townCentre(area: MatchedArea): Point | undefined {
  return centreOf(settlementsOf(area), ({ population }) => Math.sqrt(population + 100));
}

function trustedLandmarks(area: MatchedArea): Point[] {
  const town = townCentre(area);
  return area.landmarks.filter((landmark) => !town || distanceKm(landmark, town) <= MAX_STATION_KM);
}

/** Inside a city, postcodes with close numbers lie close together. */
function positionInCity(area: MatchedArea, cityCentre: Point, neighbours: MatchedArea[]): Point | undefined {
  const pulls = neighbours.flatMap((other) => {
    const centre = townNames(other) === townNames(area) && centreOf(trustedLandmarks(other));
    return centre ? { ...centre, gap: Number(other.code) - Number(area.code) } : [];
  });
  return centreOf([...pulls, { ...cityCentre, gap: CITY_CENTRE_CODE_GAP }], ({ gap }) => 1 / Math.abs(gap));
}

/** Gives each of one country's postcodes a centre: from its towns, its landmarks or else its neighbours. */
export function locateAreas(areas: MatchedArea[]): LocatedArea[] {
  const centres = new Map(
    areas.map((area, at) => {
      const town = townCentre(area);
      const landmarks = trustedLandmarks(area);
      if (!town || area.country === 'CH') return [area, centreOf(landmarks)];
      const neighbours = neighboursOf(areas, at);
      const isPartOfCity = neighbours.some((other) => townNames(other) === townNames(area));
      return [area, isPartOfCity ? (centreOf(landmarks) ?? positionInCity(area, town, neighbours)) : town];
    }),
  );

  return areas.flatMap((area, at) => {
    const centre =
      centres.get(area) ?? medoidOf(neighboursOf(areas, at).flatMap((other) => centres.get(other) ?? []));
    // The Austrian army's field post has codes but no place.
    return centre ? { ...area, centre } : [];
  });
}
