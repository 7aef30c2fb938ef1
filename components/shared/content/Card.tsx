import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Touchable, type TouchableProps } from '@/components/shared/controls/Touchable';
import { shadows } from '@/components/shared/theme/shadows';

const LOOK = 'rounded-2xl border border-hairline bg-surface';

interface CardProps extends Omit<ViewProps, 'style'> {
  /** No padding, for rows that reach the card's edges. */
  flush?: boolean;
}

export function Card({ flush, className = '', ...props }: CardProps): ReactElement {
  return (
    <View
      className={`${LOOK} ${flush ? 'overflow-hidden' : 'p-4'} ${className}`}
      style={shadows.card}
      {...props}
    />
  );
}

interface PressableCardProps extends Pick<TouchableProps, 'onPress' | 'href' | 'className' | 'testID'> {
  label: string;
  children: ReactNode;
}

/** One control as a whole, so it holds no buttons of its own. */
export function PressableCard({ label, className = '', ...props }: PressableCardProps): ReactElement {
  return (
    <Touchable aria-label={label} className={`${LOOK} p-4 ${className}`} style={shadows.card} {...props} />
  );
}
