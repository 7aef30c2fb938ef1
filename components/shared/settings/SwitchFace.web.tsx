import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Drawn, because react-native-web's Switch holds an input, which may not sit inside the row's control. */
export function SwitchFace({ on }: { on: boolean }): ReactElement {
  return (
    <View className={`w-[48px] rounded-full p-[3px] ${on ? 'bg-action' : 'bg-outline'}`}>
      <View
        className={`size-[22px] rounded-full bg-surface motion-safe:transition-[margin] ${on ? 'ms-[20px]' : ''}`}
      />
    </View>
  );
}
