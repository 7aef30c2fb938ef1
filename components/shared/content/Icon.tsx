import type { ReactElement } from 'react';
import { useIsRightToLeft } from '@/components/shared/layout/Direction';
import { colors } from '@/components/shared/theme/colors';
import type { ColorName } from '@/components/shared/theme/tones';
import { Glyph } from './Glyph';
import type { GlyphProps } from './glyph-props';

/** For another of the Ionicons, write its name where it is needed and run `npm run icons:build`. */
export type IconName = GlyphProps['name'];

// These point along the text, and turn with it.
const POINTING = /^(arrow|chevron)-(back|forward|undo)|^(send|log-out|list)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'muted' }: IconProps): ReactElement {
  const mirrored = useIsRightToLeft() && POINTING.test(name);
  return <Glyph name={name} size={size} color={colors[color]} mirrored={mirrored} />;
}
