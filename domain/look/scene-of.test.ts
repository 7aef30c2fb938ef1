import { expect, test } from 'vitest';
import { findSkill } from '@/domain/catalogue/skills';
import { AREA_SCENES } from './area-scenes';
import { sceneOf, SCENES_BY_SKILLS } from './scene-of';
import { TRADE_SCENES } from './trade-scenes';

test.each([
  ['service', 'early-education', TRADE_SCENES.childcare],
  ['service', 'german elder-care cleaning', TRADE_SCENES.care],
  ['logistics', 'courier-work', TRADE_SCENES.delivery],
  ['logistics', 'driving-licence-b', TRADE_SCENES.delivery],
  ['logistics', 'articulated-trucks', TRADE_SCENES.haulage],
  ['logistics', 'forklift driving-licence-b', AREA_SCENES.logistics.layers],
  ['logistics', 'forklift cleaning', AREA_SCENES.logistics.layers],
  ['hospitality', 'cooking cleaning', AREA_SCENES.hospitality.layers],
  ['service', 'from-a-newer-catalogue', AREA_SCENES.service.layers],
])(
  'a %s job that requires %s gets the picture of its trade in the hue of its area',
  (area, skills, layers) => {
    expect(sceneOf({ area, requiredSkills: skills.split(' ') })).toEqual({
      hue: AREA_SCENES[area].hue,
      layers,
    });
  },
);

test('pictures go by skills that exist', () => {
  expect(SCENES_BY_SKILLS.flatMap(([, skills]) => skills).filter((id) => !findSkill(id))).toEqual([]);
});
