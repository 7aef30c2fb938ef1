import type { ReactElement } from 'react';
import { RoleTabs } from '@/components/navigation/RoleTabs';

export default function EmployerTabs(): ReactElement {
  return (
    <RoleTabs
      home={{ name: 'jobs', icon: 'briefcase' }}
      applications={{ name: 'applicants', icon: 'people' }}
    />
  );
}
