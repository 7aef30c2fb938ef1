import {
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { type Correction, usePhoneRefusal } from '@/lib/translations/phone-refusal';
import { useProblemText } from '@/lib/translations/problem-text';

export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A form's field, with its problem in the user's language. */
export function useFormField<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
): ControllerRenderProps<Values> & { error: string | undefined; correction: Correction | undefined } {
  const { field, fieldState } = useController(binding);
  const problemText = useProblemText();
  const problem = fieldState.error && (fieldState.error.message ?? 'invalid');
  const phoneRefusal = usePhoneRefusal(problem === 'phone_number' ? String(field.value) : '');
  return {
    ...field,
    error: phoneRefusal?.message ?? problemText(problem),
    correction: phoneRefusal?.correction,
  };
}
