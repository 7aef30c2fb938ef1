import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import { hues } from '@/components/shared/theme/colors';
import type { JobCard } from '@/domain/types/job';
import { sceneOf } from '@/domain/look/scene-of';
import type { CardSize } from './card-size';
import { Picture } from './Picture';
import { ScorePill } from './ScorePill';

const SMALLEST_PICTURE = 40;

interface Props extends CardSize, Pick<JobCard, 'area' | 'jobType' | 'requiredSkills'> {
  score?: number;
}

/** The picture takes the room that a card has to spare, and goes where there is none. */
export function CardHead({ area, jobType, requiredSkills, score, roomy, fixedHeight }: Props): ReactElement {
  const { t } = useTranslation();
  const scene = sceneOf({ area, requiredSkills });
  const { tint, soft } = hues[scene.hue];
  const [cramped, setCramped] = useState(!roomy);
  return (
    <View
      className="max-h-[200px] shrink grow-[3] border-b-[3px] px-3 pt-2.5 lg:max-h-[240px]"
      style={{ backgroundColor: tint, borderColor: soft }}
    >
      <View className="flex-row flex-wrap items-start gap-1.5 pb-2">
        <View className="shrink grow basis-40 flex-row flex-wrap gap-1.5">
          {[t(`area.${area}`), t(`jobType.${jobType}`)].map((badge) => (
            <Text
              key={badge}
              variant="caption"
              weight="semibold"
              className="overflow-hidden rounded-xl bg-surface px-2 py-1"
            >
              {badge}
            </Text>
          ))}
        </View>
        {score !== undefined && <ScorePill score={score} />}
      </View>
      <View
        className={fixedHeight ? `shrink grow ${roomy ? 'h-[72px]' : ''}` : 'h-[96px] shrink'}
        onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.height < SMALLEST_PICTURE)}
      >
        {!cramped && <Picture {...scene} />}
      </View>
    </View>
  );
}
