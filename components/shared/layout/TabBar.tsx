import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shadows } from '@/components/shared/theme/shadows';
import { Sidebar } from './Sidebar';
import { type Tab, TabItem } from './TabItem';
import { useIsWide } from './use-is-wide';

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: readonly Tab[] }): ReactElement {
  const wide = useIsWide();

  const items = state.routes.map((route, index) => {
    const tab = tabs.find(({ name }) => name === route.name);
    const selected = index === state.index;
    const open = (): void => {
      const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!selected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    };
    return tab && <TabItem key={route.key} tab={tab} selected={selected} onPress={open} />;
  });

  if (wide) return <Sidebar>{items}</Sidebar>;

  return (
    <View role="navigation" className="bg-page">
      <View
        role="tablist"
        className="flex-row rounded-t-[20px] bg-surface"
        style={[
          shadows.bar,
          { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {items}
      </View>
    </View>
  );
}
