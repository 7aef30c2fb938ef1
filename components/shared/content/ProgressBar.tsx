import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/components/shared/theme/colors';
import type { ColorName } from '@/components/shared/theme/tones';

interface ProgressBarProps {
  label: string;
  value: number;
  max?: number;
  color?: ColorName;
}

export function ProgressBar({ label, value, max = 100, color = 'action' }: ProgressBarProps): ReactElement {
  const percent = Math.round((100 * value) / max);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-hairline"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
