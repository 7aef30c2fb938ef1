import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Buttons side by side that fill the row, and stack when their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (button) => button && <View className="max-w-full grow">{button}</View>)}
    </View>
  );
}
