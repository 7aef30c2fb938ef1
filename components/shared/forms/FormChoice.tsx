import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChoiceChips, type Choices } from './ChoiceChips';
import { type FormBinding, useFormField } from './use-form-field';

type ChoiceProps<Value> = Omit<Choices<Value>, 'error'> & { multiple?: boolean };

export function FormChoice<Values extends FieldValues, Output, Value extends string | number>({
  control,
  name,
  multiple,
  ...choices
}: FormBinding<Values, Output> & ChoiceProps<Value>): ReactElement {
  const { value, onChange, error } = useFormField({ control, name });
  const props = { ...choices, onChange, error };
  return multiple ? (
    <ChoiceChips multiple value={value ?? []} {...props} />
  ) : (
    <ChoiceChips value={value} {...props} />
  );
}
