import { isFuture } from 'date-fns/isFuture';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '@/components/shared/content/Fact';
import { Pill } from '@/components/shared/content/Pill';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { type Stage, STAGES } from '@/domain/application-stage';
import { useCalendarFile, useSaveToCalendar } from '@/lib/features/chat/interview';
import type { ChatEntry } from '@/lib/features/chat/timeline';
import { useFormat } from '@/lib/translations/format';
import { InterviewCard } from './InterviewCard';

interface AgreedCardProps {
  stage: Stage;
  entry: ChatEntry;
  counterpartName: string;
  /** The server adds the place. */
  agreed: { time: string; place?: string };
}

export function AgreedCard({
  stage,
  entry,
  counterpartName,
  agreed: { time, place },
}: AgreedCardProps): ReactElement {
  const { t } = useTranslation('interview');
  const format = useFormat();
  const save = useSaveToCalendar();
  const file = useCalendarFile();
  const { id, outdated } = entry;
  const cancelled =
    entry.interview?.step === 'cancellation' || (!outdated && stage === 'interview_cancelled');
  const isLatest = id !== undefined && !outdated;
  const holds = isLatest && !cancelled && STAGES[stage].ongoing;
  const when = outdated || cancelled ? ({ color: 'muted', className: 'line-through' } as const) : {};
  const head = cancelled
    ? ({ icon: 'close-circle-outline', tone: 'danger', title: t('cancelled') } as const)
    : ({ icon: 'checkmark-circle', tone: holds ? 'success' : 'neutral' } as const);

  return (
    <InterviewCard entry={entry} {...head}>
      <View>
        <Text weight="semibold" {...when}>
          {format.fullDate(time)}
        </Text>
        <Text variant="display" {...when}>
          {format.time(time)}
        </Text>
      </View>
      {place ? <Fact icon="location-outline" text={place} /> : null}
      {outdated && !cancelled && (
        <ChipRow>
          <Pill label={t('replaced')} />
        </ChipRow>
      )}
      {holds && isFuture(time) && (
        <Button
          compact
          variant="tinted"
          icon="calendar-outline"
          label={t('save')}
          busy={save.isPending}
          onPress={() => save.mutate({ id, time, place, counterpartName })}
        />
      )}
      {isLatest && cancelled && isFuture(time) && (
        <Button
          compact
          variant="tinted"
          tone="neutral"
          icon="calendar-outline"
          label={t('saveCancelled')}
          busy={file.isPending}
          onPress={() => file.mutate(id)}
        />
      )}
      <ErrorNotice error={save.error ?? file.error} />
    </InterviewCard>
  );
}
