import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '@/components/shared/content/Fact';
import type { VisibleSeeker } from '@/domain/types/application';
import { useFormat } from '@/lib/translations/format';

type SeekerFactsProps = Partial<Pick<VisibleSeeker, 'workloads' | 'times' | 'start' | 'experience'>>;

/** Hours, start and experience, as far as the seeker has named them. */
export function SeekerFacts({
  workloads = [],
  times = [],
  start,
  experience,
}: SeekerFactsProps): ReactElement | null {
  const { t } = useTranslation(['profile', 'common']);
  const { list } = useFormat();
  const hours = [
    workloads.map((each) => t(`common:workload.${each}`)),
    times.map((each) => t(`common:time.${each}`)),
  ]
    .map(list)
    .filter(Boolean)
    .join(' · ');
  if (!hours && !start && !experience) return null;

  return (
    <View className="gap-1">
      {hours ? <Fact icon="time-outline" text={hours} /> : null}
      {start && <Fact icon="flag-outline" text={t('seenAs.start', { start: t(`common:start.${start}`) })} />}
      {experience && (
        <Fact
          icon="briefcase-outline"
          text={t('seenAs.experience', { experience: t(`common:experience.${experience}`) })}
        />
      )}
    </View>
  );
}
