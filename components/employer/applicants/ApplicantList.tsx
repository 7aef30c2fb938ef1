import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { PagedList } from '@/components/shared/states/PagedList';
import { Skeleton } from '@/components/shared/states/Skeleton';
import { chatPath } from '@/domain/screen-paths';
import type { Applicant } from '@/domain/types/application';
import type { JobPosting } from '@/domain/types/job';
import { APPLICANT_SORTS, type ApplicantSort, type ApplicantStatus } from '@/domain/vocabulary';
import { itemsOf } from '@/lib/core/pages';
import { useApplicants } from '@/lib/features/applications/applicants';
import { type ApplicantFilter, changeListState, useListState } from '@/stores/applicant-lists';
import { ApplicantCard } from './ApplicantCard';
import { ApplicantDetails } from './ApplicantDetails';
import { ApplicantMenu } from './ApplicantMenu';
import { DeclineSheet, type Declining } from './DeclineSheet';
import { Desk } from './desk/Desk';
import { DeskRow } from './desk/DeskRow';
import { useOpenApplicant } from './desk/use-open-applicant';
import { type NextJob, NoApplicants } from './NoApplicants';
import { SelectGroup } from './SelectGroup';
import { SelectionBar } from './SelectionBar';
import { Toolbar } from './Toolbar';
import { useMarkSeen } from './use-mark-seen';
import { type Group, useSelection } from './use-selection';
import { skillsWantedOf } from './wanted-skills';

interface ApplicantListProps {
  listId: string;
  job?: JobPosting;
  status: ApplicantStatus;
  next?: NextJob;
  onShowAccepted: () => void;
}

// Fit and distance compare people only within one job.
const SORTS_ACROSS_JOBS = ['waiting', 'date'] as const;

function firstSort(status: ApplicantStatus, job?: JobPosting): ApplicantSort {
  if (job && (status === 'pending' || status === 'matched')) return 'fit';
  return status === 'pending' ? 'waiting' : 'date';
}

function openChat({ conversationId }: Applicant): void {
  if (conversationId) router.push(chatPath(conversationId));
}

export function ApplicantList({
  listId,
  job,
  status,
  next,
  onShowAccepted,
}: ApplicantListProps): ReactElement {
  const showsProfiles = status === 'pending' || status === 'matched';
  const filter = useListState(listId).filters[status] ?? { status, sort: firstSort(status, job) };
  const setFilter = (chosen: ApplicantFilter): void =>
    changeListState(listId, ({ filters }) => ({ filters: { ...filters, [status]: chosen } }));
  const [declining, setDeclining] = useState<Declining>();
  const [menuOf, setMenuOf] = useState<Applicant>();
  const query = useApplicants(job?.id, filter);
  const listed = itemsOf(query.data);
  const { onInView, isNew } = useMarkSeen(listed);
  const { mark, ...selection } = useSelection(listId, job);
  const open = useOpenApplicant(listed);
  const atDesk = useIsWide() && (listed.length > 0 || open.applicant !== undefined);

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
    <View className={atDesk ? 'border-b border-hairline px-4 py-2' : ''}>
      <Toolbar sorts={job ? APPLICANT_SORTS : SORTS_ACROSS_JOBS} filter={filter} onChange={changeFilter}>
        {status === 'pending' && <SelectGroup disabled={selection.searching} onSelect={selectGroup} />}
      </Toolbar>
    </View>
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

  const about = (applicant: Applicant) => ({
    applicant,
    isNew: isNew(applicant),
    ...skillsWantedOf(applicant, job),
  });
  const isSelected = ({ id }: Applicant): boolean => selection.ids.includes(id);
  const actions = { onDecline: setDeclining, onMenu: setMenuOf };
  const renderItem = (applicant: Applicant): ReactElement => {
    const row = { ...about(applicant), selected: isSelected(applicant), onSelect: mark };
    return atDesk ? (
      <DeskRow {...row} isOpen={applicant.id === open.applicant?.id} onOpen={open.open} />
    ) : (
      <ApplicantCard {...row} {...actions} onAccepted={openChat} />
    );
  };

  const list = (
    <>
      <PagedList
        query={query}
        layout={atDesk ? 'rows' : 'cards'}
        keyOf={({ id }) => id}
        onInView={onInView}
        header={
          showsProfiles && (listed.length > 0 || filter.skills || query.isPlaceholderData)
            ? toolbar
            : undefined
        }
        empty={query.isPlaceholderData ? <Skeleton className="h-40" /> : nobody}
        renderItem={renderItem}
      />
      {status === 'pending' && selection.ids.length > 0 && (
        <SelectionBar
          count={selection.ids.length}
          onClear={selection.clear}
          onDecline={() => setDeclining({ ids: selection.ids })}
        />
      )}
    </>
  );

  return (
    <>
      {atDesk ? (
        <Desk
          open={open}
          deciding={status === 'pending'}
          onDecline={setDeclining}
          onToggle={(applicant) => mark([applicant.id], !isSelected(applicant))}
          renderDetails={(applicant, onAccepted) => (
            <ApplicantDetails {...about(applicant)} {...actions} onAccepted={onAccepted} />
          )}
        >
          {list}
        </Desk>
      ) : (
        list
      )}
      {declining && (
        <DeclineSheet
          {...declining}
          onDeclined={() => {
            mark(declining.ids, false);
            open.movePast(declining.ids);
          }}
          onClose={() => setDeclining(undefined)}
        />
      )}
      {menuOf && <ApplicantMenu applicant={menuOf} onClose={() => setMenuOf(undefined)} />}
    </>
  );
}
