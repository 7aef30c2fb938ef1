import { distanceKm, type Point } from '@/domain/geo';
import { indexBy } from '@/server/features/places/index-by';
import { nameKey, shortName } from '@/server/features/places/place-names';

import { minBy } from './points';
import type { PostalArea, Settlement } from './sources';

export interface Match {
  settlement: Settlement;
  /** How loosely the names agree, as the distance that a better name is worth. */
  penaltyKm: number;
}

export interface MatchedArea extends PostalArea {
  localities: { name: string; position?: Point; match?: Match }[];
}

export const PENALTY_KM = { sameName: 0, otherName: 3, shortName: 8, partOfName: 15 };
const NEIGHBOURS_EACH_WAY = 5;
const MAX_KM_FROM_NEIGHBOURS = 35;
const MAX_KM_FROM_OWN_POSITION = 10;

/** The areas with the closest codes in the same postal zone, which is to say with the same two first digits. */
export function neighboursOf<Area extends PostalArea>(areas: Area[], at: number): Area[] {
  const zone = areas[at]?.code.slice(0, 2);
  return areas
    .slice(Math.max(0, at - NEIGHBOURS_EACH_WAY), at + NEIGHBOURS_EACH_WAY + 1)
    .filter((other) => other !== areas[at] && other.code.slice(0, 2) === zone);
}

function candidateFinder(settlements: Settlement[]): (name: string) => Match[] {
  const byName = indexBy(settlements, ({ name }) => [nameKey(name)]);
  const byOtherName = indexBy(settlements, ({ otherNames }) => otherNames.map(nameKey));
  const byShortName = indexBy(settlements, ({ name }) => [nameKey(shortName(name))]);
  const find = (index: Map<string, Settlement[]>, name: string, penaltyKm: number): Match[] =>
    (index.get(nameKey(name)) ?? []).map((settlement) => ({ settlement, penaltyKm }));

  return (name) => [
    ...find(byName, name, PENALTY_KM.sameName),
    ...find(byOtherName, name, PENALTY_KM.otherName),
    ...find(byShortName, shortName(name), PENALTY_KM.shortName),
    ...shortName(name)
      .split(/[- ]/)
      .flatMap((part) => find(byShortName, part, PENALTY_KM.partOfName)),
  ];
}

/** The second smallest, since one neighbour may be as wrong as the candidate. */
function kmToNeighbours(point: Point, neighbours: Point[][]): number {
  const [closest, second] = neighbours
    .filter((points) => points.length > 0)
    .map((points) => Math.min(...points.map((other) => distanceKm(point, other))))
    .sort((a, b) => a - b);
  return second ?? closest ?? 0;
}

/** Joins one country's postal names to settlements, choosing among namesakes by where the neighbours lie. */
export function matchNames(areas: PostalArea[], settlements: Settlement[]): MatchedArea[] {
  const candidatesFor = candidateFinder(settlements);
  const certainPoints = new Map(
    areas.map((area) => {
      const withoutNamesakes = area.localities.flatMap(({ name }) => {
        const exact = candidatesFor(name).filter(({ penaltyKm }) => penaltyKm <= PENALTY_KM.otherName);
        const distinct = [...new Set(exact.map(({ settlement }) => settlement))];
        return distinct.length === 1 ? distinct : [];
      });
      return [area, [...area.landmarks, ...withoutNamesakes]];
    }),
  );

  return areas.map((area, at) => {
    const surroundings = [area, ...neighboursOf(areas, at)].map((other) => certainPoints.get(other) ?? []);
    const localities = area.localities.map(({ name, position }) => {
      const kmOff = ({ settlement }: Match): number =>
        position
          ? distanceKm(position, settlement)
          : kmToNeighbours(
              settlement,
              [...surroundings, area.landmarks].map((points) =>
                points.filter((point) => point !== settlement),
              ),
            );
      const plausible = candidatesFor(name).filter((match) =>
        position
          ? kmOff(match) <= MAX_KM_FROM_OWN_POSITION
          : kmOff(match) + match.penaltyKm <= MAX_KM_FROM_NEIGHBOURS,
      );
      // Postcodes are named after the bigger of two namesakes nearby, and not after a section of a town.
      const sizeBonus = ({ settlement }: Match): number =>
        settlement.isSection ? 0 : 2 * Math.log(settlement.population + 500);
      return {
        name,
        position,
        match: minBy(plausible, (match) => kmOff(match) + match.penaltyKm - sizeBonus(match)),
      };
    });
    return { ...area, localities };
  });
}
