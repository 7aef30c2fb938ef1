export interface Size {
  width: number;
  height: number;
}

export interface Overflow {
  shown: number;
  /** Where the counter of the other chips goes. */
  left: number;
  top: number;
}

export const CHIP_GAP = 6;

// Measured sizes are rounded to pixels.
const ROUNDING = 0.5;

/** Wraps the chips as flexbox does. Undefined if the box holds them all. */
export function findOverflow(chips: Size[], counter: Size, box: Size): Overflow | undefined {
  let lastWithRoom: Overflow = { shown: 0, left: 0, top: 0 };
  let [left, top, bottom] = [0, 0, 0];
  for (const [index, { width, height }] of chips.entries()) {
    if (left > 0 && left + width > box.width) [left, top] = [0, bottom + CHIP_GAP];
    if (left === 0 && top + counter.height <= box.height + ROUNDING)
      lastWithRoom = { shown: index, left, top };
    bottom = Math.max(bottom, top + height);
    if (bottom > box.height + ROUNDING) return lastWithRoom;
    left += width + CHIP_GAP;
    if (left + counter.width <= box.width) lastWithRoom = { shown: index + 1, left, top };
  }
  return undefined;
}
