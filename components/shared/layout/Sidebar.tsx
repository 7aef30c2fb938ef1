import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Wordmark } from '@/components/shared/brand/Wordmark';

/** Holds the tabs on a wide screen. */
export function Sidebar({ children }: { children: ReactNode }): ReactElement {
  const { top, left } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="w-60 border-e border-hairline bg-surface"
      style={{ paddingTop: top, paddingLeft: left }}
    >
      <View className="h-[60px] justify-center px-5">
        <Wordmark height={32} />
      </View>
      <View role="tablist" aria-orientation="vertical" className="gap-1 p-3">
        {children}
      </View>
    </View>
  );
}
