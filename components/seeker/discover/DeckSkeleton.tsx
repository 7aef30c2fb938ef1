import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/shared/content/Card';
import { Text } from '@/components/shared/content/Text';
import { Skeleton, SkeletonCards } from '@/components/shared/states/Skeleton';
import { DeckLayout } from './DeckLayout';

const FACT_WIDTHS = ['w-1/2', 'w-2/5', 'w-3/5'];

export function DeckSkeleton({ label }: { label: string }): ReactElement {
  return (
    <DeckLayout
      stack={
        <Card accessible role="progressbar" aria-label={label} className="grow justify-between gap-3">
          <View className="flex-row justify-between">
            <Skeleton className="h-6 w-1/2 rounded-full" />
            <Skeleton className="h-6 w-14 rounded-full" />
          </View>
          <View className="gap-3">
            <Skeleton className="h-4 w-2/5 rounded-full" />
            <Skeleton className="h-6 w-4/5 rounded-full" />
          </View>
          <View className="gap-3">
            {FACT_WIDTHS.map((width) => (
              <View key={width} className="flex-row items-center gap-3">
                <Skeleton className="h-9 w-9 rounded-full" />
                <Skeleton className={`h-4 rounded-full ${width}`} />
              </View>
            ))}
          </View>
          <View className="flex-row gap-2">
            <Skeleton className="h-8 w-1/3 rounded-full" />
            <Skeleton className="h-8 w-2/5 rounded-full" />
          </View>
        </Card>
      }
      buttons={
        <View aria-hidden className="h-[72px] items-center justify-center">
          <Text variant="small" color="muted">{`${label} …`}</Text>
        </View>
      }
      details={<SkeletonCards />}
    />
  );
}
