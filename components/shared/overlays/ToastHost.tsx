import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastContainer, { type ToastConfig } from 'react-native-toast-message';
import { Touchable } from '@/components/shared/controls/Touchable';
import { Notice } from '@/components/shared/states/Notice';
import { shadows } from '@/components/shared/theme/shadows';
import { useReducedMotion } from '@/components/shared/theme/use-reduced-motion';
import { dismissToasts, type Toast, useToasts } from '@/lib/device/toast';

const MOST_AT_ONCE = 3;
const GLANCE_MS = 3500;
const READ_AND_ACT_MS = 6000;

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { kind, text, path } = toast;
  useEffect(() => {
    const stayMs = toast.kind === 'error' || toast.path ? READ_AND_ACT_MS : GLANCE_MS;
    const timer = setTimeout(() => dismissToasts([toast]), stayMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const open = (target: string): void => {
    dismissToasts([toast]);
    router.navigate(target);
  };

  return (
    <View className="rounded-xl bg-surface" style={shadows.floating}>
      {path ? (
        <Touchable role="link" aria-label={text} className="rounded-xl" onPress={() => open(path)}>
          <Notice announced kind={kind} text={text} trailingIcon="chevron-forward" />
        </Touchable>
      ) : (
        <Notice announced kind={kind} text={text} />
      )}
    </View>
  );
}

/** It lies over the header, clear of the back button, since what it tells of is often a list's first row. */
function ToastStack(): ReactElement {
  const { toasts } = useToasts();
  return (
    <View className="me-2 ms-14 max-w-[480px] gap-1.5 self-end">
      {toasts.slice(0, MOST_AT_ONCE).map((toast) => (
        <ToastCard key={toast.text} toast={toast} />
      ))}
    </View>
  );
}

// The library has room for one toast, which the next would replace, so its one toast is the stack.
const config: ToastConfig = { stack: () => <ToastStack /> };

const dismissShown = (): void => dismissToasts(useToasts.getState().toasts.slice(0, MOST_AT_ONCE));

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const still = useReducedMotion();
  const oldest = useToasts(({ toasts }) => toasts[0]);
  useEffect(() => {
    if (useToasts.getState().toasts.length > 0) ToastContainer.show({});
    else ToastContainer.hide();
  }, [oldest]);
  return (
    <ToastContainer
      type="stack"
      config={config}
      autoHide={false}
      onHide={dismissShown}
      topOffset={top + 8}
      animationConfig={{ type: 'timing', duration: still ? 0 : 180 }}
    />
  );
}
