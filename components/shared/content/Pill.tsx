import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Tone, TONES } from '@/components/shared/theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  const { ground, ink } = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-2xl px-2.5 py-1 ${ground}`}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="caption" weight="semibold" color={ink}>
        {label}
      </Text>
    </View>
  );
}
