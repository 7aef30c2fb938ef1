import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { DescriptionSection, MapSection } from '@/components/seeker/job/AboutSections';
import { DetailsFallback } from '@/components/seeker/job/DetailsFallback';
import { EmployerSection } from '@/components/seeker/job/EmployerSection';
import { SafetyActions } from '@/components/seeker/job/SafetyActions';
import { ScoreSection } from '@/components/seeker/job/ScoreSection';
import { scrollDefaults } from '@/components/shared/layout/scroll-defaults';
import { useJobDetail } from '@/lib/features/discover/job-detail';

export const DetailsPane = memo(function DetailsPane({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation('discover');
  const detail = useJobDetail(jobId);
  const job = detail.data;
  return (
    <ScrollView
      key={jobId}
      {...scrollDefaults}
      role="region"
      aria-label={t('detailsPane')}
      contentContainerClassName="gap-4 p-4"
    >
      {job ? (
        <>
          <DescriptionSection job={job} />
          <ScoreSection job={job} />
          <EmployerSection job={job} />
          <MapSection job={job} />
          <SafetyActions job={job} />
        </>
      ) : (
        <DetailsFallback query={detail} />
      )}
    </ScrollView>
  );
});
