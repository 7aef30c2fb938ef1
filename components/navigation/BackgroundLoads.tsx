import { useIsFetching } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useOptionalSession } from '@/lib/core/session';
import { loadRecogniser } from '@/lib/features/skills/recogniser';
import { useLocale } from '@/lib/translations/i18n';
import { installServiceWorker } from '@/lib/web-app/service-worker';
import { useNewReleases } from '@/lib/web-app/use-new-releases';
import { chatChunk } from './chat-chunk';
import { screensChunk } from './screens-chunk';

const QUIET_MS = 1000;

async function loadTheRest(pathname: string, signedIn: boolean): Promise<void> {
  await screensChunk.preload();
  if (signedIn) await chatChunk.preload();
  // If it fails, the screen that needs it asks again.
  if (signedIn || pathname === '/sign-in') await loadRecogniser().catch(() => {});
  await installServiceWorker({ signedIn });
}

/** Fetches what the next screen, a tunnel or the next release will need, once the screen in view has all it needs. */
export function BackgroundLoads(): null {
  const signedIn = useOptionalSession() !== null;
  const pathname = usePathname();
  const screen = `${useLocale()} ${pathname}`;
  const busy = [useIsFetching() > 0, screensChunk.useIsLoading(), chatChunk.useIsLoading()].includes(true);
  const doneFor = useRef<string>(undefined);
  useNewReleases();

  useEffect(() => {
    if (busy || doneFor.current === screen) return;
    const timer = setTimeout(() => {
      doneFor.current = screen;
      void loadTheRest(pathname, signedIn);
    }, QUIET_MS);
    return () => clearTimeout(timer);
  }, [busy, pathname, screen, signedIn]);
  return null;
}
