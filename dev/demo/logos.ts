import sharp from 'sharp';

export interface Logo {
  motif: string;
  /** As #rrggbb. */
  colour: string;
}

const { abs, atan2, cos, hypot, max, min, sin, sqrt } = Math;

/** Whether a point is part of the motif. Both axes run from -1 to 1, y downwards. */
const MOTIFS: Record<string, (x: number, y: number) => boolean> = {
  bars: (x, y) => abs(x) < 0.5 && (x + 0.5) % 0.38 < 0.24 && y < 0.5 && y > -0.2 - x * 0.7,
  bowl: (x, y) => (y > -0.05 && hypot(x, y + 0.05) < 0.58) || hypot(x, y + 0.35) < 0.18,
  boxes: (x, y) => min(max(abs(abs(x) - 0.27), abs(y - 0.24)), max(abs(x), abs(y + 0.3))) < 0.22,
  chevrons: (x, y) => abs(y) < 0.42 && abs(abs(x + abs(y) - 0.24) - 0.22) < 0.13,
  drop: (x, y) => hypot(x, y - 0.2) < 0.4 || (y < 0 && abs(x) < (y + 0.6) * 0.577),
  gear: (x, y) => hypot(x, y) > 0.2 && hypot(x, y) < (cos(8 * atan2(y, x)) > 0 ? 0.6 : 0.45),
  heart: (x, y) => hypot(abs(x) - 0.24, y + 0.16) < 0.34 || abs(x) + abs(y - 0.08) < 0.48,
  leaf: (x, y) =>
    max(hypot(x - 0.4, y - 0.4), hypot(x + 0.4, y + 0.4)) < 0.9 && (abs(x + y) > 0.04 || x > 0.15),
  moon: (x, y) => hypot(x, y) < 0.56 && hypot(x - 0.28, y + 0.2) > 0.44,
  ring: (x, y) => abs(hypot(x, y) - 0.52) < 0.07 || hypot(x, y) < 0.32,
  roof: (x, y) => y > abs(x) - 0.6 && y < 0.48 && abs(x) < 0.48 && (abs(x) > 0.13 || y < 0.1),
  shield: (x, y) => y > -0.5 && hypot(abs(x) + 0.3, max(y + 0.1, 0)) < 0.76 && hypot(x, y + 0.08) > 0.15,
  sparkle: (x, y) => sqrt(abs(x)) + sqrt(abs(y)) < 0.85,
  sun: (x, y) => hypot(x, y) < 0.28 || (abs(hypot(x, y) - 0.5) < 0.12 && cos(12 * atan2(y, x)) > 0.3),
  waves: (x, y) => abs(x) < 0.55 && [-0.32, 0, 0.32].some((row) => abs(y - row - sin(x * 8) * 0.07) < 0.08),
};

const SIDE = 384;
const WHITE = Buffer.from('ffffff', 'hex');

/** A PNG, drawn pixel by pixel because the server turns off sharp's SVG decoder for the whole process. */
export function drawLogo({ motif, colour }: Logo): Promise<Buffer> {
  const covers = MOTIFS[motif];
  if (!covers) throw new Error(`"${motif}" is not one of ${Object.keys(MOTIFS).join(', ')}.`);
  const pixels = Buffer.alloc(SIDE * SIDE * 3, colour.slice(1), 'hex');
  for (let row = 0; row < SIDE; row++) {
    for (let column = 0; column < SIDE; column++) {
      if (covers((2 * column) / SIDE - 1, (2 * row) / SIDE - 1)) pixels.set(WHITE, (row * SIDE + column) * 3);
    }
  }
  // Halving smooths the edges.
  return sharp(pixels, { raw: { width: SIDE, height: SIDE, channels: 3 } })
    .resize(SIDE / 2)
    .png()
    .toBuffer();
}
