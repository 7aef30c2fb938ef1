import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/shared/content/Text';
import { ActionChip } from '@/components/shared/controls/Chip';
import { useSession } from '@/lib/core/session';
import { addToChatDraft, chatDraft } from '@/stores/chat-drafts';

const OPENERS = ['hello', 'ask', 'meet'] as const;

/** A line goes into the composer, where it can still be changed. */
export function OpeningLines({ conversationId }: { conversationId: string }): ReactElement | null {
  const { t } = useTranslation('chat');
  const { role } = useSession();
  const blank = useStore(chatDraft(conversationId), ({ loaded, text }) => loaded && !text);
  if (!blank) return null;

  return (
    <View className="items-end gap-2 px-4 pt-6">
      <Text variant="small" color="muted">
        {t('openers.title')}
      </Text>
      {OPENERS.map((opener) => t(`openers.${role}.${opener}`)).map((line) => (
        <ActionChip key={line} label={line} onPress={() => addToChatDraft(conversationId, line)} />
      ))}
    </View>
  );
}
