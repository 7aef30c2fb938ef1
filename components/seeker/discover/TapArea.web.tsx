import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { TAP_SLOP, type TapAreaProps } from './tap-area-props';

/** On the browser's pointer events: Gesture Handler, shared with the chat, would join the first web load. */
export function TapArea({ onTap, children }: TapAreaProps): ReactElement {
  const area = useRef<HTMLDivElement>(null);
  const start = useRef({ x: 0, y: 0 });
  const drag = useRef<'sideways' | 'upright'>(undefined);

  // Chrome would let a quick swipe run on as an unseen fling, and spend the next tap on stopping it.
  useEffect(() => {
    const element = area.current;
    const claim = (event: TouchEvent): void => {
      if (drag.current === 'sideways' && event.cancelable) event.preventDefault();
    };
    element?.addEventListener('touchmove', claim, { passive: false });
    return () => element?.removeEventListener('touchmove', claim);
  }, []);

  return (
    <div
      ref={area}
      className="flex min-h-0 flex-1 cursor-grab touch-pan-y touch-pinch-zoom select-none flex-col active:cursor-grabbing"
      // The focus stays where it is, since react-native-web ends a drag when the screen around it loses the focus.
      onMouseDown={(event) => event.preventDefault()}
      onPointerDown={({ clientX: x, clientY: y }) => {
        start.current = { x, y };
        drag.current = undefined;
      }}
      onPointerMove={({ buttons, clientX, clientY }) => {
        const [dx, dy] = [Math.abs(clientX - start.current.x), Math.abs(clientY - start.current.y)];
        if (buttons && Math.hypot(dx, dy) > TAP_SLOP) drag.current ??= dx > dy ? 'sideways' : 'upright';
      }}
      onClick={() => !drag.current && onTap()}
    >
      <View className="pointer-events-none flex-1">{children}</View>
    </div>
  );
}
