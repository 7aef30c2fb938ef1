import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stamp } from '@/components/chat/Stamp';
import { useChatWords } from '@/components/chat/use-chat-words';
import { Text } from '@/components/shared/content/Text';
import type { ChatEntry } from '@/lib/features/chat/timeline';

const LOOKS = {
  mine: { box: 'rounded-ee-md bg-action', ink: 'inverse', stamp: 'inverse' },
  refused: { box: 'rounded-ee-md bg-danger-tint', ink: 'ink', stamp: 'muted' },
  theirs: { box: 'rounded-es-md bg-bubble', ink: 'ink', stamp: 'muted' },
  erased: { box: 'rounded-es-md bg-fill', ink: 'muted', stamp: 'muted' },
} as const;

function lookOf({ delivery, erased }: ChatEntry): keyof typeof LOOKS {
  if (delivery) return delivery === 'refused' ? 'refused' : 'mine';
  return erased ? 'erased' : 'theirs';
}

/** The text stays plain: nothing in it becomes a link. */
export function Bubble({ entry }: { entry: ChatEntry }): ReactElement {
  const { textOf } = useChatWords();
  const { box, ink, stamp } = LOOKS[lookOf(entry)];
  return (
    <View className={`max-w-full flex-row flex-wrap items-end gap-x-2 rounded-[18px] px-3 py-2 ${box}`}>
      <Text selectable color={ink} className={entry.erased ? 'italic' : ''}>
        {textOf(entry)}
      </Text>
      <Stamp entry={entry} color={stamp} />
    </View>
  );
}
