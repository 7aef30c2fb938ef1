import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** True while the screen is in front and the app in the foreground. */
export function useIsInView(): boolean {
  const inForeground = useSyncExternalStore(focusManager.subscribe, () => AppState.currentState === 'active');
  return useIsFocused() && inForeground;
}
