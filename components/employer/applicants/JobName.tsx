import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import type { JobChoice } from '@/stores/applicant-lists';

export function useJobWords(choice: JobChoice): [name: string, detail: string] {
  const { t } = useTranslation('applicants');
  return choice === 'all'
    ? [t('allJobs'), t('allJobsText')]
    : [choice.title, choice.address ?? choice.placeLabel];
}

export function JobName({ choice, lines }: { choice: JobChoice; lines: number }): ReactElement {
  const [name, detail] = useJobWords(choice);
  return (
    <View>
      <Text weight="semibold" numberOfLines={lines}>
        {name}
      </Text>
      <Text variant="small" color="muted" numberOfLines={lines}>
        {detail}
      </Text>
    </View>
  );
}
