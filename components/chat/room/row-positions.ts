// A thread is upside down: heights come newest first, and an offset counts from the end. Unmeasured rows have no height.

type Heights = (number | undefined)[];

export const END_PADDING = 12;
const MAY_BE_CUT = 8;

/** Undefined until the row and all newer ones are measured. */
export function offsetShowingTopOf(index: number, heights: Heights, listHeight: number): number | undefined {
  let top = END_PADDING;
  for (const height of heights.slice(0, index + 1)) {
    if (height === undefined) return undefined;
    top += height;
  }
  return Math.max(0, top - listHeight);
}

/** The index of the newest row that shows to its end or fills half of the list. Past the last row if that is unknown. */
export function newestInSight(heights: Heights, offset: number, listHeight: number): number {
  let top = END_PADDING;
  for (const [index, height] of heights.entries()) {
    if (height === undefined) break;
    top += height;
    if (top - offset >= Math.min(height - MAY_BE_CUT, listHeight / 2)) return index;
  }
  return heights.length;
}
