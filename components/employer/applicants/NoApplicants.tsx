import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/shared/states/EmptyState';
import type { JobPosting } from '@/domain/types/job';
import type { ApplicantFilter } from '@/stores/applicant-lists';

/** Another job whose applicants wait for an answer. */
export interface NextJob {
  job: JobPosting;
  onShow: () => void;
}

interface NoApplicantsProps {
  job?: JobPosting;
  filter: ApplicantFilter;
  next?: NextJob;
  onShowAll: () => void;
  onShowAccepted: () => void;
}

export function NoApplicants({
  job,
  filter: { status = 'pending', skills },
  next,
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
  if (next) {
    return (
      <EmptyState
        icon="file-tray-outline"
        title={t('empty.pendingHere')}
        text={t('empty.elsewhere', { count: next.job.waitingApplicants, title: next.job.title })}
        action={{ label: t('empty.showNext'), onPress: next.onShow }}
      />
    );
  }
  return (
    <EmptyState
      icon="file-tray-outline"
      title={t('empty.pending')}
      text={t(`empty.job.${job?.status ?? 'open'}`)}
      action={{ label: t('empty.showAccepted'), variant: 'tinted', onPress: onShowAccepted }}
    />
  );
}
