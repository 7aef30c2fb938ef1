import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/shared/content/Pill';
import { Text } from '@/components/shared/content/Text';
import type { JobPosting } from '@/domain/types/job';

/** Goes into a row. */
export function WaitingCount({
  job: { waitingApplicants, newApplicants },
}: {
  job: JobPosting;
}): ReactElement {
  const { t } = useTranslation('myJobs');
  if (waitingApplicants === 0) {
    return (
      <Text variant="small" color="muted">
        {t('nobodyWaiting')}
      </Text>
    );
  }
  return (
    <>
      <Text variant="label">{t('waiting', { count: waitingApplicants })}</Text>
      {newApplicants > 0 && <Pill tone="action" label={t('new', { count: newApplicants })} />}
    </>
  );
}
