import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { RoleSidebar } from '@/components/navigation/RoleSidebar';
import { Screen } from '@/components/shared/layout/Screen';
import { useIsWide } from '@/components/shared/layout/use-is-wide';

interface PushedScreenProps extends ComponentProps<typeof Screen> {
  over: 'jobs' | 'settings';
}

/** A page over one of the tabs. A laptop keeps its sidebar. */
export function PushedScreen({ over, ...screen }: PushedScreenProps): ReactElement {
  return (
    <View className="flex-1 flex-row">
      {useIsWide() && <RoleSidebar selected={over} />}
      <Screen back={`/employer/${over}`} {...screen} />
    </View>
  );
}
