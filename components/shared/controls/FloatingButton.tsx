import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '@/components/shared/layout/use-bottom-inset';
import { shadows } from '@/components/shared/theme/shadows';
import { IconButton, type IconButtonProps } from './IconButton';

export function FloatingButton(props: Omit<IconButtonProps, 'tone' | 'size'>): ReactElement {
  return (
    <View
      className="absolute bottom-5 end-5 rounded-full"
      style={[shadows.floating, { marginBottom: useBottomInset() }]}
    >
      <IconButton tone="primary" size={56} {...props} />
    </View>
  );
}
