import { type ReactElement, useEffect } from 'react';
import { RoleStack } from '@/components/navigation/RoleStack';

/** Applicants can be read and a job written without a connection, once a browser has the code for it. */
function preloadOfflineScreens(): void {
  void Promise.allSettled([
    import('./(tabs)/jobs'),
    import('./(tabs)/applicants'),
    import('./job/[id]/applicants'),
    import('./job/[id]/edit'),
    import('./job/new'),
  ]);
}

export default function EmployerLayout(): ReactElement {
  useEffect(preloadOfflineScreens, []);
  return <RoleStack role="employer" pages={['company', 'job/new', 'job/[id]/edit', 'job/[id]/applicants']} />;
}
