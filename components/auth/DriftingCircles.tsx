import { LinearGradient } from 'expo-linear-gradient';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';
import { colors } from '@/components/shared/theme/colors';
import { useReducedMotion } from '@/components/shared/theme/use-reduced-motion';

const CIRCLES = [
  { size: 320, place: { top: -110, start: -120 }, color: colors['action-tint'], travel: 28 },
  { size: 200, place: { top: '34%', end: -90 }, color: colors['selected-tint'], travel: -36 },
  { size: 260, place: { bottom: -120, start: '12%' }, color: colors['action-tint'], travel: -22 },
] as const;

const ROUND_TRIP_MS = 14_000;

export function DriftingCircles(): ReactElement {
  const still = useReducedMotion();
  const [drift] = useState(() => new Animated.Value(0));

  useFocusEffect(
    useCallback(() => {
      if (still) return;
      const swing = (toValue: number): Animated.CompositeAnimation =>
        Animated.timing(drift, {
          toValue,
          duration: ROUND_TRIP_MS / 2,
          easing: Easing.inOut(Easing.sin),
          useNativeDriver: Platform.OS !== 'web',
        });
      const loop = Animated.loop(Animated.sequence([swing(1), swing(0)]));
      loop.start();
      return () => loop.stop();
    }, [drift, still]),
  );

  return (
    <LinearGradient
      aria-hidden
      colors={[colors.mist, colors['mist-deep']]}
      style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}
    >
      {CIRCLES.map(({ size, place, color, travel }) => (
        <Animated.View
          key={size}
          style={{
            ...place,
            position: 'absolute',
            width: size,
            height: size,
            borderRadius: size / 2,
            backgroundColor: color,
            opacity: 0.7,
            transform: [{ translateY: Animated.multiply(drift, travel) }],
          }}
        />
      ))}
    </LinearGradient>
  );
}
