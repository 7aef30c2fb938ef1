import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/domain/limits';
import type { Applicant } from '@/domain/types/application';
import type { JobPosting } from '@/domain/types/job';
import { announce } from '@/lib/device/announce';
import { showFailure, showToast } from '@/lib/device/toast';
import { type ApplicantFilter, useFindApplicants } from '@/lib/features/applications/applicants';
import { compareSkills } from '@/lib/features/applications/compare-skills';

const MOST = LIMITS.applicationsAtOnce.max;

export type Group = 'all' | 'lacking';

interface Selection {
  ids: string[];
  searching: boolean;
  mark: (ids: string[], selected: boolean) => void;
  selectGroup: (group: Group, filter: ApplicantFilter) => void;
  clear: () => void;
}

export function useSelection(job: JobPosting): Selection {
  const { t } = useTranslation('applicants');
  const search = useFindApplicants(job.id);
  const [ids, setIds] = useState<string[]>([]);

  const mark = useCallback((changed: string[], selected: boolean) => {
    setIds((before) => {
      const rest = before.filter((id) => !changed.includes(id));
      return selected ? [...rest, ...changed].slice(0, MOST) : rest;
    });
  }, []);

  const selectGroup = (group: Group, filter: ApplicantFilter): void => {
    const wanted = ({ skills = [] }: Applicant): boolean =>
      group === 'all' || compareSkills(skills, job).missingRequired.length > 0;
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
