import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

/** A value that starts at `from` when the component mounts, and slows down as it reaches `toValue`. */
export function useEaseOut(from: number, toValue: number, duration: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    const motion = Animated.timing(value, {
      toValue,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    motion.start();
    return () => motion.stop();
  }, [value, toValue, duration]);
  return value;
}
