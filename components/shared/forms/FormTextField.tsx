import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';
import { type FormBinding, useFormField } from './use-form-field';

type InputProps = Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'correction' | 'ref'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & InputProps): ReactElement {
  const { ref, value, onChange, onBlur, error, correction } = useFormField({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      correction={correction}
      {...props}
    />
  );
}
