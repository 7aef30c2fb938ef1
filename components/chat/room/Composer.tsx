import { memo, type ReactElement, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { PhoneWarning } from '@/components/chat/PhoneWarning';
import { ProposeInterview } from '@/components/navigation/lazy-parts';
import { Fact } from '@/components/shared/content/Fact';
import { IconButton } from '@/components/shared/controls/IconButton';
import { useBottomInset } from '@/components/shared/layout/use-bottom-inset';
import { Announced } from '@/components/shared/states/Announced';
import { type Stage, STAGES } from '@/domain/application-stage';
import { LIMITS } from '@/domain/limits';
import { containsPhoneNumber } from '@/domain/phone';
import { useSession } from '@/lib/core/session';
import { sendDraft } from '@/lib/features/chat/sending';
import { chatDraft } from '@/stores/chat-drafts';
import { MessageInput } from './MessageInput';
import { ReadySentences } from './ReadySentences';
import { THREAD_COLUMN } from './thread-column';

interface ComposerProps {
  conversationId: string;
  jobId: string;
  stage: Stage;
  onSend: () => void;
}

const LIMIT = LIMITS.messageBody.max;

/** It holds the draft itself, so typing never renders the messages. */
export const Composer = memo(function Composer({
  conversationId,
  jobId,
  stage,
  onSend,
}: ComposerProps): ReactElement {
  const { t } = useTranslation('chat');
  const { role, outbox } = useSession();
  const paddingBottom = useBottomInset();
  const noteId = useId();
  const draft = chatDraft(conversationId);
  const blank = useStore(draft, ({ text }) => !text.trim());
  const excess = useStore(draft, ({ text }) => Math.max(0, [...text.trim()].length - LIMIT));
  const [warning, setWarning] = useState(false);
  const active = STAGES[stage].ongoing;
  const alarming = active || stage === 'interview_cancelled';
  const sendable = active && !blank && !excess;
  const note = active
    ? excess > 0 && t('composer.tooLong', { length: LIMIT + excess, limit: LIMIT })
    : t(stage === 'interview_cancelled' ? 'composer.interviewCancelled' : 'composer.ended');

  const send = (): void => {
    void sendDraft(outbox, conversationId);
    onSend();
  };
  const submit = (): void => {
    if (!sendable) return;
    if (containsPhoneNumber(draft.getState().text)) setWarning(true);
    else send();
  };

  return (
    <View className="border-t border-hairline bg-surface" style={{ paddingBottom }}>
      <View className="px-3 py-2.5" style={THREAD_COLUMN}>
        <View id={noteId}>
          {note && (
            <Announced text={note} className="px-1 pb-2.5">
              <Fact
                icon={alarming ? 'alert-circle' : 'lock-closed-outline'}
                color={alarming ? 'danger-ink' : 'muted'}
                text={note}
              />
            </Announced>
          )}
        </View>
        <View className="flex-row items-end gap-2">
          {active && role === 'employer' && (
            <ProposeInterview conversationId={conversationId} jobId={jobId} onSend={onSend} />
          )}
          {active && <ReadySentences conversationId={conversationId} onSend={onSend} />}
          <MessageInput
            conversationId={conversationId}
            disabled={!active}
            invalid={excess > 0}
            noteId={noteId}
            onEnter={submit}
          />
          <IconButton
            icon="arrow-up"
            tone="primary"
            label={t('composer.send')}
            disabled={!sendable}
            onPress={submit}
          />
        </View>
      </View>
      {warning && (
        <PhoneWarning
          text={draft.getState().text}
          onChangeText={(text) => draft.setState({ text })}
          onSend={send}
          onClose={() => setWarning(false)}
        />
      )}
    </View>
  );
});
