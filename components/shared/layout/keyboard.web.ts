import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

// The page as a whole makes room for the keyboard, so nothing in it has to move.
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';

/** Safari ignores `interactive-widget`: it lays the keyboard over the page and pans to the focused field. */
function fitPage({ height, scale, pageTop }: VisualViewport): boolean {
  // Zooming shrinks the visual viewport too, and must leave the page as it is.
  const room = Math.round(height * scale);
  const covered = room < document.documentElement.clientHeight - 1;
  const { style } = document.body;
  style.height = covered ? `${room}px` : '';
  // A transform also makes the body the frame of dialogs and sheets, whose position is fixed.
  style.transform = covered ? `translateY(${scale > 1 ? 0 : pageTop}px)` : '';
  return covered;
}

export function KeyboardProvider({ children }: PropsWithChildren): ReactNode {
  useEffect(() => {
    const viewport = window.visualViewport;
    if (!viewport) return;
    const follow = (): boolean => fitPage(viewport);
    const resize = (): void => {
      if (follow()) document.activeElement?.scrollIntoView({ block: 'nearest' });
    };
    viewport.addEventListener('resize', resize);
    viewport.addEventListener('scroll', follow);
    return () => {
      viewport.removeEventListener('resize', resize);
      viewport.removeEventListener('scroll', follow);
    };
  }, []);
  return children;
}
