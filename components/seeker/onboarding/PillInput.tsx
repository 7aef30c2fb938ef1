import type { ReactElement, ReactNode } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent, type TextInputProps, View } from 'react-native';
import { IconButton } from '@/components/shared/controls/IconButton';
import { colors } from '@/components/shared/theme/colors';

interface PillInputProps extends Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'onChangeText'> {
  label: string;
  sendLabel: string;
  value: string;
  busy?: boolean;
  trailing?: ReactNode;
  onSend: () => void;
}

export function PillInput({
  label,
  sendLabel,
  busy,
  trailing,
  onSend,
  ...input
}: PillInputProps): ReactElement {
  const canSend = input.value.trim() !== '' && !busy;
  const send = (): void => {
    if (canSend) onSend();
  };

  // react-native-web submits a field of several lines only by also taking the focus from it.
  const sendOnEnter = (event: TextInputKeyPressEvent): void => {
    const { key, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || isComposing) return;
    event.preventDefault();
    send();
  };

  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1 flex-row items-end rounded-3xl bg-fill web:outline-2 web:outline-action web:has-[textarea:focus]:outline">
        <TextInput
          aria-label={label}
          multiline
          enterKeyHint="send"
          submitBehavior="submit"
          placeholderTextColor={colors.muted}
          className="max-h-[140px] min-h-[44px] min-w-0 flex-1 py-[10px] pl-[16px] pr-1 text-[1rem] text-ink web:leading-6 web:outline-none web:[field-sizing:content]"
          onSubmitEditing={send}
          {...(Platform.OS === 'web' && { rows: 1, onKeyPress: sendOnEnter })}
          {...input}
        />
        {trailing}
      </View>
      <IconButton icon="arrow-up" tone="primary" label={sendLabel} disabled={!canSend} onPress={send} />
    </View>
  );
}
