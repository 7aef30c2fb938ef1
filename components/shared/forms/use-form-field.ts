import {
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useProblemText } from '@/lib/translations/problem-text';

export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A form's field, with its problem in the user's language. */
export function useFormField<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
): ControllerRenderProps<Values> & { error: string | undefined } {
  const { field, fieldState } = useController(binding);
  const problemText = useProblemText();
  return { ...field, error: fieldState.error && problemText(fieldState.error.message ?? 'invalid') };
}
