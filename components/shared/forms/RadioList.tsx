import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Checkbox } from '@/components/shared/controls/Checkbox';
import type { Choices } from './ChoiceChips';
import { Field } from './Field';

interface RadioListProps<Value> extends Choices<Value> {
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

/** One choice among options whose wording is too long for chips. */
export function RadioList<Value extends string | number>({
  options,
  labelOf,
  value,
  onChange,
  ...field
}: RadioListProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Checkbox
            key={option}
            role="radio"
            label={labelOf(option)}
            checked={option === value}
            onChange={() => onChange(option)}
          />
        ))}
      </View>
    </Field>
  );
}
