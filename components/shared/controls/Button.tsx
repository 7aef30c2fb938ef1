import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { colors } from '@/components/shared/theme/colors';
import { type ColorName, type Tone, TONES } from '@/components/shared/theme/tones';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'primary' | 'secondary' | 'tinted' | 'danger' | 'link';

const LOOKS: Record<Exclude<Variant, 'tinted'>, { ground: string; ink: ColorName }> = {
  primary: { ground: 'bg-action', ink: 'inverse' },
  secondary: { ground: 'border border-faint bg-surface', ink: 'ink' },
  danger: { ground: 'bg-danger', ink: 'inverse' },
  link: { ground: 'web:hover:bg-shadow', ink: 'action-ink' },
};

export interface ButtonProps extends Pick<
  TouchableProps,
  'onPress' | 'href' | 'disabled' | 'className' | 'testID' | 'aria-label' | 'aria-expanded'
> {
  label: string;
  variant?: Variant;
  /** The colour of the `tinted` variant. */
  tone?: Tone;
  icon?: IconName;
  compact?: boolean;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  tone = 'action',
  icon,
  compact,
  busy,
  onPress,
  className = '',
  ...props
}: ButtonProps): ReactElement {
  const { ground, ink } = variant === 'tinted' ? TONES[tone] : LOOKS[variant];
  const size = compact ? 'gap-1.5 px-3' : 'min-h-12 gap-2 px-4';

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      className={`max-w-full flex-row items-center justify-center rounded-xl py-2 ${size} ${ground} ${className}`}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'body'} weight="semibold" color={ink} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
