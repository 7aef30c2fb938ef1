import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoJobs } from '@/components/employer/jobs/NoJobs';
import { Screen } from '@/components/shared/layout/Screen';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { QueryState } from '@/components/shared/states/QueryState';
import type { WaitingJobs } from '@/domain/types/application';
import type { JobPosting } from '@/domain/types/job';
import { hasCode } from '@/lib/api/api-error';
import { itemsOf } from '@/lib/core/pages';
import { useWaitingJobs } from '@/lib/features/applications/overview';
import { usePosting, usePostings } from '@/lib/features/jobs/postings';
import { ApplicantBoard } from './ApplicantBoard';
import { JobSwitcher } from './JobSwitcher';

interface ChosenJobProps {
  /** The one to show until the employer chooses. */
  suggested: JobPosting;
  waiting: WaitingJobs;
}

function ChosenJob({ suggested, waiting }: ChosenJobProps): ReactElement {
  // Looking at a job makes it less urgent, and that must not switch to another.
  const [chosen, choose] = useState(suggested);
  const { data: job = chosen, error } = usePosting(chosen.id);
  const deleted = hasCode(error, 'forbidden');
  if (deleted && chosen.id !== suggested.id) choose(suggested);
  const next = waiting.items.find(({ id }) => id !== job.id);

  return (
    <>
      <JobSwitcher job={job} waiting={waiting} onChoose={choose} />
      <ApplicantBoard key={job.id} job={job} next={next && { job: next, onShow: () => choose(next) }} />
    </>
  );
}

export function ApplicantsScreen(): ReactElement {
  const { t } = useTranslation();
  const postings = usePostings();
  const waitingJobs = useWaitingJobs();

  const show = (waiting: WaitingJobs, newest: JobPosting[]): ReactElement => {
    const suggested = waiting.items[0] ?? newest.find(({ status }) => status === 'open') ?? newest[0];
    if (suggested) return <ChosenJob suggested={suggested} waiting={waiting} />;
    return (
      <ScrollBody>
        <NoJobs />
      </ScrollBody>
    );
  };

  return (
    <Screen title={t('tab.applicants')} width="wide">
      <QueryState query={postings}>
        {(pages) => <QueryState query={waitingJobs}>{(waiting) => show(waiting, itemsOf(pages))}</QueryState>}
      </QueryState>
    </Screen>
  );
}
