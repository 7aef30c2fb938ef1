import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shared/layout/Screen';
import { ROLES } from '@/domain/vocabulary';
import type { SentCode } from '@/lib/features/session/sign-in';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const params = useLocalSearchParams();
  const role = ROLES.find((name) => name === params.role);
  const [step, setStep] = useState<SentCode | { email: string }>({ email: '' });
  const sent = 'resendAt' in step;

  return (
    <Screen
      title={t(role ? 'signUp' : 'signIn')}
      back={sent ? () => setStep({ email: step.email }) : '/welcome'}
    >
      {sent ? (
        <CodeStep sent={step} role={role} onResent={setStep} />
      ) : (
        <EmailStep email={step.email} onSent={setStep} />
      )}
    </Screen>
  );
}
