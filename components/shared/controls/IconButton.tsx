import { memo, type ReactElement } from 'react';
import { Icon, type IconName } from '@/components/shared/content/Icon';
import { TONES } from '@/components/shared/theme/tones';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  ...TONES,
  plain: { ground: 'web:hover:bg-shadow', ink: 'ink' },
  primary: { ground: 'bg-action', ink: 'inverse' },
} as const;

export interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'href' | 'disabled' | 'testID'> {
  icon: IconName;
  label: string;
  tone?: keyof typeof LOOKS;
  size?: 44 | 56 | 64;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  tone = 'plain',
  size = 44,
  ...props
}: IconButtonProps): ReactElement {
  const { ground, ink } = LOOKS[tone];
  return (
    <Touchable
      aria-label={label}
      className={`items-center justify-center rounded-full ${ground}`}
      style={{ width: size, height: size }}
      {...props}
    >
      <Icon name={icon} size={size / 2} color={ink} />
    </Touchable>
  );
});
