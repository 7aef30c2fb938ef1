import type { FieldValues, Path, UseFormSetError } from 'react-hook-form';
import { ApiError } from './api-error';

/** Puts what the server found wrong beside the form's fields. */
export function showFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
): void {
  const fields = error instanceof ApiError ? error.fields : undefined;
  for (const [field, message] of Object.entries(fields ?? {})) setError(field as Path<Values>, { message });
}
