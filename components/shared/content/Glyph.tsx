import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import glyphs from '@/assets/icons.json';
import type { GlyphProps } from './glyph-props';

const Ionicons = createIconSet(glyphs, 'icons', require('@/assets/icons.ttf'));

// Ahead of the first icon. If this fails, that icon asks again.
Ionicons.loadFont().catch(() => {});

export function Glyph({ name, size, color, mirrored }: GlyphProps): ReactElement {
  // The box holds the icon's place while its font loads.
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: size, height: size, transform: mirrored ? [{ scaleX: -1 }] : [] }}
    >
      <Ionicons name={name} size={size} color={color} style={{ lineHeight: size }} />
    </View>
  );
}
