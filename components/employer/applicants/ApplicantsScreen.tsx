import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { NoJobs } from '@/components/employer/jobs/NoJobs';
import { Screen } from '@/components/shared/layout/Screen';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { QueryState } from '@/components/shared/states/QueryState';
import type { WaitingJobs } from '@/domain/types/application';
import type { JobPosting } from '@/domain/types/job';
import { hasCode } from '@/lib/api/api-error';
import { itemsOf } from '@/lib/core/pages';
import { useSession } from '@/lib/core/session';
import { useWaitingJobs } from '@/lib/features/applications/overview';
import { usePosting, usePostings } from '@/lib/features/jobs/postings';
import { changeListState, type JobChoice, useChosenJobs } from '@/stores/applicant-lists';
import { ApplicantBoard } from './ApplicantBoard';
import { JobSwitcher } from './JobSwitcher';

interface ChosenJobProps {
  /** The one to show until the employer chooses. */
  suggested: JobPosting;
  waiting: WaitingJobs;
}

function ChosenJob({ suggested, waiting }: ChosenJobProps): ReactElement {
  const { userId } = useSession();
  const chosen = useChosenJobs((jobs) => jobs[userId]);
  const choose = useCallback((job: JobChoice) => useChosenJobs.setState({ [userId]: job }), [userId]);
  const all = chosen === 'all';
  const shown = all ? suggested : (chosen ?? suggested);
  const { data: job = shown, error } = usePosting(shown.id);
  const deleted = !all && hasCode(error, 'forbidden');
  // Looking at a job makes it less urgent, and that must not switch to another.
  useEffect(() => {
    if (!chosen || deleted) choose(suggested);
  }, [chosen, deleted, suggested, choose]);
  const next = waiting.items.find(({ id }) => id !== job.id);
  const showWaiting = (other: JobPosting): void => {
    changeListState(other.id, () => ({ status: 'pending' }));
    choose(other);
  };

  return (
    <ApplicantBoard
      job={all ? undefined : job}
      next={next && !all ? { job: next, onShow: () => showWaiting(next) } : undefined}
      switcher={<JobSwitcher chosen={all ? chosen : job} waiting={waiting} onChoose={choose} />}
    />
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
    <Screen title={t('tab.applicants')} width="full">
      <QueryState query={postings}>
        {(pages) => <QueryState query={waitingJobs}>{(waiting) => show(waiting, itemsOf(pages))}</QueryState>}
      </QueryState>
    </Screen>
  );
}
