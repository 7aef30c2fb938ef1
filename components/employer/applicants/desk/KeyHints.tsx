import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/shared/content/Text';

const ACTIONS = ['move', 'accept', 'decline', 'select'] as const;

export function KeyHints({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('applicants');
  return (
    <View id={id} className="flex-row flex-wrap gap-x-3 gap-y-1 border-t border-hairline px-4 py-2">
      {ACTIONS.map((action) => (
        <View key={action} className="flex-row items-center gap-1">
          <Text variant="caption" weight="semibold" className="rounded border border-hairline bg-fill px-1.5">
            {t(`keys.${action}.key`)}
          </Text>
          <Text variant="caption" color="muted">
            {t(`keys.${action}.label`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
