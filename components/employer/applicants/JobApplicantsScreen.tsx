import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { QueryState } from '@/components/shared/states/QueryState';
import { usePosting } from '@/lib/features/jobs/postings';
import { ApplicantBoard } from './ApplicantBoard';

export function JobApplicantsScreen(): ReactElement {
  const { t } = useTranslation();
  const posting = usePosting(useLocalSearchParams<{ id: string }>().id);
  const subtitle = posting.data && `${posting.data.title} · ${posting.data.placeLabel}`;
  return (
    <PushedScreen over="jobs" title={t('tab.applicants')} subtitle={subtitle} width="full">
      <QueryState query={posting}>{(job) => <ApplicantBoard key={job.id} job={job} />}</QueryState>
    </PushedScreen>
  );
}
