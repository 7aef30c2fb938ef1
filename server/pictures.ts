import pLimit from 'p-limit';
import sharp from 'sharp';
import { Refusal } from './errors';

// SVG is for our own drawings. An upload never gets that far, see `reencodeLogo`.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Svg'].map((format) => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);
sharp.concurrency(1);

export { sharp };

const MAX_WAITING = 30;

const queues = { small: pLimit(1), large: pLimit(1) };

/**
 * A picture takes one of the four threads that also read files and compress replies, and a large one up to 300 MB.
 * The small ones, which are all that the app sends, do not wait for the large ones.
 */
export function queuePicture(size: keyof typeof queues, draw: () => Promise<Buffer>): Promise<Buffer> {
  if (queues[size].pendingCount >= MAX_WAITING) throw new Refusal('unavailable');
  return queues[size](draw);
}
