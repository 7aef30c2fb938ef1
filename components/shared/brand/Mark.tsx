import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '@/components/shared/theme/colors';
import { MARK } from '@/domain/look/shapes';

export function Mark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
      <Rect width={MARK.size} height={MARK.size} rx={MARK.cornerRadius} fill={colors.action} />
      <Circle {...MARK.head} fill={colors.highlight} />
      <Path
        d={MARK.body}
        fill="none"
        stroke={colors.inverse}
        strokeWidth={MARK.strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
