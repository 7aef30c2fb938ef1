import { Redirect } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shared/layout/Screen';
import { QueryState } from '@/components/shared/states/QueryState';
import type { Account } from '@/domain/types/account';
import type { Role } from '@/domain/vocabulary';
import { useOptionalSession } from '@/lib/core/session';
import { useAccountQuery } from '@/lib/features/account/account';
import { useAuth } from '@/stores/auth';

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
  useEffect(() => {
    if (session) useAuth.setState({ wantedPath: null });
  }, [session]);

  if (!session || (role && role !== session.role)) return <Redirect href="/" />;
  return <WithAccount key={session.id}>{children}</WithAccount>;
}
