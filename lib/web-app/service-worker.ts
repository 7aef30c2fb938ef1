import { Platform } from 'react-native';

// A phone's app is on the device already, and a page without HTTPS gets no worker.
const supported = (): boolean => Platform.OS === 'web' && 'serviceWorker' in navigator;

/** Installs the worker, or has it look for a new release. The app runs without it, and the next call tries again. */
export async function installServiceWorker({ signedIn }: { signedIn: boolean }): Promise<void> {
  if (!supported()) return;
  await navigator.serviceWorker
    .register(signedIn ? '/service-worker.js?signed-in' : '/service-worker.js')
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
