export interface Size {
  width: number;
  height: number;
}

export interface Overflow {
  shown: number;
  /** Where the counter of the other chips goes. */
  start: number;
  top: number;
}

export const CHIP_GAP = 6;

// Measured sizes are rounded to pixels.
const ROUNDING = 0.5;

/** Wraps the chips as flexbox does. Undefined if the box holds them all. */
export function findOverflow(chips: Size[], counter: Size, box: Size): Overflow | undefined {
  let lastWithRoom: Overflow = { shown: 0, start: 0, top: 0 };
  let [start, top, bottom] = [0, 0, 0];
  for (const [index, { width, height }] of chips.entries()) {
    if (start > 0 && start + width > box.width) [start, top] = [0, bottom + CHIP_GAP];
    if (start === 0 && top + counter.height <= box.height + ROUNDING)
      lastWithRoom = { shown: index, start, top };
    bottom = Math.max(bottom, top + height);
    if (bottom > box.height + ROUNDING) return lastWithRoom;
    start += width + CHIP_GAP;
    if (start + counter.width <= box.width) lastWithRoom = { shown: index + 1, start, top };
  }
  return undefined;
}
