import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoJobs } from '@/components/employer/jobs/NoJobs';
import { Screen } from '@/components/shared/layout/Screen';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { QueryState } from '@/components/shared/states/QueryState';
import type { JobPosting } from '@/domain/types/job';
import { itemsOf } from '@/lib/core/pages';
import { mostUrgent } from '@/lib/features/jobs/most-urgent';
import { usePostings } from '@/lib/features/jobs/postings';
import { ApplicantBoard } from './ApplicantBoard';
import { JobSwitcher } from './JobSwitcher';

function ChosenJob({ jobs }: { jobs: JobPosting[] }): ReactElement {
  const [chosenId, setChosenId] = useState<string>();
  const job = jobs.find(({ id }) => id === chosenId) ?? mostUrgent(jobs);
  // Looking at a job makes it less urgent, and that must not switch to another.
  if (job && job.id !== chosenId) setChosenId(job.id);

  if (!job) {
    return (
      <ScrollBody>
        <NoJobs />
      </ScrollBody>
    );
  }
  return (
    <>
      <JobSwitcher job={job} onChoose={setChosenId} />
      <ApplicantBoard key={job.id} job={job} />
    </>
  );
}

export function ApplicantsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('tab.applicants')} width="wide">
      <QueryState query={usePostings()}>{(pages) => <ChosenJob jobs={itemsOf(pages)} />}</QueryState>
    </Screen>
  );
}
