import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton } from '@/components/shared/states/Skeleton';

export function SkeletonBubbles(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="grow justify-end gap-3 p-4">
      <Skeleton className="h-16 w-2/3 rounded-2xl" />
      <Skeleton className="h-10 w-1/2 self-end rounded-2xl" />
      <Skeleton className="h-10 w-2/5 rounded-2xl" />
      <Skeleton className="h-16 w-3/5 self-end rounded-2xl" />
    </View>
  );
}
