import { placeQuerySchema, pointSchema } from '@/domain/schemas/place';
import { Refusal } from '@/server/errors';
import { type Route, route } from '@/server/http/route';
import { nearestPlace, searchPlaces } from './geocoder';

// Both are POST, so that no address or position lands in a proxy's log.
export const placeRoutes: Route[] = [
  route('POST /places/geocode', { for: 'public', body: placeQuerySchema }, ({ body }) => {
    const found = searchPlaces(body.query);
    if (found.items.length === 0) throw new Refusal('place_not_found');
    return found;
  }),

  route('POST /places/nearest', { for: 'public', body: pointSchema }, ({ body }) => {
    const place = nearestPlace(body);
    if (!place) throw new Refusal('place_not_found');
    return place;
  }),
];
