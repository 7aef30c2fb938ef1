import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsCard } from '@/components/shared/settings/SettingsCard';
import { SettingsRow } from '@/components/shared/settings/SettingsRow';
import { SwitchRow } from '@/components/shared/settings/SwitchRow';
import { showFailure } from '@/lib/device/toast';
import { useAccount, useChangeSettings } from '@/lib/features/account/account';
import { useNotificationPermission } from '@/lib/features/notifications/permission';

type Toggle = 'notifyApplications' | 'notifyMessages' | 'notifyByEmail' | 'notifyNewJobs';

export function NotificationsCard(): ReactElement {
  const { t } = useTranslation('settings');
  const account = useAccount();
  const change = useChangeSettings();
  const { status, request } = useNotificationPermission();

  const bind = (toggle: Toggle): { value: boolean; onChange: (on: boolean) => void } => ({
    value: Boolean(account[toggle]),
    onChange: (on) => change.mutate({ [toggle]: on }, { onError: showFailure }),
  });

  return (
    <SettingsCard title={t('notifications')}>
      <SwitchRow
        icon="paper-plane-outline"
        label={t(`notifyApplications.${account.role}`)}
        {...bind('notifyApplications')}
      />
      <SwitchRow icon="chatbubble-outline" label={t('notifyMessages')} {...bind('notifyMessages')} />
      <SwitchRow
        icon="mail-outline"
        label={t('notifyByEmail')}
        hint={t('notifyByEmailHint')}
        {...bind('notifyByEmail')}
      />
      {account.role === 'seeker' && (
        <SwitchRow
          icon="briefcase-outline"
          label={t('notifyNewJobs')}
          hint={t('notifyNewJobsHint')}
          {...bind('notifyNewJobs')}
        />
      )}
      {(status === 'undetermined' || status === 'denied') && (
        <SettingsRow
          icon="notifications-outline"
          label={t('allowNotifications')}
          hint={status === 'denied' ? t('notificationsDenied') : undefined}
          onPress={request}
        />
      )}
    </SettingsCard>
  );
}
