import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { TabBar } from './TabBar';
import type { Tab } from './TabItem';
import { useIsWide } from './use-is-wide';

/** A tab navigator with a bottom bar on phones and a sidebar on wide screens. */
export function TabLayout({ tabs }: { tabs: readonly Tab[] }): ReactElement {
  const wide = useIsWide();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
    >
      {tabs.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
