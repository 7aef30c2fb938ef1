import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import { Modal, Platform, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { KeyboardAvoidingView } from '@/components/shared/layout/keyboard';
import { colors } from '@/components/shared/theme/colors';
import { Backdrop } from './Backdrop';
import { Rise } from './Rise';

const PLACEMENTS = {
  dialog: { frame: 'justify-center p-4', width: 'max-w-[420px]', corners: 'rounded-3xl', rise: 16 },
  panel: { frame: 'justify-center p-10', width: 'max-w-[560px]', corners: 'rounded-3xl', rise: 16 },
  sheet: { frame: 'justify-end pt-6', width: 'max-w-[640px]', corners: 'rounded-t-3xl', rise: 240 },
} as const;

/** Lets an overlay that opens inside another hide the outer one meanwhile. */
const CoverContext = createContext<((covered: boolean) => void) | null>(null);

interface PanelProps {
  placement: keyof typeof PLACEMENTS;
  onClose: () => void;
  children: ReactNode;
}

function Panel({ placement, hidden, onClose, children }: PanelProps & { hidden: boolean }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { frame, width, corners, rise } = PLACEMENTS[placement];
  const homeBar = placement === 'sheet' ? { paddingBottom: bottom } : { marginBottom: bottom };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, paddingTop: top, backgroundColor: colors.scrim, opacity: hidden ? 0 : 1 }}
    >
      <View className={`flex-1 items-center ${frame}`} onAccessibilityEscape={onClose}>
        <Backdrop onPress={onClose} />
        <View className={`w-full shrink ${width}`}>
          <Rise distance={rise}>
            <View className={`shrink overflow-hidden bg-surface ${corners}`} style={homeBar}>
              {children}
            </View>
          </Rise>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

interface OverlayProps extends PanelProps {
  visible: boolean;
  label: string;
}

/** A panel on a scrim. Modal holds and restores the focus, and reports Escape and Android's back button. */
export function Overlay({ visible, label, ...panel }: OverlayProps): ReactElement | null {
  const [covered, setCovered] = useState(false);
  const coverOuter = useContext(CoverContext);
  useLayoutEffect(() => {
    if (!visible || !coverOuter) return;
    coverOuter(true);
    return () => coverOuter(false);
  }, [visible, coverOuter]);
  if (!visible) return null;

  // The insets are measured anew, since those of the place that opens it, such as a chat, may not be the window's.
  const content = (
    <SafeAreaProvider>
      <CoverContext value={setCovered}>
        <Panel {...panel} hidden={covered} />
      </CoverContext>
    </SafeAreaProvider>
  );

  // iOS cannot dismiss two stacked modals at once: the outer one would stay and swallow every touch.
  if (Platform.OS === 'ios' && coverOuter)
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>;

  // In a browser, Modal is no dialog and holds no focus until its own animation has ended.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && covered}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={panel.onClose}
    >
      {content}
    </Modal>
  );
}
