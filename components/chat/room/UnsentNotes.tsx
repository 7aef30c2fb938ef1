import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { useSession } from '@/lib/core/session';
import type { ChatEntry } from '@/lib/features/chat/timeline';
import { addToChatDraft } from '@/stores/chat-drafts';
import { useIsOffline } from '@/stores/connection';

/** With a connection a message waits for an instant, and a note would only make the chat jump. */
export function WaitingNote(): ReactElement | null {
  const { t } = useTranslation('chat');
  if (!useIsOffline()) return null;
  return (
    <Text aria-hidden variant="caption" color="muted" className="py-0.5">
      {t('delivery.queued')}
    </Text>
  );
}

interface RefusedNoteProps {
  conversationId: string;
  active: boolean;
  entry: ChatEntry;
}

export function RefusedNote({ conversationId, active, entry }: RefusedNoteProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { outbox } = useSession();
  const discard = (): void => void outbox.discard(entry.clientId);
  const edit = (): void => {
    addToChatDraft(conversationId, entry.body);
    discard();
  };

  return (
    <View className="-me-3 max-w-full flex-row flex-wrap items-center justify-end">
      <Text variant="small" weight="medium" color="danger-ink" className="px-3">
        {t('delivery.refused')}
      </Text>
      {active && !entry.interview && !entry.sentence && (
        <Button compact variant="link" label={t('common:edit')} onPress={edit} />
      )}
      <Button compact variant="link" label={t('common:discard')} onPress={discard} />
    </View>
  );
}
