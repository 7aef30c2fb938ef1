import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JobCardView } from '@/components/jobs/JobCardView';
import { JobOverview } from '@/components/jobs/JobOverview';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { Card } from '@/components/shared/content/Card';
import { goBack } from '@/components/shared/layout/go-back';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { QueryState } from '@/components/shared/states/QueryState';
import type { JobDetail } from '@/domain/types/job';
import { hasCode } from '@/lib/api/api-error';
import { cachedCard, useJobDetail } from '@/lib/features/discover/job-detail';
import { DescriptionSection, MapSection } from './AboutSections';
import { DetailsFallback } from './DetailsFallback';
import { EmployerSection } from './EmployerSection';
import { JobActions } from './JobActions';
import { SafetyActions } from './SafetyActions';
import { ScoreSection } from './ScoreSection';

const DISCOVER = '/seeker/discover';
const leave = (): void => goBack(DISCOVER);

function Sections({ job }: { job: JobDetail }): ReactElement {
  const wide = useIsWide();
  const column = wide ? 'flex-1 gap-4' : 'gap-4';
  return (
    <View className={wide ? 'flex-row items-start gap-4' : 'gap-4'}>
      <View className={column}>
        <Card flush>
          <JobOverview card={job} roomy />
        </Card>
        <DescriptionSection job={job} />
      </View>
      <View className={column}>
        <ScoreSection job={job} />
        <EmployerSection job={job} />
        <MapSection job={job} />
        <SafetyActions job={job} onBlocked={leave} />
      </View>
    </View>
  );
}

export function JobDetailScreen(): ReactElement {
  const { t } = useTranslation('jobDetail');
  const { id } = useLocalSearchParams<{ id: string }>();
  const wide = useIsWide();
  const client = useQueryClient();
  const detail = useJobDetail(id);

  return (
    <PushedScreen over="discover" title={t('title')} width={wide ? 'wide' : 'narrow'}>
      {hasCode(detail.error, 'forbidden') ? (
        <ScrollBody>
          <EmptyState
            icon="briefcase-outline"
            title={t('gone')}
            action={{ label: t('toDiscover'), href: DISCOVER }}
          />
        </ScrollBody>
      ) : (
        <QueryState query={{ ...detail, data: detail.data ?? cachedCard(client, id) }}>
          {(job) => (
            <ScrollBody
              key={id}
              footer={
                <View className={wide ? 'w-1/2 gap-2 self-end ps-2' : 'gap-2'}>
                  <JobActions job={job} onDecided={leave} />
                </View>
              }
            >
              {detail.data ? (
                <Sections job={detail.data} />
              ) : (
                <>
                  <JobCardView card={job} roomy />
                  <DetailsFallback query={detail} />
                </>
              )}
            </ScrollBody>
          )}
        </QueryState>
      )}
    </PushedScreen>
  );
}
