import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { Direction } from '@/components/shared/layout/Direction';
import { shadows } from '@/components/shared/theme/shadows';
import type { SwipeDirection } from '@/domain/vocabulary';
import { CHOICES, SWIPE_DISTANCE } from './choices';

// Each lies on the side that stays in view.
const LOOKS = {
  left: { frame: 'items-end border-muted', stamp: 'bg-muted' },
  right: { frame: 'items-start border-success', stamp: 'bg-success' },
};

/** Says what letting go will do, and is fully there once it will. */
export function Stamp({
  direction,
  pull,
}: {
  direction: SwipeDirection;
  pull: Animated.Value;
}): ReactElement {
  const { t } = useTranslation('discover');
  const { name, icon, sign } = CHOICES[direction];
  const opacity = Animated.multiply(pull, sign).interpolate({
    inputRange: [SWIPE_DISTANCE / 4, SWIPE_DISTANCE],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <Animated.View aria-hidden testID={`stamp-${name}`} style={[StyleSheet.absoluteFill, { opacity }]}>
      <Direction
        value="ltr"
        className={`flex-1 rounded-2xl border-[3px] px-5 pt-12 ${LOOKS[direction].frame}`}
      >
        <View
          className={`max-w-full flex-row items-center gap-1.5 rounded-[12px] px-3.5 py-2 ${LOOKS[direction].stamp}`}
          style={[shadows.floating, { transform: [{ rotate: `${-10 * sign}deg` }] }]}
        >
          <Icon name={icon} size={28} color="inverse" />
          <Text
            weight="bold"
            color="inverse"
            allowFontScaling={false}
            style={{ fontSize: 22, lineHeight: 30 }}
          >
            {t(name)}
          </Text>
        </View>
      </Direction>
    </Animated.View>
  );
}
