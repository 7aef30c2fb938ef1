import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { Touchable } from '@/components/shared/controls/Touchable';
import type { JobDetail } from '@/domain/types/job';
import { wholePoints } from '@/lib/features/discover/whole-points';
import { useProfile } from '@/lib/features/profile/profile';
import { useFormat } from '@/lib/translations/format';

const PARTS = ['required', 'nice', 'distance'] as const;

function Sum({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation('jobDetail');
  const { distance, km } = useFormat();
  const { radiusKm } = useProfile();
  const points = wholePoints(job.scoreParts, job.score);
  const notes = {
    required: '',
    nice: job.niceSkills.length > 0 ? '' : t('score.noNice'),
    distance: t('score.distanceText', { distance: distance(job.distanceKm), radius: km(radiusKm) }),
  };

  return (
    <View className="gap-2.5 pb-2">
      {PARTS.map((name) => (
        <View key={name}>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="small">{t(`score.${name}`)}</Text>
            <Text variant="small">
              {t('score.points', { points: points[name], outOf: job.scoreParts[name].outOf })}
            </Text>
          </View>
          {notes[name] ? (
            <Text variant="caption" color="muted">
              {notes[name]}
            </Text>
          ) : null}
        </View>
      ))}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label">{t('score.total')}</Text>
        <Text variant="label">{t('score.points', { points: job.score, outOf: 100 })}</Text>
      </View>
    </View>
  );
}

/** How the score comes about, folded away until it is asked for. */
export function Arithmetic({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation('jobDetail');
  const [open, setOpen] = useState(false);
  return (
    <View className="-mb-2 border-t border-hairline pt-1">
      <Touchable
        aria-expanded={open}
        className="flex-row items-center gap-2 rounded-xl"
        onPress={() => setOpen(!open)}
      >
        <Text variant="small" color="muted" className="flex-1">
          {t('score.how', { score: job.score })}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {open && <Sum job={job} />}
    </View>
  );
}
