import './global.css';
// Starts loading the icons' font.
import '@/components/shared/content/Glyph';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { BackgroundLoads } from '@/components/navigation/BackgroundLoads';
import { preloadFirstScreen } from '@/components/navigation/preload-first-screen';
import { stackOptions } from '@/components/navigation/stack-options';
import { SyncBanner } from '@/components/navigation/SyncBanner';
import { AfterPaint } from '@/components/shared/layout/AfterPaint';
import { Direction } from '@/components/shared/layout/Direction';
import { KeyboardProvider } from '@/components/shared/layout/keyboard';
import { ScreenBannerContext } from '@/components/shared/layout/Screen';
import { ToastHost } from '@/components/shared/overlays/ToastHost';
import { NotificationsProvider } from '@/contexts/NotificationsProvider';
import { SessionProvider } from '@/contexts/SessionProvider';
import { LANGUAGES } from '@/domain/languages/locales';
import { startCrashReports } from '@/lib/core/crash-reports';
import { useLocale } from '@/lib/translations/i18n';
import { watchInstallation } from '@/lib/web-app/installation';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

startCrashReports();
preloadFirstScreen();
watchInstallation();

export default function RootLayout(): ReactElement {
  return (
    <KeyboardProvider>
      <StatusBar style="dark" />
      <Direction value={LANGUAGES[useLocale()].direction} className="flex-1">
        <SessionProvider>
          <NotificationsProvider>
            <ScreenBannerContext value={<SyncBanner />}>
              <Stack screenOptions={stackOptions} />
            </ScreenBannerContext>
          </NotificationsProvider>
          <AfterPaint>
            <BackgroundLoads />
            <ToastHost />
          </AfterPaint>
        </SessionProvider>
      </Direction>
    </KeyboardProvider>
  );
}
