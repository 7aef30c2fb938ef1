import { Platform } from 'react-native';
import { create } from 'zustand';

interface Installation {
  /** Opens the browser's own dialog, where it has one. */
  prompt?: () => void;
  /** iOS has none: the user goes through the share menu. */
  byHand?: boolean;
}

declare global {
  interface WindowEventMap {
    beforeinstallprompt: Event & { prompt: () => Promise<unknown> };
  }
}

/** Empty on a phone's own app, in an installed web app, and in a browser that cannot install. */
export const useInstallation = create<Installation>(() => ({}));

function isIos(): boolean {
  // An iPad calls itself a Mac.
  return (
    /iPhone|iPad/.test(navigator.userAgent) ||
    (/Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 1)
  );
}

export function watchInstallation(): void {
  if (Platform.OS !== 'web' || matchMedia('(display-mode: standalone)').matches) return;
  const forget = (): void => useInstallation.setState({}, true);
  useInstallation.setState({ byHand: isIos() });
  window.addEventListener('appinstalled', forget);
  window.addEventListener('beforeinstallprompt', (event) => {
    // Or the browser would ask at once, on top of the first screen.
    event.preventDefault();
    useInstallation.setState({
      prompt: () => {
        // An event opens the dialog only once.
        forget();
        void event.prompt();
      },
    });
  });
}
