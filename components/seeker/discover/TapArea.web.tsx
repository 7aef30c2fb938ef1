import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { TAP_SLOP, type TapAreaProps } from './tap-area-props';

/** On the browser's pointer events: Gesture Handler, shared with the chat, would join the first web load. */
export function TapArea({ onTap, children }: TapAreaProps): ReactElement {
  const start = useRef<{ x: number; y: number }>(undefined);
  return (
    <View
      className="flex-1 cursor-grab touch-pan-y touch-pinch-zoom select-none active:cursor-grabbing"
      onPointerDown={({ nativeEvent: { button, clientX: x, clientY: y } }) => {
        start.current = button === 0 ? { x, y } : undefined;
      }}
      onPointerMove={({ nativeEvent: { clientX, clientY } }) => {
        const from = start.current;
        if (from && Math.hypot(clientX - from.x, clientY - from.y) > TAP_SLOP) start.current = undefined;
      }}
      {...{ onClick: () => start.current && onTap() }}
    >
      <View className="pointer-events-none flex-1">{children}</View>
    </View>
  );
}
