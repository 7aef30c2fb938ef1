import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { TAP_SLOP, type TapAreaProps } from './tap-area-props';

export function TapArea({ onTap, children }: TapAreaProps): ReactElement {
  const tap = Gesture.Tap().maxDistance(TAP_SLOP).runOnJS(true).withTestId('card-tap').onStart(onTap);
  // The view keeps the touch until it moves sideways, since Android cancels the tap once the swiper takes over.
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={tap}>
        <View collapsable={false} style={{ flex: 1 }} onStartShouldSetResponder={() => true}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
