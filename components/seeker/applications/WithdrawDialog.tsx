import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/shared/overlays/Dialog';
import type { OwnApplication } from '@/domain/types/application';
import { announce } from '@/lib/device/announce';
import { useWithdraw } from '@/lib/features/applications/own-applications';

interface Props {
  application: OwnApplication;
  onClose: () => void;
}

export function WithdrawDialog({ application, onClose }: Props): ReactElement {
  const { t } = useTranslation('applications');
  const withdraw = useWithdraw();
  const onSuccess = (): void => {
    onClose();
    announce(t('withdraw.done'));
  };

  return (
    <Dialog
      visible
      icon="arrow-undo-outline"
      tone="danger"
      title={t('withdraw.title')}
      text={t('withdraw.text', { title: application.jobTitle })}
      confirm={{ label: t('withdraw.action'), onPress: () => withdraw.mutate(application.id, { onSuccess }) }}
      busy={withdraw.isPending}
      error={withdraw.error}
      onClose={onClose}
    />
  );
}
