import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import { ActionChip } from '@/components/shared/controls/Chip';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { IconButton } from '@/components/shared/controls/IconButton';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { READY_SENTENCES, type ReadySentence } from '@/domain/ready-sentences';
import { useSession } from '@/lib/core/session';
import { showFailure } from '@/lib/device/toast';
import { sendSentence } from '@/lib/features/chat/sending';

interface SentenceChipsProps {
  conversationId: string;
  /** All by default. */
  count?: number;
  onSend?: () => void;
}

/** It takes one tap, since a second would only be the other half of a double tap. */
export function SentenceChips({ conversationId, count, onSend }: SentenceChipsProps): ReactElement[] {
  const { t } = useTranslation('sentences');
  const { role, outbox } = useSession();
  const [sent, setSent] = useState(false);
  const send = (sentence: ReadySentence): void => {
    if (sent) return;
    setSent(true);
    sendSentence(outbox, conversationId, sentence).then(onSend, (error: Error) => {
      setSent(false);
      showFailure(error);
    });
  };
  return READY_SENTENCES[role]
    .slice(0, count)
    .map((sentence) => (
      <ActionChip key={sentence} label={t(`say.${sentence}`)} onPress={() => send(sentence)} />
    ));
}

export const ReadySentences = memo(function ReadySentences({
  conversationId,
  onSend,
}: {
  conversationId: string;
  onSend: () => void;
}): ReactElement {
  const { t } = useTranslation('sentences');
  const [open, setOpen] = useState(false);
  const show = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };
  const finish = (): void => {
    setOpen(false);
    onSend();
  };
  return (
    <>
      <IconButton icon="chatbox-ellipses-outline" tone="action" label={t('title')} onPress={show} />
      <Sheet visible={open} title={t('title')} onClose={() => setOpen(false)}>
        <Text variant="small" color="muted">
          {t('hint')}
        </Text>
        <ChipRow>
          <SentenceChips conversationId={conversationId} onSend={finish} />
        </ChipRow>
      </Sheet>
    </>
  );
});
