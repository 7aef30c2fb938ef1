import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/shared/content/Pill';
import type { JobPosting } from '@/domain/types/job';

const LOOKS = {
  draft: { tone: 'warning', icon: 'pencil' },
  open: { tone: 'success', icon: 'radio-button-on' },
  closed: { tone: 'neutral', icon: 'lock-closed' },
} as const;

export function JobStatusPill({ job: { status, takenDown } }: { job: JobPosting }): ReactElement {
  const { t } = useTranslation(['myJobs', 'common']);
  if (takenDown) return <Pill tone="danger" icon="ban" label={t('takenDown')} />;
  return <Pill {...LOOKS[status]} label={t(`common:jobStatus.${status}`)} />;
}
