export interface Point {
  lat: number;
  lng: number;
}

export interface Place extends Point {
  label: string;
}

/** Best first. Several are a choice for the user. */
export interface FoundPlaces {
  items: Place[];
  /** The postcode and the town disagree, and the items offer both. */
  mismatch?: true;
}

export const EARTH_RADIUS_KM = 6371;
export const KM_PER_DEGREE_LAT = (EARTH_RADIUS_KM * Math.PI) / 180;

const GRID_KM = 2;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function kmPerDegreeLng(lat: number): number {
  return KM_PER_DEGREE_LAT * Math.cos(radians(lat));
}

/** Great-circle distance by the haversine formula. */
export function distanceKm(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Cuts -limit..limit into equal cells of about GRID_KM and gives the middle of the one that holds the value. */
function cellCentre(degrees: number, limit: number, kmPerDegree: number): number {
  const cells = Math.ceil((2 * limit * kmPerDegree) / GRID_KM);
  const width = (2 * limit) / cells;
  const cell = Math.min(cells - 1, Math.floor((degrees + limit) / width));
  return (cell + 0.5) * width - limit;
}

/** The centre of the 2 km cell that holds the point. */
export function snapToGrid(point: Point): Point {
  const lat = cellCentre(point.lat, 90, KM_PER_DEGREE_LAT);
  // The cell's width comes from the snapped latitude: the exact one could be read back from the longitude.
  return { lat, lng: cellCentre(point.lng, 180, kmPerDegreeLng(lat)) };
}
