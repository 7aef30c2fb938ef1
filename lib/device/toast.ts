import { create } from 'zustand';
import { errorText } from '@/lib/translations/error-text';

export interface Toast {
  kind: 'success' | 'info' | 'error';
  text: string;
  /** The screen that a tap opens. */
  path?: string;
}

/** Those on screen, and after them those that wait for room. */
export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

/** A text that is showing already stays for longer. */
export function showToast(kind: Toast['kind'], text: string, path?: string): void {
  useToasts.setState(({ toasts }) => {
    const byText = new Map([...toasts, { kind, text, path }].map((toast) => [toast.text, toast]));
    return { toasts: [...byText.values()] };
  });
}

export function showFailure(error: Error): void {
  showToast('error', errorText(error));
}

export function dismissToasts(dismissed: Toast[]): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => !dismissed.includes(toast)) }));
}
