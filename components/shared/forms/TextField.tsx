import { type ReactElement, type ReactNode, type Ref, useId, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Icon, type IconName } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { colors } from '@/components/shared/theme/colors';
import { useFormat } from '@/lib/translations/format';
import type { Correction } from '@/lib/translations/phone-refusal';
import { Field, type FieldText } from './Field';

export interface TextFieldProps extends FieldText, Omit<TextInputProps, 'className' | 'style'> {
  value: string;
  /** Shows a counter. Longer text is not cut, so nothing that was pasted gets lost. */
  limit?: number;
  /** Large, centred and spaced, for a short code. */
  prominent?: boolean;
  correction?: Correction;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function Counter({ value, limit }: { value: string; limit: number }): ReactElement {
  const format = useFormat();
  const { length } = [...value];
  return (
    <Text
      variant="small"
      color={length > limit ? 'danger-ink' : 'muted'}
    >{`${format.number(length)} / ${format.number(limit)}`}</Text>
  );
}

export function TextField({
  label,
  hideLabel,
  optional,
  hint,
  error,
  limit,
  prominent,
  correction,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const notesId = useId();
  const [focused, setFocused] = useState(false);
  const calmBorder = focused ? colors.action : colors.outline;
  const borderColor = error ? colors.danger : calmBorder;

  return (
    <Field
      {...{ label, hideLabel, optional, hint, error, notesId }}
      counter={limit ? <Counter value={input.value} limit={limit} /> : undefined}
      remedy={
        correction && (
          <Button
            compact
            variant="tinted"
            className="self-start"
            label={correction.label}
            onPress={() => input.onChangeText?.(correction.text)}
          />
        )
      }
    >
      <View
        className="flex-row items-center rounded-xl border bg-surface"
        style={{ borderColor, boxShadow: `0 0 0 ${focused ? 1.5 : 0}px ${borderColor}` }}
      >
        {icon && (
          <View className="-me-1 ps-3">
            <Icon name={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? notesId : undefined}
          style={prominent && { textAlign: 'center' }}
          placeholderTextColor={colors.placeholder}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 rounded-xl p-3 text-ink web:scroll-mb-32 web:scroll-mt-10 web:outline-none ${prominent ? 'text-[1.625rem] font-bold tracking-[8px]' : 'text-[1rem]'} ${input.multiline ? 'max-h-96 min-h-36 leading-6 web:[field-sizing:content]' : 'min-h-12'}`}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
          // Without one, a browser puts the cursor of an empty field on the left in every language.
          placeholder={input.placeholder ?? ''}
        />
        {trailing ? <View className="flex-row items-center self-end p-0.5">{trailing}</View> : null}
      </View>
    </Field>
  );
}
