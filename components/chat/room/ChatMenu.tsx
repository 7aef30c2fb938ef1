import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatWords } from '@/components/chat/use-chat-words';
import { ReportSheet } from '@/components/navigation/lazy-parts';
import { BlockDialog } from '@/components/safety/BlockDialog';
import { IconButton } from '@/components/shared/controls/IconButton';
import { goBack } from '@/components/shared/layout/go-back';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { SettingsCard } from '@/components/shared/settings/SettingsCard';
import { SettingsRow } from '@/components/shared/settings/SettingsRow';
import type { Conversation } from '@/domain/types/chat';
import { useSession } from '@/lib/core/session';
import { useEndMatch, useRemoveChat } from '@/lib/features/chat/conversations';

interface MenuSheetProps {
  conversation: Conversation;
  onClose: () => void;
}

function MenuSheet({ conversation, onClose }: MenuSheetProps): ReactElement {
  const { t } = useTranslation('chat');
  const { role } = useSession();
  const { id, active, removed, counterpart, jobId } = conversation;
  const name = useChatWords().nameOf(conversation);
  const endMatch = useEndMatch(id);
  const removeChat = useRemoveChat(id);
  const [asking, setAsking] = useState<'end' | 'remove' | 'report' | 'block'>();
  const about = { subject: { conversationId: id }, name, onClose };

  const showJob = (): void => {
    onClose();
    router.push(`/seeker/job/${jobId}`);
  };

  const leave = (): void => {
    onClose();
    goBack(`/${role}/chats`);
  };

  // iOS shows a second overlay only from inside the first.
  return (
    <Sheet visible title={t('menu.open')} onClose={onClose}>
      <SettingsCard>
        {role === 'seeker' && active && (
          <SettingsRow icon="briefcase-outline" label={t('menu.job')} onPress={showJob} />
        )}
        <SettingsRow icon="flag-outline" label={t('menu.report')} onPress={() => setAsking('report')} />
        {!counterpart.deleted && (
          <SettingsRow icon="ban-outline" label={t('menu.block')} onPress={() => setAsking('block')} />
        )}
        {active && (
          <SettingsRow
            danger
            icon="close-circle-outline"
            label={t('end.action')}
            onPress={() => setAsking('end')}
          />
        )}
        {!active && !removed && (
          <SettingsRow
            danger
            icon="trash-outline"
            label={t('remove.action')}
            onPress={() => setAsking('remove')}
          />
        )}
      </SettingsCard>
      <ReportSheet visible={asking === 'report'} {...about} />
      <BlockDialog visible={asking === 'block'} {...about} />
      <Dialog
        visible={asking === 'end'}
        icon="close-circle-outline"
        tone="danger"
        title={t('end.title', { name })}
        text={t('end.text')}
        confirm={{
          label: t('end.action'),
          onPress: () => endMatch.mutate(undefined, { onSuccess: onClose }),
        }}
        busy={endMatch.isPending}
        error={endMatch.error}
        onClose={onClose}
      />
      <Dialog
        visible={asking === 'remove'}
        icon="trash-outline"
        tone="danger"
        title={t('remove.title')}
        text={t('remove.text')}
        confirm={{
          label: t('remove.confirm'),
          onPress: () => removeChat.mutate(undefined, { onSuccess: leave }),
        }}
        busy={removeChat.isPending}
        error={removeChat.error}
        onClose={onClose}
      />
    </Sheet>
  );
}

export function ChatMenu({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation('chat');
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-vertical" label={t('menu.open')} onPress={() => setOpen(true)} />
      {open && <MenuSheet conversation={conversation} onClose={() => setOpen(false)} />}
    </>
  );
}
