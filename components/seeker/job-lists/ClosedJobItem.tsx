import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CompanyLine } from '@/components/jobs/CompanyLine';
import { Card } from '@/components/shared/content/Card';
import { Fact } from '@/components/shared/content/Fact';
import { Text } from '@/components/shared/content/Text';
import type { SavedJob } from '@/domain/types/job';
import { SaveButton } from './SaveButton';

/** A saved job that is paused, closed or deleted. It stays until the seeker removes it. */
export function ClosedJobItem({ card }: { card: SavedJob }): ReactElement {
  const { t } = useTranslation(['jobLists', 'errors']);
  return (
    <Card role="article" aria-label={card.title} className="grow gap-2">
      <CompanyLine card={{ ...card, replySpeed: null }} />
      <Text variant="cardTitle" color="muted" heading={2}>
        {card.title}
      </Text>
      <View className="-mb-1 -me-1 mt-auto flex-row items-center gap-2">
        <View className="flex-1">
          <Fact
            icon={card.paused ? 'pause' : 'information-circle-outline'}
            text={t(card.paused ? 'saved.paused' : 'errors:job_not_open')}
          />
        </View>
        <SaveButton card={card} saved />
      </View>
    </Card>
  );
}
