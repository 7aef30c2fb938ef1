import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/shared/content/Text';

export function NewMessagesLine(): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View className="flex-row items-center gap-3 px-4 pb-1 pt-4">
      <View className="h-px flex-1 bg-action" />
      <Text variant="caption" weight="semibold" color="action-ink">
        {t('newFromHere')}
      </Text>
      <View className="h-px flex-1 bg-action" />
    </View>
  );
}
