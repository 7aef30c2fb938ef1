import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { Card } from '@/components/shared/content/Card';
import { Text } from '@/components/shared/content/Text';

interface FormSectionProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  title: string;
}

export function FormSection({ title, onLayout, children }: FormSectionProps): ReactElement {
  return (
    <Card className="gap-4" onLayout={onLayout}>
      <Text variant="cardTitle" heading={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}
