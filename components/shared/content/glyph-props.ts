import type glyphs from '@/assets/icons.json';

export interface GlyphProps {
  name: keyof typeof glyphs;
  size: number;
  color: string;
  mirrored: boolean;
}
