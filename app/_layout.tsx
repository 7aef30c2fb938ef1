import './global.css';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { BackgroundLoads } from '@/components/navigation/BackgroundLoads';
import { preloadFirstScreen } from '@/components/navigation/preload-first-screen';
import { stackOptions } from '@/components/navigation/stack-options';
import { SyncBanner } from '@/components/navigation/SyncBanner';
import { KeyboardProvider } from '@/components/shared/layout/keyboard';
import { ScreenBannerContext } from '@/components/shared/layout/Screen';
import { ToastHost } from '@/components/shared/overlays/ToastHost';
import { NotificationsProvider } from '@/contexts/NotificationsProvider';
import { SessionProvider } from '@/contexts/SessionProvider';
import { startCrashReports } from '@/lib/core/crash-reports';
import { watchInstallation } from '@/lib/web-app/installation';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

startCrashReports();
preloadFirstScreen();
watchInstallation();

export default function RootLayout(): ReactElement {
  return (
    <KeyboardProvider>
      <StatusBar style="dark" />
      <SessionProvider>
        <NotificationsProvider>
          <ScreenBannerContext value={<SyncBanner />}>
            <Stack screenOptions={stackOptions} />
          </ScreenBannerContext>
        </NotificationsProvider>
        <BackgroundLoads />
      </SessionProvider>
      <ToastHost />
    </KeyboardProvider>
  );
}
