import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function ChipRow({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`flex-row flex-wrap items-center gap-2 ${className}`} {...props} />;
}
