import { distanceKm, type Point } from '@/domain/geo';

import { type MatchedArea, neighboursOf, PENALTY_KM } from './match-names';
import { centreOf, medoidOf } from './points';

export interface LocatedArea extends MatchedArea {
  centre: Point;
}

/** A station farther from the town has a wrong postcode in its address. */
const MAX_STATION_KM = 25;
/** A city's centre pulls like a neighbouring postcode whose number is this far off. */
const CITY_CENTRE_CODE_GAP = 6;

const townNames = ({ localities }: MatchedArea): string => localities.map(({ name }) => name).join();

function townCentre({ localities }: MatchedArea): Point | undefined {
  const towns = localities.flatMap(({ match, position }) =>
    position && (!match || match.penaltyKm === PENALTY_KM.partOfName)
      ? { ...position, population: match?.settlement.population ?? 0 }
      : (match?.settlement ?? []),
  );
  return centreOf(towns, ({ population }) => Math.sqrt(population + 100));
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

/** Austrian postcodes follow a road or a valley, which shares three digits. German ones follow the alphabet. */
function positionAmong(
  { code, country }: MatchedArea,
  neighbours: (Point & { code: string })[],
): Point | undefined {
  const onSameRoad = neighbours.filter(
    (other) => country === 'AT' && other.code.startsWith(code.slice(0, 3)),
  );
  return centreOf(onSameRoad, (other) => (Number(other.code) - Number(code)) ** -2) ?? medoidOf(neighbours);
}

/** Gives each of one country's postcodes a centre: from its towns, its landmarks or else its neighbours. */
export function locateAreas(areas: MatchedArea[]): LocatedArea[] {
  const centres = new Map(
    areas.map((area, at) => {
      const town = townCentre(area);
      const landmarks = trustedLandmarks(area);
      if (area.country !== 'DE' && area.landmarks.length > 0) return [area, centreOf(area.landmarks)];
      if (!town) return [area, centreOf(landmarks)];
      const neighbours = neighboursOf(areas, at);
      const isPartOfCity =
        area.country === 'DE' && neighbours.some((other) => townNames(other) === townNames(area));
      return [area, isPartOfCity ? (centreOf(landmarks) ?? positionInCity(area, town, neighbours)) : town];
    }),
  );

  return areas.flatMap((area, at) => {
    const placed = neighboursOf(areas, at).flatMap((other) => {
      const point = centres.get(other);
      return point ? { ...point, code: other.code } : [];
    });
    const centre = centres.get(area) ?? positionAmong(area, placed);
    // The Austrian army's field post has codes but no place.
    return centre ? { ...area, centre } : [];
  });
}
