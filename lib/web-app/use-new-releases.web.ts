import { useIsMutating } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useOptionalSession } from '@/lib/core/session';
import { removeServiceWorker } from './service-worker';
import { hasTypedText, reloadWithTypedText, restoreTypedText } from './typed-text';

// The service worker answers the first from the device. It does not know the second.
const PAGE_OF_NEXT_LOAD = '/';
const PAGE_ON_SERVER = '/?from-server';

const scriptsOf = (page: Document): string =>
  [...page.querySelectorAll('body > script[src^="/_expo/"]')]
    .map((script) => script.getAttribute('src'))
    .join();

/** False for a failure, and for a proxy's or a Wi-Fi portal's page. */
async function isOtherRelease(address: string): Promise<boolean> {
  const html = await fetch(address, { cache: 'no-cache' })
    .then((response) => response.text())
    .catch(() => '');
  const scripts = scriptsOf(new DOMParser().parseFromString(html, 'text/html'));
  return scripts !== '' && scripts !== scriptsOf(document);
}

/**
 * Moves an open tab to a new release: at once if a script of its own is gone, and otherwise between two screens.
 * It never cuts off a save or a sign-in.
 */
export function useNewReleases(): void {
  const [due, setDue] = useState(false);
  const saving = useIsMutating() > 0;
  const signedIn = useOptionalSession() !== null;
  const pathname = usePathname();

  useEffect(restoreTypedText, []);

  useEffect(() => {
    const onError = async ({ target }: Event): Promise<void> => {
      if (!(target instanceof HTMLScriptElement && (await isOtherRelease(PAGE_ON_SERVER)))) return;
      await removeServiceWorker();
      setDue(true);
    };
    window.addEventListener('error', onError, true);
    return () => window.removeEventListener('error', onError, true);
  }, []);

  useEffect(() => {
    // Before the sign-in, a reload would forget the link that the user came by.
    if (!signedIn) return;
    void isOtherRelease(PAGE_OF_NEXT_LOAD).then((isOther) => isOther && !hasTypedText() && setDue(true));
  }, [pathname, signedIn]);

  useEffect(() => {
    if (!due || saving) return;
    setDue(false);
    reloadWithTypedText();
  }, [due, saving]);
}
