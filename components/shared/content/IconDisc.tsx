import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Tone, TONES } from '@/components/shared/theme/tones';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'action', size = 56 }: IconDiscProps): ReactElement {
  return (
    <View
      className={`items-center justify-center rounded-full ${TONES[tone].ground}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color={TONES[tone].ink} />
    </View>
  );
}
