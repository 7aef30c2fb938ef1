import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusPill } from '@/components/seeker/applications/StatusPill';
import { useChatButton } from '@/components/seeker/applications/use-chat-button';
import { SaveButton } from '@/components/seeker/job-lists/SaveButton';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { ButtonRow } from '@/components/shared/controls/ButtonRow';
import { Direction } from '@/components/shared/layout/Direction';
import { Notice } from '@/components/shared/states/Notice';
import { stageOf } from '@/domain/application-stage';
import type { JobCard, JobDetail } from '@/domain/types/job';
import type { SwipeDirection } from '@/domain/vocabulary';
import { isWaiting } from '@/lib/core/outbox/items';
import { itemsOf } from '@/lib/core/pages';
import { showToast } from '@/lib/device/toast';
import { useOwnApplications, useQueuedApplications } from '@/lib/features/applications/own-applications';
import { useIsSaved } from '@/lib/features/discover/saved-jobs';
import { noteNextJobUncovered } from '@/lib/features/discover/swipes';
import { DOUBLE_TAP_MS, useDecide } from './use-decide';

interface Props {
  job: JobCard & Partial<JobDetail>;
  onDecided: () => void;
}

/** Apply and Skip, or where the application stands. */
export function JobActions({ job, onDecided }: Props): ReactElement {
  const { t } = useTranslation(['jobDetail', 'discover', 'errors']);
  const saved = useIsSaved(job.id);
  const decide = useDecide();
  const [choice, setChoice] = useState<{ direction: SwipeDirection; stored: boolean }>();
  const queued = useQueuedApplications().some((swipe) => swipe.card.id === job.id && isWaiting(swipe));
  // The list learns of a new application, and of each answer, before the job's details do.
  const application =
    itemsOf(useOwnApplications().data).find(({ jobId }) => jobId === job.id) ?? job.application;
  const chat = useChatButton(application);

  const choose = async (direction: SwipeDirection): Promise<void> => {
    if (choice) return;
    setChoice({ direction, stored: false });
    const stored = await decide(job, direction);
    setChoice(stored ? { direction, stored } : undefined);
    if (stored && direction === 'right') showToast('success', t('applied'));
  };

  // Leaving at once would hand the second half of a double tap to the job underneath.
  useEffect(() => {
    if (!choice?.stored) return;
    const timer = setTimeout(() => {
      noteNextJobUncovered();
      onDecided();
    }, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [choice, onDecided]);

  if (!choice && (application || queued)) {
    return (
      <>
        <View className="min-h-9 flex-row flex-wrap items-center justify-between gap-2">
          <Text weight="semibold">{t('yourApplication')}</Text>
          <StatusPill status={application ? stageOf(application) : 'queued'} />
        </View>
        {chat && <Button {...chat} />}
      </>
    );
  }
  if (job.open === false) return <Notice kind="warning" icon="lock-closed" text={t('errors:job_not_open')} />;
  // Apply stays on the right in every language, as under the deck.
  return (
    <Direction value="ltr" className="flex-row items-center gap-2">
      <SaveButton card={job} saved={saved} />
      <View className="flex-1">
        <ButtonRow>
          <Button
            variant="secondary"
            className="!px-2"
            label={t('discover:skip')}
            busy={choice?.direction === 'left'}
            onPress={() => void choose('left')}
          />
          <Button
            className="!px-2"
            label={t('discover:apply')}
            busy={choice?.direction === 'right'}
            onPress={() => void choose('right')}
          />
        </ButtonRow>
      </View>
    </Direction>
  );
}
