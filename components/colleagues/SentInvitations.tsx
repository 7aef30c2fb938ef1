import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/controls/IconButton';
import { SettingsCard } from '@/components/shared/settings/SettingsCard';
import { SettingsRow } from '@/components/shared/settings/SettingsRow';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { showFailure } from '@/lib/device/toast';
import { useSentInvitations, useTakeInvitationBack } from '@/lib/features/colleagues/manage-team';
import { useFormat } from '@/lib/translations/format';

export function SentInvitations(): ReactElement {
  const { t } = useTranslation('colleagues');
  const format = useFormat();
  const { data, error, refetch } = useSentInvitations();
  const takeBack = useTakeInvitationBack();
  if (!data?.items.length) return <ErrorNotice error={error} onRetry={() => void refetch()} />;
  return (
    <SettingsCard title={t('openInvitations')}>
      {data.items.map(({ id, email, expiresAt }) => (
        <SettingsRow
          key={id}
          icon="mail-outline"
          label={email}
          hint={t('validUntil', { date: format.date(expiresAt) })}
          trailing={
            <IconButton
              icon="trash-outline"
              tone="danger"
              label={t('takeBack', { email })}
              disabled={takeBack.isPending}
              onPress={() => takeBack.mutate(id, { onError: showFailure })}
            />
          }
        />
      ))}
    </SettingsCard>
  );
}
