import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/shared/content/Text';
import { chatDraft } from '@/stores/chat-drafts';
import { SentenceChips } from './ReadySentences';

const OPENERS = 3;

export function OpeningLines({ conversationId }: { conversationId: string }): ReactElement | null {
  const { t } = useTranslation('chat');
  const blank = useStore(chatDraft(conversationId), ({ loaded, text }) => loaded && !text);
  if (!blank) return null;

  return (
    <View className="items-end gap-2 px-4 pt-6">
      <Text variant="small" color="muted">
        {t('openers.title')}
      </Text>
      <SentenceChips conversationId={conversationId} count={OPENERS} />
    </View>
  );
}
