import sharp from 'sharp';
import { MARK } from '@/domain/look/shapes';
import { colors } from '@/components/shared/theme/colors';

interface Artwork {
  pixels: number;
  /** Android masks an adaptive icon down to its middle, so the figure shrinks there. */
  scale: number;
  groundRadius?: number;
  monochrome?: boolean;
}

const ARTWORK: Record<string, Artwork> = {
  'assets/icon': { pixels: 1024, scale: 0.92, groundRadius: 0 },
  'assets/adaptive-icon': { pixels: 1024, scale: 0.6 },
  'assets/adaptive-icon-monochrome': { pixels: 1024, scale: 0.6, monochrome: true },
  'assets/splash': { pixels: 1024, scale: 1, groundRadius: MARK.cornerRadius },
  'assets/favicon': { pixels: 96, scale: 1.1, groundRadius: MARK.cornerRadius },
  'assets/notification-icon': { pixels: 96, scale: 1.3, monochrome: true },
  'public/splash': { pixels: 216, scale: 1, groundRadius: MARK.cornerRadius },
  'public/icons/192': { pixels: 192, scale: 1, groundRadius: MARK.cornerRadius },
  'public/icons/512': { pixels: 512, scale: 1, groundRadius: MARK.cornerRadius },
  'public/icons/maskable': { pixels: 512, scale: 0.72, groundRadius: 0 },
  'public/icons/apple-touch': { pixels: 180, scale: 0.92, groundRadius: 0 },
};

function draw({ pixels, scale, groundRadius, monochrome }: Artwork): string {
  const { size, head, body, strokeWidth } = MARK;
  const margin = (size * (1 - scale)) / 2;
  const ground = `<rect width="${size}" height="${size}" rx="${groundRadius}" fill="${colors.action}"/>`;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${size} ${size}">
    ${groundRadius === undefined ? '' : ground}
    <g transform="translate(${margin} ${margin}) scale(${scale})">
      <circle cx="${head.cx}" cy="${head.cy}" r="${head.r}" fill="${monochrome ? colors.inverse : colors.highlight}"/>
      <path d="${body}" fill="none" stroke="${colors.inverse}" stroke-width="${strokeWidth}" stroke-linecap="round"/>
    </g>
  </svg>`;
}

async function main(): Promise<void> {
  for (const [name, artwork] of Object.entries(ARTWORK)) {
    const image = sharp(Buffer.from(draw(artwork)));
    // The App Store refuses an icon with an alpha channel.
    if (artwork.groundRadius === 0) image.removeAlpha();
    await image.png({ compressionLevel: 9, palette: name.startsWith('public/') }).toFile(`${name}.png`);
  }
}

void main();
