import { type RefObject, useEffect, useRef } from 'react';
import { Platform, type View } from 'react-native';

/** In a browser, a screen that comes to the front takes the keyboard's focus, at the control that last had it. */
export function useArrivalFocus(inFront: boolean): RefObject<View | null> {
  const screen = useRef<View & HTMLElement>(null);
  const lastControl = useRef<HTMLElement>(null);

  useEffect(() => {
    const element = screen.current;
    if (Platform.OS !== 'web' || !inFront || !element) return;
    for (const candidate of [lastControl.current, element]) {
      const { activeElement } = document;
      if (element.contains(activeElement) || activeElement?.closest('[aria-modal]')) break;
      candidate?.focus({ preventScroll: true });
    }
    const remember = ({ target }: FocusEvent): void => void (lastControl.current = target as HTMLElement);
    element.addEventListener('focusin', remember);
    return () => element.removeEventListener('focusin', remember);
  }, [inFront]);

  return screen;
}
