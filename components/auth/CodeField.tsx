import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/shared/forms/FormTextField';
import type { CodeForm } from './use-code-form';

export function CodeField({ form }: { form: CodeForm }): ReactElement {
  const { t } = useTranslation('signIn');
  return (
    <FormTextField
      control={form.control}
      name="code"
      label={t('code')}
      hint={t('codeHint')}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      onSubmitEditing={form.submit}
      prominent
    />
  );
}
