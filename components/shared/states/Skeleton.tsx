import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/shared/content/Card';
import { Column } from '@/components/shared/layout/Column';

/** A grey block in the place of content that is loading. The class name gives its size and corners. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={`bg-hairline web:motion-safe:animate-pulse ${className}`} />;
}

export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className="shrink gap-3 overflow-hidden p-4"
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-12 w-12 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-4 w-3/4 rounded-full" />
              <Skeleton className="h-3 w-2/5 rounded-full" />
            </View>
          </View>
          <Skeleton className="h-3 rounded-full" />
          <Skeleton className="h-3 w-2/3 rounded-full" />
        </Card>
      ))}
    </Column>
  );
}
