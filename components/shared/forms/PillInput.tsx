import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent, type TextInputProps, View } from 'react-native';
import { colors } from '@/components/shared/theme/colors';

interface PillInputProps extends Omit<TextInputProps, 'className' | 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  disabled?: boolean;
  invalid?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
  /** Enter without Shift, in a browser. react-native-web's own submitting would also take the focus away. */
  onEnter: () => void;
}

/** A composer's field, which grows with its text. */
export function PillInput({
  label,
  disabled,
  invalid,
  trailing,
  onEnter,
  ...input
}: PillInputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const calmBorder = focused ? colors.action : colors.outline;
  const border = invalid ? colors.danger : calmBorder;

  const onKeyPress = (event: TextInputKeyPressEvent): void => {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onEnter();
  };

  return (
    <View
      className={`flex-1 flex-row items-end rounded-[22px] border ps-3 ${trailing ? '' : 'pe-3'} ${disabled ? 'bg-fill' : 'bg-surface'}`}
      style={{
        borderColor: disabled ? colors.hairline : border,
        boxShadow: `0 0 0 ${focused ? 1 : 0}px ${border}`,
      }}
    >
      <TextInput
        aria-label={label}
        aria-disabled={disabled}
        aria-invalid={invalid}
        multiline
        placeholderTextColor={colors.placeholder}
        className="-my-px max-h-[140px] min-h-11 min-w-0 flex-1 px-1 py-2.5 text-base text-ink web:outline-none web:[field-sizing:content]"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...(Platform.OS === 'web' && { numberOfLines: 1, enterKeyHint: 'send', onKeyPress })}
        {...input}
      />
      <View className="-m-px">{trailing}</View>
    </View>
  );
}
