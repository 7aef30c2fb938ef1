import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { IconButton } from '@/components/shared/controls/IconButton';
import { Column } from '@/components/shared/layout/Column';
import { passkeysSupported } from '@/lib/device/passkeys';
import { useAddPasskey, usePasskeys } from '@/lib/features/account/passkeys';
import { useAuth } from '@/stores/auth';

/** One slim line that asks for no answer, so that it holds nobody up. */
export function PasskeyOffer(): ReactElement | null {
  const { t } = useTranslation('passkeys');
  const add = useAddPasskey();
  const hasNone = usePasskeys().data?.items.length === 0;
  if (!hasNone || !passkeysSupported()) return null;
  return (
    <View className="bg-action-tint">
      <Column className="flex-row items-center pl-4 pr-1">
        <View className="flex-1 flex-row flex-wrap items-center justify-between">
          <Text variant="small" className="min-w-24 flex-1 py-1">
            {t('offer')}
          </Text>
          <Button compact variant="link" label={t('add')} busy={add.isPending} onPress={add.mutate} />
        </View>
        <IconButton
          icon="close"
          label={t('notNow')}
          onPress={() => useAuth.setState({ offersPasskey: false })}
        />
      </Column>
    </View>
  );
}
