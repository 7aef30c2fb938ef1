import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CompanyLine } from '@/components/jobs/CompanyLine';
import { JobFacts } from '@/components/jobs/JobFacts';
import { OccupationLine } from '@/components/jobs/OccupationLine';
import { ScorePill } from '@/components/jobs/ScorePill';
import { useHoursText } from '@/components/jobs/use-hours-text';
import { Card } from '@/components/shared/content/Card';
import { Text } from '@/components/shared/content/Text';
import { Touchable } from '@/components/shared/controls/Touchable';
import { jobPath } from '@/domain/screen-paths';
import type { JobCard } from '@/domain/types/job';
import { useFormat } from '@/lib/translations/format';
import { SaveButton } from './SaveButton';

/** The facts by which jobs are compared, always in the same place. */
export const JobListItem = memo(function JobListItem({
  card,
  saved,
}: {
  card: JobCard;
  saved: boolean;
}): ReactElement {
  const { distance, inOwnDirection } = useFormat();
  const hours = useHoursText(card);
  return (
    <Card flush role="article" aria-label={card.title} className="grow">
      <Touchable href={jobPath(card.id)} className="grow gap-2 bg-surface p-4 web:-outline-offset-2">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <CompanyLine card={card} />
          </View>
          <ScorePill score={card.score} />
        </View>
        <Text variant="cardTitle" heading={2}>
          {card.title}
        </Text>
        <OccupationLine job={card} />
        <View className="pe-12">
          <JobFacts
            pay={card.payText}
            place={`${distance(card.distanceKm)} · ${inOwnDirection(card.placeLabel)}`}
            hours={hours}
          />
        </View>
      </Touchable>
      <View className="absolute bottom-3 end-3">
        <SaveButton card={card} saved={saved} />
      </View>
    </Card>
  );
});
