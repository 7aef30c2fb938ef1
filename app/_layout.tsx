import './global.css';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { stackOptions } from '@/components/navigation/stack-options';
import { SyncBanner } from '@/components/navigation/SyncBanner';
import { KeyboardProvider } from '@/components/shared/layout/keyboard';
import { ScreenBannerContext } from '@/components/shared/layout/Screen';
import { ToastHost } from '@/components/shared/overlays/ToastHost';
import { SessionProvider } from '@/contexts/SessionProvider';
import { useSession } from '@/stores/session';

export default function RootLayout(): ReactElement {
  const signedIn = useSession(({ session }) => session !== null);
  return (
    <KeyboardProvider>
      <StatusBar style="dark" />
      <SessionProvider>
        <ScreenBannerContext value={signedIn && <SyncBanner />}>
          <Stack screenOptions={stackOptions} />
        </ScreenBannerContext>
      </SessionProvider>
      <ToastHost />
    </KeyboardProvider>
  );
}
