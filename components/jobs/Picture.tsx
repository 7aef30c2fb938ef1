import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, hues } from '@/components/shared/theme/colors';
import { SCENE } from '@/domain/look/area-scenes';
import type { Scene } from '@/domain/look/scene-of';

export function Picture({ hue, layers }: Scene): ReactElement {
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
