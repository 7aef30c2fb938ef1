import jsQR from 'jsqr';
import sharp from 'sharp';

/** What a camera would read from the poster on this page. */
export async function scanPoster(page) {
  const photo = sharp(await page.screenshot({ fullPage: true }));
  const { data, info } = await photo.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
