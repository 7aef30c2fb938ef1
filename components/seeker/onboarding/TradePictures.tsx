import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Picture } from '@/components/jobs/Picture';
import { Icon } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { Touchable } from '@/components/shared/controls/Touchable';
import { hues } from '@/components/shared/theme/colors';
import type { SkillSelection } from '@/components/skills/SkillTicks';
import { sceneOf } from '@/domain/look/scene-of';
import type { Area } from '@/domain/vocabulary';
import { useSkillLabel } from '@/lib/features/skills/skill-label';

const TRADES: [skillId: string, area: Area][] = [
  ['warehouse-work', 'logistics'],
  ['cleaning', 'service'],
  ['kitchen-help', 'hospitality'],
  ['production-work', 'manufacturing'],
  ['construction-labour', 'trades'],
  ['selling', 'retail'],
  ['delivering', 'logistics'],
  ['nursing-care', 'service'],
  ['office-organisation', 'office'],
  ['childcare', 'service'],
  ['room-cleaning', 'hospitality'],
  ['vehicle-servicing', 'trades'],
  ['guarding', 'service'],
  ['gardening', 'trades'],
  ['electrical-engineering', 'trades'],
  ['hair-styling', 'service'],
];

const LONG_WORD = /\S{17}/;

/** For someone whose words were not understood. A picture stands for its trade's broadest skill. */
export function TradePictures({ value, max, onChange }: SkillSelection): ReactElement {
  const { t } = useTranslation('onboarding');
  const labelOf = useSkillLabel();
  return (
    <View role="group" aria-label={t('trades')} className="flex-row flex-wrap gap-2">
      {TRADES.map(([id, area]) => {
        const scene = sceneOf({ area, requiredSkills: [id] });
        const ticked = value.includes(id);
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-label={labelOf(id)}
            aria-checked={ticked}
            disabled={!ticked && value.length >= max}
            className={`grow basis-32 overflow-hidden rounded-2xl border-2 bg-surface ${ticked ? 'border-action' : 'border-hairline'}`}
            onPress={() => onChange(ticked ? value.filter((other) => other !== id) : [...value, id])}
          >
            <View className="h-20 items-end p-1.5" style={{ backgroundColor: hues[scene.hue].tint }}>
              <Picture {...scene} />
              {ticked && <Icon name="checkmark-circle" color="action" />}
            </View>
            <Text
              variant={LONG_WORD.test(labelOf(id)) ? 'caption' : 'label'}
              weight="semibold"
              className="my-auto px-2 py-2 text-center"
            >
              {labelOf(id)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
