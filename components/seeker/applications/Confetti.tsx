import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';
import { colors } from '@/components/shared/theme/colors';

const COLORS = [colors.action, colors.highlight, colors.success, colors.warning];
const COUNT = 18;

const PIECES = Array.from({ length: COUNT }, (_, index) => ({
  angle: `${(360 * index) / COUNT}deg`,
  reach: 44 + 18 * (index % 3),
  color: COLORS[index % COLORS.length],
}));

/** One burst from the middle of its parent. */
export function Confetti(): ReactElement {
  const [flight] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const burst = Animated.timing(flight, {
      toValue: 1,
      duration: 1400,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    burst.start();
    return () => burst.stop();
  }, [flight]);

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
