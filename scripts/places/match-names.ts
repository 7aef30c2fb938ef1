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
const MAX_KM = { fromOwnPosition: 10, fromNeighbours: 35, ifUnmistakable: 70 };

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

function withoutNamesake(candidates: Match[]): Settlement | undefined {
  const exact = candidates.filter(({ penaltyKm }) => penaltyKm <= PENALTY_KM.otherName);
  const [only, ...namesakes] = new Set(exact.map(({ settlement }) => settlement));
  return namesakes.length === 0 ? only : undefined;
}

function bestMatch(
  candidates: Match[],
  kmOff: (match: Match) => number,
  maxKm: (match: Match) => number,
): Match | undefined {
  // Postcodes are named after the bigger of two namesakes nearby, and not after a section of a town.
  const sizeBonus = ({ isSection, population }: Settlement): number =>
    isSection ? 0 : 2 * Math.log(population + 500);
  return minBy(
    candidates.filter((match) => kmOff(match) <= maxKm(match)),
    (match) => kmOff(match) + match.penaltyKm - sizeBonus(match.settlement),
  );
}

function matchByPosition(candidates: Match[], position: Point): Match | undefined {
  return bestMatch(
    candidates,
    ({ settlement }) => distanceKm(position, settlement),
    () => MAX_KM.fromOwnPosition,
  );
}

function matchByNeighbours(
  candidates: Match[],
  ownPoints: Point[],
  neighbours: Point[][],
): Match | undefined {
  return bestMatch(
    candidates,
    ({ settlement }) =>
      kmToNeighbours(settlement, [ownPoints.filter((point) => point !== settlement), ...neighbours]),
    ({ penaltyKm }) => MAX_KM.fromNeighbours - penaltyKm,
  );
}

/** Joins one country's postal names to settlements, choosing among namesakes by where the neighbours lie. */
export function matchNames(areas: PostalArea[], settlements: Settlement[]): MatchedArea[] {
  const candidatesFor = candidateFinder(settlements);
  const areasByName = indexBy(areas, ({ localities }) => localities.map(({ name }) => name));
  const certainPoints = new Map(
    areas.map((area) => [
      area,
      [
        ...area.landmarks,
        ...area.localities.flatMap(({ name }) => withoutNamesake(candidatesFor(name)) ?? []),
      ],
    ]),
  );
  const pointsOf = (area: PostalArea): Point[] => certainPoints.get(area) ?? [];

  /** An island lies far from the next postcodes, so a name that both sources hold only once gets more room. */
  function matchOutlier(name: string, neighbours: Point[][]): Match | undefined {
    const settlement = areasByName.get(name)?.length === 1 && withoutNamesake(candidatesFor(name));
    return settlement &&
      settlement.name === name &&
      kmToNeighbours(settlement, neighbours) <= MAX_KM.ifUnmistakable
      ? { settlement, penaltyKm: PENALTY_KM.sameName }
      : undefined;
  }

  return areas.map((area, at) => {
    const neighbours = [area.landmarks, ...neighboursOf(areas, at).map(pointsOf)];
    const localities = area.localities.map(({ name, position }) => ({
      name,
      position,
      match: position
        ? matchByPosition(candidatesFor(name), position)
        : (matchByNeighbours(candidatesFor(name), pointsOf(area), neighbours) ??
          matchOutlier(name, neighbours)),
    }));
    return { ...area, localities };
  });
}
