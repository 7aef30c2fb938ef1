import { type ReactElement, useReducer, useState } from 'react';
import type { JobPosting } from '@/domain/types/job';
import type { ApplicantStatus } from '@/domain/vocabulary';
import { ApplicantList } from './ApplicantList';
import { StatusTabs } from './StatusTabs';

export function ApplicantBoard({ job }: { job: JobPosting }): ReactElement {
  const [status, setStatus] = useState<ApplicantStatus>('pending');
  const [justAccepted, countAccepted] = useReducer((count: number) => count + 1, 0);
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
