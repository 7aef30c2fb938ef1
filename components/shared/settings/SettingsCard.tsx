import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/shared/content/Card';
import { Text } from '@/components/shared/content/Text';

export function SettingsCard({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      {title ? (
        <Text variant="label" color="muted" heading={2} className="px-1">
          {title}
        </Text>
      ) : null}
      <Card flush>
        {/* Every row has a hairline on top; the first one's slides out of the card. */}
        <View className="-mt-px">{children}</View>
      </Card>
    </View>
  );
}
