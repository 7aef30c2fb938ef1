import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/components/shared/theme/colors';
import type { ColorName } from '@/components/shared/theme/tones';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'muted' }: IconProps): ReactElement {
  // The box holds the icon's place while its font loads.
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={colors[color]} style={{ lineHeight: size }} />
    </View>
  );
}
