import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/shared/content/Pill';
import type { Stage } from '@/domain/application-stage';

const LOOKS = {
  queued: { tone: 'neutral', icon: 'cloud-upload-outline', label: 'queued' },
  refused: { tone: 'danger', icon: 'alert-circle-outline', label: 'refused' },
  pending: { tone: 'warning', icon: 'hourglass-outline', label: 'common:applicationStatus.pending' },
  paused: { tone: 'warning', icon: 'hourglass-outline', label: 'common:applicationStatus.pending' },
  matched: { tone: 'success', icon: 'checkmark-circle', label: 'common:applicationStatus.matched' },
  interview: { tone: 'success', icon: 'checkmark-circle', label: 'common:applicationStatus.matched' },
  hired: { tone: 'success', icon: 'sparkles', label: 'interview:hired' },
  ended: { tone: 'neutral', icon: 'lock-closed-outline', label: 'matchEnded' },
  interview_cancelled: { tone: 'neutral', icon: 'lock-closed-outline', label: 'matchEnded' },
  declined: { tone: 'danger', icon: 'close-circle-outline', label: 'common:applicationStatus.declined' },
  closed: { tone: 'neutral', icon: 'lock-closed-outline', label: 'common:applicationStatus.closed' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo-outline', label: 'common:applicationStatus.withdrawn' },
} as const;

export type Standing = Stage | 'queued' | 'refused';

export function StatusPill({ status }: { status: Standing }): ReactElement {
  const { t } = useTranslation(['applications', 'common', 'interview']);
  const { label, ...look } = LOOKS[status];
  return <Pill {...look} label={t(label)} />;
}
