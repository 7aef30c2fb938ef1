import { Redirect, usePathname } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shared/layout/Screen';
import { QueryState } from '@/components/shared/states/QueryState';
import type { Account } from '@/domain/types/account';
import type { Role } from '@/domain/vocabulary';
import { useOptionalSession } from '@/lib/core/session';
import { useAccountQuery } from '@/lib/features/account/account';
import { useAuth } from '@/stores/auth';
import { forgetWantedPath, rememberWantedPath } from '@/stores/wanted-screen';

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

/** Remembers the screen for after the sign-in, unless its user has just signed out. */
function TurnAway({ lastUserId }: { lastUserId: string | undefined }): ReactElement {
  const [path] = useState(usePathname());
  useEffect(() => {
    const signedOut = lastUserId && useAuth.getState().lastSessionEnded === 'here';
    if (!signedOut) rememberWantedPath(path, lastUserId);
  }, [path, lastUserId]);
  return <Redirect href="/" />;
}

export function SignedInOnly({ role, children }: Props): ReactElement {
  const session = useOptionalSession();
  const [lastUserId, setLastUserId] = useState(session?.userId);
  if (session && session.userId !== lastUserId) setLastUserId(session.userId);
  useEffect(() => {
    if (session) forgetWantedPath();
  }, [session]);

  if (!session) return <TurnAway lastUserId={lastUserId} />;
  if (role && role !== session.role) return <Redirect href="/" />;
  return <WithAccount key={session.id}>{children}</WithAccount>;
}
