import { Platform } from 'react-native';
import { PACKS } from '@/domain/languages/packs';
import { i18n } from '@/lib/translations/i18n';

// A phone's app is on the device already, and a page without HTTPS gets no worker.
const supported = (): boolean => Platform.OS === 'web' && 'serviceWorker' in navigator;

/** Installs the worker, or has it look for a new release. The app runs without it, and the next call tries again. */
export async function installServiceWorker({ signedIn }: { signedIn: boolean }): Promise<void> {
  if (!supported()) return;
  const wishes = [signedIn && 'signed-in', i18n.language in PACKS && `pack=${i18n.language}`].filter(Boolean);
  await navigator.serviceWorker
    .register(`/service-worker.js${wishes.length > 0 ? `?${wishes.join('&')}` : ''}`)
    .then((registration) => registration.update())
    .catch(() => {});
}

/** The next load then comes from the server. */
export async function removeServiceWorker(): Promise<void> {
  if (!supported()) return;
  await navigator.serviceWorker
    .getRegistration()
    .then((registration) => registration?.unregister())
    .catch(() => {});
}
