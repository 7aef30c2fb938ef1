import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shared/layout/Screen';
import { QueryState } from '@/components/shared/states/QueryState';
import type { Account } from '@/domain/types/account';
import type { Role } from '@/domain/vocabulary';
import { useOptionalSession } from '@/lib/core/session';
import { useAccountQuery } from '@/lib/features/account/account';
import { RememberScreen } from './RememberScreen';

interface Props {
  role?: Role;
  children: (account: Account) => ReactElement;
}

function WithAccount({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const account = useAccountQuery();
  if (account.data) return children(account.data);
  return (
    <Screen title={t('appName')}>
      <QueryState query={account}>{children}</QueryState>
    </Screen>
  );
}

export function SignedInOnly({ role, children }: Props): ReactElement {
  const session = useOptionalSession();
  const admitted = session && (!role || role === session.role);
  return (
    <>
      <RememberScreen />
      {admitted ? <WithAccount key={session.id}>{children}</WithAccount> : <Redirect href="/" />}
    </>
  );
}
