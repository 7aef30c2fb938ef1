import { KM_PER_DEGREE_LAT, kmPerDegreeLng } from '@/domain/geo';
import type { PublicJob } from '@/domain/types/public-job';
import { townsAround } from '@/server/features/places/geocoder';
import { type Markup, xml } from './html';

const REACH = { km: 22, towns: 24 };
const POINTS_PER_KM = 6;
// How far from the middle a name still fits, and how much room it takes.
const FRAME = { x: 120, y: 66 };
const NAME = { width: 96, height: 28 };

/** The job's rough place among the towns around it. */
export function locatorMap({ location, placeLabel }: PublicJob): Markup {
  const around = townsAround(location, REACH.km, REACH.towns)
    .map(({ label, lat, lng }) => ({
      label,
      x: Math.round((lng - location.lng) * kmPerDegreeLng(lat) * POINTS_PER_KM),
      y: Math.round((location.lat - lat) * KM_PER_DEGREE_LAT * POINTS_PER_KM),
    }))
    .filter(({ x, y }) => Math.abs(x) > NAME.width / 2 || y > NAME.height / 2 || y < -1.3 * NAME.height);
  // The job's own place is named on the side away from the biggest town.
  const placeY = (around[0]?.y ?? 0) > 0 ? -22 : 30;
  const taken = [{ x: 0, y: placeY - 15 }];
  const towns = around.flatMap(({ label, x, y }) => {
    const covers = taken.some(
      (other) => Math.abs(other.x - x) < NAME.width && Math.abs(other.y - y) < NAME.height,
    );
    if (covers || Math.abs(x) > FRAME.x || Math.abs(y) > FRAME.y) return [];
    taken.push({ x, y });
    return xml`<circle cx="${x}" cy="${y}" r="2.5"/><text x="${x}" y="${y + 15}">${label}</text>`;
  });
  return xml`<svg class="map" role="img" aria-label="${placeLabel}" viewBox="-170 -90 340 180">${towns}
    <circle class="area" r="16"/><circle class="spot" r="5"/><text class="place" y="${placeY}">${placeLabel}</text></svg>`;
}
