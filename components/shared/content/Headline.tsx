import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function Headline({ title, text }: { title: string; text?: string }): ReactElement {
  return (
    <View className="w-full gap-2">
      <Text variant="title" heading={2} className="text-center web:text-balance">
        {title}
      </Text>
      {text ? (
        <Text color="muted" className="text-center web:text-balance">
          {text}
        </Text>
      ) : null}
    </View>
  );
}
