import { accountRoutes } from './features/account/routes';
import { applicationRoutes } from './features/applications/routes';
import { authRoutes } from './features/auth/routes';
import { chatEvents, chatRoutes } from './features/chat/routes';
import { colleagueRoutes } from './features/colleagues/routes';
import { companyRoutes } from './features/companies/routes';
import { deviceRoutes } from './features/devices/routes';
import { discoverRoutes } from './features/discover/routes';
import { jobRoutes } from './features/jobs/routes';
import { teamworkRoutes } from './features/members/teamwork-routes';
import { notificationRoutes } from './features/notifications/routes';
import { pageRoutes } from './features/pages/routes';
import { passkeyRoutes } from './features/passkeys/routes';
import { placeRoutes } from './features/places/routes';
import { privacyRoutes } from './features/privacy/routes';
import { profileRoutes } from './features/profiles/routes';
import { safetyRoutes } from './features/safety/routes';
import { savedJobRoutes } from './features/saved-jobs/routes';
import { siteRoutes } from './features/site/routes';
import { skillRoutes } from './features/skills/routes';
import { swipeRoutes } from './features/swipes/routes';
import { uploadRoutes } from './features/uploads/routes';
import type { Route } from './http/route';
import type { SocketEvent } from './realtime/socket-event';

export const ROUTES: Route[] = [
  // Before the job routes, whose /jobs/:id would take /jobs/suggested.
  ...discoverRoutes,
  ...swipeRoutes,
  ...savedJobRoutes,
  ...chatRoutes,
  ...teamworkRoutes,
  ...applicationRoutes,
  ...jobRoutes,
  ...uploadRoutes,
  ...accountRoutes,
  ...profileRoutes,
  ...companyRoutes,
  ...notificationRoutes,
  ...authRoutes,
  ...colleagueRoutes,
  ...deviceRoutes,
  ...passkeyRoutes,
  ...privacyRoutes,
  ...safetyRoutes,
  ...placeRoutes,
  ...skillRoutes,
  ...siteRoutes,
  ...pageRoutes,
];

export const SOCKET_EVENTS: SocketEvent[] = chatEvents;
