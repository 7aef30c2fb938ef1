import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { type Confirmation, confirmationSchema } from '@/domain/schemas/auth';

export interface CodeForm {
  control: Control<Confirmation>;
  submit: () => void;
}

/** Its last digit submits a code, as the button does. */
export function useCodeForm(onCode: (code: string) => void): CodeForm {
  const { control, handleSubmit, subscribe } = useForm({
    resolver: yupResolver(confirmationSchema),
    defaultValues: { code: '' },
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, values }) => {
          if (type === 'change' && confirmationSchema.isValidSync(values))
            onCode(confirmationSchema.cast(values).code);
        },
      }),
    [subscribe, onCode],
  );
  return { control, submit: () => void handleSubmit(({ code }) => onCode(code))() };
}
