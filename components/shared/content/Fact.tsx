import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/components/shared/theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FactProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  numberOfLines?: number;
}

export function Fact({ icon, text, color = 'muted', numberOfLines }: FactProps): ReactElement {
  return (
    <View className="max-w-full flex-row gap-2">
      <View className="h-5 justify-center">
        <Icon name={icon} size={16} color={color} />
      </View>
      <Text variant="small" color={color} numberOfLines={numberOfLines}>
        {text}
      </Text>
    </View>
  );
}
