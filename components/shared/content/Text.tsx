import type { ReactElement } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useIsRightToLeft } from '@/components/shared/layout/Direction';
import { colors } from '@/components/shared/theme/colors';
import type { ColorName } from '@/components/shared/theme/tones';
import { isMixedLine, MixedLine } from './MixedLine';

const WEIGHTS = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
} as const;

const VARIANTS = {
  display: { size: 'text-2xl', weight: 'bold' },
  title: { size: 'text-xl', weight: 'bold' },
  cardTitle: { size: 'text-lg/6', weight: 'bold' },
  body: { size: 'text-base', weight: 'regular' },
  label: { size: 'text-sm', weight: 'semibold' },
  small: { size: 'text-sm', weight: 'regular' },
  caption: { size: 'text-xs', weight: 'regular' },
  micro: { size: 'text-[11px]/[14px]', weight: 'medium' },
} as const;

/** A label in another direction still lines up with those around it. On phones, "left" turns with the layout. */
function alignRightToLeft({ numberOfLines = 1 }: NativeTextProps): string {
  if (Platform.OS !== 'web') return 'text-left';
  // A browser would put the ellipsis of a right-aligned German line outside the box.
  return numberOfLines > 1 ? 'web:w-fit' : 'text-right';
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHTS;
  color?: ColorName;
  /** Makes it a heading of this level for screen readers. The look stays the variant's. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = 'ink',
  heading,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  const align =
    useIsRightToLeft() && !props.selectable && !className.includes('text-center')
      ? alignRightToLeft(props)
      : '';
  return (
    <NativeText
      role={heading && 'heading'}
      aria-level={heading}
      className={`min-w-0 max-w-full shrink ${VARIANTS[variant].size} ${WEIGHTS[weight]} ${align} ${className}`}
      style={[{ color: colors[color] }, style]}
      {...props}
      {...(isMixedLine(props) && {
        numberOfLines: undefined,
        children: <MixedLine>{props.children}</MixedLine>,
      })}
    />
  );
}
