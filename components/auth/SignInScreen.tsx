import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WantedJobCard } from '@/components/seeker/apply/WantedJobCard';
import { Screen } from '@/components/shared/layout/Screen';
import { ROLES } from '@/domain/vocabulary';
import { forgetPendingSignIn, type SentCode, usePendingSignIn } from '@/stores/pending-sign-in';
import { ChosenRole } from './ChosenRole';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const params = useLocalSearchParams();
  const pending = usePendingSignIn((state) => state.pending);
  const role = ROLES.find((name) => name === params.role) ?? pending?.role;
  const [email, setEmail] = useState('');

  const awaitCode = (sent: SentCode): void => void usePendingSignIn.setState({ pending: { ...sent, role } });
  const changeAddress = (sent: SentCode): void => {
    setEmail(sent.email);
    router.setParams({ role });
    forgetPendingSignIn();
  };

  return (
    <Screen
      title={t(role ? `account.${role}` : 'signIn')}
      back={pending ? () => changeAddress(pending) : '/welcome'}
    >
      {pending ? (
        <CodeStep sent={pending} role={role} onResent={awaitCode} />
      ) : (
        <EmailStep email={email} onSent={awaitCode}>
          {role === 'seeker' && <WantedJobCard />}
          {role && <ChosenRole role={role} onChange={(other) => router.setParams({ role: other })} />}
        </EmailStep>
      )}
    </Screen>
  );
}
