import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/content/Avatar';
import { Text } from '@/components/shared/content/Text';
import { logoUri } from '@/lib/core/config';
import { useWantedJob } from '@/stores/wanted-job';

/** Shows during the sign-up that the job is not lost. */
export function WantedJobCard(): ReactElement | null {
  const { t } = useTranslation('navigation');
  const job = useWantedJob();
  if (!job) return null;
  return (
    <View className="flex-row items-center gap-3 rounded-xl border border-hairline bg-surface p-3">
      <Avatar name={job.companyName} uri={logoUri(job.logoUrl)} />
      <View className="flex-1">
        <Text variant="small" color="muted">
          {t('apply.at', { company: job.companyName })}
        </Text>
        <Text weight="semibold">{job.title}</Text>
      </View>
    </View>
  );
}
