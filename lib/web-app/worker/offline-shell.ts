import '@/public/service-worker.js';
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// The service worker. It keeps the build's own files and nothing else: every other request passes it by.

declare const self: { location: Location; skipWaiting: () => Promise<void> };
// Filled in by scripts/web/service-worker.ts.
declare const APP_FILES: PrecacheEntry[];
declare const APP_PATHS: string;

// A visitor who only looks at Welcome does not pay for the chat and the recogniser.
const AFTER_SIGN_IN = /\/(?!entry-|__|screens-)[^/]+\.js$/;
const wishes = new URLSearchParams(self.location.search);

function isNeeded({ url }: PrecacheEntry): boolean {
  const [, pack, part] = /\/pack-(\w+)-(\w+)-/.exec(url) ?? [];
  if (pack && pack !== wishes.get('pack')) return false;
  return wishes.has('signed-in') || part === 'texts' || !AFTER_SIGN_IN.test(url);
}

precacheAndRoute(APP_FILES.filter(isNeeded));
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { allowlist: [new RegExp(APP_PATHS)] }),
);

// An open tab keeps running its own release until `useNewReleases` finds a safe moment.
void self.skipWaiting();
clientsClaim();
