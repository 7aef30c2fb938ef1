import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { HOME_PATHS } from '@/domain/screen-paths';
import { useOptionalSession } from '@/lib/core/session';
import { usePendingSignIn } from '@/stores/pending-sign-in';
import { wantedPathOf } from '@/stores/wanted-screen';

export function GoHome(): ReactElement {
  const session = useOptionalSession();
  // Read once, since arriving there clears it.
  const [wantedPath] = useState(() => session && wantedPathOf(session.userId));
  const awaitsCode = usePendingSignIn(({ pending }) => pending !== null);
  if (!session) return <Redirect href={awaitsCode ? '/sign-in' : '/welcome'} />;
  return <Redirect href={wantedPath ?? HOME_PATHS[session.role]} />;
}
