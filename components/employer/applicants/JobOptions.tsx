import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JobStatusPill } from '@/components/employer/jobs/JobStatusPill';
import { WaitingCount } from '@/components/employer/jobs/WaitingCount';
import { Icon } from '@/components/shared/content/Icon';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { Touchable } from '@/components/shared/controls/Touchable';
import { TextField } from '@/components/shared/forms/TextField';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { PagedList } from '@/components/shared/states/PagedList';
import type { WaitingJobs } from '@/domain/types/application';
import { itemsOf } from '@/lib/core/pages';
import { useDebounced } from '@/lib/core/use-debounced';
import { usePostings } from '@/lib/features/jobs/postings';
import type { JobChoice } from '@/stores/applicant-lists';
import { JobName } from './JobName';

const SEARCH_FROM_JOBS = 6;

const idOf = (choice: JobChoice): string => (choice === 'all' ? choice : choice.id);

export interface JobOptionsProps {
  chosen: JobChoice;
  waiting: WaitingJobs;
  onChoose: (choice: JobChoice) => void;
}

/** "All jobs", then the jobs that wait for answers, then the newest. */
export function JobOptions({ chosen, waiting, onChoose }: JobOptionsProps): ReactElement {
  const { t } = useTranslation('applicants');
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed).trim();
  const jobCount = itemsOf(usePostings().data).length;
  const found = usePostings({ search });
  const [first, ...later] = found.data?.pages ?? [];
  const data = first && {
    pages: [{ ...first, items: [...(search ? [] : waiting.items), ...first.items] }, ...later],
  };

  const renderOption = (option: JobChoice): ReactElement => (
    <Touchable
      role="radio"
      aria-checked={idOf(option) === idOf(chosen)}
      className="flex-row items-center gap-3 border-b border-hairline bg-surface px-4 py-3 web:-outline-offset-4"
      onPress={() => onChoose(option)}
    >
      <View className="flex-1 gap-1.5">
        <JobName choice={option} lines={2} />
        {option !== 'all' && (
          <ChipRow>
            {option.status !== 'open' && <JobStatusPill job={option} />}
            <WaitingCount job={option} />
          </ChipRow>
        )}
      </View>
      {idOf(option) === idOf(chosen) && <Icon name="checkmark-circle" size={24} color="action" />}
    </Touchable>
  );

  return (
    <>
      {jobCount >= SEARCH_FROM_JOBS && (
        <View className="border-b border-hairline px-4 py-3">
          <TextField
            hideLabel
            label={t('searchJobs')}
            placeholder={t('searchJobs')}
            icon="search"
            inputMode="search"
            value={typed}
            onChangeText={setTyped}
          />
        </View>
      )}
      <PagedList
        layout="rows"
        query={{ ...found, data }}
        keyOf={idOf}
        header={jobCount > 1 && !search ? renderOption('all') : undefined}
        renderItem={renderOption}
        empty={<EmptyState icon="search" title={t('noJobFound')} />}
      />
    </>
  );
}
