import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HandOverFirst } from '@/components/colleagues/HandOverFirst';
import { Fact } from '@/components/shared/content/Fact';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { RETENTION_DAYS } from '@/domain/limits';
import { useAccount, useOwnsCompany } from '@/lib/features/account/account';
import { useDeleteAccount } from '@/lib/features/session/leave';

export function DeleteAccountDialog(props: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { role, profile, company } = useAccount();
  const isEmpty = !profile && !company;
  const isOwner = useOwnsCompany();
  const isMember = company !== null && !isOwner;
  const { mutate, isPending, error } = useDeleteAccount();
  return (
    <Dialog
      {...props}
      icon="trash"
      tone="danger"
      title={t('deleteQuestion')}
      text={isEmpty ? t('deleteEmpty') : undefined}
      confirm={{ label: t('deleteForGood'), onPress: mutate }}
      busy={isPending}
      error={error}
    >
      {isOwner && <HandOverFirst onLeave={props.onClose} />}
      {!isEmpty && (
        <View className="gap-3">
          <Fact icon="person-remove-outline" text={t(`deleteErases.${isMember ? 'member' : role}`)} />
          <Fact
            icon="chatbubbles-outline"
            text={t(isMember ? 'deleteMessages' : 'deleteChats', { deletedUser: t('common:deletedUser') })}
          />
          <Fact icon="mail-outline" text={t('deleteAddress', { days: RETENTION_DAYS.deletedAddress })} />
        </View>
      )}
    </Dialog>
  );
}
