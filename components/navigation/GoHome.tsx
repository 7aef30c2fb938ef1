import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useOptionalSession } from '@/lib/core/session';
import { useAuth } from '@/stores/auth';

const HOME = { seeker: '/seeker/discover', employer: '/employer/jobs' };

export function GoHome(): ReactElement {
  const session = useOptionalSession();
  // Read once, since arriving there clears it.
  const [wantedPath] = useState(useAuth.getState().wantedPath);
  return <Redirect href={session ? (wantedPath ?? HOME[session.role]) : '/welcome'} />;
}
