import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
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

/** Encoding afresh drops the metadata, a photo's position among it. */
export async function reencodeLogo(upload: Buffer): Promise<Buffer> {
  try {
    return await sharp(upload, { limitInputPixels: LOGO_LIMITS.pixels, autoOrient: true })
      .resize(LOGO_SIDE, LOGO_SIDE, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: 85 })
      .toBuffer();
  } catch {
    throw new Refusal('bad_image');
  }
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
