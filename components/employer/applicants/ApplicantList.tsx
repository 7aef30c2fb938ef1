import { type ReactElement, useState } from 'react';
import { PagedList } from '@/components/shared/states/PagedList';
import { Skeleton } from '@/components/shared/states/Skeleton';
import type { Applicant } from '@/domain/types/application';
import type { JobPosting } from '@/domain/types/job';
import type { ApplicantStatus } from '@/domain/vocabulary';
import { itemsOf } from '@/lib/core/pages';
import { useApplicants } from '@/lib/features/applications/applicants';
import { type ApplicantFilter, changeListState, useListState } from '@/stores/applicant-lists';
import { ApplicantRow } from './ApplicantRow';
import { ApplicantMenu } from './ApplicantMenu';
import { DeclineSheet, type Declining } from './DeclineSheet';
import { type NextJob, NoApplicants } from './NoApplicants';
import { SelectGroup } from './SelectGroup';
import { SelectionBar } from './SelectionBar';
import { Toolbar } from './Toolbar';
import { useMarkSeen } from './use-mark-seen';
import { type Group, useSelection } from './use-selection';

interface ApplicantListProps {
  job: JobPosting;
  status: ApplicantStatus;
  next?: NextJob;
  onShowAccepted: () => void;
}

export function ApplicantList({ job, status, next, onShowAccepted }: ApplicantListProps): ReactElement {
  const showsProfiles = status === 'pending' || status === 'matched';
  const filter = useListState(job.id).filters[status];
  const setFilter = (chosen: ApplicantFilter): void =>
    changeListState(job.id, ({ filters }) => ({ filters: { ...filters, [status]: chosen } }));
  const [declining, setDeclining] = useState<Declining>();
  const [menuOf, setMenuOf] = useState<Applicant>();
  const query = useApplicants(job.id, filter);
  const listed = itemsOf(query.data);
  const { onInView, isNew } = useMarkSeen(job.id, listed);
  const { mark, ...selection } = useSelection(job);

  const changeFilter = (change: ApplicantFilter): void => {
    // Nobody may stay selected out of sight.
    if (change.skills && status === 'pending') selection.clear();
    setFilter({ ...filter, ...change });
  };

  const selectGroup = (group: Group): void => {
    const shown = group === 'lacking' ? { ...filter, skills: undefined } : filter;
    setFilter(shown);
    selection.selectGroup(group, shown);
  };

  const toolbar = (
    <Toolbar filter={filter} onChange={changeFilter}>
      {status === 'pending' && <SelectGroup disabled={selection.searching} onSelect={selectGroup} />}
    </Toolbar>
  );
  const nobody = (
    <NoApplicants
      job={job}
      filter={filter}
      next={next}
      onShowAll={() => changeFilter({ skills: undefined })}
      onShowAccepted={onShowAccepted}
    />
  );

  return (
    <>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        onInView={onInView}
        header={
          showsProfiles && (listed.length > 0 || filter.skills || query.isPlaceholderData)
            ? toolbar
            : undefined
        }
        empty={query.isPlaceholderData ? <Skeleton className="h-40" /> : nobody}
        renderItem={(applicant) => (
          <ApplicantRow
            applicant={applicant}
            requiredSkills={job.requiredSkills}
            niceSkills={job.niceSkills}
            isNew={isNew(applicant)}
            selected={selection.ids.includes(applicant.id)}
            onSelect={mark}
            onDecline={setDeclining}
            onMenu={setMenuOf}
          />
        )}
      />
      {status === 'pending' && selection.ids.length > 0 && (
        <SelectionBar
          count={selection.ids.length}
          onClear={selection.clear}
          onDecline={() => setDeclining({ ids: selection.ids })}
        />
      )}
      {declining && (
        <DeclineSheet
          jobId={job.id}
          {...declining}
          onDeclined={() => mark(declining.ids, false)}
          onClose={() => setDeclining(undefined)}
        />
      )}
      {menuOf && <ApplicantMenu applicant={menuOf} onClose={() => setMenuOf(undefined)} />}
    </>
  );
}
