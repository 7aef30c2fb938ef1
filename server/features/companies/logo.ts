import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { LOGO_LIMITS, LOGO_SIDE } from '@/domain/limits';
import type { Company } from '@/domain/types/account';
import { orForbidden } from '@/server/access/policy';
import type { Db } from '@/server/db/client';
import { companies, logos } from '@/server/db/schema/profiles';
import { only } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import type { Transaction } from '@/server/transaction';
import { companyFields, lockCompany } from './company';

// No decoder but those of the three formats ever sees an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);
sharp.concurrency(1);

const LARGE_FROM_PIXELS = 1_000_000;
const MAX_WAITING = 30;
const MAX_SECONDS = 20;

// Decoding takes one of the four threads that also read files and compress replies, and a large picture up to
// 300 MB. The small ones, which are all that the app sends, do not wait for the large ones.
const queues = { small: pLimit(1), large: pLimit(1) };

function refuseImage(): never {
  throw new Refusal('bad_image');
}

/** Encoding afresh drops the metadata, a photo's position among it. */
export async function reencodeLogo(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) refuseImage();
  const picture = sharp(upload, { limitInputPixels: LOGO_LIMITS.pixels, autoOrient: true });
  const { width, height } = await picture.metadata().catch(refuseImage);
  const queue = width * height < LARGE_FROM_PIXELS ? queues.small : queues.large;
  if (queue.pendingCount >= MAX_WAITING) throw new Refusal('unavailable', { retryAfterSeconds: MAX_SECONDS });
  return queue(() =>
    picture
      .resize(LOGO_SIDE, LOGO_SIDE, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: 85 })
      .timeout({ seconds: MAX_SECONDS })
      .toBuffer()
      .catch(refuseImage),
  );
}

export async function setLogo(tx: Transaction, ownerUserId: string, image: Buffer | null): Promise<Company> {
  const { db } = tx;
  const { id: companyId } = await lockCompany(tx, ownerUserId, 'no key update');
  const id = randomUUID();
  await db.delete(logos).where(eq(logos.companyId, companyId));
  if (image) await db.insert(logos).values({ id, companyId, image });
  tx.emit([ownerUserId], 'data:stale', { topic: 'account' });
  return only(
    await db
      .update(companies)
      .set({ logoUrl: image && `/logos/${id}` })
      .where(eq(companies.id, companyId))
      .returning(companyFields),
  );
}

export async function readLogo(db: Db, id: string): Promise<Buffer> {
  return orForbidden(await db.select().from(logos).where(eq(logos.id, id))).image;
}
