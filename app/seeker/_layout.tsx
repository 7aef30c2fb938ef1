import type { ReactElement } from 'react';
import { RoleStack } from '@/components/navigation/RoleStack';
import { MatchCelebration } from '@/components/seeker/applications/MatchCelebration';
import { useOptionalSession } from '@/lib/core/session';

export default function SeekerLayout(): ReactElement {
  const session = useOptionalSession();
  return (
    <>
      <RoleStack role="seeker" pages={['job/[id]', 'list', 'saved', 'profile']} />
      {session?.role === 'seeker' && <MatchCelebration key={session.id} />}
    </>
  );
}
