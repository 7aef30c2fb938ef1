// Hands a tap on a notification to an open tab of the app, or opens one.
// Development serves this file as it is. A build adds lib/web-app/worker/offline-shell.ts to it.

async function open(target) {
  const [tab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!tab) return self.clients.openWindow(target.path);
  tab.postMessage(target);
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data));
});
