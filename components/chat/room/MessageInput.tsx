import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputKeyPressEvent, type TextInputProps } from 'react-native';
import { useStore } from 'zustand';
import { colors } from '@/components/shared/theme/colors';
import { chatDraft } from '@/stores/chat-drafts';

interface MessageInputProps {
  conversationId: string;
  disabled: boolean;
  invalid: boolean;
  /** The id of the text that says what is wrong or why it is disabled. */
  noteId: string;
  onEnter: () => void;
}

/** In a browser Enter sends and Shift+Enter breaks the line. A phone's return key only breaks the line. */
function sendOnEnter(send: () => void): TextInputProps {
  return {
    numberOfLines: 1,
    enterKeyHint: 'send',
    onKeyPress: (event: TextInputKeyPressEvent) => {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing) return;
      event.preventDefault();
      send();
    },
  };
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
  const [focused, setFocused] = useState(false);
  const input = useRef<TextInput>(null);
  const calmBorder = focused ? colors.action : colors.outline;
  const border = invalid ? colors.danger : calmBorder;

  // A button that fills or sends the draft hands the cursor back.
  useEffect(
    () =>
      draft.subscribe((now, before) => {
        if (before.loaded && now.loaded && !input.current?.isFocused()) input.current?.focus();
      }),
    [draft],
  );

  return (
    <TextInput
      ref={input}
      multiline
      value={text}
      onChangeText={(typed) => draft.setState({ text: typed })}
      editable={loaded && !disabled}
      aria-label={t('composer.label')}
      aria-disabled={disabled}
      aria-invalid={invalid}
      aria-describedby={noteId}
      placeholder={t('composer.label')}
      placeholderTextColor={colors.placeholder}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      className={`max-h-[142px] min-h-11 min-w-0 flex-1 rounded-[22px] border px-[16px] py-[9px] text-base text-ink web:outline-none web:[field-sizing:content] ${disabled ? 'bg-fill' : 'bg-surface'}`}
      style={{ borderColor: disabled ? colors.hairline : border }}
      {...(Platform.OS === 'web' && sendOnEnter(onEnter))}
    />
  );
}
