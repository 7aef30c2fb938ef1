import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { TONES } from '@/components/shared/theme/tones';
import { Announced } from './Announced';

const KINDS = {
  info: { tone: 'action', icon: 'information-circle' },
  success: { tone: 'success', icon: 'checkmark-circle' },
  warning: { tone: 'warning', icon: 'warning' },
  error: { tone: 'danger', icon: 'alert-circle' },
} as const;

interface NoticeProps {
  text: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Whether screen readers say it at once. Errors do by default. */
  announced?: boolean;
  children?: ReactNode;
}

export function Notice({
  text,
  kind = 'info',
  icon = KINDS[kind].icon,
  trailingIcon,
  announced = kind === 'error',
  children,
}: NoticeProps): ReactElement {
  const { ground, ink } = TONES[KINDS[kind].tone];
  const message = (
    <View className="flex-row gap-2">
      <View className="h-5 justify-center">
        <Icon name={icon} color={ink} />
      </View>
      <Text variant="small" weight="medium" color={ink}>
        {text}
      </Text>
      {trailingIcon && (
        <View className="ms-auto justify-center">
          <Icon name={trailingIcon} color={ink} />
        </View>
      )}
    </View>
  );

  return (
    <View className={`gap-3 rounded-xl p-3 ${ground}`}>
      {announced ? <Announced text={text}>{message}</Announced> : message}
      {children}
    </View>
  );
}
