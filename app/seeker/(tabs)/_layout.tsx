import type { ReactElement } from 'react';
import { RoleTabs } from '@/components/navigation/RoleTabs';
import { useOwnApplications } from '@/lib/features/applications/own-applications';

export default function SeekerTabs(): ReactElement {
  // Kept loaded, so that the list opens without a network.
  useOwnApplications();
  return <RoleTabs />;
}
