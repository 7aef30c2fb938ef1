import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import type { SwipeDirection } from '@/domain/vocabulary';

const DIRECTIONS: Record<string, SwipeDirection> = { ArrowLeft: 'left', ArrowRight: 'right' };

/** In a browser, while the screen is in front. A key that is held down counts once. */
export function useArrowKeys(onPress: (direction: SwipeDirection) => void): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      const listen = ({ key, repeat, altKey, ctrlKey, metaKey, shiftKey }: KeyboardEvent): void => {
        const direction = DIRECTIONS[key];
        const meantElsewhere =
          altKey || ctrlKey || metaKey || shiftKey || document.querySelector('[aria-modal]');
        if (direction && !repeat && !meantElsewhere) onPress(direction);
      };
      document.addEventListener('keydown', listen);
      return () => document.removeEventListener('keydown', listen);
    }, [onPress]),
  );
}
