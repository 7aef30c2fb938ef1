import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/shared/content/Text';
import { colors, hues } from '@/components/shared/theme/colors';
import type { JobCard } from '@/domain/types/job';
import { SCENE } from '@/domain/look/area-scenes';
import { type Scene, sceneOf } from '@/domain/look/scene-of';
import type { CardSize } from './card-size';
import { ScorePill } from './ScorePill';

const SMALLEST_PICTURE = 40;

function Picture({ hue, layers }: Scene): ReactElement {
  const paints = { ...hues[hue], paper: colors.surface, accent: colors.highlight };
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${SCENE.width} ${SCENE.height}`}
      preserveAspectRatio="xMidYMax meet"
      strokeLinecap="round"
      strokeLinejoin="round"
      style={StyleSheet.absoluteFill}
    >
      {layers.map(([paint, path, lineWidth]) =>
        lineWidth ? (
          <Path key={path} d={path} fill="none" stroke={paints[paint]} strokeWidth={lineWidth} />
        ) : (
          <Path key={path} d={path} fill={paints[paint]} />
        ),
      )}
    </Svg>
  );
}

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
