import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import type { ColorName } from '@/components/shared/theme/tones';
import type { ChatEntry } from '@/lib/features/chat/timeline';
import { useFormat } from '@/lib/translations/format';
import { Tick } from './Tick';

/** A message's time and, on an own one, how far it has got. */
export function Stamp({ entry, color }: { entry: ChatEntry; color: ColorName }): ReactElement {
  return (
    <View className="ms-auto flex-row items-center gap-1">
      <Text variant="caption" color={color}>
        {useFormat().time(entry.time)}
      </Text>
      {entry.delivery && <Tick delivery={entry.delivery} color={color} />}
    </View>
  );
}
