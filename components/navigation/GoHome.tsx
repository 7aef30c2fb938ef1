import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useSession } from '@/stores/session';

const HOME = { seeker: '/seeker/discover', employer: '/employer/jobs' };

export function GoHome(): ReactElement {
  const session = useSession((state) => state.session);
  // Read once, since arriving there clears it.
  const [wantedPath] = useState(useSession.getState().wantedPath);
  return <Redirect href={session ? (wantedPath ?? HOME[session.role]) : '/welcome'} />;
}
