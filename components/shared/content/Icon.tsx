import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import glyphs from '@/assets/icons.json';
import { useIsRightToLeft } from '@/components/shared/layout/Direction';
import { colors } from '@/components/shared/theme/colors';
import type { ColorName } from '@/components/shared/theme/tones';

/** For another of the Ionicons, write its name where it is needed and run `npm run icons:build`. */
export type IconName = keyof typeof glyphs;

const Ionicons = createIconSet(glyphs, 'icons', require('@/assets/icons.ttf'));

// Ahead of the first icon. If this fails, that icon asks again.
Ionicons.loadFont().catch(() => {});

// These point along the text, and turn with it.
const POINTING = /^(arrow|chevron)-(back|forward|undo)|^(send|log-out)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'muted' }: IconProps): ReactElement {
  const transform = useIsRightToLeft() && POINTING.test(name) ? [{ scaleX: -1 }] : [];
  // The box holds the icon's place while its font loads.
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: size, height: size, transform }}
    >
      <Ionicons name={name} size={size} color={colors[color]} style={{ lineHeight: size }} />
    </View>
  );
}
