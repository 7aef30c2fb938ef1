import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '@/components/shared/content/Fact';
import { Pill } from '@/components/shared/content/Pill';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { useSaveToCalendar } from '@/lib/features/chat/interview';
import type { ChatEntry } from '@/lib/features/chat/timeline';
import { useFormat } from '@/lib/translations/format';
import { InterviewCard } from './InterviewCard';

interface AgreedCardProps {
  entry: ChatEntry;
  /** The server adds the place. */
  agreed: { time: string; place?: string };
}

export function AgreedCard({ entry, agreed: { time, place } }: AgreedCardProps): ReactElement {
  const { t } = useTranslation('interview');
  const format = useFormat();
  const save = useSaveToCalendar();
  const { id, outdated } = entry;
  const holds = id !== undefined && !outdated;
  const color = outdated ? 'muted' : 'ink';

  return (
    <InterviewCard entry={entry} icon="checkmark-circle" tone={holds ? 'success' : 'neutral'}>
      <View>
        <Text weight="semibold" color={color}>
          {format.fullDate(time)}
        </Text>
        <Text variant="display" color={color}>
          {format.time(time)}
        </Text>
      </View>
      {place ? <Fact icon="location-outline" text={place} /> : null}
      {outdated && (
        <ChipRow>
          <Pill label={t('replaced')} />
        </ChipRow>
      )}
      {holds && (
        <Button
          compact
          variant="tinted"
          icon="calendar-outline"
          label={t('save')}
          busy={save.isPending}
          onPress={() => save.mutate(id)}
        />
      )}
      <ErrorNotice error={save.error} />
    </InterviewCard>
  );
}
