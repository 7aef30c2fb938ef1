import { withBroaderSkills } from '@/domain/catalogue/broader-skills';
import type { Area } from '@/domain/vocabulary';
import { AREA_SCENES } from './area-scenes';
import type { Layer } from './scene-parts';
import { TRADE_SCENES } from './trade-scenes';

export type Scene = (typeof AREA_SCENES)[Area];

export const SCENES_BY_SKILLS: [Layer[], string[]][] = [
  [TRADE_SCENES.childcare, ['childcare', 'tutoring']],
  [TRADE_SCENES.care, ['nursing-care', 'patient-support', 'social-care', 'medicine-sales']],
  [TRADE_SCENES.cleaning, ['cleaning', 'laundry', 'street-cleaning']],
  [TRADE_SCENES.security, ['guarding', 'access-control']],
  [TRADE_SCENES.delivery, ['delivering', 'professional-driving', 'removals']],
  [TRADE_SCENES.haulage, ['truck-driving', 'freight-forwarding', 'transport-dispatching']],
  [TRADE_SCENES.passengers, ['passenger-transport', 'passenger-care']],
  [TRADE_SCENES.vehicles, ['vehicle-servicing', 'tyre-fitting', 'vehicle-painting', 'body-repair']],
  [TRADE_SCENES.gardening, ['gardening', 'farming', 'forestry']],
  [TRADE_SCENES.electrics, ['electrical-engineering', 'solar-installation']],
  [TRADE_SCENES.plumbing, ['building-services']],
  [TRADE_SCENES.painting, ['painting']],
  [TRADE_SCENES.beauty, ['hair-styling', 'beauty-treatments', 'nail-care']],
  [TRADE_SCENES.hotel, ['hotel-reception', 'room-cleaning']],
  [AREA_SCENES.trades.layers, ['caretaking']],
  [AREA_SCENES.office.layers, ['information-technology', 'office-organisation']],
  [AREA_SCENES.hospitality.layers, ['kitchen-help', 'cooking', 'serving']],
  [AREA_SCENES.logistics.layers, ['warehouse-work', 'forklift']],
  [AREA_SCENES.manufacturing.layers, ['production-work']],
  [AREA_SCENES.retail.layers, ['selling']],
];

/** The picture of the job's trade, going by its most important skill that has one, or else that of its area. */
export function sceneOf({ area, requiredSkills }: { area: Area; requiredSkills: readonly string[] }): Scene {
  const isDriving = area === 'logistics' && requiredSkills[0] === 'driving-licence-b';
  const [layers = isDriving ? TRADE_SCENES.delivery : AREA_SCENES[area].layers] = requiredSkills
    .flatMap((id) => withBroaderSkills([id]))
    .flatMap((id) => SCENES_BY_SKILLS.filter(([, skills]) => skills.includes(id)).map(([scene]) => scene));
  return { hue: AREA_SCENES[area].hue, layers };
}
