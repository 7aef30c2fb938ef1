import { type ReactElement, type ReactNode, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { AfterPaint } from '@/components/shared/layout/AfterPaint';
import { useEaseOut } from '@/components/shared/theme/use-ease-out';
import { useReducedMotion } from '@/components/shared/theme/use-reduced-motion';

export const STACK_SIZE = 3;

/** How far each card looks out from under the one above it. */
export const PEEK = 6;

interface Props {
  /** 0 is the top. */
  depth: number;
  label: string;
  children: ReactNode;
}

/** A card's place in the stack. It stays mounted as it moves up, so a swipe has next to nothing to render. */
export function StackLayer({ depth, label, children }: Props): ReactElement {
  const still = useReducedMotion();
  const onTop = depth === 0;
  const level = useEaseOut(depth, depth, still ? 0 : 160);
  const [transform] = useState(() => [
    { translateY: Animated.multiply(level, PEEK) },
    { scale: level.interpolate({ inputRange: [0, 1], outputRange: [1, 0.95] }) },
  ]);

  return (
    <Animated.View
      role="article"
      aria-label={label}
      aria-hidden={!onTop}
      style={[
        StyleSheet.absoluteFill,
        {
          zIndex: STACK_SIZE - depth,
          pointerEvents: onTop ? 'auto' : 'none',
          transformOrigin: 'bottom',
          transform,
        },
      ]}
    >
      <AfterPaint inSight={onTop}>{children}</AfterPaint>
    </Animated.View>
  );
}
