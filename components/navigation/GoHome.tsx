import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '@/stores/session';

const HOME = { seeker: '/seeker/discover', employer: '/employer/jobs' };

export function GoHome(): ReactElement {
  const { session, wantedPath } = useSession();
  return <Redirect href={session ? (wantedPath ?? HOME[session.role]) : '/welcome'} />;
}
