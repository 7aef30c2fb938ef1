import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { FormTextField } from '@/components/shared/forms/FormTextField';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { SIGN_IN_CODE } from '@/domain/limits';
import { codeAnswerSchema } from '@/domain/schemas/auth';
import type { Role } from '@/domain/vocabulary';
import { hasCode } from '@/lib/api/api-error';
import { type SentCode, useSignInWithCode } from '@/lib/features/session/sign-in';
import { ResendButton } from './ResendButton';
import { RoleCards } from './RoleCards';
import { Step } from './Step';

interface CodeStepProps {
  sent: SentCode;
  role: Role | undefined;
  onResent: (sent: SentCode) => void;
}

export function CodeStep({ sent, role, onResent }: CodeStepProps): ReactElement {
  const { t } = useTranslation('signIn');
  const { email } = sent;
  const { mutate: signIn, isPending, error, variables } = useSignInWithCode();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(codeAnswerSchema),
    defaultValues: { email, role, code: '' },
  });
  const submit = handleSubmit((answer) => isPending || signIn(answer));

  const code = useWatch({ control, name: 'code' });
  useEffect(() => {
    const answer = { email, role, code };
    if (codeAnswerSchema.isValidSync(answer)) signIn(answer);
  }, [code, email, role, signIn]);

  if (variables && hasCode(error, 'role_required')) {
    return (
      <Step icon="sparkles" title={t('roleQuestion')} text={t('roleIsFinal')}>
        <RoleCards onChoose={(chosen) => signIn({ ...variables, role: chosen })} />
      </Step>
    );
  }
  return (
    <Step
      icon="mail-unread"
      title={t('codeQuestion')}
      text={t('codeSentTo', { email, minutes: SIGN_IN_CODE.validMinutes })}
    >
      <FormTextField
        control={control}
        name="code"
        label={t('code')}
        hint={t('codeHint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void submit()}
        prominent
      />
      <ErrorNotice error={error} />
      <Button label={t('signIn')} busy={isPending} onPress={submit} />
      <ResendButton key={sent.resendAt} sent={sent} onResent={onResent} />
    </Step>
  );
}
