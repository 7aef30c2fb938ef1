import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/domain/limits';
import type { Applicant } from '@/domain/types/application';
import type { JobPosting } from '@/domain/types/job';
import { announce } from '@/lib/device/announce';
import { showFailure, showToast } from '@/lib/device/toast';
import { useFindApplicants } from '@/lib/features/applications/applicants';
import { compareSkills } from '@/lib/features/applications/compare-skills';
import { type ApplicantFilter, changeListState, markSelected, useListState } from '@/stores/applicant-lists';
import { skillsWantedOf } from './wanted-skills';

const MOST = LIMITS.applicationsAtOnce.max;

export type Group = 'all' | 'lacking';

interface Selection {
  ids: string[];
  searching: boolean;
  mark: (ids: string[], selected: boolean) => void;
  selectGroup: (group: Group, filter: ApplicantFilter) => void;
  clear: () => void;
}

export function useSelection(listId: string, job?: JobPosting): Selection {
  const { t } = useTranslation('applicants');
  const search = useFindApplicants(job?.id);
  const ids = useListState(listId).selectedIds;
  const setIds = (selectedIds: string[]): void => changeListState(listId, () => ({ selectedIds }));
  const mark = useCallback(
    (changed: string[], selected: boolean) => markSelected(listId, changed, selected),
    [listId],
  );

  const selectGroup = (group: Group, filter: ApplicantFilter): void => {
    const wanted = (applicant: Applicant): boolean =>
      group === 'all' ||
      compareSkills(applicant.skills ?? [], skillsWantedOf(applicant, job)).missingRequired.length > 0;
    search.mutate(
      { filter, wanted },
      {
        onSuccess: (found) => {
          setIds(found.slice(0, MOST));
          if (found.length === 0) showToast('info', t('select.nobody'));
          else if (found.length > MOST) showToast('info', t('select.limit', { count: MOST }));
          else announce(t('select.count', { count: found.length }));
        },
        onError: showFailure,
      },
    );
  };

  return { ids, searching: search.isPending, mark, selectGroup, clear: () => setIds([]) };
}
