import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { queryClient } from '@/lib/core/query-client';
import { watchSession } from '@/lib/features/session/session';
import { useSession } from '@/stores/session';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the language, the session and its cache are restored. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const restored = useSession((state) => state.restored);
  useEffect(watchSession, []);
  useEffect(() => {
    if (restored) SplashScreen.hide();
  }, [restored]);
  return <QueryClientProvider client={queryClient}>{restored && children}</QueryClientProvider>;
}
