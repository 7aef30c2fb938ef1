import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { Direction } from '@/components/shared/layout/Direction';
import { colors } from '@/components/shared/theme/colors';
import { Mark } from './Mark';
import { LETTERING } from '@/domain/look/shapes';

export function Wordmark({ height }: { height: number }): ReactElement {
  const { t } = useTranslation();
  const scale = (height * 0.62) / LETTERING.height;

  return (
    <Direction
      value="ltr"
      accessible
      role="img"
      aria-label={t('appName')}
      className="flex-row items-center"
      style={{ gap: height * 0.28 }}
    >
      <Mark size={height} />
      <Svg
        width={LETTERING.width * scale}
        height={LETTERING.height * scale}
        viewBox={`0 0 ${LETTERING.width} ${LETTERING.height}`}
      >
        <Path
          d={LETTERING.letters}
          fill="none"
          stroke={colors.ink}
          strokeWidth={LETTERING.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Direction>
  );
}
