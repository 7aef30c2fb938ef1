import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { colors } from '@/components/shared/theme/colors';
import { useEaseOut } from '@/components/shared/theme/use-ease-out';

const COLORS = [colors.action, colors.highlight, colors.success, colors.warning];
const COUNT = 18;

const PIECES = Array.from({ length: COUNT }, (_, index) => ({
  angle: `${(360 * index) / COUNT}deg`,
  reach: 44 + 18 * (index % 3),
  color: COLORS[index % COLORS.length],
}));

/** One burst from the middle of its parent. */
export function Confetti(): ReactElement {
  const flight = useEaseOut(0, 1, 1400);

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      {PIECES.map(({ angle, reach, color }) => (
        <Animated.View
          key={angle}
          style={{
            position: 'absolute',
            width: 10,
            height: 5,
            borderRadius: 2,
            backgroundColor: color,
            opacity: flight.interpolate({ inputRange: [0, 0.85, 1], outputRange: [1, 1, 0] }),
            transform: [
              { rotate: angle },
              { translateX: Animated.multiply(flight, reach) },
              {
                rotateZ: flight.interpolate({ inputRange: [0, 1], outputRange: ['0deg', `${reach * 5}deg`] }),
              },
            ],
          }}
        />
      ))}
    </View>
  );
}
