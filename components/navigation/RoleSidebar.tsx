import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Sidebar } from '@/components/shared/layout/Sidebar';
import { TabItem } from '@/components/shared/layout/TabItem';
import { useSession } from '@/lib/core/session';
import { useRoleTabs } from './use-role-tabs';

/** Keeps the sidebar in place on a page that lies over the tabs. */
export function RoleSidebar({ selected }: { selected: string }): ReactElement {
  const { role } = useSession();
  return (
    <Sidebar>
      {useRoleTabs().map((tab) => (
        <TabItem
          key={tab.name}
          tab={tab}
          selected={tab.name === selected}
          onPress={() => router.dismissTo(`/${role}/${tab.name}`)}
        />
      ))}
    </Sidebar>
  );
}
