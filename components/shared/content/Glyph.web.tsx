import type { ReactElement } from 'react';
import glyphs from '@/assets/icons.json';
import type { GlyphProps } from './glyph-props';

const RETRY_MS = 3000;

function loadFont(): void {
  const font = new FontFace('icons', `url(${require('@/assets/icons.ttf')})`, { display: 'block' });
  document.fonts.add(font);
  font.load().catch(() => {
    document.fonts.delete(font);
    setTimeout(loadFont, RETRY_MS);
  });
}
loadFont();

/** A browser draws text once its font is there, so no icon has to render again. */
export function Glyph({ name, size, color, mirrored }: GlyphProps): ReactElement {
  return (
    <span
      aria-hidden
      className={`inline-block size-[1em] shrink-0 select-none text-center ${mirrored ? '-scale-x-100' : ''}`}
      style={{ font: `${size}px/1 icons`, color }}
    >
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
