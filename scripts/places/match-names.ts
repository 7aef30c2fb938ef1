import { distanceKm, type Point } from '@/domain/geo';
import { indexBy } from '@/server/features/places/index-by';
import { nameKey, nameWords, shortName } from '@/server/features/places/place-names';

import { minBy } from './points';
import type { PostalArea, Settlement } from './sources';
import { type ServedTown, servedTownFinder, type Stop } from './stops';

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

/** "Haibach ob der Donau" is not "Haibach im Mühlkreis". Initials suffice, as either may be shortened. */
function additionsAgree(...names: string[]): boolean {
  const [one, other] = names.map((name) => nameWords(name.slice(shortName(name).length)).at(-1));
  return !one || !other || one[0] === other[0] || one.endsWith(other) || other.endsWith(one);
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
    ...[
      ...find(byShortName, shortName(name), PENALTY_KM.shortName),
      ...shortName(name)
        .split(/[- ]/)
        .flatMap((part) => find(byShortName, part, PENALTY_KM.partOfName)),
    ].filter(({ settlement }) => additionsAgree(name, settlement.name)),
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

/** Where the stops put a town that GeoNames lacks, or of which it has only a namesake farther from the neighbours. */
function positionByStops(
  served: ServedTown[],
  match: Match | undefined,
  neighbours: Point[][],
  isUnmistakable: boolean,
): Point | undefined {
  const kmOff = (point: Point): number => kmToNeighbours(point, neighbours);
  const maxKm = isUnmistakable ? MAX_KM.ifUnmistakable : MAX_KM.fromNeighbours;
  const best = minBy(
    served.filter((town) => kmOff(town) <= maxKm),
    (town) => kmOff(town) - 2 * Math.log(town.stopCount),
  );
  if (!best || !match) return best;
  const isSameTown = distanceKm(best, match.settlement) <= MAX_KM.fromOwnPosition;
  const isServed = served.some((town) => distanceKm(town, match.settlement) <= MAX_KM.fromOwnPosition);
  const leadKm =
    kmOff(match.settlement) - kmOff(best) + (isServed ? -MAX_KM.fromOwnPosition : match.penaltyKm);
  return !isSameTown && (isUnmistakable || leadKm > 0) ? best : undefined;
}

/** "Graz-Andritz" lies at Andritz, and not at the centre of Graz. */
function positionOfDistrict(candidates: Match[], city: Match | undefined): Point | undefined {
  if (city?.penaltyKm !== PENALTY_KM.partOfName) return undefined;
  const { municipality, country } = city.settlement;
  return candidates.find(
    ({ settlement }) =>
      country === 'AT' && settlement !== city.settlement && settlement.municipality === municipality,
  )?.settlement;
}

/** Joins one country's postal names to settlements, choosing among namesakes by where the neighbours lie. */
export function matchNames(areas: PostalArea[], settlements: Settlement[], stops: Stop[]): MatchedArea[] {
  const servedTowns = servedTownFinder(stops, areas[0]?.country ?? 'DE');
  const candidatesFor = candidateFinder(settlements);
  const areasByName = indexBy(areas, ({ localities }) => localities.map(({ name }) => name));
  const areasByShortName = indexBy(areas, ({ localities }) => localities.map(({ name }) => shortName(name)));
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
    // Villages that share a postcode say more about each other than the next postcodes do.
    const neighbours =
      area.localities.length > 1 && pointsOf(area).length > 2
        ? pointsOf(area).map((point) => [point])
        : [area.landmarks, ...neighboursOf(areas, at).map(pointsOf)];
    const localities = area.localities.map(({ name, position: given }) => {
      const guess =
        matchByNeighbours(candidatesFor(name), pointsOf(area), neighbours) ?? matchOutlier(name, neighbours);
      const served = servedTowns(name);
      const isUnmistakable =
        area.country === 'DE' && served.length === 1 && areasByShortName.get(shortName(name))?.length === 1;
      const position =
        given ??
        positionOfDistrict(candidatesFor(name), guess) ??
        positionByStops(served, guess, neighbours, isUnmistakable);
      return { name, position, match: position ? matchByPosition(candidatesFor(name), position) : guess };
    });
    return { ...area, localities };
  });
}
