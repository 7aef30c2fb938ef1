import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { IconButton } from '@/components/shared/controls/IconButton';
import { Footer } from '@/components/shared/layout/Footer';

interface SelectionBarProps {
  count: number;
  onClear: () => void;
  onDecline: () => void;
}

export function SelectionBar({ count, onClear, onDecline }: SelectionBarProps): ReactElement {
  const { t } = useTranslation('applicants');
  return (
    <Footer>
      <View className="-ml-2 flex-row flex-wrap items-center justify-end gap-1">
        <IconButton icon="close" label={t('select.clear')} onPress={onClear} />
        <Text weight="semibold" className="grow">
          {t('select.count', { count })}
        </Text>
        <Button compact variant="danger" label={t('select.decline', { count })} onPress={onDecline} />
      </View>
    </Footer>
  );
}
