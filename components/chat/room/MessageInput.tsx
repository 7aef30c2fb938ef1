import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { PillInput } from '@/components/shared/forms/PillInput';
import { chatDraft } from '@/stores/chat-drafts';

interface MessageInputProps {
  conversationId: string;
  disabled: boolean;
  invalid: boolean;
  /** The id of the text that says what is wrong or why it is disabled. */
  noteId: string;
  onEnter: () => void;
}

export function MessageInput({
  conversationId,
  disabled,
  invalid,
  noteId,
  onEnter,
}: MessageInputProps): ReactElement {
  const { t } = useTranslation('chat');
  const draft = chatDraft(conversationId);
  const { text, loaded } = useStore(draft);
  const input = useRef<TextInput>(null);

  // A button that fills or sends the draft hands the cursor back.
  useEffect(
    () =>
      draft.subscribe((now, before) => {
        if (before.loaded && now.loaded && !input.current?.isFocused()) input.current?.focus();
      }),
    [draft],
  );

  return (
    <PillInput
      ref={input}
      label={t('composer.label')}
      placeholder={t('composer.label')}
      value={text}
      editable={loaded && !disabled}
      disabled={disabled}
      invalid={invalid}
      aria-describedby={noteId}
      onChangeText={(typed) => draft.setState({ text: typed })}
      onEnter={onEnter}
    />
  );
}
