import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** True while the screen is in front and the app in the foreground. */
export function useIsInView(): boolean {
  const inForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && inForeground;
}
