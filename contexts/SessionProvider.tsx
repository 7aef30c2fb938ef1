import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createQueryClient } from '@/lib/core/query-client';
import { SessionContext } from '@/lib/core/session';
import { createSessionManager, SessionManagerContext } from '@/lib/features/session/session-manager';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the language, the session and its cache are restored. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const [manager] = useState(createSessionManager);
  const [signedOutClient] = useState(createQueryClient);
  const { restored, session } = useStore(manager.state);
  // React runs the effects of a store's change before it paints. With state, the first screen shows ahead of them.
  const [ready, setReady] = useState(false);
  useEffect(() => setReady(restored), [restored]);
  useEffect(() => manager.start(), [manager]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return (
    <SessionManagerContext value={manager}>
      <SessionContext value={session}>
        <QueryClientProvider client={session?.queryClient ?? signedOutClient}>
          {ready && children}
        </QueryClientProvider>
      </SessionContext>
    </SessionManagerContext>
  );
}
