import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/shared/overlays/Dialog';

interface PhoneWarningProps {
  visible: boolean;
  onSend: () => void;
  onClose: () => void;
}

export function PhoneWarning({ visible, onSend, onClose }: PhoneWarningProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const sendAnyway = (): void => {
    onClose();
    onSend();
  };
  return (
    <Dialog
      visible={visible}
      icon="call-outline"
      tone="warning"
      title={t('phone.title')}
      text={t('phone.text')}
      cancel={{ label: t('common:edit'), variant: 'primary' }}
      confirm={{ label: t('phone.sendAnyway'), variant: 'secondary', onPress: sendAnyway }}
      onClose={onClose}
    />
  );
}
