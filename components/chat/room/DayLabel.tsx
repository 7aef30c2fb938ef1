import type { ReactElement } from 'react';
import { Text } from '@/components/shared/content/Text';
import { useFormat } from '@/lib/translations/format';

export function DayLabel({ time }: { time: number }): ReactElement {
  return (
    <Text variant="caption" weight="semibold" color="muted" className="pb-1 pt-5 text-center">
      {useFormat().day(time)}
    </Text>
  );
}
