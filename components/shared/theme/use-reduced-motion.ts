import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useSystemSetting = create<boolean>(() => false);

void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => useSystemSetting.setState(reduced));
AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => useSystemSetting.setState(reduced));

/** Reanimated has such a hook, but would join the first web load for it. */
export function useReducedMotion(): boolean {
  return useSystemSetting();
}
