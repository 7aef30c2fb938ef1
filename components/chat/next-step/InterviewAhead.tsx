import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProposalForm } from '@/components/chat/interview/ProposalForm';
import { useChatWords } from '@/components/chat/use-chat-words';
import { Button } from '@/components/shared/controls/Button';
import { Dialog } from '@/components/shared/overlays/Dialog';
import type { Conversation } from '@/domain/types/chat';
import { useSendInterviewStep } from '@/lib/features/chat/interview';
import { useUnsentMessages } from '@/lib/features/chat/sending';
import { useFormat } from '@/lib/translations/format';
import { StepBar } from './StepBar';

export function InterviewAhead({
  conversation,
  time,
}: {
  conversation: Conversation;
  time: string;
}): ReactElement | null {
  const { t } = useTranslation('interview');
  const { id, interviewPlace } = conversation;
  const name = useChatWords().nameOf(conversation);
  const slot = useFormat().slot(time);
  const cancellation = useSendInterviewStep(id);
  const [cancelling, setCancelling] = useState(false);
  const close = (): void => setCancelling(false);
  const unsent = useUnsentMessages(id);
  if (unsent.some(({ interview, refusedWith }) => interview?.step === 'cancellation' && !refusedWith))
    return null;

  return (
    <StepBar icon="calendar" tone="success" title={t('at', { slot })} text={interviewPlace ?? undefined}>
      <ProposalForm
        conversationId={id}
        place={interviewPlace ?? ''}
        title={t('move.title')}
        hint={t('move.hint')}
      >
        {(show) => (
          <Button compact className="grow" variant="tinted" label={t('move.action')} onPress={show} />
        )}
      </ProposalForm>
      <Button
        compact
        className="grow"
        variant="tinted"
        tone="neutral"
        label={t('cancel.action')}
        onPress={() => setCancelling(true)}
      />
      <Dialog
        visible={cancelling}
        icon="close-circle-outline"
        tone="danger"
        title={t('cancel.title')}
        text={t('cancel.text', { name })}
        cancel={{ label: t('cancel.keep') }}
        confirm={{
          label: t('cancel.action'),
          onPress: () => cancellation.mutate({ step: 'cancellation', time }, { onSuccess: close }),
        }}
        busy={cancellation.isPending}
        error={cancellation.error}
        onClose={close}
      />
    </StepBar>
  );
}
