import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useOptionalSession } from '@/lib/core/session';
import { wantedPathOf } from '@/stores/wanted-screen';

const HOME = { seeker: '/seeker/discover', employer: '/employer/jobs' };

export function GoHome(): ReactElement {
  const session = useOptionalSession();
  // Read once, since arriving there clears it.
  const [wantedPath] = useState(() => session && wantedPathOf(session.userId));
  return <Redirect href={session ? (wantedPath ?? HOME[session.role]) : '/welcome'} />;
}
