import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/shared/states/EmptyState';
import type { JobPosting } from '@/domain/types/job';
import type { ApplicantFilter } from '@/lib/features/applications/applicants';

interface NoApplicantsProps {
  job: JobPosting;
  filter: ApplicantFilter;
  onShowAll: () => void;
  onShowAccepted: () => void;
}

export function NoApplicants({
  job,
  filter: { status = 'pending', skills },
  onShowAll,
  onShowAccepted,
}: NoApplicantsProps): ReactElement {
  const { t } = useTranslation('applicants');
  if (skills) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('empty.filtered')}
        action={{ label: t('empty.showAll'), variant: 'tinted', onPress: onShowAll }}
      />
    );
  }
  if (status !== 'pending') return <EmptyState icon="people-outline" title={t(`empty.${status}`)} />;
  return (
    <EmptyState
      icon="file-tray-outline"
      title={t('empty.pending')}
      text={t(`empty.job.${job.status}`)}
      action={{ label: t('empty.showAccepted'), variant: 'tinted', onPress: onShowAccepted }}
    />
  );
}
