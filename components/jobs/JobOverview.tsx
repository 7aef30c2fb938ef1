import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/shared/content/ProgressBar';
import { Text } from '@/components/shared/content/Text';
import type { JobCard } from '@/domain/types/job';
import { useFormat } from '@/lib/translations/format';
import type { CardSize } from './card-size';
import { CardHead } from './CardHead';
import { CompanyLine } from './CompanyLine';
import { JobFacts } from './JobFacts';
import { OccupationLine } from './OccupationLine';
import { scoreLook } from './score-look';
import { useHoursText } from './use-hours-text';

export interface JobOverviewProps extends CardSize {
  card: JobCard;
  /** No seeker is looking, so there is no score and no distance. */
  preview?: boolean;
  /** Goes under the facts. */
  children?: ReactNode;
}

const LONG_TITLE = 38;

function Verdict({ card: { score, requiredSkills, missingSkills } }: { card: JobCard }): ReactElement {
  const { t } = useTranslation('jobCard');
  const { color, verdict } = scoreLook(score);
  const lacking = requiredSkills.filter((id) => missingSkills.includes(id)).length;
  return (
    <View className="gap-1.5">
      <ProgressBar label={t('scoreLabel')} value={score} color={color} />
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="label" color={lacking > 0 ? 'ink' : 'success'}>
          {t(lacking > 0 ? `verdict.${verdict}` : 'hasAllRequired')}
        </Text>
        {lacking > 0 && (
          <Text variant="small" color="muted">
            {t('lacksRequired', { count: lacking })}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A job's card down to its skills, for a `Card` that is flush. */
export function JobOverview({ card, preview, children, ...size }: JobOverviewProps): ReactElement {
  const { distance, inOwnDirection } = useFormat();
  const hours = useHoursText(card);
  const place = [card.branch, card.placeLabel].filter(Boolean).join(' · ');
  const { roomy, fixedHeight } = size;
  const largeTitle = card.title.length > LONG_TITLE ? 'title' : 'display';
  const leastSpacing = roomy ? 'gap-2 px-4 py-2.5' : 'gap-1.5 px-3 py-2';

  return (
    <>
      <CardHead
        {...size}
        area={card.area}
        jobType={card.jobType}
        requiredSkills={card.requiredSkills}
        score={preview ? undefined : card.score}
      />
      <View className={`grow justify-around ${fixedHeight ? leastSpacing : 'gap-3 p-4'}`}>
        <View className={roomy ? 'gap-1.5' : 'gap-1'}>
          <CompanyLine card={card} fixedHeight={fixedHeight} />
          <Text
            variant={roomy ? largeTitle : 'cardTitle'}
            heading={2}
            numberOfLines={fixedHeight ? 2 : undefined}
          >
            {card.title}
          </Text>
          <OccupationLine job={card} numberOfLines={fixedHeight ? 1 : undefined} />
        </View>
        {!preview && <Verdict card={card} />}
        <JobFacts
          {...size}
          pay={card.payText}
          place={preview ? place : `${distance(card.distanceKm)} · ${inOwnDirection(place)}`}
          hours={hours}
        />
        {children}
      </View>
    </>
  );
}
