import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/shared/overlays/Dialog';
import type { Subject } from '@/domain/schemas/safety';
import { useSession } from '@/lib/core/session';
import { showToast } from '@/lib/device/toast';
import { useBlock } from '@/lib/features/safety/blocks';

interface BlockDialogProps {
  visible: boolean;
  subject: Subject;
  name: string;
  onClose: () => void;
  onBlocked?: () => void;
}

export function BlockDialog({ visible, subject, name, onClose, onBlocked }: BlockDialogProps): ReactElement {
  const { t } = useTranslation('safety');
  const { role } = useSession();
  const block = useBlock(() => {
    onClose();
    showToast('success', t('block.done', { name }));
    onBlocked?.();
  });

  return (
    <Dialog
      visible={visible}
      icon="ban-outline"
      tone="danger"
      title={t('block.title', { name })}
      text={t(`block.${role}`)}
      confirm={{ label: t('block.confirm'), onPress: () => block.mutate(subject) }}
      busy={block.isPending}
      error={block.error}
      onClose={() => {
        block.reset();
        onClose();
      }}
    />
  );
}
