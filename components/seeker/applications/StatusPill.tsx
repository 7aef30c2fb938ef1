import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/shared/content/Pill';
import type { ApplicationStatus } from '@/domain/vocabulary';

const LOOKS = {
  queued: { tone: 'neutral', icon: 'cloud-upload-outline' },
  refused: { tone: 'danger', icon: 'alert-circle-outline' },
  pending: { tone: 'warning', icon: 'hourglass-outline' },
  matched: { tone: 'success', icon: 'checkmark-circle' },
  declined: { tone: 'danger', icon: 'close-circle-outline' },
  closed: { tone: 'neutral', icon: 'lock-closed-outline' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo-outline' },
} as const;

export type Standing = ApplicationStatus | 'queued' | 'refused';

export function StatusPill({ status }: { status: Standing }): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  return (
    <Pill
      {...LOOKS[status]}
      label={
        status === 'queued' || status === 'refused' ? t(status) : t(`common:applicationStatus.${status}`)
      }
    />
  );
}
