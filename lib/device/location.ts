import * as Location from 'expo-location';
import type { Point } from '@/domain/geo';

export type NoPosition = 'denied' | 'unavailable';

const TIME_LIMIT_MS = 10_000;

export function locationIsAllowed(): Promise<boolean> {
  return Location.getForegroundPermissionsAsync().then(
    ({ granted }) => granted,
    () => false,
  );
}

/** Asks for permission if need be. A coarse position is enough to name the town. */
export async function devicePosition(): Promise<Point | NoPosition> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if ((await Location.requestForegroundPermissionsAsync()).status !== 'granted') return 'denied';
    // expo-location has no time limit of its own, and indoors a phone may search for minutes.
    const { coords } = await new Promise<Location.LocationObject>((resolve, reject) => {
      timer = setTimeout(reject, TIME_LIMIT_MS);
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }).then(resolve, reject);
    });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
