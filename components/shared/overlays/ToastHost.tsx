import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Notice } from '@/components/shared/states/Notice';
import { shadows } from '@/components/shared/theme/shadows';
import { useReducedMotion } from '@/components/shared/theme/use-reduced-motion';
import type { ToastKind } from '@/lib/device/toast';

/** It lies over the header, clear of the back button, since what it tells of is often a list's first row. */
function ToastCard({ kind, text }: { kind: ToastKind; text: string }): ReactElement {
  return (
    <View className="ml-14 mr-2 max-w-[480px] self-end rounded-xl" style={shadows.floating}>
      <Notice announced kind={kind} text={text} />
    </View>
  );
}

// The library only moves a hidden toast off the screen, where a screen reader would still find it.
const renderToast: ToastConfig[string] = ({ type, isVisible, text1 = '' }) =>
  isVisible && <ToastCard kind={type as ToastKind} text={text1} />;

const config: Record<ToastKind, ToastConfig[string]> = {
  success: renderToast,
  info: renderToast,
  error: renderToast,
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const still = useReducedMotion();
  return (
    <Toast
      config={config}
      topOffset={top + 8}
      animationConfig={{ type: 'timing', duration: still ? 0 : 180 }}
    />
  );
}
