import type { ReactElement, ReactNode } from 'react';
import { Animated } from 'react-native';
import { useEaseOut } from '@/components/shared/theme/use-ease-out';
import { useReducedMotion } from '@/components/shared/theme/use-reduced-motion';

/** Lets its content glide up into place. */
export function Rise({ distance, children }: { distance: number; children: ReactNode }): ReactElement {
  const still = useReducedMotion();
  const translateY = useEaseOut(still ? 0 : distance, 0, 220);

  return <Animated.View style={{ flexShrink: 1, transform: [{ translateY }] }}>{children}</Animated.View>;
}
