import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/shared/content/Card';
import { Text } from '@/components/shared/content/Text';
import { Skeleton, SkeletonCards } from '@/components/shared/states/Skeleton';
import { DeckLayout } from './DeckLayout';

const LINES = ['h-4 w-2/5', 'h-7 w-4/5', 'h-2', 'h-5 w-3/5', 'h-4 w-1/2', 'h-4 w-3/5', 'mt-4 h-8 w-3/4'];

export function DeckSkeleton({ label }: { label: string }): ReactElement {
  return (
    <DeckLayout
      stack={
        <Card flush accessible role="progressbar" aria-label={label} className="grow">
          <Skeleton className="grow" />
          <View className="gap-4 p-4">
            {LINES.map((size) => (
              <Skeleton key={size} className={`rounded-full ${size}`} />
            ))}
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
