import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from './use-is-wide';

/** The room that a screen leaves for the home bar: none where the tab bar lies between them. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const wide = useIsWide();
  return inTabs && !wide ? 0 : bottom;
}
