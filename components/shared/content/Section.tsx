import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

interface SectionProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  title: string;
  hint?: string;
}

export function Section({ title, hint, onLayout, children }: SectionProps): ReactElement {
  return (
    <Card className="gap-4" onLayout={onLayout}>
      <View className="-mb-1 gap-0.5">
        <Text variant="cardTitle" heading={2}>
          {title}
        </Text>
        {hint ? (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}
