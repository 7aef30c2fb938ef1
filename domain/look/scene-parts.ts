type Paint = 'soft' | 'mid' | 'deep' | 'paper' | 'accent';

/** A path is filled, or drawn as a line if it has a width. */
export type Layer = [paint: Paint, path: string, lineWidth?: number];

export const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0`;

export function box(x: number, y: number, width: number, height: number, r = 2): string {
  const corner = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return `M${x + r} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}`;
}

export const sparkle = (x: number, y: number, r: number): string =>
  `M${x} ${y - r}q0 ${r} ${r} ${r}q${-r} 0 ${-r} ${r}q0 ${-r} ${-r} ${-r}q${r} 0 ${r} ${-r}`;

export const HILLS: Layer = ['soft', disc(134, 72, 68) + disc(52, 96, 48) + disc(216, 98, 42)];
