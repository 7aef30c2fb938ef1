import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { markInView } from '@/lib/device/in-view';

export const CHAT_LIST = 'chat-list';

/** Whether this screen is on top and the app in the foreground. Notifications look it up by the name. */
export function useInView(name: string): boolean {
  const inForeground = useSyncExternalStore(focusManager.subscribe, () => AppState.currentState === 'active');
  const inView = useIsFocused() && inForeground;
  useEffect(() => (inView ? markInView(name) : undefined), [inView, name]);
  return inView;
}
