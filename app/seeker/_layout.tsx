import { type ReactElement, useEffect } from 'react';
import { RoleStack } from '@/components/navigation/RoleStack';
import { MatchCelebration } from '@/components/seeker/applications/MatchCelebration';
import { useSession } from '@/stores/session';

/** A browser fetches each screen's code when it is first opened, which may be in a tunnel. */
function preloadOfflineScreens(): void {
  void Promise.allSettled([
    import('./job/[id]'),
    import('./(tabs)/discover'),
    import('./(tabs)/applications'),
    import('./(tabs)/chats'),
    import('./(tabs)/settings'),
    import('./profile'),
  ]);
}

export default function SeekerLayout(): ReactElement {
  const session = useSession((state) => state.session);
  useEffect(preloadOfflineScreens, []);
  return (
    <>
      <RoleStack role="seeker" pages={['job/[id]', 'profile']} />
      {session?.role === 'seeker' && <MatchCelebration key={session.id} />}
    </>
  );
}
