import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '@/components/shared/content/Fact';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { RETENTION_DAYS } from '@/domain/limits';
import { useSession } from '@/lib/core/session';
import { useDeleteAccount } from '@/lib/features/session/leave';

export function DeleteAccountDialog(props: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { role } = useSession();
  const { mutate, isPending, error } = useDeleteAccount();
  return (
    <Dialog
      {...props}
      icon="trash"
      tone="danger"
      title={t('deleteQuestion')}
      confirm={{ label: t('deleteForGood'), onPress: mutate }}
      busy={isPending}
      error={error}
    >
      <View className="gap-3">
        <Fact icon="person-remove-outline" text={t(`deleteErases.${role}`)} />
        <Fact icon="chatbubbles-outline" text={t('deleteChats', { deletedUser: t('common:deletedUser') })} />
        <Fact icon="mail-outline" text={t('deleteAddress', { days: RETENTION_DAYS.deletedAddress })} />
      </View>
    </Dialog>
  );
}
