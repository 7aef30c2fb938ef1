import { distanceKm, type Point } from '@/domain/geo';

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export function minBy<Item>(items: Item[], costOf: (item: Item) => number): Item | undefined {
  const costs = items.map(costOf);
  return items[costs.indexOf(Math.min(...costs))];
}

export function centreOf<Item extends Point>(
  points: Item[],
  weightOf = (_: Item): number => 1,
): Point | undefined {
  if (points.length === 0) return undefined;
  const mean = (axis: keyof Point): number =>
    sum(points.map((point) => point[axis] * weightOf(point))) / sum(points.map(weightOf));
  return { lat: mean('lat'), lng: mean('lng') };
}

/** The point closest to all others. Unlike their centre, one stray point does not move it. */
export function medoidOf(points: Point[]): Point | undefined {
  return minBy(points, (point) => sum(points.map((other) => distanceKm(point, other))));
}
