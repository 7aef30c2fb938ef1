import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { IconButton } from '@/components/shared/controls/IconButton';
import { Announced } from '@/components/shared/states/Announced';
import type { JobPosting } from '@/domain/types/job';
import { useJustPublished } from '@/lib/features/jobs/sharing';
import { ShareButtons } from './ShareButtons';

export function JustPublished({ job }: { job: JobPosting }): ReactElement {
  const { t } = useTranslation('myJobs');
  return (
    <View role="group" aria-label={t('nowIs.open')} className="gap-3 rounded-2xl bg-success-tint p-4">
      <View className="-my-2 -mr-2.5 flex-row items-center gap-2">
        <Icon name="checkmark-circle" size={24} color="success" />
        <Text variant="cardTitle" heading={2} className="flex-1">
          {t('nowIs.open')}
        </Text>
        <IconButton
          icon="close"
          label={t('share.later')}
          onPress={() => useJustPublished.setState({ jobId: null })}
        />
      </View>
      <Announced text={t('nowIs.open')}>
        <Text variant="small">{t('share.invitation', { title: job.title })}</Text>
      </Announced>
      <View className="max-w-[420px]">
        <ShareButtons prominent job={job} />
      </View>
    </View>
  );
}
