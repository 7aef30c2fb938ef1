import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/shared/content/Pill';
import type { JobPosting } from '@/domain/types/job';
import { jobState } from '@/domain/job-state';

const LOOKS = {
  draft: { tone: 'warning', icon: 'pencil' },
  paused: { tone: 'warning', icon: 'pause' },
  open: { tone: 'success', icon: 'radio-button-on' },
  closed: { tone: 'neutral', icon: 'lock-closed' },
} as const;

export function JobStatusPill({ job }: { job: JobPosting }): ReactElement {
  const { t } = useTranslation('myJobs');
  if (job.takenDown) return <Pill tone="danger" icon="ban" label={t('takenDown')} />;
  const state = jobState(job);
  return <Pill {...LOOKS[state]} label={t(`state.${state}`)} />;
}
