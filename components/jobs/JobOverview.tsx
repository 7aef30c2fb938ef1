import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/content/Avatar';
import { Pill } from '@/components/shared/content/Pill';
import { ProgressBar } from '@/components/shared/content/ProgressBar';
import { Text } from '@/components/shared/content/Text';
import type { JobCard } from '@/domain/types/job';
import { logoUri } from '@/lib/core/config';
import { useFormat } from '@/lib/translations/format';
import type { CardSize } from './card-size';
import { JobFacts } from './JobFacts';
import { scoreLook } from './score-look';
import { ScorePill } from './ScorePill';

export interface JobOverviewProps extends CardSize {
  card: JobCard;
  /** No seeker is looking, so there is no score and no distance. */
  preview?: boolean;
}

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
  const atMost = (lines: number): number | undefined => (fixedHeight ? lines : undefined);

  return (
    <>
      <View className="flex-row items-start gap-1.5">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          <Pill tone="action" label={t(`area.${card.area}`)} />
          <Pill label={t(`jobType.${card.jobType}`)} />
        </View>
        {!preview && <ScorePill score={card.score} />}
      </View>
      <View className={roomy ? 'gap-2.5' : 'gap-1'}>
        <View className={`flex-row items-center ${roomy ? 'gap-3' : 'gap-2'}`}>
          <Avatar name={card.companyName} uri={logoUri(card.logoUrl)} size={roomy ? 48 : 32} />
          <View className="flex-1">
            <Text variant={roomy ? 'body' : 'small'} weight="medium" color="muted" numberOfLines={atMost(1)}>
              {card.companyName}
            </Text>
            {card.replySpeed && (
              <Text
                variant="caption"
                color={card.replySpeed === 'slow' ? 'muted' : 'success'}
                numberOfLines={atMost(2)}
              >
                {t(`replySpeed.${card.replySpeed}`)}
              </Text>
            )}
          </View>
        </View>
        <Text variant={roomy ? 'display' : 'cardTitle'} heading={2} numberOfLines={atMost(roomy ? 3 : 2)}>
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
