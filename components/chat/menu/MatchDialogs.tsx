import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatWords } from '@/components/chat/use-chat-words';
import { Dialog } from '@/components/shared/overlays/Dialog';
import type { Conversation } from '@/domain/types/chat';
import { useEndMatch, useRecordOutcome } from '@/lib/features/chat/conversations';

interface MatchDialogProps {
  visible: boolean;
  conversation: Conversation;
  onClose: () => void;
}

export function EndMatchDialog({ conversation, ...dialog }: MatchDialogProps): ReactElement {
  const { t } = useTranslation('chat');
  const name = useChatWords().nameOf(conversation);
  const { mutate, isPending, error } = useEndMatch(conversation.id);
  return (
    <Dialog
      {...dialog}
      icon="close-circle-outline"
      tone="danger"
      title={t('end.title', { name })}
      text={t('end.text')}
      confirm={{ label: t('end.action'), onPress: () => mutate(undefined, { onSuccess: dialog.onClose }) }}
      busy={isPending}
      error={error}
    />
  );
}

export function HireDialog({ conversation, ...dialog }: MatchDialogProps): ReactElement {
  const { t } = useTranslation('interview');
  const name = useChatWords().nameOf(conversation);
  const { mutate, isPending, error } = useRecordOutcome(conversation.id);
  return (
    <Dialog
      {...dialog}
      icon="sparkles"
      tone="success"
      title={t('hire.title', { name })}
      text={t('hire.text', { name })}
      confirm={{ label: t('hire.confirm'), onPress: () => mutate('hired', { onSuccess: dialog.onClose }) }}
      busy={isPending}
      error={error}
    />
  );
}
