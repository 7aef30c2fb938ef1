import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { Notice } from '@/components/shared/states/Notice';
import { showFailure } from '@/lib/device/toast';
import { useAccount, useChangeSettings } from '@/lib/features/account/account';

export function JobAlertButton(): ReactElement {
  const { t } = useTranslation('settings');
  const { notifyNewJobs } = useAccount();
  const change = useChangeSettings();
  if (notifyNewJobs && !change.isPending)
    return (
      <Notice
        kind="success"
        icon="notifications-outline"
        announced={change.isSuccess}
        text={t('newJobsOn')}
      />
    );
  return (
    <Button
      variant="secondary"
      icon="notifications-outline"
      label={t('notifyNewJobs')}
      className="self-center"
      busy={change.isPending}
      onPress={() => change.mutate({ notifyNewJobs: true }, { onError: showFailure })}
    />
  );
}
