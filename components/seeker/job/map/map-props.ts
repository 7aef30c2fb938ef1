import type { Place, Point } from '@/domain/geo';

export interface MapProps {
  job: Place;
  home: Point;
  towns: Place[];
}

export const MAP_HEIGHT = 240;

/** Covers the 2 km cell that a job's position is snapped to. */
export const AREA_RADIUS_KM = 1.5;
