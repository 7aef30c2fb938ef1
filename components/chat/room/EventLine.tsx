import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChatWords } from '@/components/chat/use-chat-words';
import { IconDisc } from '@/components/shared/content/IconDisc';
import { Text } from '@/components/shared/content/Text';
import type { ChatEntry } from '@/lib/features/chat/timeline';

/** What happened in a chat without anyone writing it. */
export function EventLine({ entry }: { entry: ChatEntry }): ReactElement {
  const text = useChatWords().textOf(entry);
  const hired = entry.event === 'hired';
  return (
    <View className="items-center gap-2 px-6 pb-1 pt-4">
      {hired && <IconDisc icon="sparkles" tone="success" size={56} />}
      <Text
        variant={hired ? 'cardTitle' : 'small'}
        color={hired ? 'success' : 'muted'}
        className="text-center"
      >
        {text}
      </Text>
    </View>
  );
}
