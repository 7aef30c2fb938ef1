import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import type { JobDraft } from '@/stores/job-drafts';
import { UnfinishedJobCard } from './UnfinishedJobCard';

export function UnfinishedJobs({ drafts }: { drafts: JobDraft[] }): ReactElement {
  const width = useIsWide() ? 'w-1/2' : 'w-full';
  return (
    <View className="-mx-1.5 flex-row flex-wrap gap-y-3">
      {drafts.map((draft) => (
        <View key={draft.id} className={`px-1.5 ${width}`}>
          <UnfinishedJobCard draft={draft} />
        </View>
      ))}
    </View>
  );
}
