import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import type { JobPosting } from '@/domain/types/job';
import type { ApplicantStatus } from '@/domain/vocabulary';
import { useSession } from '@/lib/core/session';
import { announce } from '@/lib/device/announce';
import { useApplicantTotals } from '@/lib/features/applications/overview';
import { useHasColleagues } from '@/lib/features/members/members';
import { changeListState, useListState } from '@/stores/applicant-lists';
import { ApplicantList } from './ApplicantList';
import type { NextJob } from './NoApplicants';
import { Responsible } from './Responsible';
import { StatusTabs } from './StatusTabs';

function useAnnounceArrivals(listId: string, waiting: number): void {
  const { t } = useTranslation('myJobs');
  const before = useRef({ listId, waiting });
  useEffect(() => {
    if (listId === before.current.listId && waiting > before.current.waiting)
      announce(t('waiting', { count: waiting }));
    before.current = { listId, waiting };
  }, [listId, waiting, t]);
}

interface ApplicantBoardProps {
  /** Without one, it shows the applicants of all jobs. */
  job?: JobPosting;
  next?: NextJob;
  switcher?: ReactElement;
}

export function ApplicantBoard({ job, next, switcher }: ApplicantBoardProps): ReactElement {
  const { userId } = useSession();
  const listId = job?.id ?? userId;
  const wide = useIsWide();
  const hasColleagues = useHasColleagues();
  const { status } = useListState(listId);
  const totals = { ...useApplicantTotals(job?.id).data, ...(job && { pending: job.waitingApplicants }) };
  const show = (shown: ApplicantStatus): void => changeListState(listId, () => ({ status: shown }));
  useAnnounceArrivals(listId, totals.pending ?? 0);
  const responsible = job && hasColleagues && <Responsible jobId={job.id} />;

  return (
    <>
      <View className={`border-b border-hairline bg-surface ${wide ? 'flex-row flex-wrap' : ''}`}>
        {switcher}
        {!wide && responsible}
        <StatusTabs value={status} onChange={show} totals={totals} />
        {wide && <View className="max-w-[280px] flex-row">{responsible}</View>}
      </View>
      <ApplicantList
        key={listId + status}
        listId={listId}
        job={job}
        status={status}
        next={next}
        onShowAccepted={() => show('matched')}
      />
    </>
  );
}
