import { type ReactElement, useEffect, useReducer, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobPosting } from '@/domain/types/job';
import type { ApplicantStatus } from '@/domain/vocabulary';
import { announce } from '@/lib/device/announce';
import { ApplicantList } from './ApplicantList';
import { StatusTabs } from './StatusTabs';

function useAnnounceArrivals(waiting: number): void {
  const { t } = useTranslation('myJobs');
  const before = useRef(waiting);
  useEffect(() => {
    if (waiting > before.current) announce(t('waiting', { count: waiting }));
    before.current = waiting;
  }, [waiting, t]);
}

export function ApplicantBoard({ job }: { job: JobPosting }): ReactElement {
  const [status, setStatus] = useState<ApplicantStatus>('pending');
  const [justAccepted, countAccepted] = useReducer((count: number) => count + 1, 0);
  useAnnounceArrivals(job.waitingApplicants);

  return (
    <>
      <StatusTabs
        value={status}
        onChange={setStatus}
        waiting={job.waitingApplicants}
        justAccepted={justAccepted}
      />
      <ApplicantList
        key={status}
        job={job}
        status={status}
        onAccepted={countAccepted}
        onShowAccepted={() => setStatus('matched')}
      />
    </>
  );
}
