import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/shared/content/ProgressBar';
import { Text } from '@/components/shared/content/Text';
import type { Progress } from '@/lib/features/uploads/job-file';

export function UploadProgress({ label, progress }: { label: string; progress?: Progress }): ReactElement {
  return (
    <View className="min-h-12 justify-center gap-2">
      <Text weight="semibold" className="text-center">
        {label}
      </Text>
      <ProgressBar label={label} value={progress?.done ?? 0} max={progress?.total} />
    </View>
  );
}
