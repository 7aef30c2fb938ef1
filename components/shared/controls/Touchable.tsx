import { type Href, Link } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
  /** Makes it a real link, which a browser can also open in a new tab. */
  href?: Href;
}

/** The base of every control: a role, a 44-point target, and hovered, pressed and disabled looks. */
export function Touchable({
  href,
  role = href ? 'link' : 'button',
  onPress,
  disabled,
  className = '',
  ...props
}: TouchableProps): ReactElement {
  // react-native-web presses only buttons with the space bar.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' &&
    role !== 'link' && {
      onKeyDown: (event: KeyboardEvent) => {
        if (event.key !== ' ') return;
        event.preventDefault();
        if (!event.repeat && !disabled) onPress?.();
      },
    };

  const control = (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      className={`min-h-11 min-w-11 web:select-none ${disabled ? 'opacity-50' : 'active:opacity-70 web:hover:brightness-95'} ${className}`}
      {...spaceBar}
      {...props}
    />
  );

  return href && !disabled ? (
    <Link href={href} asChild>
      {control}
    </Link>
  ) : (
    control
  );
}
