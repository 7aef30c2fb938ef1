import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import type { Role } from '@/domain/vocabulary';
import { hasCode } from '@/lib/api/api-error';
import { useSignInWithCode } from '@/lib/features/session/sign-in';
import type { SentCode } from '@/stores/pending-sign-in';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { RoleCards } from './RoleCards';
import { Step } from './Step';
import { useCodeForm } from './use-code-form';
import { useSentText } from './use-sent-text';

interface CodeStepProps {
  sent: SentCode;
  role: Role | undefined;
  onResent: (sent: SentCode) => void;
}

export function CodeStep({ sent, role, onResent }: CodeStepProps): ReactElement {
  const { t } = useTranslation('signIn');
  const sentText = useSentText();
  const { mutate: signIn, isPending, error, variables } = useSignInWithCode();
  const form = useCodeForm((code) => signIn({ email: sent.email, code, role }));

  if (variables && hasCode(error, 'role_required')) {
    return (
      <Step icon="sparkles" title={t('roleQuestion')} text={t('roleIsFinal')}>
        <RoleCards onChoose={(chosen) => signIn({ ...variables, role: chosen })} />
      </Step>
    );
  }
  return (
    <Step icon="mail-unread" title={t(sent.delayed ? 'codeDelayed' : 'codeQuestion')} text={sentText(sent)}>
      <CodeField form={form} />
      <ErrorNotice error={error} />
      <Button label={t('signIn')} busy={isPending} onPress={form.submit} />
      <ResendButton key={sent.resendAt} sent={sent} onResent={onResent} />
    </Step>
  );
}
