import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { LOGO_LIMITS, LOGO_SIDE } from '@/domain/limits';
import type { Company } from '@/domain/types/account';
import { orForbidden } from '@/server/access/policy';
import type { Db } from '@/server/db/client';
import { companies, logos } from '@/server/db/schema/profiles';
import { only } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import { queuePicture, sharp } from '@/server/pictures';
import { tellTeam } from '@/server/features/members/team';
import type { Transaction } from '@/server/transaction';
import { companyFields, lockCompany, refuseMember } from './company';

// No decoder but those of JPEG, PNG and WebP ever sees an upload.
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const LARGE_FROM_PIXELS = 1_000_000;
const MAX_SECONDS = 20;

function refuseImage(): never {
  throw new Refusal('bad_image');
}

/** Encoding afresh drops the metadata, a photo's position among it. */
export async function reencodeLogo(upload: Buffer): Promise<Buffer> {
  if (!SIGNATURES.test(upload.toString('hex', 0, 12))) refuseImage();
  const picture = sharp(upload, { limitInputPixels: LOGO_LIMITS.pixels, autoOrient: true });
  const { width, height } = await picture.metadata().catch(refuseImage);
  return queuePicture(width * height < LARGE_FROM_PIXELS ? 'small' : 'large', () =>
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
  await refuseMember(tx, ownerUserId);
  const { id: companyId } = await lockCompany(tx, ownerUserId, 'no key update');
  const id = randomUUID();
  await db.delete(logos).where(eq(logos.companyId, companyId));
  if (image) await db.insert(logos).values({ id, companyId, image });
  await tellTeam(tx, ownerUserId, 'account');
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
