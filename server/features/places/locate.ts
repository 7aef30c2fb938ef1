import type { Place, Point } from '@/domain/geo';
import { Refusal } from '@/server/errors';
import { invalidInput } from '@/server/validate';
import { nearestPlace, searchPlaces } from './geocoder';

interface Whereabouts extends Partial<Point> {
  address?: string | null;
}

/** The given point, else the one place that the address names. */
export function locate({ address, lat, lng }: Whereabouts): Place {
  const { items: candidates, mismatch } = searchPlaces(address ?? '');

  if (lat !== undefined && lng !== undefined) {
    const named =
      candidates.find((place) => place.lat === lat && place.lng === lng) ?? nearestPlace({ lat, lng });
    return { lat, lng, label: named?.label ?? `${lat.toFixed(1)}°, ${lng.toFixed(1)}°` };
  }
  if (lat !== undefined || lng !== undefined)
    throw invalidInput({ [lat === undefined ? 'lat' : 'lng']: 'required' });

  const [place, namesake] = candidates;
  if (!place) throw new Refusal('place_not_found', { fields: { address: 'place_not_found' } });
  if (mismatch) {
    const message = 'The postcode and the town disagree. Correct one of them.';
    throw new Refusal('place_ambiguous', { message, fields: { address: 'place_mismatch' } });
  }
  if (namesake) throw new Refusal('place_ambiguous', { fields: { address: 'place_ambiguous' } });
  return place;
}
