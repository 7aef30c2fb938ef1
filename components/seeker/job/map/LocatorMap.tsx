import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Icon } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { Direction } from '@/components/shared/layout/Direction';
import { colors } from '@/components/shared/theme/colors';
import type { ColorName } from '@/components/shared/theme/tones';
import { useFormat } from '@/lib/translations/format';
import { type Box, HOME_SIZE, layOutMap, LEGEND_HEIGHT, PIN_SIZE } from './lay-out-map';
import { MAP_HEIGHT, type MapProps } from './map-props';

function Label({ text, box, color = 'muted' }: { text: string; box?: Box; color?: ColorName }): ReactElement {
  return (
    <Text
      variant="micro"
      color={color}
      allowFontScaling={false}
      numberOfLines={1}
      className={box && 'absolute text-center'}
      style={box}
    >
      {text}
    </Text>
  );
}

function Drawing({ width, ...places }: MapProps & { width: number }): ReactElement {
  const { t } = useTranslation('jobDetail');
  const { km } = useFormat();
  const { job, home, towns, scale } = layOutMap(places, width, t('map.you'));
  const rings = Array.from(
    { length: Math.ceil(width / scale.width) },
    (_, index) => (index + 1) * scale.width,
  );

  return (
    <>
      <Svg width={width} height={MAP_HEIGHT - LEGEND_HEIGHT}>
        {rings.map((radius) => (
          <Circle key={radius} cx={home.x} cy={home.y} r={radius} fill="none" stroke={colors['mist-deep']} />
        ))}
        {towns.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={3}
            fill={colors.surface}
            stroke={colors.outline}
            strokeWidth={1.5}
          />
        ))}
        <Circle
          cx={job.x}
          cy={job.y}
          r={job.radius}
          fill={colors['action-tint']}
          stroke={colors.action}
          strokeOpacity={0.4}
        />
        <Line
          x1={home.x}
          y1={home.y}
          x2={job.x}
          y2={job.y}
          stroke={colors.action}
          strokeWidth={2}
          strokeDasharray="1 5"
          strokeLinecap="round"
        />
      </Svg>
      {towns.map(({ label, labelBox }, index) => (
        <Label key={index} text={label} box={labelBox} />
      ))}
      <View
        className="absolute items-center justify-center rounded-full border-2 border-surface bg-action"
        style={{ left: job.x - PIN_SIZE / 2, top: job.y - PIN_SIZE / 2, width: PIN_SIZE, height: PIN_SIZE }}
      >
        <Icon name="briefcase" size={14} color="inverse" />
      </View>
      <View
        className="absolute rounded-full border-2 border-surface bg-selected"
        style={{
          left: home.x - HOME_SIZE / 2,
          top: home.y - HOME_SIZE / 2,
          width: HOME_SIZE,
          height: HOME_SIZE,
        }}
      />
      <Label text={places.job.label} box={job.labelBox} color="action-ink" />
      <Label text={t('map.you')} box={home.labelBox} color="selected" />
      <View className="flex-1 flex-row items-center gap-1 border-t border-hairline bg-surface px-1.5">
        <View className="h-[5px] border-x border-b border-muted" style={{ width: scale.width }} />
        <Label text={km(scale.km)} />
        <Text
          color="muted"
          allowFontScaling={false}
          className="ml-auto"
          style={{ fontSize: 9, lineHeight: 11 }}
        >
          {t('map.credit')}
        </Text>
      </View>
    </>
  );
}

/** A map drawn from the place table alone, so that no tile service learns where a user lives. */
export function LocatorMap(places: MapProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <Direction
      value="ltr"
      className="bg-mist"
      style={{ height: MAP_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Drawing width={width} {...places} />}
    </Direction>
  );
}
