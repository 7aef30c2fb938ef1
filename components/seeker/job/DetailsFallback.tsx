import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { Notice } from '@/components/shared/states/Notice';
import { SkeletonCards } from '@/components/shared/states/Skeleton';
import { hasCode } from '@/lib/api/api-error';

/** Stands beside a job's card while its details are on their way or cannot be had. */
export function DetailsFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation('jobDetail');
  if (hasCode(query.error, 'offline')) return <Notice icon="cloud-offline-outline" text={t('restOffline')} />;
  if (query.error) return <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <View className="-m-4">
      <SkeletonCards count={2} />
    </View>
  );
}
