import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shared/layout/Screen';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { useOptionalSession } from '@/lib/core/session';
import { RoleSidebar } from './RoleSidebar';

interface PushedScreenProps extends ComponentProps<typeof Screen> {
  over: 'discover' | 'jobs' | 'settings';
}

/** A page over one of the tabs. A laptop keeps its sidebar, if somebody is signed in. */
export function PushedScreen({ over, ...screen }: PushedScreenProps): ReactElement {
  const role = useOptionalSession()?.role;
  return (
    <View className="flex-1 flex-row">
      {useIsWide() && role && <RoleSidebar selected={over} />}
      <Screen back={role ? `/${role}/${over}` : '/'} {...screen} />
    </View>
  );
}
