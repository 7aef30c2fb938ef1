import { installServiceWorker } from '@/lib/web-app/service-worker';
import type { NotificationTarget, Notifier } from './notification-types';

// Safari on an iPhone offers them only to a page on the home screen.
const supported = 'Notification' in window && 'serviceWorker' in navigator;

async function close(filter?: GetNotificationOptions): Promise<void> {
  const worker = supported && (await navigator.serviceWorker.getRegistration());
  if (!worker) return;
  for (const shown of await worker.getNotifications(filter)) shown.close();
}

export const notifier: Notifier = {
  permission: async () => {
    if (!supported) return 'unsupported';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },

  requestPermission: async () => {
    await Notification.requestPermission();
  },

  nameChannels: async () => {},

  // Through a service worker, as Chrome on Android throws on `new Notification()`.
  show: async ({ tag, title, body, target }) => {
    void installServiceWorker({ signedIn: true });
    const worker = await navigator.serviceWorker.ready;
    await worker.showNotification(title, { body, tag, data: target, icon: '/favicon.ico' });
  },

  dismiss: (tag) => close({ tag }),
  dismissAll: () => close(),

  onTap: (listener) => {
    if (!supported) return () => {};
    const handOn = ({ data }: MessageEvent<NotificationTarget>): void => listener(data);
    navigator.serviceWorker.addEventListener('message', handOn);
    return () => navigator.serviceWorker.removeEventListener('message', handOn);
  },
};
