import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stamp } from '@/components/chat/Stamp';
import { useChatWords } from '@/components/chat/use-chat-words';
import { Card } from '@/components/shared/content/Card';
import { Icon, type IconName } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { type Tone, TONES } from '@/components/shared/theme/tones';
import type { ChatEntry } from '@/lib/features/chat/timeline';

interface InterviewCardProps {
  entry: ChatEntry;
  icon: IconName;
  tone: Tone;
  /** In place of the step's own words. */
  title?: string;
  children: ReactNode;
}

export function InterviewCard({ entry, icon, tone, title, children }: InterviewCardProps): ReactElement {
  const { t } = useTranslation('interview');
  const { textOf } = useChatWords();
  const { ground, ink } = TONES[tone];
  return (
    <Card flush className="w-full max-w-sm">
      <View className={`flex-row items-center gap-2 px-3.5 py-3 ${ground}`}>
        <Icon name={icon} color={ink} />
        <Text weight="bold" color={ink}>
          {title ?? textOf(entry)}
        </Text>
      </View>
      <View className="gap-3 p-3.5 pb-2">
        {children}
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption" color="muted">
            {t('ownZone')}
          </Text>
          <Stamp entry={entry} color="muted" />
        </View>
      </View>
    </Card>
  );
}
