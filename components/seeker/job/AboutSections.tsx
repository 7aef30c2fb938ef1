import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/shared/content/Section';
import { Text } from '@/components/shared/content/Text';
import type { JobDetail } from '@/domain/types/job';
import { useProfile } from '@/lib/features/profile/profile';
import { useFormat } from '@/lib/translations/format';
import { JobMap } from './map/JobMap';

export function DescriptionSection({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation('jobDetail');
  const { ago } = useFormat();
  return (
    <Section title={t('about')}>
      <Text selectable>{job.description}</Text>
      <Text variant="caption" color="muted">
        {t('posted', { ago: ago(job.createdAt) })}
      </Text>
    </Section>
  );
}

export function MapSection({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation('jobDetail');
  const { distance } = useFormat();
  const home = useProfile();
  return (
    <Section title={t('map.title')}>
      <View
        accessible
        role="img"
        aria-label={t('map.label', { place: job.placeLabel, distance: distance(job.distanceKm) })}
        className="overflow-hidden rounded-[12px] border border-hairline"
      >
        <JobMap job={{ ...job.location, label: job.placeLabel }} home={home} towns={job.nearbyTowns} />
      </View>
    </Section>
  );
}
