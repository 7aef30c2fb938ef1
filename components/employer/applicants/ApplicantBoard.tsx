import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobPosting } from '@/domain/types/job';
import type { ApplicantStatus } from '@/domain/vocabulary';
import { announce } from '@/lib/device/announce';
import { useApplicantTotals } from '@/lib/features/applications/overview';
import { changeListState, useListState } from '@/stores/applicant-lists';
import { ApplicantList } from './ApplicantList';
import type { NextJob } from './NoApplicants';
import { StatusTabs } from './StatusTabs';

function useAnnounceArrivals(waiting: number): void {
  const { t } = useTranslation('myJobs');
  const before = useRef(waiting);
  useEffect(() => {
    if (waiting > before.current) announce(t('waiting', { count: waiting }));
    before.current = waiting;
  }, [waiting, t]);
}

export function ApplicantBoard({ job, next }: { job: JobPosting; next?: NextJob }): ReactElement {
  const { status } = useListState(job.id);
  const totals = { ...useApplicantTotals(job.id).data, pending: job.waitingApplicants };
  const show = (shown: ApplicantStatus): void => changeListState(job.id, () => ({ status: shown }));
  useAnnounceArrivals(job.waitingApplicants);

  return (
    <>
      <StatusTabs value={status} onChange={show} totals={totals} />
      <ApplicantList
        key={status}
        job={job}
        status={status}
        next={next}
        onShowAccepted={() => show('matched')}
      />
    </>
  );
}
