import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { type Confirmation, confirmationSchema } from '@/domain/schemas/auth';

export interface CodeForm {
  control: Control<Confirmation>;
  submit: () => void;
}

/** Its last digit submits a code, as the button does. */
export function useCodeForm(onCode: (code: string) => void): CodeForm {
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(confirmationSchema),
    defaultValues: { code: '' },
  });
  const submit = (): void => void handleSubmit(({ code }) => onCode(code))();

  const typed = useWatch({ control, name: 'code' });
  const submitTyped = useEffectEvent(submit);
  useEffect(() => {
    if (confirmationSchema.isValidSync({ code: typed })) submitTyped();
  }, [typed]);

  return { control, submit };
}
