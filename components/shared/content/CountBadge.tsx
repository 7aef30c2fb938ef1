import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const HIGHEST_SHOWN = 99;

/** Screen readers skip it: the control that it sits on says the count in its label. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View
      aria-hidden
      className="min-h-[20px] min-w-[20px] items-center justify-center rounded-full bg-danger px-[5px]"
    >
      <Text variant="micro" weight="bold" color="inverse" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {count > HIGHEST_SHOWN ? `${HIGHEST_SHOWN}+` : count}
      </Text>
    </View>
  );
}
