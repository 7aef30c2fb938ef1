import Toast from 'react-native-toast-message';
import { errorText } from '@/lib/translations/error-text';

export type ToastKind = 'success' | 'info' | 'error';

export function showToast(kind: ToastKind, text: string): void {
  Toast.show({ type: kind, text1: text, visibilityTime: kind === 'error' ? 6000 : 3500 });
}

export function showFailure(error: Error): void {
  showToast('error', errorText(error));
}
