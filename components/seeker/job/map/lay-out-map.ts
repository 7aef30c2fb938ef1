import { KM_PER_DEGREE_LAT, kmPerDegreeLng, type Point } from '@/domain/geo';
import { AREA_RADIUS_KM, MAP_HEIGHT, type MapProps } from './map-props';

interface Spot {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface MapLayout {
  job: Spot & { radius: number; labelBox: Box };
  home: Spot & { labelBox: Box };
  towns: (Spot & { label: string; labelBox: Box })[];
  scale: { km: number; width: number };
}

export const PIN_SIZE = 28;
export const HOME_SIZE = 16;
export const LEGEND_HEIGHT = 24;

const MARGIN = 56;
const MIN_PIN_GAP = (PIN_SIZE + HOME_SIZE) / 2 + 4;
const LINE_CLEARANCE = 2;
const MAX_POINTS_PER_KM = 14;
const SCALE_STEPS_KM = [500, 200, 100, 50, 20, 10, 5, 2];
const MAX_SCALE_WIDTH = 50;
// Text cannot be measured before it is drawn, so a label gets the room of wide letters.
const LABEL = { letterWidth: 7, padding: 6, height: 14 };

const square = ({ x, y }: Spot, radius: number): Box => ({
  left: x - radius,
  top: y - radius,
  width: 2 * radius,
  height: 2 * radius,
});

const overlap = (a: Box, b: Box): boolean =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

function lineBoxes(from: Spot, to: Spot): Box[] {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const length = Math.ceil(Math.hypot(dx, dy) / LINE_CLEARANCE);
  return Array.from({ length }, (_, step) =>
    square({ x: from.x + (dx * step) / length, y: from.y + (dy * step) / length }, LINE_CLEARANCE),
  );
}

function labelBoxes({ x, y }: Spot, label: string, gap: number): Record<'below' | 'above', Box> {
  const width = label.length * LABEL.letterWidth + LABEL.padding;
  const box = { left: x - width / 2, width, height: LABEL.height };
  return { below: { ...box, top: y + gap }, above: { ...box, top: y - gap - LABEL.height } };
}

function within(mapWidth: number, box: Box): Box {
  const width = Math.min(box.width, mapWidth);
  return { ...box, width, left: Math.max(0, Math.min(box.left, mapWidth - width)) };
}

/** A job's point is only approximate, so its pin gives way to the home's. */
function clearOf(home: Spot, job: Spot): Spot {
  if (Math.hypot(job.x - home.x, job.y - home.y) >= MIN_PIN_GAP) return job;
  const angle = Math.atan2(job.y - home.y, job.x - home.x);
  return { x: home.x + MIN_PIN_GAP * Math.cos(angle), y: home.y + MIN_PIN_GAP * Math.sin(angle) };
}

/** Fits the job and the seeker's home in, and adds the towns, in their order, whose names find a free place. */
export function layOutMap(places: MapProps, width: number, homeLabel: string): MapLayout {
  const height = MAP_HEIGHT - LEGEND_HEIGHT;
  const middle = { lat: (places.job.lat + places.home.lat) / 2, lng: (places.job.lng + places.home.lng) / 2 };
  const east = ({ lng }: Point): number => (lng - middle.lng) * kmPerDegreeLng(middle.lat);
  const north = ({ lat }: Point): number => (lat - middle.lat) * KM_PER_DEGREE_LAT;
  const pointsPerKm = Math.min(
    MAX_POINTS_PER_KM,
    (width / 2 - MARGIN) / Math.abs(east(places.job)),
    (MAP_HEIGHT / 2 - MARGIN) / Math.abs(north(places.job)),
  );
  const project = (point: Point): Spot => ({
    x: width / 2 + east(point) * pointsPerKm,
    y: height / 2 - north(point) * pointsPerKm,
  });

  const home = project(places.home);
  const job = {
    ...clearOf(home, project(places.job)),
    radius: Math.max(PIN_SIZE * 0.8, AREA_RADIUS_KM * pointsPerKm),
  };
  // The two labels point away from each other, and the job's always shows.
  const [homeSide, jobSide] = home.y < job.y ? (['above', 'below'] as const) : (['below', 'above'] as const);
  const homeBox = labelBoxes(home, homeLabel, 9)[homeSide];
  const jobBox = within(width, labelBoxes(job, places.job.label, job.radius + 1)[jobSide]);

  const taken = [square(job, job.radius), square(home, 9), homeBox, jobBox, ...lineBoxes(home, job)];
  const isFree = (box: Box): boolean =>
    box.left >= 0 &&
    box.top >= 0 &&
    box.left + box.width <= width &&
    box.top + box.height <= height &&
    !taken.some((other) => overlap(box, other));
  const towns = places.towns.flatMap((town) => {
    const spot = project(town);
    const labelBox = Object.values(labelBoxes(spot, town.label, 4)).find(isFree);
    if (places.job.label.endsWith(town.label) || !labelBox || !isFree(square(spot, 4))) return [];
    taken.push(labelBox, square(spot, 4));
    return { ...spot, label: town.label, labelBox };
  });

  const km = SCALE_STEPS_KM.find((step) => step * pointsPerKm <= MAX_SCALE_WIDTH) ?? 1;
  return {
    job: { ...job, labelBox: jobBox },
    home: { ...home, labelBox: homeBox },
    towns,
    scale: { km, width: km * pointsPerKm },
  };
}
