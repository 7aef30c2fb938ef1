import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from '@/components/shared/theme/use-reduced-motion';

/** Lets its content glide up into place. */
export function Rise({ distance, children }: { distance: number; children: ReactNode }): ReactElement {
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : distance));

  useEffect(() => {
    const glide = Animated.timing(translateY, {
      toValue: 0,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    glide.start();
    return () => glide.stop();
  }, [translateY]);

  return <Animated.View style={{ flexShrink: 1, transform: [{ translateY }] }}>{children}</Animated.View>;
}
