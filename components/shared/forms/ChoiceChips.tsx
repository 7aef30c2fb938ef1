import type { ReactElement } from 'react';
import { SelectableChip } from '@/components/shared/controls/Chip';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { Field, type FieldText } from './Field';

export interface Choices<Value> extends FieldText {
  options: readonly Value[];
  labelOf: (option: Value) => string;
}

type Selection<Value> =
  | { multiple?: false; value: Value | null | undefined; onChange: (value: Value) => void }
  | { multiple: true; value: readonly Value[]; onChange: (values: Value[]) => void };

export function ChoiceChips<Value extends string | number>({
  options,
  labelOf,
  ...props
}: Choices<Value> & Selection<NoInfer<Value>>): ReactElement {
  const isSelected = (option: Value): boolean =>
    props.multiple ? props.value.includes(option) : props.value === option;

  const choose = (option: Value): void => {
    if (!props.multiple) props.onChange(option);
    else props.onChange(options.filter((each) => (each === option ? !isSelected(each) : isSelected(each))));
  };

  return (
    <Field {...props}>
      <ChipRow role={props.multiple ? 'group' : 'radiogroup'} aria-label={props.label}>
        {options.map((option) => (
          <SelectableChip
            key={option}
            role={props.multiple ? 'checkbox' : 'radio'}
            label={labelOf(option)}
            selected={isSelected(option)}
            onPress={() => choose(option)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
