import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent, type TextInputProps, View } from 'react-native';
import { colors } from '@/components/shared/theme/colors';

interface PillInputProps extends Omit<TextInputProps, 'className' | 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
  /** Enter without Shift, in a browser. react-native-web's own submitting would also take the focus away. */
  onEnter: () => void;
}

/** A composer's field, which grows with its text. */
export function PillInput({ label, trailing, onEnter, ...input }: PillInputProps): ReactElement {
  const [focused, setFocused] = useState(false);

  const onKeyPress = (event: TextInputKeyPressEvent): void => {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onEnter();
  };

  return (
    <View
      className="flex-1 flex-row items-end rounded-[22px] border bg-page"
      style={{ borderColor: focused ? colors.action : colors.outline }}
    >
      <TextInput
        aria-label={label}
        multiline
        placeholderTextColor={colors.placeholder}
        className={`max-h-[140px] min-w-0 flex-1 py-[9px] pl-[16px] text-base text-ink web:outline-none web:[field-sizing:content] ${trailing ? 'pr-[4px]' : 'pr-[16px]'}`}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...(Platform.OS === 'web' && { numberOfLines: 1, onKeyPress })}
        {...input}
      />
      <View className="-m-px">{trailing}</View>
    </View>
  );
}
