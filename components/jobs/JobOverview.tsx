import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '@/components/shared/content/Pill';
import { ProgressBar } from '@/components/shared/content/ProgressBar';
import { Text } from '@/components/shared/content/Text';
import type { JobCard } from '@/domain/types/job';
import { useFormat } from '@/lib/translations/format';
import type { CardSize } from './card-size';
import { CompanyLine } from './CompanyLine';
import { JobFacts } from './JobFacts';
import { scoreLook } from './score-look';
import { ScorePill } from './ScorePill';

export interface JobOverviewProps extends CardSize {
  card: JobCard;
  /** No seeker is looking, so there is no score and no distance. */
  preview?: boolean;
}

const LONG_TITLE = 45;

function Verdict({ card: { score, matchedSkills, missingSkills } }: { card: JobCard }): ReactElement {
  const { t } = useTranslation('jobCard');
  const { color, verdict } = scoreLook(score);
  return (
    <View className="gap-1.5">
      <ProgressBar label={t('scoreLabel')} value={score} color={color} />
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="label">{t(`verdict.${verdict}`)}</Text>
        <Text variant="caption" color="muted">
          {t('skillCount', {
            matched: matchedSkills.length,
            count: matchedSkills.length + missingSkills.length,
          })}
        </Text>
      </View>
    </View>
  );
}

/** The rows of a job's card above its skills. The card around them sets their spacing. */
export function JobOverview({ card, preview, roomy, fixedHeight }: JobOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { km } = useFormat();
  const largeTitle = card.title.length > LONG_TITLE ? 'title' : 'display';
  const titleLines = roomy ? 3 : 2;

  return (
    <>
      <View className="flex-row flex-wrap items-start gap-1.5">
        <View className="shrink grow basis-40 flex-row flex-wrap gap-1.5">
          <Pill tone="action" label={t(`area.${card.area}`)} />
          <Pill label={t(`jobType.${card.jobType}`)} />
        </View>
        {!preview && <ScorePill score={card.score} />}
      </View>
      <View className={roomy ? 'gap-2.5' : 'gap-1'}>
        <CompanyLine card={card} roomy={roomy} fixedHeight={fixedHeight} />
        <Text
          variant={roomy ? largeTitle : 'cardTitle'}
          heading={2}
          numberOfLines={fixedHeight ? titleLines : undefined}
        >
          {card.title}
        </Text>
      </View>
      {!preview && <Verdict card={card} />}
      <JobFacts
        roomy={roomy}
        fixedHeight={fixedHeight}
        place={preview ? card.placeLabel : `${km(card.distanceKm)} · ${card.placeLabel}`}
        pay={card.payText}
        hours={card.hoursText}
      />
    </>
  );
}
