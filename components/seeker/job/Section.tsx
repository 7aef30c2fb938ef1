import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/shared/content/Card';
import { Text } from '@/components/shared/content/Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card className="gap-3">
      <Text variant="cardTitle" heading={3}>
        {title}
      </Text>
      {children}
    </Card>
  );
}
