export const RADIUS_STEPS_KM = [5, 10, 25, 50, 100] as const;
export const DEFAULT_RADIUS_KM = 25;

export function nextRadiusKm(radiusKm: number): number | undefined {
  return RADIUS_STEPS_KM.find((step) => step > radiusKm);
}
